import { findSketchFault, validateSketch } from '#features/elements/domain';
import { createLoop, createRectangleLoop } from '#test/builders/elements';

const SQUARE = createRectangleLoop([0, 0], [4000, 4000]);
const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE;

describe('findSketchFault', () => {
  it.each([
    ['no loop', [], 'sketchEmpty'],
    ['two points', [[SOUTH_WEST, SOUTH_EAST]], 'sketchDegenerate'],
    ['three collinear points', [[SOUTH_WEST, SOUTH_EAST, { x: 1000, y: 0 }]], 'sketchDegenerate'],
    ['a repeated point', [[...SQUARE, NORTH_WEST]], 'sketchDegenerate'],
    ['an edge that turns back on itself', [[...SQUARE, { x: 0, y: -1000 }]], 'sketchCrossesItself'],
    ['the same loop twice', [SQUARE, SQUARE], 'sketchCrossesItself'],
    [
      'an opening that crosses the outline',
      [SQUARE, createRectangleLoop([3000, 1000], [5000, 2000])],
      'sketchCrossesItself',
    ],
    [
      'an arc that crosses other edges',
      [[{ ...SOUTH_WEST, bulge: -1.5 }, ...SQUARE.slice(1)]],
      'sketchCrossesItself',
    ],
  ])('refuses %s', (_name, sketch, expectedCode) => {
    expect(findSketchFault(sketch)?.code).toBe(expectedCode);
  });

  it('accepts a circle of two arcs', () => {
    expect(
      findSketchFault([
        createLoop([
          [0, 0, 1],
          [2000, 0, 1],
        ]),
      ]),
    ).toBeUndefined();
  });
});

describe('validateSketch', () => {
  it('gives the point at which a loop crosses itself', () => {
    const sketch = [[SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]];

    expect(() => validateSketch(sketch)).toThrow(
      expect.objectContaining({ parameters: { x: expect.closeTo(2000), y: expect.closeTo(2000) } }),
    );
  });
});
