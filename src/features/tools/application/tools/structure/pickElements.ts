import type { Category, Element } from '#features/model/domain';
import { getToleranceMm } from '../../../domain';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

/** Returns the elements of `categories` under the pointer, the most likely target first. */
export function pickElements(
  { view, editor }: ToolHost,
  pointer: ToolPointer,
  categories: readonly Category[],
): Element[] {
  return view
    .pickRecords(pointer.point, getToleranceMm('handle', pointer))
    .flatMap(id => editor.model.findRecord('elements', id) ?? [])
    .filter(element => categories.includes(element.category));
}
