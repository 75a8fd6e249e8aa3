import { copyLevel } from '#features/datums/application';
import * as modify from '#features/editor/application';
import { insertEntries } from '#features/ifc/application';
import { createDocument, MAXIMUM_CHUNK_LENGTH } from '#features/model/domain';
import { createTranslation } from '#shared/domain/geometry';
import { createI18n } from '#shared/i18n';
import { createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import { serializeDocument } from '#test/builders/projects';
import { createEditorWithWall } from '#test/builders/walls';

describe('a project with 100,000 elements', () => {
  const source = createEditorWithWall({ length: 1000 });
  const wall = source.editor.model.getRecord('elements', source.wallId);
  const createWallEntry = index => ({
    table: 'elements',
    record: {
      ...wall,
      id: `copy-${index}`,
      baseLine: wall.baseLine.map(({ x }) => ({ x, y: (index + 1) * 1000 })),
    },
  });
  const entries = Array.from({ length: 99_999 }, (_, index) => createWallEntry(index));
  const editor = createTestEditor(createDocument(entries, source.editor.store.getState().document));
  const ids = [wall.id];
  const offset = { x: 5000, y: 0, z: 0 };
  const clipboard = modify.copyToClipboard(editor, ids);
  const { t: translate } = createI18n('en');

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['a copy', modify.copyRecords(ids, { plan: createTranslation(offset), offsetZ: 0 })],
    ['an array', modify.createLinearArray({ ids, count: 500, step: offset })],
    ['a paste', modify.pasteClipboard({ clipboard, levelId: 'level-1', offset })],
    ['a level copy', copyLevel({ levelId: 'level-1', shouldCopyElements: true, translate })],
  ])('refuses %s before it writes an element', (_, command) => {
    const applyChange = jest.spyOn(editor.model, 'applyChange');

    expect(editor.runTransaction(command).error.code).toBe('tooManyElements');
    expect(applyChange).not.toHaveBeenCalledWith(expect.objectContaining({ table: 'elements' }));
  });

  it('refuses an imported element', () => {
    const { error } = editor.runTransaction(insertEntries([createWallEntry(100_000)]));

    expect(error.code).toBe('tooManyElements');
  });
});

describe('the 200 MB limit of a project file', () => {
  function createChunkEntries(chunkCount, character) {
    const data = character.repeat(MAXIMUM_CHUNK_LENGTH);
    return Array.from({ length: chunkCount }, (_, index) => ({
      table: 'chunks',
      record: { id: `chunk-${index}`, data },
    }));
  }

  it('refuses an import that would exceed it', () => {
    const { error } = createTestEditor().runTransaction(
      insertEntries(createChunkEntries(770, 'a')),
    );

    expect(error.code).toBe('projectTooLarge');
  });

  it('refuses to save 68 million characters that take 3 bytes each', () => {
    const document = createDocument(createChunkEntries(260, '墙'), createTestDocument());

    expect(() => serializeDocument(document)).toThrow(
      expect.objectContaining({ code: 'projectTooLarge' }),
    );
  });
});
