import { createBundledTextureRecord } from '#features/elements/domain';
import { createTestEditor } from '#test/builders/createTestEditor';
import {
  createMaterial,
  deleteMaterial,
  duplicateMaterial,
  renameMaterial,
  setMaterialImage,
  setMaterialTexture,
  setTextureWidth,
} from '../application';
import { parseColourText, searchMaterials } from '../domain';

const IMAGE = { base64Chunks: ['AAAA', 'BBBB'], aspectRatio: 2, averageColour: '#808080' };

function createEditorWithImage() {
  const editor = createTestEditor();
  const materialId = editor.runTransaction(createMaterial('Café tile')).value;
  editor.runTransaction(setMaterialImage(materialId, IMAGE));
  return { editor, materialId, countChunks: () => editor.model.listRecords('chunks').length };
}

describe('material commands', () => {
  it('give a duplicate the same fields and a free name', () => {
    const { editor, materialId } = createEditorWithImage();

    const id = editor.runTransaction(duplicateMaterial(materialId)).value;

    expect(editor.model.getRecord('materials', id)).toEqual({
      ...editor.model.getRecord('materials', materialId),
      id,
      name: 'Café tile (2)',
    });
  });

  it.each([
    [' ', 'emptyName'],
    ['Café tile', 'duplicateName'],
  ])('refuse the name "%s"', (name, code) => {
    const { editor } = createEditorWithImage();

    expect(editor.runTransaction(renameMaterial('concrete', name)).error.code).toBe(code);
  });

  it('refuse to delete a material that a type uses', () => {
    expect(createTestEditor().runTransaction(deleteMaterial('concrete')).error.code).toBe(
      'recordInUse',
    );
  });

  it.each([0, -500, 1e6])('refuse a texture width of %d mm', width => {
    const { editor, materialId } = createEditorWithImage();

    expect(editor.runTransaction(setTextureWidth(materialId, width)).error.code).toBe(
      'textureWidthOutOfRange',
    );
  });
});

describe("a user's image", () => {
  it('leaves the project when it is replaced', () => {
    const { editor, materialId, countChunks } = createEditorWithImage();

    editor.runTransaction(setMaterialTexture(materialId, createBundledTextureRecord('grass-lawn')));

    expect(countChunks()).toBe(0);
  });

  it('leaves the project with its material', () => {
    const { editor, materialId, countChunks } = createEditorWithImage();

    editor.runTransaction(deleteMaterial(materialId));

    expect(countChunks()).toBe(0);
  });

  it('stays while a duplicate shows it', () => {
    const { editor, materialId, countChunks } = createEditorWithImage();
    editor.runTransaction(duplicateMaterial(materialId));

    editor.runTransaction(deleteMaterial(materialId));

    expect(countChunks()).toBe(2);
  });
});

describe('searchMaterials', () => {
  it('ignores case, accents and the order of words', () => {
    const { editor, materialId } = createEditorWithImage();

    expect(searchMaterials(editor.model, 'TILE cafe').map(({ id }) => id)).toEqual([materialId]);
  });
});

describe('parseColourText', () => {
  it.each([
    [' b85f42 ', '#B85F42'],
    ['#f80', '#FF8800'],
    ['#12345', undefined],
    ['red', undefined],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseColourText(text)).toBe(expected);
  });
});
