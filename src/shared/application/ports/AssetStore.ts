export interface AssetStore {
  /** `assetPath` is relative to `assets/`, as in `fonts/Inter-Regular.ttf`. */
  readBytes(assetPath: string): Promise<Uint8Array>;
}
