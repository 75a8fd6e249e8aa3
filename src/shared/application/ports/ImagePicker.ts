export interface ImagePicker {
  /** Resolves to the chosen file's bytes, which need not be an image, or to undefined on cancel. */
  pickImage(): Promise<Uint8Array | undefined>;
}
