import { insertHostedElement } from '#features/elements/application';
import {
  deleteType,
  moveLayer,
  removeLayer,
  setTypeParameter,
  updateLayer,
} from '#features/families/application';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createEditorWithWall, getVolumeM3 } from '#test/builders/walls';

const FIRST_LAYER = { typeId: 'wall-200', index: 0 };

describe('element types', () => {
  it('rebuilds the walls of a type whose layer gets thicker', () => {
    const { editor, wallId } = createEditorWithWall({ length: 5000 });

    commitCommand(editor, updateLayer({ ...FIRST_LAYER, thickness: 240 }));

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(5 * 3 * 0.24);
  });

  it('reorders layers', () => {
    const editor = createTestEditor();

    commitCommand(editor, moveLayer({ typeId: 'wall-cavity', index: 0, targetIndex: 1 }));

    const { layers } = editor.model.getRecord('elementTypes', 'wall-cavity');
    expect(layers.map(layer => layer.materialId)).toEqual(['wool', 'brick', 'concrete']);
  });

  it.each([
    ['layerWithoutThickness', updateLayer({ ...FIRST_LAYER, thickness: 0 })],
    ['typeTooThick', updateLayer({ ...FIRST_LAYER, thickness: 200_000 })],
    ['typeWithoutLayers', removeLayer(FIRST_LAYER)],
    ['lengthOutOfRange', setTypeParameter({ typeId: 'window-1200', name: 'width', value: -1 })],
    ['openingDoesNotFit', setTypeParameter({ typeId: 'door-900', name: 'width', value: 2500 })],
    ['lastType', deleteType('floor-200')],
    ['recordInUse', deleteType('wall-200')],
  ])('refuses an edit with %s', (expectedCode, command) => {
    const { editor, wallId } = createEditorWithWall({ length: 2000 });
    commitCommand(
      editor,
      insertHostedElement({ category: 'door', hostWallId: wallId, offsetAlong: 1000 }),
    );

    expect(editor.runTransaction(command).error.code).toBe(expectedCode);
  });
});
