import type { IfcAPI } from 'web-ifc';
import { convertComponent } from '#features/elements/domain';
import {
  createIfcFileError,
  type IfcOperations,
  type IfcParameters,
  type IfcResult,
} from '#features/ifc/application';
import { importIfcModel, importIfcReference, type SourceModel } from '#features/ifc/domain';
import {
  parseProjectFile,
  RecordReader,
  serializeProjectFile,
  type Document,
} from '#features/model/domain';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import type { CadDrawing } from '#features/underlays/domain/cad';
import { createRecordId as createId } from '#shared/application/ids';
import type { ConversionRequest } from '#shared/application/ports';
import { RuleError } from '#shared/domain/errors';
import { completeJob } from '#shared/domain/job';
import { readCadFile } from './cad/readCadFile';
import { extractIfcSource } from './ifc/extractIfcSource';
import { readIfcComponents } from './ifc/read/readIfcComponents';
import { readIfcModel } from './ifc/read/readIfcModel';
import { writeIfc } from './ifc/writeIfc';

/** The share of the progress that parsing and meshing take. */
const READING_PROGRESS = 0.4;

interface OperationContext {
  readonly api: IfcAPI;
  readonly bytes: Uint8Array;
  readonly onProgress: (progress: number) => void;
}

type OperationTable = {
  [Name in keyof IfcOperations]: (
    parameters: IfcParameters<Name>,
    context: OperationContext,
  ) => IfcResult<Name>;
} & { readCadDrawing: (parameters: object, context: OperationContext) => CadDrawing };

const OPERATIONS: OperationTable = {
  readCadDrawing: (_parameters, { bytes, onProgress }) => readCadFile(bytes, onProgress),
  readIfcProject: ({ templateText }, context) => {
    const { document, report } = importIfcModel(readSource(context), {
      template: parseDocument(templateText),
      definitions: RECORD_DEFINITIONS,
      createId,
      onProgress: progress => reportMappingProgress(context, progress),
    });
    const projectText = completeJob(serializeProjectFile({ document, revisionId: createId() }));
    return { projectText, report };
  },
  readIfcComponents: (_parameters, { api, bytes, onProgress }) => {
    const components = readIfcBytes(bytes, source => readIfcComponents(api, source));
    const families = components.flatMap((component, index) => {
      onProgress(index / components.length);
      return convertComponent(component, createId) ?? [];
    });
    return { families, omittedCount: components.length - families.length };
  },
  readIfcReference: ({ projectText, fileName }, context) => {
    const records = new RecordReader(parseDocument(projectText));
    return importIfcReference(readSource(context), {
      records,
      fileName,
      createId,
      onProgress: progress => reportMappingProgress(context, progress),
    });
  },
  writeIfc: (data, { api, onProgress }) => writeIfc(api, data, onProgress),
};

/** The features' application functions give each operation its matching parameters. */
export function runOperation(
  api: IfcAPI,
  { operation, parameters, bytes = new Uint8Array() }: ConversionRequest,
  onProgress: (progress: number) => void,
): unknown {
  const context = { api, bytes, onProgress };
  return OPERATIONS[operation as keyof OperationTable](parameters as never, context);
}

function readSource({ api, bytes, onProgress }: OperationContext): SourceModel {
  return readIfcBytes(bytes, source =>
    readIfcModel(api, source, progress => onProgress(progress * READING_PROGRESS)),
  );
}

function reportMappingProgress({ onProgress }: OperationContext, progress: number): void {
  onProgress(READING_PROGRESS + progress * (1 - READING_PROGRESS));
}

function readIfcBytes<Result>(bytes: Uint8Array, read: (source: Uint8Array) => Result): Result {
  const source = extractIfcSource(bytes);
  try {
    return read(source);
  } catch (error) {
    throw error instanceof RuleError ? error : createIfcFileError('damaged', String(error));
  }
}

function parseDocument(projectText: string): Document {
  return completeJob(parseProjectFile(projectText)).document;
}
