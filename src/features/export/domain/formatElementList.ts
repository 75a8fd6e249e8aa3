import { getElementDefinition } from '#features/elements/domain';
import type { Id, RecordReader } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';

const MAXIMUM_LISTED_COUNT = 3;

/** Names the first few elements, each as in "Wall (Brick 200, Level 1)". */
export function formatElementList(
  records: RecordReader,
  ids: readonly Id[],
  translate: TextContext['translate'],
): string {
  const names = ids.slice(0, MAXIMUM_LISTED_COUNT).map(id => {
    const { category, typeId, levelId, ifc } = records.getRecord('elements', id);
    const typeName = typeId ? records.getRecord('elementTypes', typeId).name : ifc?.name;
    const details = [typeName, records.getRecord('levels', levelId).name].filter(Boolean);
    return `${translate(getElementDefinition(category).labelKey, { count: 1 })} (${details.join(', ')})`;
  });
  return names.concat(ids.length > names.length ? '…' : []).join(', ');
}
