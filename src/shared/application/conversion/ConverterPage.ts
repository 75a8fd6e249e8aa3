export interface ConverterPageListener {
  onLoad(): void;
  onMessage(json: string): void;
  /** The page did not load, or its process ended. */
  onFailure(reason: string): void;
}

export interface ConverterPage {
  postMessage(json: string): void;
  close(): void;
}

export type OpenConverterPage = (listener: ConverterPageListener) => ConverterPage;
