export interface ImagePicker {
  /**
   * Resolves to the chosen file's bytes, which need not be an image, or to undefined on cancel.
   * The picker may reduce an image whose longer side exceeds `maximumSidePixels`.
   */
  pickImage(maximumSidePixels?: number): Promise<Uint8Array | undefined>;
}
