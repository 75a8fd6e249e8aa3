import fc from 'fast-check';
import { getSketchRegions } from '#features/elements/domain';
import {
  createRotation,
  getRingPerimeter,
  getSignedArea,
  getTotalArea,
  transformPoint,
  uniteRegions,
} from '#shared/domain/geometry';
import { createScanFloor, createScanItem, listRoomCorners } from '#test/builders/scans';
import {
  createScanEditor,
  listElements,
  listRoomAreas,
  listUnjoinedEnds,
  placeTestScan,
} from './placeTestScan';

const NOISE_MM = 20;

const sizeArbitrary = fc.integer({ min: 1800, max: 6000 });
const thicknessArbitrary = fc.integer({ min: 80, max: 380 });
const noiseArbitrary = fc.record({
  angle: fc.integer({ min: 0, max: 359 }).map(degrees => (degrees * Math.PI) / 180),
  errors: fc.array(fc.integer({ min: -NOISE_MM, max: NOISE_MM }), { minLength: 37, maxLength: 37 }),
  shouldSquare: fc.boolean(),
});

const createPoint = ([x, y]) => ({ x, y });

/** Each room gets a door in the middle of its third wall. Every end is measured with an error. */
function scanRooms(rooms, { angle, errors }) {
  let errorIndex = 0;
  const addError = value => value + errors[errorIndex++ % errors.length];
  const rotation = createRotation({ x: 700, y: -300 }, angle);
  const measureCorner = corner =>
    Object.values(transformPoint(rotation, createPoint(corner.map(addError))));
  const interpolateCoordinates = (a, b, ratio) =>
    a.map((value, axis) => value + (b[axis] - value) * ratio);
  return {
    walls: rooms.flatMap(corners =>
      corners.map((corner, index) =>
        createScanItem(measureCorner(corner), measureCorner(corners[(index + 1) % corners.length])),
      ),
    ),
    doors: rooms.map(([, , start, end]) =>
      createScanItem(
        ...[0.35, 0.65].map(ratio => measureCorner(interpolateCoordinates(start, end, ratio))),
        {
          top: 2000,
        },
      ),
    ),
    floors: rooms.map(corners => createScanFloor(corners.map(measureCorner))),
  };
}

function placeRoomsSequentially(rooms, errors, shouldSquare) {
  const editor = createScanEditor();
  for (const corners of rooms) {
    const room = scanRooms([corners], { angle: 0, errors });
    placeTestScan(room, { editor, origin: corners[0], shouldSquare });
  }
  return editor;
}

/** An error of `NOISE_MM` in every face changes an area by the perimeter times that error. */
function expectRoomAreas(model, rooms, faceErrorMm = NOISE_MM) {
  const rings = rooms.map(corners => corners.map(createPoint));
  const expectedAreas = rings.map(ring => -getSignedArea(ring) / 1e6).sort((a, b) => a - b);
  const tolerance = (Math.max(...rings.map(getRingPerimeter)) * faceErrorMm) / 1e6;
  const areas = listRoomAreas(model);
  expect(areas).toHaveLength(rooms.length);
  areas.forEach((area, index) =>
    expect(Math.abs(area - expectedAreas[index])).toBeLessThan(tolerance),
  );
}

const roomArbitrary = fc
  .tuple(sizeArbitrary, sizeArbitrary, fc.integer({ min: 300, max: 3000 }), fc.boolean())
  .map(([width, depth, wing, isChamfered]) => [
    [0, 0],
    [0, depth + wing],
    [width + wing, depth + wing],
    [width + wing, wing],
    ...(isChamfered ? [] : [[width, wing]]),
    [width, 0],
  ]);

/** Two rooms of different depths side by side, with a corridor along both. */
const corridorLayoutArbitrary = fc
  .tuple(
    sizeArbitrary,
    sizeArbitrary,
    sizeArbitrary,
    sizeArbitrary,
    thicknessArbitrary,
    thicknessArbitrary,
  )
  .map(([width, depth, otherWidth, otherDepth, gap, corridorGap]) => [
    listRoomCorners([0, 0], [width, depth]),
    listRoomCorners([width + gap, 0], [width + gap + otherWidth, otherDepth]),
    listRoomCorners([0, -corridorGap - 1400], [width + gap + otherWidth, -corridorGap]),
  ]);

/** Four rooms, whose cross walls have different thicknesses and need not be in line. */
const gridLayoutArbitrary = fc
  .tuple(
    sizeArbitrary,
    sizeArbitrary,
    sizeArbitrary,
    thicknessArbitrary,
    thicknessArbitrary,
    thicknessArbitrary,
  )
  .map(([x, leftY, rightY, gap, leftGap, rightGap]) => [
    listRoomCorners([0, 0], [x, leftY]),
    listRoomCorners([x + gap, 0], [9000, rightY]),
    listRoomCorners([0, leftY + leftGap], [x, 9000]),
    listRoomCorners([x + gap, rightY + rightGap], [9000, 9000]),
  ]);

const layoutArbitrary = fc.oneof(corridorLayoutArbitrary, gridLayoutArbitrary);

describe('scans with measuring errors', () => {
  it('give an L-shaped or chamfered room joined walls, its door and its area', () => {
    fc.assert(
      fc.property(roomArbitrary, noiseArbitrary, (corners, { shouldSquare, ...errors }) => {
        const { model } = placeTestScan(scanRooms([corners], errors), { shouldSquare });

        expect(listElements(model, 'wall')).toHaveLength(corners.length);
        expect(listUnjoinedEnds(model)).toEqual([]);
        expect(listElements(model, 'door')).toHaveLength(1);
        expectRoomAreas(model, [corners]);
      }),
    );
  });

  it('give the rooms of a flat their areas and doors, without separators', () => {
    fc.assert(
      fc.property(layoutArbitrary, noiseArbitrary, (rooms, { shouldSquare, ...errors }) => {
        const { model } = placeTestScan(scanRooms(rooms, errors), { shouldSquare });

        expectRoomAreas(model, rooms);
        expect(listElements(model, 'door')).toHaveLength(rooms.length);
        expect(listElements(model, 'roomSeparator')).toEqual([]);
      }),
    );
  });

  it('give the same flat when its rooms are placed one by one, with floors that do not overlap', () => {
    fc.assert(
      fc.property(layoutArbitrary, noiseArbitrary, (rooms, { shouldSquare, errors }) => {
        const editor = placeRoomsSequentially(rooms, errors, shouldSquare);

        const floors = listElements(editor.model, 'floor');
        const regions = floors.flatMap(floor => getSketchRegions(floor.boundary));
        expectRoomAreas(editor.model, rooms, 2 * NOISE_MM);
        expect(listElements(editor.model, 'roomSeparator')).toEqual([]);
        expect(floors).toHaveLength(rooms.length);
        expect(getTotalArea(regions) / getTotalArea(uniteRegions(regions))).toBeCloseTo(1, 3);
      }),
    );
  });

  it('keep rooms enclosed where four walls that are nearly in line leave a sliver', () => {
    const rooms = [
      listRoomCorners([0, 0], [5988, 2605]),
      listRoomCorners([6143, 0], [9000, 2641]),
      listRoomCorners([0, 2781], [5988, 9000]),
      listRoomCorners([6143, 2859], [9000, 9000]),
    ];
    const errors = [-17, -3, -18, 0, 20, 3, -9, -2, 5, 6, 8, -17, 7, 4, -1, 14];

    expectRoomAreas(placeRoomsSequentially(rooms, errors, false).model, rooms, 2 * NOISE_MM);
  });
});
