import { moveHandle, setParameter } from '#features/editor/application';
import { createElevation, createSection } from '#features/views/application';
import { getViewDirection, getViewFrame } from '#features/views/domain';
import { createRotation } from '#shared/domain/geometry';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addWallRectangle } from '#test/builders/walls';

const { translate } = createTestTextContext();
const LINE = { start: { x: 1000, y: 2000 }, end: { x: 9000, y: 2000 } };

function createEditorWithSection() {
  const editor = createTestEditor();
  const id = commitCommand(editor, createSection({ ...LINE, translate }));
  return {
    editor,
    id,
    getSection: () => editor.model.getRecord('views', id),
    dragHandle: (viewId, handleKey, [x, y, z]) => {
      const viewFrame = getViewFrame(editor.model.getRecord('views', viewId), editor.model);
      return editor.runTransaction(moveHandle({ id, handleKey, position: { x, y, z }, viewFrame }));
    },
  };
}

describe('sections', () => {
  it('names the second section with the next letter', () => {
    const { editor } = createEditorWithSection();

    const id = commitCommand(editor, createSection({ ...LINE, translate }));

    expect(editor.model.getRecord('views', id).name).toBe('Section B');
  });

  it('refuses a line without length', () => {
    const command = createSection({ start: LINE.start, end: LINE.start, translate });

    expect(createTestEditor().runTransaction(command).error.code).toBe('sectionTooShort');
  });

  it('sets the far clip from the depth handle', () => {
    const { getSection, dragHandle } = createEditorWithSection();

    dragHandle('plan-1', 'depth', [5000, 6500, 0]);

    expect(getSection().farClip).toBe(4500);
  });

  it('extends the ground line with the section line', () => {
    const { getSection, dragHandle } = createEditorWithSection();

    dragHandle('plan-1', 'end', [12_000, 2000, 0]);

    expect(getSection().groundLine.map(({ x }) => x)).toEqual([1000, 12_000]);
  });

  it('keeps the terrain in place when it is flipped', () => {
    const { id, getSection, dragHandle } = createEditorWithSection();
    dragHandle(id, 'ground.point.1', [9000, 2000, 700]);

    dragHandle('plan-1', 'flip', [0, 0, 0]);

    expect(getSection().groundLine).toEqual([
      { x: -9000, y: 700 },
      { x: -1000, y: 0 },
    ]);
  });

  it('rotates the crop box with the marker', () => {
    const { editor, id, getSection } = createEditorWithSection();
    commitCommand(editor, setParameter([id], 'isCropped', true));

    commitCommand(editor, transformInPlan([id], createRotation(LINE.start, Math.PI / 2)));

    expect(getSection().cropBox).toMatchObject({ minX: 2000, maxX: 10_000 });
  });

  it('shortens the section line with a side of the crop box', () => {
    const { editor, id, getSection, dragHandle } = createEditorWithSection();
    commitCommand(editor, setParameter([id], 'isCropped', true));

    dragHandle(id, 'crop.maxX', [6000, 2000, 0]);

    expect(getSection().sectionLine).toEqual([LINE.start, { x: 6000, y: 2000 }]);
  });

  it('refuses to drag a side of the crop box past the opposite side', () => {
    const { editor, id, dragHandle } = createEditorWithSection();
    commitCommand(editor, setParameter([id], 'isCropped', true));

    expect(dragHandle(id, 'crop.maxX', [0, 2000, 0]).error.code).toBe('cropBoxTooSmall');
  });

  it('inserts a ground vertex from the middle of an edge', () => {
    const { id, getSection, dragHandle } = createEditorWithSection();

    dragHandle(id, 'ground.edge.1', [4000, 2000, -500]);

    expect(getSection().groundLine.map(({ y }) => y)).toEqual([0, -500, 0]);
  });

  it('removes a ground vertex that is dragged onto its neighbour', () => {
    const { id, getSection, dragHandle } = createEditorWithSection();
    dragHandle(id, 'ground.edge.1', [4000, 2000, -500]);

    dragHandle(id, 'ground.point.1', [1020, 2000, 0]);

    expect(getSection().groundLine).toHaveLength(2);
  });
});

describe('createElevation', () => {
  /** The room's inner faces are at x = 100 and 5900, and y = 100 and 3900. */
  function placeElevation(x, y) {
    const editor = createTestEditor();
    addWallRectangle(editor, [0, 0], [6000, 4000]);
    const id = commitCommand(
      editor,
      createElevation({ levelId: 'level-1', point: { x, y }, translate }),
    );
    return editor.model.getRecord('views', id);
  }

  it.each([
    { point: [3000, -5000], expectedDirection: [0, 1] },
    { point: [40_000, 2000], expectedDirection: [-1, 0] },
    { point: [-5000, -1000], expectedDirection: [1, 0] },
    { point: [3000, 1000], expectedDirection: [0, -1] },
  ])('faces the nearest wall from $point', ({ point, expectedDirection: [x, y] }) => {
    const direction = getViewDirection(placeElevation(...point).sectionLine);

    expect(direction).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it('is not cropped outside the building', () => {
    expect(placeElevation(3000, -5000)).toMatchObject({ cropBox: null, farClip: null });
  });

  it('is cropped 100 mm beyond the room that it is in', () => {
    expect(placeElevation(2000, 3000)).toMatchObject({
      cropBox: { minX: 0, maxX: 6000, minY: -100, maxY: 3100 },
      farClip: 900 + 200 + 100,
    });
  });
});
