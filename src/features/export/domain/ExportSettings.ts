export const EXPORT_FORMATS = ['svg', 'png'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MIME_TYPES: Record<ExportFormat, string> = { svg: 'image/svg+xml', png: 'image/png' };

/** In dots per inch. */
export const PNG_RESOLUTIONS = [72, 150, 300, 600];

export interface ExportSettings {
  readonly format: ExportFormat;
  readonly dotsPerInch: number;
}

export const DEFAULT_EXPORT_SETTINGS: ExportSettings = { format: 'svg', dotsPerInch: 300 };
