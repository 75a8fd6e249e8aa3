import { writeIfc } from '#features/ifc/application';
import { buildIfcExportData, type IfcExportScope } from '#features/ifc/domain';
import type { ModelReader } from '#features/model/domain';
import type { ConversionOptions, FileConverter } from '#shared/application/ports';
import { createFileBaseName } from '#shared/domain/files';
import { MIME_TYPES, scaleRunner, type StageRunner } from '../domain';
import type { ExportResult } from './createExportFile';

/** The share of the progress that reading the model takes. The worker then writes the file. */
const READING_PROGRESS = 0.7;

export interface IfcExportRequest {
  readonly model: ModelReader;
  readonly scope: IfcExportScope;
}

interface IfcExportContext extends Pick<ConversionOptions, 'signal' | 'onProgress'> {
  readonly fileConverter: FileConverter;
  readonly runJob: StageRunner;
}

export async function createIfcFile(
  { model, scope }: IfcExportRequest,
  { fileConverter, runJob, signal, onProgress }: IfcExportContext,
): Promise<ExportResult> {
  const data = await scaleRunner(runJob, 0, READING_PROGRESS)(buildIfcExportData(model, scope));
  const content = await writeIfc(fileConverter, data, {
    signal,
    onProgress: progress => onProgress?.(READING_PROGRESS + progress * (1 - READING_PROGRESS)),
  });
  return {
    fileName: `${createFileBaseName(data.project.name)}.ifc`,
    mimeType: MIME_TYPES.ifc,
    content,
    omittedIds: data.omittedIds,
  };
}
