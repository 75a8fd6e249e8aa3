import { PAINT_ORDER } from '#shared/domain/display-list';
import { getPlanContentBounds } from '../domain';

const WALL_BOUNDS = { minX: 0, minY: 0, maxX: 5000, maxY: 300 };
const MARKER_BOUNDS = { minX: -4000, minY: -4000, maxX: 16_000, maxY: 14_000 };
const WALL_GROUP = { paintOrder: PAINT_ORDER.cutLine, bounds: WALL_BOUNDS, primitives: [] };
const MARKER_GROUP = { paintOrder: PAINT_ORDER.datum, bounds: MARKER_BOUNDS, primitives: [] };

describe('getPlanContentBounds', () => {
  it('omits the markers around a building', () => {
    const plan = { scale: 100, bounds: MARKER_BOUNDS, groups: [WALL_GROUP, MARKER_GROUP] };

    expect(getPlanContentBounds(plan)).toEqual(WALL_BOUNDS);
  });

  it('covers the markers of an empty plan', () => {
    const plan = { scale: 100, bounds: MARKER_BOUNDS, groups: [MARKER_GROUP] };

    expect(getPlanContentBounds(plan)).toEqual(MARKER_BOUNDS);
  });
});
