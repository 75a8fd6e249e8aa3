import fc from 'fast-check';
import { findEnclosure } from '#features/elements/domain';
import { fitStroke } from '#features/tools/domain';
import { getSignedArea } from '#shared/domain/geometry';
import { createTestDriver } from '#test/builders/createTestDriver';
import { addWallRectangle } from '#test/builders/walls';
import {
  createArcVertices,
  createNoisyStroke,
  noisePhasesArbitrary,
  STROKE_MM_PER_POINT,
} from './createNoisyStroke';

/** Parses `x,y x,y …` in metres. */
function parsePolyline(text) {
  return text.split(' ').map(pair => pair.split(',').map(value => value * 1000));
}

const RECTANGLE = parsePolyline('0,0 6,0 6,4 0,4 0,0.3');

/** Calls `verifyResult` with a driver that has drawn a noisy version of `vertices`, for many seeds. */
function drawNoisyStrokes(vertices, verifyResult, { hasRoom = false } = {}) {
  const property = fc.property(noisePhasesArbitrary, phases => {
    const driver = createTestDriver({ shortcut: 'WA', mmPerPoint: STROKE_MM_PER_POINT });
    if (hasRoom) {
      addWallRectangle(driver.editor, [-5030, -1030], [-30, 5030]);
    }
    driver.session.setMode('freehand');
    driver.dragThrough(createNoisyStroke(vertices, phases));
    verifyResult(driver);
  });
  fc.assert(property, { numRuns: 10 });
}

/** Returns the direction of each wall in degrees, or `arc`. */
function listDirections(driver) {
  return driver.listElements('wall').map(({ baseLine: [start, end], bulge }) => {
    const degrees = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
    return bulge ? 'arc' : Number(((degrees + 360) % 360).toFixed(2));
  });
}

function getAreaM2(driver, x, y) {
  return findEnclosure(driver.editor.model, 'level-1', { x, y })?.area / 1e6;
}

describe('a freehand stroke', () => {
  it.each([
    ['a line', '0,0 5,0.3', [0]],
    ['an L', '0,4 0,0 5,0', [270, 0]],
    ['a U', '0,3 0,0 4,0 4,3', [270, 0, 90]],
    ['a diagonal between two lines', '0,0 4,0 7,3 7,7', [0, 45, 90]],
    ['a line with a hook', '0.1,-0.12 0,0 5,0', [0]],
  ])('becomes %s', (_, polyline, expectedDirections) => {
    drawNoisyStrokes(parsePolyline(polyline), driver =>
      expect(listDirections(driver)).toEqual(expectedDirections),
    );
  });

  it.each([
    ['stops short of its start', '0,0 6,0 6,4 0,4 0,0.5', 4],
    ['overshoots its start', '0,0 6,0 6,4 0,4 0,-0.6', 4],
    ['starts in the middle of a side', '3,0 6,0 6,4 0,4 0,0 3.5,0', 4],
    ['is small', '0,0 2,0 2,1.6 0,1.6 0,0', 4],
    ['outlines an L', '0,0 6,0 6,3 3,3 3,5 0,5 0,0', 6],
    ['outlines a house with a recess', '0,0 5,0 5,1.5 8,1.5 8,0 13,0 13,9 0,9 0,0', 8],
  ])('that %s becomes a closed loop of square walls', (_, polyline, wallCount) => {
    drawNoisyStrokes(parsePolyline(polyline), driver => {
      expect(listDirections(driver).map(degrees => degrees % 90)).toEqual(Array(wallCount).fill(0));
      expect(getAreaM2(driver, 1000, 1000)).toBeGreaterThan(0);
    });
  });

  it('keeps the size that was drawn', () => {
    drawNoisyStrokes(RECTANGLE, driver =>
      expect(Math.abs(getAreaM2(driver, 1000, 1000) - 5.8 * 3.8)).toBeLessThan(2),
    );
  });

  it('runs clockwise when it is closed, so that the exterior is outside', () => {
    drawNoisyStrokes(RECTANGLE, driver =>
      expect(getSignedArea(driver.listElements('wall').map(wall => wall.baseLine[0]))).toBeLessThan(
        0,
      ),
    );
  });

  it('is squared in itself when it is rotated against the view', () => {
    drawNoisyStrokes(parsePolyline('0,0 5.5,2.5 3.85,6.13 -1.65,3.63 0,0'), driver => {
      const angles = listDirections(driver).map(degrees => degrees % 90);
      expect(angles).toEqual(Array(4).fill(expect.closeTo(angles[0], 1)));
      expect(Math.abs(angles[0] - 24.4)).toBeLessThan(6);
    });
  });

  it.each([90, 180])('becomes an arc of %d°', degrees => {
    drawNoisyStrokes(createArcVertices([0, 0], 4000, 0, degrees), driver =>
      expect(
        driver
          .listElements('wall')
          .map(wall => Math.abs(wall.bulge - Math.tan((degrees * Math.PI) / 720)) < 0.12),
      ).toEqual([true]),
    );
  });

  it('becomes an arc between two lines', () => {
    const vertices = [[-5000, -2500], ...createArcVertices([0, 0], 2500, -90, 90), [-5000, 2500]];

    drawNoisyStrokes(vertices, driver => expect(listDirections(driver)).toEqual([0, 'arc', 180]));
  });

  it('becomes a circle of two arcs', () => {
    drawNoisyStrokes(createArcVertices([0, 0], 3000, 0, 360), driver =>
      expect(listDirections(driver)).toEqual(['arc', 'arc']),
    );
  });

  it.each([
    ['ends near a wall', '0.25,0 4,0 4,4 0.25,4', 3],
    ['ends near two corners', '0.1,-0.9 4,-0.9 4,4.9 0.1,4.9', 3],
    ['follows a wall', '0,0 4,0 4,4 0,4 0,0', 3],
  ])('that %s encloses a room with the existing walls', (_, polyline, wallCount) => {
    drawNoisyStrokes(
      parsePolyline(polyline),
      driver =>
        expect([driver.listElements('wall').length, getAreaM2(driver, 2000, 2000) > 0]).toEqual([
          4 + wallCount,
          true,
        ]),
      { hasRoom: true },
    );
  });

  it('is one undo step', () => {
    drawNoisyStrokes(RECTANGLE, driver => {
      driver.session.undo();
      expect(driver.listElements('wall')).toEqual([]);
    });
  });

  it('of any shape gives finite curves', () => {
    const coordinate = fc.integer({ min: -6000, max: 6000 });
    const context = {
      mmPerPoint: STROKE_MM_PER_POINT,
      lengthStep: 100,
      findJoinTarget: () => undefined,
    };

    fc.assert(
      fc.property(fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 }), points =>
        fitStroke(points, context).every(({ start, end, bulge = 0 }) =>
          Number.isFinite(start.x + start.y + end.x + end.y + bulge),
        ),
      ),
    );
  });
});
