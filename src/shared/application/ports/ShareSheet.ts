export interface ExportedFile {
  readonly fileName: string;
  readonly mimeType: string;
  /** A string is written as UTF-8. */
  readonly content: string | Uint8Array;
}

/** Each method resolves to false if the user cancels. */
export interface ShareSheet {
  shareFile(file: ExportedFile): Promise<boolean>;
  /** Asks for a destination with the system's save dialog. */
  saveFile(file: ExportedFile): Promise<boolean>;
}
