import type { RoomSeparator } from '#features/model/domain';
import { createPolyline } from '#shared/domain/display-list';
import { tessellateCurve } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import { createSymbolStroke } from '../createSymbolStroke';
import { createLineDefinition } from '../line/createLineDefinition';

export const roomSeparatorDefinition = createLineDefinition<RoomSeparator>({
  labelKey: 'elements:categories.roomSeparator',
  buildPlanSymbol: (separator, { view }) => {
    if (view.levelId !== separator.levelId) {
      return [];
    }
    const points = tessellateCurve(getBaseLineCurve(separator));
    return [createPolyline(points, { ...createSymbolStroke(view, 'fine'), colour: 'muted' })];
  },
});
