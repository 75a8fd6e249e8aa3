import { listLevels } from '#features/model/domain';
import type {
  Id,
  IfcImportReport,
  RecordEntry,
  RecordOf,
  RecordReader,
} from '#features/model/domain';
import { getLength3, subtract3, WORLD_FRAME } from '#shared/domain/geometry';
import { getShapelessOutcome, hasUnreadBody } from './convertProducts';
import {
  createImportReport,
  listMergedPartOutcomes,
  type ImportOutcome,
} from './createImportReport';
import { createStepCounter } from './createStepCounter';
import { ImportContext, isSpatialContainer } from './ImportContext';
import { getGroundLevel } from './replaceDatums';
import type { SourceModel } from './SourceModel';
import { translatePart } from './translatePart';

/** Two origins that are further apart than 10 km belong to different coordinate systems. */
const MAXIMUM_ALIGNMENT_DISTANCE_MM = 1e7;

interface ReferenceOptions {
  /** The open project. Its elements are not read. */
  readonly records: RecordReader;
  readonly fileName: string;
  readonly createId: () => Id;
  readonly onProgress?: (fraction: number) => void;
}

/** Returns the records of a reference: one pinned mesh for each product, on the project's levels. */
export function importIfcReference(
  source: SourceModel,
  options: ReferenceOptions,
): { entries: RecordEntry[]; report: IfcImportReport } {
  const alignedSource = alignWithProject(source, options.records);
  const reference = createImportRecord(options);
  const context = new ImportContext(alignedSource, options.records, options.createId, {
    importId: reference.id,
  });
  const { index } = context;

  const elementEntries: RecordEntry[] = [];
  const outcomes: ImportOutcome[] = listMergedPartOutcomes(index);
  const countStep = createStepCounter(index.products.length, options.onProgress);
  for (const product of index.products) {
    countStep();
    const category = index.getCategory(product);
    if (isSpatialContainer(product) || (category === 'opening' && !hasUnreadBody(product))) {
      continue;
    }
    const { ifcClass } = product;
    const mesh = context.createMesh(product);
    if (mesh) {
      elementEntries.push({ table: 'elements', record: mesh });
      outcomes.push({ ifcClass, category, outcome: 'mesh', reason: null });
    } else {
      outcomes.push({ ifcClass, category, ...getShapelessOutcome(product, index) });
    }
  }
  const report = createImportReport(alignedSource, source.storeys.length, outcomes);
  return {
    entries: [
      { table: 'imports', record: { ...reference, ifcReport: report } },
      ...context.listSharedEntries(),
      ...elementEntries,
    ],
    report,
  };
}

function createImportRecord({
  records,
  fileName,
  createId,
}: ReferenceOptions): RecordOf<'imports'> {
  return {
    id: createId(),
    kind: 'ifc',
    fileName,
    levelId: getGroundLevel(listLevels(records)).id,
    layers: [],
    geometry: { chunkIds: [] },
    origin: { x: 0, y: 0 },
    rotation: 0,
    mmPerUnit: 1,
    pinned: true,
  };
}

/** Gives the source the project's origin, so that the models of one site coincide. */
function alignWithProject(source: SourceModel, records: RecordReader): SourceModel {
  const origin = records.getProject().originOffset ?? WORLD_FRAME.origin;
  const offset = subtract3(source.origin, origin);
  if (getLength3(offset) > MAXIMUM_ALIGNMENT_DISTANCE_MM) {
    return source;
  }
  const products = source.products.map(product => ({
    ...product,
    parts: product.parts.map(part => translatePart(part, offset)),
  }));
  return { ...source, origin, products };
}
