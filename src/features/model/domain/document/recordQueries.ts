import { sumBy } from '#shared/domain/collections';
import type {
  Category,
  DesignOption,
  ElementOf,
  ElementType,
  FamilyType,
  Id,
  LayeredType,
  Level,
  Phase,
  RecordEntry,
} from '../schema';
import type { RecordReader } from './RecordReader';

export function getElement<C extends Category>(
  records: RecordReader,
  category: C,
  id: Id,
): ElementOf<C> {
  const element = records.getRecord('elements', id);
  if (element.category !== category) {
    throw new TypeError(
      `element "${id}" has category "${element.category}", expected "${category}"`,
    );
  }
  return element as ElementOf<C>;
}

export function getLayeredType(records: RecordReader, typeId: Id): LayeredType {
  const type = records.getRecord('elementTypes', typeId);
  if (type.kind !== 'layered') {
    throw new TypeError(`element type "${typeId}" has kind "${type.kind}", expected "layered"`);
  }
  return type;
}

export function getFamilyType(records: RecordReader, typeId: Id): FamilyType {
  const type = records.getRecord('elementTypes', typeId);
  if (type.kind !== 'family') {
    throw new TypeError(`element type "${typeId}" has kind "${type.kind}", expected "family"`);
  }
  return type;
}

export function getTotalThickness(type: Pick<LayeredType, 'layers'>): number {
  return sumBy(type.layers, layer => layer.thickness);
}

/** Sorted by name. */
export function listElementTypes(records: RecordReader, category: Category): ElementType[] {
  return records
    .listRecords('elementTypes')
    .filter(type => type.category === category)
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Returns the type of a new element: the project's default, or else the first by name. */
export function findDefaultType(
  records: RecordReader,
  category: Category,
): ElementType | undefined {
  const defaultType = records
    .getProject()
    .defaultTypeIds.map(id => records.findRecord('elementTypes', id))
    .find(type => type?.category === category);
  return defaultType ?? listElementTypes(records, category)[0];
}

/** Sorted from the lowest to the highest. */
export function listLevels(records: RecordReader): Level[] {
  return records
    .listRecords('levels')
    .sort((a, b) => a.elevation - b.elevation || a.order - b.order);
}

export function getLevelElevation(records: RecordReader, levelId: Id): number {
  return records.getRecord('levels', levelId).elevation;
}

export function findLevelAbove(records: RecordReader, levelId: Id): Level | undefined {
  const elevation = getLevelElevation(records, levelId);
  return listLevels(records).find(level => level.elevation > elevation);
}

/** Sorted from the earliest to the latest. */
export function listPhases(records: RecordReader): Phase[] {
  return records.listRecords('phases').sort((a, b) => a.order - b.order);
}

export function getLatestPhaseId(records: RecordReader): Id {
  const phases = listPhases(records);
  return phases[phases.length - 1].id;
}

/** Sorted by set, and within a set by name. */
export function listDesignOptions(records: RecordReader): DesignOption[] {
  return records
    .listRecords('designOptions')
    .sort((a, b) => a.set.localeCompare(b.set) || a.name.localeCompare(b.name));
}

export function isEntryPinned({ record }: RecordEntry): boolean {
  return 'pinned' in record && record.pinned;
}
