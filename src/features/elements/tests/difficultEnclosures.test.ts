import { updateLayer } from '#features/families/application';
import { findEnclosure } from '#features/elements/domain';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import {
  addRoomSeparator,
  addSlabInEnclosure,
  createRectangleLoop,
  getParameterValue,
} from '#test/builders/elements';
import { addWallChain } from '#test/builders/walls';

function addSeparatorLoop(editor, points) {
  points.forEach(({ x, y }, index) => {
    const end = points[(index + 1) % points.length];
    addRoomSeparator(editor, [x, y], [end.x, end.y]);
  });
}

describe.each(['floor', 'ceiling'])('a tapped %s', category => {
  const triangle = [
    { x: 3000, y: 0 },
    { x: 4000, y: 1000 },
    { x: 2000, y: 1000 },
  ];
  const squares = [
    createRectangleLoop([1000, 1000], [2000, 2000]),
    createRectangleLoop([2000, 2000], [3000, 3000]),
  ];

  it.each([
    ['an island whose corner touches the outline', [triangle], 24 - 1],
    ['two islands that touch at a corner', squares, 24 - 2],
  ])('surrounds %s', (_, islands, expectedAreaM2) => {
    const editor = createTestEditor();
    [createRectangleLoop([0, 0], [6000, 4000]), ...islands].forEach(loop =>
      addSeparatorLoop(editor, loop),
    );

    const slabId = addSlabInEnclosure(editor, [5000, 3500], { category });

    expect(getParameterValue(editor.model, slabId, 'area') / 1e6).toBeCloseTo(expectedAreaM2, 2);
  });
});

it('subtracts the tip of a mitre that ends 4.6 m beyond its walls', () => {
  const editor = createTestEditor();
  commitCommand(editor, updateLayer({ typeId: 'wall-300', index: 0, thickness: 2000 }));
  // Each wall is at an angle of tan⁻¹(9 / 40) to the axis, whose sine is 9 / 41.
  addWallChain(
    editor,
    [
      [-20_000, 4500],
      [0, 0],
      [-20_000, -4500],
    ],
    { typeId: 'wall-300' },
  );
  addSeparatorLoop(editor, createRectangleLoop([2000, -2000], [8000, 2000]));
  const tipLength = (1000 * 41) / 9 - 2000;

  const { area } = findEnclosure(editor.model, 'level-1', { x: 7000, y: 1500 });

  expect(area / 1e6).toBeCloseTo(24 - (tipLength ** 2 * 9) / 40 / 1e6, 2);
});
