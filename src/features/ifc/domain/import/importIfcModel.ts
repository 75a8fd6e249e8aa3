import { encodePropertySet, getElementDefinition } from '#features/elements/domain';
import {
  createDocument,
  listLevels,
  listReferencedIds,
  loadModel,
  normalizeRecord,
  RecordReader,
  validateElementCount,
} from '#features/model/domain';
import type {
  DefinitionTable,
  Document,
  Id,
  IfcContainer,
  IfcImportReport,
  IfcSource,
  Level,
  RecordEntry,
  View,
} from '#features/model/domain';
import { frameView } from '#features/views/domain';
import { EMPTY_BOUNDS, getLength3, mergeBounds3 } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { convertProducts } from './convertProducts';
import { createImportReport, listMergedPartOutcomes } from './createImportReport';
import { ImportContext } from './ImportContext';
import {
  createGrids,
  createStoreyLevels,
  getGridOutcome,
  getGroundLevel,
  replaceLevels,
} from './replaceDatums';
import type { SourceModel } from './SourceModel';

interface ImportOptions {
  /** A new project, which has no elements. */
  readonly template: Document;
  readonly definitions: DefinitionTable;
  readonly createId: () => Id;
  readonly onProgress?: (fraction: number) => void;
}

/** Builds the project of an IFC file. */
export function importIfcModel(
  source: SourceModel,
  { template, definitions, createId, onProgress }: ImportOptions,
): { document: Document; report: IfcImportReport } {
  const levelsByStoreyId = createStoreyLevels(source, createId);
  const baseDocument = replaceLevels(template, Array.from(levelsByStoreyId.values()), createId);
  const records = new RecordReader(baseDocument);
  const context = new ImportContext(source, records, createId, { levelsByStoreyId });
  const { elements, outcomes } = convertProducts(
    context,
    completeJob(loadModel(baseDocument, definitions)),
    onProgress,
  );
  validateElementCount(elements.length);

  const elementEntries = elements.map(record => ({ table: 'elements' as const, record }));
  const sharedEntries = selectUsedEntries(context.listSharedEntries(), elementEntries);
  const report = createImportReport(source, levelsByStoreyId.size, [
    ...outcomes,
    ...listMergedPartOutcomes(context.index),
    ...source.gridAxes.map(getGridOutcome),
  ]);
  const typeIds = new Set(elements.map(element => element.typeId));
  const ifcSource = {
    report,
    containers: listContainers(source, levelsByStoreyId),
    typeGuids: Object.fromEntries(
      Array.from(context.library.typeGuids).filter(([typeId]) => typeIds.has(typeId)),
    ),
  };
  const document = createDocument(
    [
      createProjectEntry(source, ifcSource, records),
      ...createGrids(source, createId).map(record => ({ table: 'grids' as const, record })),
      ...sharedEntries,
      ...elementEntries,
    ],
    baseDocument,
  );
  return { document: frameViews(document), report };
}

function listContainers(
  { containers }: SourceModel,
  levelsByStoreyId: ReadonlyMap<number, Level>,
): IfcContainer[] {
  return containers.map(({ id, globalId, ifcClass, name, longName, propertySets }) => ({
    guid: globalId,
    className: ifcClass,
    name: name || longName,
    levelId: levelsByStoreyId.get(id)?.id,
    propertySetLines: propertySets.flatMap(encodePropertySet),
  }));
}

function createProjectEntry(
  { northAngle, location, origin }: SourceModel,
  ifcSource: IfcSource,
  records: RecordReader,
): RecordEntry {
  const record = {
    ...records.getProject(),
    ifcSource,
    northAngle,
    ...(location && { location }),
    ...(getLength3(origin) > 0 && { originOffset: origin }),
  };
  return { table: 'project', record };
}

function frameViews(document: Document): Document {
  if (document.elements.size === 0) {
    return document;
  }
  const records = new RecordReader(document);
  const bounds = records
    .listRecords('elements')
    .map(element => getElementDefinition(element.category).getBounds(element, records))
    .reduce(mergeBounds3, EMPTY_BOUNDS);
  const { elevation } = getGroundLevel(listLevels(records));
  const views = document.views.map(
    view => normalizeRecord('views', frameView(view, bounds, elevation)) as View,
  );
  return { ...document, views };
}

/** Omits the types and materials that only rejected candidates used. */
function selectUsedEntries(
  entries: readonly RecordEntry[],
  users: readonly RecordEntry[],
): RecordEntry[] {
  const listIds = ({ table, record }: RecordEntry): Id[] => listReferencedIds(table, record);
  const usedIds = new Set(users.flatMap(listIds));
  const entriesById = new Map(entries.map(entry => [entry.record.id, entry]));
  // A set also visits the ids that are added during the iteration.
  for (const id of usedIds) {
    const entry = entriesById.get(id);
    (entry ? listIds(entry) : []).forEach(referencedId => usedIds.add(referencedId));
  }
  return entries.filter(({ record }) => usedIds.has(record.id));
}
