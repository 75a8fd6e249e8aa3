import { applyMatrixToSolid, convertMeshToSolid, getSolidVolume } from '#shared/domain/geometry';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { listPrismPolygons, triangulatePolygons } from '#test/builders/meshes';

const SQUARE = [
  [0, 0],
  [1000, 0],
  [1000, 1000],
  [0, 1000],
];
const CUBE = listPrismPolygons(SQUARE, 1000);

const convertPolygons = polygons => convertMeshToSolid(triangulatePolygons(polygons));
const createTile = (x, y, width, depth, z) => [
  [x, y, z],
  [x + width, y, z],
  [x + width, y + depth, z],
  [x, y + depth, z],
];

describe('convertMeshToSolid', () => {
  it('turns the 12 separate triangles of a cube into 6 faces on 8 vertices', () => {
    const { solid, isOpen } = convertPolygons(CUBE);

    expect([solid.faces.length, solid.vertices.length, isOpen]).toEqual([6, 8, false]);
  });

  it('flags a mesh that lacks a face', () => {
    expect(convertPolygons(CUBE.slice(1)).isOpen).toBe(true);
  });

  it('turns an inside-out mesh outwards', () => {
    const { solid } = convertPolygons(CUBE.map(polygon => polygon.slice().reverse()));

    expect(getSolidVolume(solid)).toBeCloseTo(1e9);
  });

  it.each([
    ['ends', true],
    ['sides', false],
  ])('closes a cube whose %s are reversed', (_name, areEndsReversed) => {
    const polygons = CUBE.map((polygon, index) =>
      [0, 1].includes(index) === areEndsReversed ? polygon.slice().reverse() : polygon,
    );

    const { solid, isOpen } = convertPolygons(polygons);

    expect([isOpen, getSolidVolume(solid)]).toEqual([false, expect.closeTo(1e9)]);
  });

  it('closes a mesh whose top has vertices on the edges of its sides', () => {
    const halves = [0, 500].map(x => createTile(x, 0, 500, 1000, 1000));

    const { solid, isOpen } = convertPolygons([...halves, ...CUBE.slice(1)]);

    expect([solid.faces.length, isOpen, isClosedSolid(solid)]).toEqual([6, false, true]);
  });

  it('keeps a hole as the second loop of one face', () => {
    const tiles = [0, 1, 2, 3, 5, 6, 7, 8].map(index =>
      createTile((index % 3) * 100, Math.floor(index / 3) * 100, 100, 100, 0),
    );

    const { faces } = convertPolygons(tiles).solid;

    expect(faces.map(({ loops }) => loops.map(loop => loop.length))).toEqual([[12, 4]]);
  });

  it('marks the sides of a cylinder as curved, but not its ends', () => {
    const ring = Array.from({ length: 24 }, (_, index) =>
      [Math.cos, Math.sin].map(project => 200 * project((index * Math.PI) / 12)),
    );

    const { faces } = convertPolygons(listPrismPolygons(ring, 3000)).solid;

    expect(
      faces.filter(face => !face.isCurved).map(face => Math.abs(Math.round(face.normal.z))),
    ).toEqual([1, 1]);
  });

  it('keeps the ridge of a shallow roof as a crease', () => {
    const { faces } = convertPolygons(
      listPrismPolygons(
        [
          [0, 0],
          [8000, 0],
          [4000, 300],
        ],
        10_000,
      ),
    ).solid;

    expect(faces.some(face => face.isCurved)).toBe(false);
  });
});

describe('applyMatrixToSolid', () => {
  it('keeps the faces outwards under a reflection', () => {
    const matrix = [-2, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0];

    expect(getSolidVolume(applyMatrixToSolid(matrix, convertPolygons(CUBE).solid))).toBeCloseTo(
      2e9,
    );
  });
});
