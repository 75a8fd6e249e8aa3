import { decodePropertySet } from '#features/elements/domain';
import type { IfcContainer } from '#features/model/domain';
import { mergePropertySets } from '../mergePropertySets';
import type { ExportedContainer } from './IfcExportData';

/** `source` is what the container was imported from. */
export function describeContainer(
  key: string,
  name: string,
  source: IfcContainer | undefined,
): ExportedContainer {
  const sets = source?.propertySetLines.flatMap(line => decodePropertySet(line) ?? []) ?? [];
  return { key, name, globalId: source?.guid, propertySets: mergePropertySets(sets) };
}
