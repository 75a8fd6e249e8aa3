export const EXPORT_FORMATS = ['pdf', 'svg', 'png', 'dxf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MIME_TYPES: Record<ExportFormat | 'ifc' | 'zip', string> = {
  pdf: 'application/pdf',
  svg: 'image/svg+xml',
  png: 'image/png',
  dxf: 'image/vnd.dxf',
  csv: 'text/csv',
  ifc: 'application/x-step',
  zip: 'application/zip',
};

/** In dots per inch. */
export const PNG_RESOLUTIONS = [72, 150, 300, 600];

export interface ExportSettings {
  readonly format: ExportFormat;
  readonly dotsPerInch: number;
}

/** Without `dotsPerInch`, each page gets the default resolution for its size. */
export type RequestedSettings = Pick<ExportSettings, 'format'> & Partial<ExportSettings>;

export const DEFAULT_EXPORT_SETTINGS: ExportSettings = { format: 'pdf', dotsPerInch: 300 };
