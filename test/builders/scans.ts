/** Builds RoomPlan's JSON from plan coordinates in mm. */

type Coordinates = readonly [x: number, y: number];
type Fields = Record<string, unknown>;

/** The scanner's origin is at the height of the device. */
const FLOOR_Y = -1.3;

/** Returns an upright item from `start` to `end`, whose front or room is to the right. */
export function createScanItem(
  [startX, startY]: Coordinates,
  [endX, endY]: Coordinates,
  { bottom = 0, top = 2500, depth = 0 } = {},
  fields: Fields = {},
): Fields {
  const width = Math.hypot(endX - startX, endY - startY);
  const [cosine, sine] = [(endX - startX) / width, (endY - startY) / width];
  return {
    confidence: { high: {} },
    dimensions: [width / 1000, (top - bottom) / 1000, depth / 1000],
    transform: [
      [cosine, 0, -sine, 0],
      [0, 1, 0, 0],
      [sine, 0, cosine, 0],
      [(startX + endX) / 2000, FLOOR_Y + (bottom + top) / 2000, -(startY + endY) / 2000, 1],
    ].flat(),
    ...fields,
  };
}

/** `corners` run clockwise around the room. */
export function createScanWalls(corners: readonly Coordinates[]): Fields[] {
  return corners.map((corner, index) =>
    createScanItem(
      corner,
      corners[(index + 1) % corners.length],
      {},
      { identifier: `wall-${index}` },
    ),
  );
}

export function createScanFloor(corners: readonly Coordinates[]): Fields {
  return {
    confidence: { high: {} },
    dimensions: [0, 0, 0],
    transform: [1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, FLOOR_Y, 0, 1],
    polygonCorners: corners.map(([x, y]) => [x / 1000, y / 1000, 0]),
  };
}

/** Clockwise, so that the walls are west, north, east and south. */
export function listRoomCorners(
  [minX, minY]: Coordinates,
  [maxX, maxY]: Coordinates,
): Coordinates[] {
  return [
    [minX, minY],
    [minX, maxY],
    [maxX, maxY],
    [maxX, minY],
  ];
}

const FIXED_CORNERS = listRoomCorners([0, 0], [4000, 3000]);

/** A room of 4 × 3 m with a door in its east wall and a window in its north wall. */
export const FIXED_ROOM = {
  version: 2,
  walls: createScanWalls(FIXED_CORNERS),
  doors: [createScanItem([4000, 1300], [4000, 400], { top: 2050 }, { parentIdentifier: 'wall-2' })],
  windows: [
    createScanItem(
      [1400, 3000],
      [2600, 3000],
      { bottom: 900, top: 2100 },
      { parentIdentifier: 'wall-1', confidence: { medium: {} } },
    ),
  ],
  floors: [createScanFloor(FIXED_CORNERS)],
};
