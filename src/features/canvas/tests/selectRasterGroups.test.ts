import { createDisplayGroup, createPolylines, PAINT_ORDER } from '#shared/domain/display-list';
import { selectRasterGroups } from '../domain';

/** The group is 10 × 10 m. */
function createGroup(segmentCount, paintOrder = PAINT_ORDER.underlayLine) {
  const diagonal = [
    { x: 0, y: 0 },
    { x: 10_000, y: 10_000 },
  ];
  const lines = createPolylines(Array(segmentCount).fill(diagonal), { colour: 'ink', width: 0.13 });
  return createDisplayGroup(paintOrder, [lines], 100);
}

describe('selectRasterGroups', () => {
  it('takes a large underlay that is dense on screen', () => {
    expect(selectRasterGroups([createGroup(30_000)], 20).size).toBe(1);
  });

  it('leaves it as lines when zoomed in', () => {
    expect(selectRasterGroups([createGroup(30_000)], 2).size).toBe(0);
  });

  it('leaves a small underlay as lines at any zoom', () => {
    expect(selectRasterGroups([createGroup(5000)], 500).size).toBe(0);
  });

  it('never takes the lines of the model', () => {
    expect(selectRasterGroups([createGroup(30_000, PAINT_ORDER.cutLine)], 20).size).toBe(0);
  });

  it('takes no more than six million points², to limit memory', () => {
    const groups = Array.from({ length: 10 }, () => createGroup(30_000));

    expect(selectRasterGroups(groups, 10).size).toBe(6);
  });
});
