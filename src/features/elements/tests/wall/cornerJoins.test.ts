import { getTotalArea, weldRegions } from '#shared/domain/geometry';
import { createLayeredType, createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createWallEditor } from '#test/builders/buildings/wallNetworks';
import { addWall, addWallChain, getVolumeM3 } from '#test/builders/walls';
import { listMaterialsAt, listPlanCorners, listSolids, listTopRegions } from './measureWalls';

/** The first wall runs east to (4000, 0), and the second from there 3000 north. */
function createCorner(firstFields = {}, secondFields = firstFields, editor = createWallEditor()) {
  const wallIds = [
    addWall(editor, [0, 0], [4000, 0], firstFields),
    addWall(editor, [4000, 0], [4000, 3000], secondFields),
  ];
  return { model: editor.model, wallIds };
}

function createCornerWithMaterial(materialId) {
  const elementTypes = [createLayeredType('wall-other', 'wall', [[materialId, 200]])];
  return createCorner(
    {},
    { typeId: 'wall-other' },
    createTestEditor(createTestDocument({ elementTypes })),
  );
}

function getOutlines(model, wallIds, materialId?) {
  return weldRegions(listTopRegions(listSolids(model, wallIds, materialId)));
}

describe('a corner', () => {
  it('joins the inner and the outer faces of walls of different thickness', () => {
    const { model, wallIds } = createCorner({ typeId: 'wall-300' }, { typeId: 'wall-100' });

    expect(listPlanCorners(listSolids(model, wallIds))).toEqual(
      expect.arrayContaining([
        [4050, -150],
        [3950, 150],
      ]),
    );
    expect(getVolumeM3(model, wallIds)).toBeCloseTo((4 * 0.3 + 3 * 0.1) * 3, 6);
  });

  it('forms one outline from two types of one material', () => {
    const { model, wallIds } = createCornerWithMaterial('concrete');

    const outlines = getOutlines(model, wallIds, 'concrete');

    expect(outlines.flat().map(ring => ring.length)).toEqual([6]);
    expect(getTotalArea(outlines)).toBeCloseTo(7000 * 200);
  });

  it('keeps two materials apart', () => {
    const { model, wallIds } = createCornerWithMaterial('brick');

    const outlines = ['concrete', 'brick'].flatMap(materialId =>
      getOutlines(model, wallIds, materialId),
    );

    expect(outlines).toHaveLength(2);
    expect(getTotalArea(outlines)).toBeCloseTo(7000 * 200);
  });

  it.each(['brick', 'wool', 'concrete'])(
    'carries the %s layer around without a break',
    materialId => {
      const { model, wallIds } = createCorner({ typeId: 'wall-cavity' });

      expect(
        getOutlines(model, wallIds, materialId)
          .flat()
          .map(ring => ring.length),
      ).toEqual([6]);
    },
  );

  it.each(['brick', 'wool', 'concrete'])('carries the %s layer into an arc', materialId => {
    const { model, wallIds } = createCorner(
      { typeId: 'wall-cavity' },
      { typeId: 'wall-cavity', bulge: 0.4 },
    );

    expect(getOutlines(model, wallIds, materialId).flat()).toHaveLength(1);
  });

  it('lets structure pass through the finish and insulation of a flipped wall', () => {
    const { model, wallIds } = createCorner(
      { typeId: 'wall-cavity', flip: true },
      { typeId: 'wall-cavity' },
    );

    expect(getOutlines(model, wallIds, 'concrete')).toHaveLength(1);
  });

  it.each([1, 0])('closes a semicircle at both ends with a wall of bulge %d', bulge => {
    const editor = createWallEditor();
    const wallIds = [
      addWall(editor, [0, 0], [4000, 0], { typeId: 'wall-cavity', bulge: 1 }),
      addWall(editor, [4000, 0], [0, 0], { typeId: 'wall-cavity', bulge }),
    ];

    expect(getOutlines(editor.model, wallIds, 'wool').map(region => region.length)).toEqual([2]);
  });

  it('joins ends that are less than 1 mm apart', () => {
    const editor = createWallEditor();
    const wallIds = [addWall(editor, [0, 0], [4000, 0]), addWall(editor, [4000.9, 0], [6000, 0])];

    expect(getVolumeM3(editor.model, wallIds)).toBeCloseTo(6 * 0.2 * 3, 6);
  });

  it('is completed when one wall starts on the face of the other', () => {
    const editor = createWallEditor();
    const wallIds = [
      addWall(editor, [0, 0], [4000, 0]),
      addWall(editor, [4000, 100], [4000, 3000]),
    ];

    expect(listPlanCorners(listSolids(editor.model, wallIds))).toContainEqual([4100, -100]);
  });

  it('exists only over the height that both walls share', () => {
    const { model, wallIds } = createCorner({}, { baseOffset: 500, height: 1000 });

    const materials = [250, 1000, 2000].map(z => listMaterialsAt(model, wallIds, [4050, -80, z]));

    expect(materials).toEqual([[], ['concrete'], []]);
  });

  it('keeps the insulation continuous through a step shorter than the thickness', () => {
    const editor = createWallEditor();
    const wallIds = addWallChain(
      editor,
      [
        [0, 0],
        [2000, 0],
        [2000, 100],
        [4000, 100],
      ],
      { typeId: 'wall-cavity' },
    );

    expect(
      getOutlines(editor.model, wallIds, 'wool')
        .flat()
        .map(ring => ring.length),
    ).toEqual([8]);
  });

  it('takes nothing from a wall for a stub shorter than the mitre', () => {
    const editor = createWallEditor();
    const [wallId] = addWallChain(editor, [
      [0, 0],
      [2000, 0],
      [2000, 50],
    ]);

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(2 * 0.2 * 3, 6);
  });
});

describe('a corner of 6°', () => {
  const ends = [
    [4000, 0],
    [3978.09, 418.11],
  ];

  it.each([[ends], [[...ends].reverse()]])('is squared outside and pointed inside', orderedEnds => {
    const editor = createWallEditor();
    const wallIds = orderedEnds.map(end => addWall(editor, [0, 0], end));

    const corners = listPlanCorners(listSolids(editor.model, wallIds));

    expect(corners).toContainEqual([1908.1, 100]);
    expect(Math.min(...corners.map(([x]) => x))).toBeGreaterThan(-110);
  });
});

describe('the join type', () => {
  it('butt stops the end at the face of the other wall', () => {
    const { model, wallIds } = createCorner({ joinTypes: ['automatic', 'butt'] }, {});

    const volumes = wallIds.map(id => getVolumeM3(model, [id]));

    expect(volumes).toEqual([3.9, 3.1].map(length => expect.closeTo(length * 0.2 * 3, 6)));
  });

  it('mitre divides different types along one diagonal', () => {
    const { model, wallIds } = createCorner(
      { typeId: 'wall-cavity', joinTypes: ['automatic', 'mitre'] },
      { typeId: 'wall-stud' },
    );

    expect(getVolumeM3(model, [wallIds[1]])).toBeCloseTo(3 * 0.12 * 3, 6);
  });

  it('none leaves the outer corner open and counts the overlap once', () => {
    const { model, wallIds } = createCorner({ joinTypes: ['automatic', 'none'] }, {});

    expect(getVolumeM3(model, wallIds)).toBeCloseTo((7 * 0.2 - 0.1 * 0.1) * 3, 6);
  });
});
