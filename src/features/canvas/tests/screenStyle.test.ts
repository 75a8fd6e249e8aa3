import {
  createFittedShapes,
  createScreenColourResolver,
  getLineScale,
  quantizeZoom,
} from '#features/canvas/domain';
import { PAINT_ORDER, parseHexColour } from '#shared/domain/display-list';
import { createTestDisplayList, createTestRectangle } from '#test/builders/displayLists';

describe('getLineScale', () => {
  it.each([0.1, 3, 25, 2000])('shows a cut line 1 to 3 points wide at %d mm per point', zoom => {
    const width = (0.5 * getLineScale(PAINT_ORDER.cutLine, 100, quantizeZoom(zoom))) / zoom;

    expect(width).toBeGreaterThan(1);
    expect(width).toBeLessThan(3);
  });

  it('does not widen hatch lines when zoomed out', () => {
    expect(getLineScale(PAINT_ORDER.cutPattern, 100, 2000)).toBe(100);
  });
});

describe('colours on dark paper', () => {
  const resolveColour = createScreenColourResolver({ ink: '#FFFFFF', paper: '#000000' }, true);

  it('dims a pale red fill to a dark red', () => {
    const [red, green] = parseHexColour(resolveColour('#FFD0D0', 'fill'));

    expect(red).toBeLessThan(128);
    expect(red).toBeGreaterThan(green);
  });

  it('lightens a black line to mid grey', () => {
    expect(resolveColour('#000000', 'line')).toBe('#808080');
  });
});

describe('createFittedShapes', () => {
  const size = { width: 120, height: 120 };

  it('centres the drawing inside the padding, with y down', () => {
    const displayList = createTestDisplayList([createTestRectangle(2000, 1000)]);

    expect(createFittedShapes(displayList, size, 10)).toMatchObject([
      { pathData: 'M10 85L110 85L110 35L10 35Z' },
    ]);
  });

  it('merges consecutive paths with an equal stroke', () => {
    const rectangles = [1000, 2000].map(width =>
      createTestRectangle(width, 1000, { stroke: { colour: 'ink', width: 0.25 } }),
    );

    expect(createFittedShapes(createTestDisplayList(rectangles), size, 10)).toHaveLength(1);
  });

  it('returns no shapes before the layout has a size', () => {
    const displayList = createTestDisplayList([createTestRectangle(2000, 1000)]);

    expect(createFittedShapes(displayList, { width: 0, height: 0 }, 0)).toEqual([]);
  });
});
