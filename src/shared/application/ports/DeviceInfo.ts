export interface DeviceInfo {
  getAppVersion(): string;
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): readonly string[];
  isMetricRegion(): boolean;
  getTotalMemoryBytes(): number;
  /** Returns the function that ends the subscription. */
  subscribeToMemoryWarning(listener: () => void): () => void;
}
