export interface DeviceInfo {
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): readonly string[];
  isMetricRegion(): boolean;
}
