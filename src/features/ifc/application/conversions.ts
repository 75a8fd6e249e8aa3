import type { ImportedFamily } from '#features/elements/domain';
import type { RecordEntry, IfcImportReport } from '#features/model/domain';
import type { ConversionOptions, FileConverter } from '#shared/application/ports';
import type { IfcExportData } from '../domain';

/** The operations of the conversion worker. A `…Text` has the format of a project file. */
export interface IfcOperations {
  readIfcProject: {
    parameters: { templateText: string };
    result: { projectText: string; report: IfcImportReport };
  };
  readIfcComponents: {
    parameters: object;
    result: { families: ImportedFamily[]; omittedCount: number };
  };
  readIfcReference: {
    parameters: { projectText: string; fileName: string };
    result: { entries: RecordEntry[]; report: IfcImportReport };
  };
  writeIfc: { parameters: IfcExportData; result: string };
}

export type IfcParameters<Name extends keyof IfcOperations> = IfcOperations[Name]['parameters'];
export type IfcResult<Name extends keyof IfcOperations> = IfcOperations[Name]['result'];

function requestOperation<Name extends keyof IfcOperations>(
  converter: FileConverter,
  request: { operation: Name; parameters: IfcParameters<Name>; bytes?: Uint8Array },
  options?: ConversionOptions,
): Promise<IfcResult<Name>> {
  return converter.runConversion(request, options) as Promise<IfcResult<Name>>;
}

export function readIfcProject(
  converter: FileConverter,
  bytes: Uint8Array,
  parameters: IfcParameters<'readIfcProject'>,
  options?: ConversionOptions,
): Promise<IfcResult<'readIfcProject'>> {
  return requestOperation(converter, { operation: 'readIfcProject', parameters, bytes }, options);
}

export function readIfcComponents(
  converter: FileConverter,
  bytes: Uint8Array,
  options?: ConversionOptions,
): Promise<IfcResult<'readIfcComponents'>> {
  return requestOperation(
    converter,
    { operation: 'readIfcComponents', parameters: {}, bytes },
    options,
  );
}

export function readIfcReference(
  converter: FileConverter,
  bytes: Uint8Array,
  parameters: IfcParameters<'readIfcReference'>,
  options?: ConversionOptions,
): Promise<IfcResult<'readIfcReference'>> {
  return requestOperation(converter, { operation: 'readIfcReference', parameters, bytes }, options);
}

export function writeIfc(
  converter: FileConverter,
  parameters: IfcExportData,
  options?: ConversionOptions,
): Promise<string> {
  return requestOperation(converter, { operation: 'writeIfc', parameters }, options);
}
