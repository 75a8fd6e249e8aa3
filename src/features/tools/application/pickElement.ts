import type { Category, ElementOf } from '#features/model/domain';
import { getToleranceMm } from '../domain';
import type { ToolPointer } from './Tool';
import type { ToolHost } from './ToolHost';

/** Returns the most likely target of `pointer` among the visible elements of `categories`. */
export function pickElement<C extends Category>(
  { editor, view }: ToolHost,
  pointer: ToolPointer,
  categories: readonly C[],
): ElementOf<C> | undefined {
  return view
    .pickRecords(pointer.point, getToleranceMm('pick', pointer))
    .map(id => editor.model.findRecord('elements', id))
    .find((element): element is ElementOf<C> => categories.includes(element?.category as C));
}
