import type { ConversionOptions, FileConverter } from '#shared/application/ports';
import type { CadDrawing } from '../domain';

export function isCadFileName(fileName: string): boolean {
  return /\.(dxf|dwg)$/i.test(fileName);
}

/** Reads a DXF or DWG file in the conversion worker. The content decides the format. */
export function readCadDrawing(
  converter: FileConverter,
  bytes: Uint8Array,
  options?: ConversionOptions,
): Promise<CadDrawing> {
  const request = { operation: 'readCadDrawing', parameters: {}, bytes };
  return converter.runConversion(request, options) as Promise<CadDrawing>;
}
