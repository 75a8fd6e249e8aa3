import fc from 'fast-check';
import {
  clampToCanvas,
  convertToPosition,
  convertToViewPoint,
  fitViewport,
  getMagnifierCentre,
  MAGNIFIER_RADIUS,
  MAXIMUM_MM_PER_POINT,
  MINIMUM_MM_PER_POINT,
  navigateViewport,
  NO_INSETS,
  placeBoxes,
} from '#features/canvas/domain';
import { EMPTY_BOUNDS, getDistance2 } from '#shared/domain/geometry';

const SIZE = { width: 1032, height: 832 };
const VIEWPORT = { centreX: 500, centreY: -300, mmPerPoint: 10 };
const STEP = { focus: { x: 130, y: 220 }, translation: { x: 30, y: 20 } };

describe('navigateViewport', () => {
  it.each([1, 2, 1e9])('keeps the view point under the focus at scale %d', scale => {
    const point = convertToViewPoint({ x: 100, y: 200 }, VIEWPORT, SIZE);

    const viewport = navigateViewport(VIEWPORT, { ...STEP, scale }, SIZE);

    expect(getDistance2(convertToPosition(point, viewport, SIZE), STEP.focus)).toBeCloseTo(0);
  });

  it.each([
    [1e9, MINIMUM_MM_PER_POINT],
    [1e-9, MAXIMUM_MM_PER_POINT],
  ])('limits scale %d to %d mm per point', (scale, expectedZoom) => {
    expect(navigateViewport(VIEWPORT, { ...STEP, scale }, SIZE).mmPerPoint).toBe(expectedZoom);
  });
});

describe('fitViewport', () => {
  it('shows 20 m of an empty view inside margins of 16 points', () => {
    expect(fitViewport(EMPTY_BOUNDS, SIZE, NO_INSETS).mmPerPoint).toBe(20_000 / 1000);
  });

  it('keeps the drawing below the top inset', () => {
    const bounds = { minX: 0, minY: 0, maxX: 4000, maxY: 7000 };

    const viewport = fitViewport(bounds, SIZE, { ...NO_INSETS, top: 100 });

    expect(convertToPosition({ x: 2000, y: 7000 }, viewport, SIZE)).toEqual({ x: 516, y: 116 });
  });
});

describe('floating controls', () => {
  it('moves a box from outside the canvas to 4 points from its edges', () => {
    const centre = clampToCanvas({ x: -500, y: 5000 }, { width: 80, height: 44 }, SIZE, NO_INSETS);

    expect(centre).toEqual({ x: 4 + 40, y: 832 - 4 - 22 });
  });

  it('moves a box below the one that it would cover', () => {
    const boxes = [300, 380].map(x => ({ centre: { x, y: 200 }, size: { width: 90, height: 44 } }));

    expect(placeBoxes(boxes, SIZE, NO_INSETS)[1].centre).toEqual({ x: 380, y: 244 });
  });

  it('lines up the boxes that are beyond the same edge', () => {
    const boxes = [900, 950, 1000].map(y => ({
      centre: { x: 300, y },
      size: { width: 60, height: 44 },
    }));

    expect(placeBoxes(boxes, SIZE, NO_INSETS).map(box => box.centre.x)).toEqual([300, 364, 236]);
  });

  it('never puts the magnifier under the finger', () => {
    const phoneSize = { width: 390, height: 600 };

    fc.assert(
      fc.property(fc.record({ x: fc.nat(390), y: fc.nat(600) }), finger => {
        const centre = getMagnifierCentre(finger, phoneSize, { ...NO_INSETS, top: 70 });

        expect(getDistance2(centre, finger)).toBeGreaterThan(MAGNIFIER_RADIUS + 22);
      }),
    );
  });
});
