import { extrudeRegion, tessellateLoop } from '#shared/domain/geometry';
import { createLoop } from '#test/builders/elements';
import {
  convertToMesh,
  createBox,
  createFrontView,
  createThreeDView,
  drawSolids,
  PLAN,
} from './drawTestScene';
import { getDistanceToLines, getLineLength, listContours } from './measureDrawing';

const FRONT = createFrontView();
const CUBE = createBox([0, 0, 0], [1000, 1000, 1000]);

describe('hidden-line removal', () => {
  it('draws only the part of a box that a nearer box leaves uncovered', () => {
    const drawing = drawSolids([CUBE, createBox([500, 2000, 200], [1300, 3000, 800])], FRONT);

    expect(getLineLength(drawing)).toBeCloseTo(4000 + 300 + 600 + 300);
  });

  it('draws coincident edges once', () => {
    const drawing = drawSolids([CUBE, createBox([1000, 2000, 0], [2000, 3000, 1000])], FRONT);

    expect(getLineLength(drawing)).toBeCloseTo(7000);
  });

  it('draws no seam between coplanar faces of one material', () => {
    const drawing = drawSolids([CUBE, createBox([0, 0, 1000], [1000, 1000, 2000])], FRONT);

    expect(getLineLength(drawing)).toBeCloseTo(6000);
  });

  it('draws a fine line where the material of a surface changes', () => {
    const drawing = drawSolids(
      [CUBE, createBox([0, 0, 1000], [1000, 1000, 2000], 'timber')],
      FRONT,
    );

    expect(getLineLength(drawing, 'fine')).toBeCloseTo(1000);
  });

  it('draws the silhouette of a cylinder without its facets', () => {
    const circle = tessellateLoop(
      createLoop([
        [-500, 0, 1],
        [500, 0, 1],
      ]),
    );
    const solid = extrudeRegion([circle], { minZ: 0, maxZ: 3000, isCurvedEdge: () => true });

    const drawing = drawSolids([{ solid, materialId: 'concrete' }], FRONT);

    expect(getLineLength(drawing)).toBeCloseTo(2 * (1000 + 3000));
  });

  it('draws the line where one solid penetrates another', () => {
    const diamond = createLoop([
      [500, -100],
      [900, 300],
      [500, 700],
      [100, 300],
    ]);
    const solid = extrudeRegion([diamond], { minZ: 200, maxZ: 800 });

    const drawing = drawSolids([CUBE, { solid, materialId: 'concrete' }], FRONT);

    expect(getDistanceToLines(drawing, { x: 400, y: 500 })).toBeCloseTo(0);
    expect(getLineLength(drawing)).toBeCloseTo(4000 + 3 * 600 + 2 * 200);
  });

  it('leaves out what lies beyond the far clip', () => {
    const farBox = createBox([2000, 5000, 0], [3000, 6000, 1000]);

    const drawing = drawSolids([CUBE, farBox], createFrontView(-1000, { farClip: 3000 }));

    expect(getLineLength(drawing)).toBeCloseTo(4000);
  });

  it('ends lines at the crop box without drawing along it', () => {
    const cropBox = { minX: -500, minY: -500, maxX: 400, maxY: 2000 };

    expect(getLineLength(drawSolids([CUBE], { ...FRONT, cropBox }))).toBeCloseTo(1000 + 2 * 400);
  });

  it('does not cut a solid that only touches the cut plane', () => {
    const boxBehindViewer = createBox([-5000, -200, 0], [5000, 0, 3000]);

    const drawing = drawSolids([boxBehindViewer, CUBE], createFrontView(0));

    expect(getLineLength(drawing, 'cut')).toBe(0);
    expect(getLineLength(drawing, 'visible')).toBeCloseTo(4000);
  });
});

describe('cameras', () => {
  it('shows nine equally foreshortened edges of a cube in an isometric view', () => {
    const view = createThreeDView({
      projection: 'axonometric',
      eye: { x: 9000, y: 9000, z: 9000 },
      target: { x: 0, y: 0, z: 0 },
    });

    expect(getLineLength(drawSolids([CUBE], view))).toBeCloseTo(9000 * Math.sqrt(2 / 3));
  });

  it('shows a face at twice the distance of the target at half its size in a perspective', () => {
    const view = createThreeDView({
      projection: 'perspective',
      eye: { x: 500, y: -8000, z: 500 },
      target: { x: 500, y: -4000, z: 500 },
    });

    expect(getLineLength(drawSolids([CUBE], view))).toBeCloseTo(4 * 500);
  });

  it('draws a floor that continues behind the eye', () => {
    const floor = createBox([-50_000, -50_000, -200], [50_000, 8000, 0]);
    const view = createThreeDView({
      projection: 'perspective',
      eye: { x: 0, y: 0, z: 1600 },
      target: { x: 0, y: 4000, z: 1600 },
    });

    const { bounds } = drawSolids([floor], view);

    expect(bounds.maxY).toBeCloseTo(-800);
    expect(bounds.minY).toBeCloseTo(-4000);
  });
});

describe('triangle meshes', () => {
  const COLUMN = createBox([0, 0, 0], [1000, 1000, 3000]);

  it('draws no diagonals', () => {
    expect(getLineLength(drawSolids([convertToMesh(CUBE)], FRONT))).toBeCloseTo(4000);
  });

  it('fills the cut through a closed mesh', () => {
    const rings = listContours(drawSolids([convertToMesh(COLUMN)], PLAN), 'cutFill');

    expect(rings.map(ring => ring.length)).toEqual([4]);
  });

  it('draws the cut through an open mesh as a line', () => {
    const drawing = drawSolids([convertToMesh(COLUMN, ({ normal }) => normal.y === -1)], PLAN);

    expect(getLineLength(drawing)).toBeCloseTo(1000);
    expect(listContours(drawing, 'cutFill')).toEqual([]);
  });

  it('hides what lies behind the back of an open mesh', () => {
    const sheet = convertToMesh(CUBE, ({ normal }) => normal.y === 1);

    const drawing = drawSolids([sheet, createBox([200, 2000, 200], [800, 3000, 800])], FRONT);

    expect(getLineLength(drawing)).toBeCloseTo(4000);
  });
});
