import { getComponentBuilder } from '#features/elements/domain';
import type { ComponentFamily, FamilyType, RecordReader } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import { normalizeSearchText } from '#shared/domain/naming';

export const LIBRARY_CATEGORIES = ['component', 'door', 'window', 'column'] as const;
export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number];

/** In the order of the library. The label of each is `components:groups.<name>`. */
export const LIBRARY_GROUPS = [
  'imported',
  'furniture',
  'kitchen',
  'sanitary',
  'lighting',
  'planting',
  'door',
  'window',
  'column',
] as const;
export type LibraryGroup = (typeof LIBRARY_GROUPS)[number];

/** A family with at least one type. */
export interface LibraryEntry {
  /** The same for a built-in family and for its copy in a project. */
  readonly key: string;
  readonly category: LibraryCategory;
  readonly group: LibraryGroup;
  readonly family: ComponentFamily;
  /** The most typical first. */
  readonly types: readonly FamilyType[];
}

export function getFamilyKey({
  id,
  category,
  builderName,
  geometrySource,
}: ComponentFamily): string {
  return `${category}/${geometrySource === 'ifc' ? id : builderName}`;
}

/** Returns the families of `project`, and those of `library` that it has no type of. */
export function listLibraryEntries(project: RecordReader, library: RecordReader): LibraryEntry[] {
  const entries = [library, project].flatMap(listEntries);
  return Array.from(new Map(entries.map(entry => [entry.key, entry])).values()).sort(
    (a, b) =>
      LIBRARY_GROUPS.indexOf(a.group) - LIBRARY_GROUPS.indexOf(b.group) ||
      a.family.name.localeCompare(b.family.name),
  );
}

/**
 * Returns the entries that have each word of `query` in the name of the family, of its group or of
 * one type. The matching types of each come first.
 */
export function searchEntries(
  entries: readonly LibraryEntry[],
  query: string,
  translate: Translate,
): LibraryEntry[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return entries.flatMap(entry => {
    const groupName = translate(`components:groups.${entry.group}`);
    const matches = entry.types.filter(type => {
      const text = normalizeSearchText(`${entry.family.name} ${groupName} ${type.name}`);
      return words.every(word => text.includes(word));
    });
    const otherTypes = entry.types.filter(type => !matches.includes(type));
    return matches.length > 0 ? { ...entry, types: [...matches, ...otherTypes] } : [];
  });
}

export function listFamilyTypes(records: RecordReader, family: ComponentFamily): FamilyType[] {
  const countChanges = ({ params }: FamilyType): number =>
    family.parameters.filter(parameter => params[parameter.name] !== parameter.default).length;
  return records
    .listRecords('elementTypes')
    .filter((type): type is FamilyType => type.kind === 'family' && type.familyId === family.id)
    .sort((a, b) => countChanges(a) - countChanges(b) || a.name.localeCompare(b.name));
}

function listEntries(records: RecordReader): LibraryEntry[] {
  return records.listRecords('families').flatMap(family => {
    const category = LIBRARY_CATEGORIES.find(name => name === family.category);
    const types = category ? listFamilyTypes(records, family) : [];
    if (!category || types.length === 0) {
      return [];
    }
    const entry = { key: getFamilyKey(family), category, family, types };
    // The builder of an imported family would decode its meshes.
    if (family.instances) {
      return { ...entry, group: 'imported' };
    }
    const group =
      category === 'component' ? getComponentBuilder(records, types[0].id).group : category;
    return { ...entry, group };
  });
}
