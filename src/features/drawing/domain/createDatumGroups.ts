import type { ViewGraphic } from '#features/views/domain';
import { groupBy } from '#shared/domain/collections';
import { createDisplayGroup, type DisplayGroup } from '#shared/domain/display-list';

/** Returns one group for each paint order among `graphics`. */
export function createDatumGroups(graphics: readonly ViewGraphic[], scale: number): DisplayGroup[] {
  return Array.from(
    groupBy(graphics, graphic => graphic.paintOrder),
    ([paintOrder, members]) =>
      createDisplayGroup(
        paintOrder,
        members.flatMap(graphic => graphic.primitives),
        scale,
      ),
  );
}
