import { setElementType, setParameter, setPinned } from '#features/editor/application';
import { setTypeParameter } from '#features/families/application';
import { dragHandle, findRefusalCode } from '#test/builders/commands';
import { addComponent, addLibraryFamily } from '#test/builders/components';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addSlab, createRectangleLoop } from '#test/builders/elements';
import { addRoof } from '#test/builders/roofs';
import { addWall } from '#test/builders/walls';
import { getElementGeometry } from '../../domain';

const OUTLINE = createRectangleLoop([-4000, -4000], [4000, 4000]);

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

const getRecord = id => editor.model.getRecord('elements', id);
const getBounds = id => getElementGeometry(editor.model, id).bounds;

describe('a sofa of 2200 × 900 at the origin', () => {
  let id;

  beforeEach(() => {
    id = addComponent(editor, 'sofa');
  });

  it('keeps its back in place when it gets deeper', () => {
    commitCommand(editor, setParameter([id], 'depth', 1100));

    expect(getBounds(id)).toMatchObject({ minY: -650, maxY: 450 });
  });

  it('keeps its back in place when it gets another type', () => {
    commitCommand(editor, setElementType([id], addLibraryFamily(editor, 'wallCabinet')));

    expect(getBounds(id)).toMatchObject({ minY: 100, maxY: 450, minZ: 1450 });
  });

  it('follows its type in the sizes that it does not override', () => {
    const { typeId } = getRecord(id);
    commitCommand(editor, setParameter([id], 'width', 2000));

    commitCommand(editor, setTypeParameter({ typeId, name: 'width', value: 2400 }));
    commitCommand(editor, setTypeParameter({ typeId, name: 'height', value: 700 }));

    expect(getRecord(id)).toMatchObject({ width: 2000, height: 700 });
  });

  it('refuses a width of 0', () => {
    expect(findRefusalCode(editor, setParameter([id], 'width', 0))).toBe('lengthOutOfRange');
  });

  it('refuses a rotation while it is pinned', () => {
    commitCommand(editor, setPinned([id], true));

    expect(findRefusalCode(editor, setParameter([id], 'rotation', 90))).toBe('recordPinned');
  });

  it('keeps the opposite side when a side is dragged', () => {
    commitCommand(editor, dragHandle(id, 'right', [1500, 0]));

    expect(getRecord(id)).toMatchObject({ width: 2600, point: { x: 200, y: 0 } });
  });

  it('turns its front to the rotation handle', () => {
    commitCommand(editor, dragHandle(id, 'rotation', [2000, 30]));

    expect(getRecord(id).rotation).toBe(90);
  });

  it('backs onto a wall that its centre is dragged to', () => {
    addWall(editor, [3000, -3000], [3000, 3000]);

    commitCommand(editor, dragHandle(id, 'centre', [2800, 500]));

    expect(getRecord(id)).toMatchObject({ point: { x: 2900 - 450, y: 500 }, rotation: 270 });
  });
});

describe('a ceiling light', () => {
  it('is mounted on the lowest surface above it', () => {
    addSlab(editor, [OUTLINE], { levelId: 'level-2' });
    const ceilingId = addSlab(editor, [OUTLINE], { category: 'ceiling', heightOffset: 2650 });

    const id = addComponent(editor, 'ceilingLight');

    expect(getBounds(id).maxZ).toBe(getBounds(ceilingId).minZ);
  });

  it('is mounted under a sloping roof', () => {
    addRoof(editor, [OUTLINE], { form: 'hip', slope: 45, heightOffset: 2500 });

    const id = addComponent(editor, 'pendantLight', [0, -3000]);

    expect(getBounds(id).maxZ).toBeCloseTo(3500);
  });

  it('stays on its ceiling when it becomes a pendant', () => {
    const id = addComponent(editor, 'ceilingLight', [0, 0], { heightOffset: 2700 });

    commitCommand(editor, setElementType([id], addLibraryFamily(editor, 'pendantLight')));

    expect(getBounds(id)).toMatchObject({ minZ: 1900, maxZ: 2800 });
  });
});
