import { weldRegions } from '#shared/domain/geometry';
import { createWallEditor } from '#test/builders/buildings/wallNetworks';
import { addWall, getVolumeM3 } from '#test/builders/walls';
import { getElementGeometry, getWallFootprint } from '../../domain';
import { listMaterialsAt, listPlanCorners, listSolids, listTopRegions } from './measureWalls';

const STUD = { typeId: 'wall-stud' };
const CAVITY = { typeId: 'wall-cavity' };

/** Each wall is `[start, end, fields]`. */
function createWalls(...walls) {
  const editor = createWallEditor();
  return { editor, model: editor.model, wallIds: walls.map(wall => addWall(editor, ...wall)) };
}

function getMinimumY(model, wallId, materialId) {
  return Math.min(...listPlanCorners(listSolids(model, [wallId], materialId)).map(([, y]) => y));
}

function countRings(model, wallIds, materialId?) {
  return weldRegions(listTopRegions(listSolids(model, wallIds, materialId))).flat().length;
}

describe('a T', () => {
  it.each([175, 0, -175])('stops each layer at its equal, from an end at y = %d', endY => {
    const { model, wallIds } = createWalls(
      [[-2000, 0], [2000, 0], CAVITY],
      [[0, endY], [0, 2000], CAVITY],
    );

    const stops = ['brick', 'wool', 'concrete'].map(materialId =>
      getMinimumY(model, wallIds[1], materialId),
    );

    expect(stops).toEqual([175, 75, -25]);
  });

  it('removes the finish of the host where the structure passes', () => {
    const { model, wallIds } = createWalls(
      [[-2000, 0], [2000, 0], STUD],
      [
        [0, 0],
        [0, 2000],
      ],
    );

    expect(listMaterialsAt(model, wallIds, [10, 52])).toEqual(['concrete']);
  });

  it('stops every layer at the face for a butt join', () => {
    const { model, wallIds } = createWalls(
      [[-2000, 0], [2000, 0], CAVITY],
      [[0, 0], [0, 2000], { joinTypes: ['butt', 'automatic'] }],
    );

    expect(getMinimumY(model, wallIds[1], 'concrete')).toBe(175);
  });

  it('fills the wedge beside an oblique end on a face', () => {
    const { model, wallIds } = createWalls(
      [
        [-2000, 0],
        [2000, 0],
      ],
      [
        [0, 100],
        [3000, 4100],
      ],
    );

    expect(getVolumeM3(model, wallIds)).toBeCloseTo((4 + 5) * 0.2 * 3, 6);
  });

  it.each([0, 3000])('meets an arc without a sliver, from y = %d', startY => {
    const { model, wallIds } = createWalls(
      [[-1000, 0], [1000, 0], { bulge: -1 }],
      [[0, startY], [0, 1000], { typeId: 'wall-300' }],
    );

    expect(countRings(model, wallIds)).toBe(1);
  });

  it('leaves the host whole above a low branch', () => {
    const { model, wallIds } = createWalls(
      [[-2000, 0], [2000, 0], STUD],
      [[0, 0], [0, 2000], { height: 1000 }],
    );

    expect(listMaterialsAt(model, wallIds, [10, 52, 1500])).toEqual(['plaster']);
  });
});

describe('several ends at one point', () => {
  it('continue the two that are in line and stop the third against them', () => {
    const { model, wallIds } = createWalls(
      [
        [0, 0],
        [0, 3000],
      ],
      [
        [-2000, 0],
        [0, 0],
      ],
      [
        [0, 0],
        [2000, 0],
      ],
    );

    expect(getMinimumY(model, wallIds[0], 'concrete')).toBe(100);
  });

  it('keep the corner of two thick walls when a thin one is in line with one of them', () => {
    const { model, wallIds } = createWalls(
      [[-2000, 0], [0, 0], CAVITY],
      [[0, 0], [0, 2000], CAVITY],
      [[0, 0], [2000, 0], STUD],
    );

    expect(countRings(model, wallIds, 'wool')).toBe(1);
  });

  it.each([3, 4, 5, 6])('connect the structure of %d evenly spaced walls', wallCount => {
    const angles = Array.from(
      { length: wallCount },
      (_value, index) => (2 * Math.PI * index) / wallCount,
    );
    const { model, wallIds } = createWalls(
      ...angles.map(angle => [[0, 0], [2000 * Math.cos(angle), 2000 * Math.sin(angle)], STUD]),
    );

    expect(countRings(model, wallIds, 'timber')).toBe(1);
    expect(countRings(model, wallIds)).toBe(1);
  });
});

describe('a crossing', () => {
  it('connects the structure of both walls through their finishes', () => {
    const { model, wallIds } = createWalls(
      [[-2000, 0], [2000, 0], STUD],
      [[0, -2000], [0, 2000], STUD],
    );

    expect(countRings(model, wallIds, 'timber')).toBe(1);
    expect(getVolumeM3(model, wallIds)).toBeCloseTo((8 * 0.12 - 0.12 ** 2) * 3, 6);
  });

  it('of three equal walls has no hole at its centre', () => {
    const { model, wallIds } = createWalls(
      [
        [-5000, 0],
        [5000, 0],
      ],
      [
        [3000, -4000],
        [-3000, 4000],
      ],
      [
        [3000, 4000],
        [-3000, -4000],
      ],
    );

    expect(listMaterialsAt(model, wallIds, [1, 2])).toEqual(['concrete']);
  });

  it('does not interrupt the footprint of the thinner wall', () => {
    const { model, wallIds } = createWalls(
      [[-2000, 0], [2000, 0], STUD],
      [
        [0, -2000],
        [0, 2000],
      ],
    );

    expect(
      getWallFootprint(model, wallIds[0])
        .flat()
        .map(ring => ring.length),
    ).toEqual([4]);
  });
});

describe('overlapping walls', () => {
  it.each([
    [0, 4],
    [1500, 5.5],
  ])('shifted by %d count the volume of %d m once', (shift, length) => {
    const { model, wallIds } = createWalls(
      [[0, 0], [4000, 0], CAVITY],
      [[shift, 0], [shift + 4000, 0], CAVITY],
    );

    expect(getVolumeM3(model, wallIds)).toBeCloseTo(length * 0.35 * 3, 6);
  });
});

describe('the geometry of a wall', () => {
  it.each([
    ['on the storey above', [[0, 0], [0, 3000], { levelId: 'level-2' }]],
    [
      'at the far end of its branch',
      [
        [2000, 4000],
        [6000, 4000],
      ],
    ],
  ])('stays cached when a wall is added %s', (_description, wall) => {
    const { editor, model, wallIds } = createWalls(
      [
        [0, 0],
        [4000, 0],
      ],
      [
        [2000, 0],
        [2000, 4000],
      ],
    );
    const expectedGeometry = getElementGeometry(model, wallIds[0]);

    addWall(editor, ...wall);

    expect(getElementGeometry(model, wallIds[0])).toBe(expectedGeometry);
  });
});
