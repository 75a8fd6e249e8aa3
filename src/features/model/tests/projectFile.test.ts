import fc from 'fast-check';
import {
  createDocument,
  loadProjectFile,
  parseProjectFile,
  TABLE_NAMES,
} from '#features/model/domain';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { completeJob } from '#shared/domain/job';
import { createMaterial, createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import { serializeDocument } from '#test/builders/projects';
import {
  createWallNetwork,
  rigidTransformArbitrary,
  wallNetworkArbitrary,
} from '#test/builders/buildings/wallNetworks';
import { addWall, createEditorWithWall } from '#test/builders/walls';

function parseDocument(text) {
  return completeJob(parseProjectFile(text)).document;
}

function listLineIds(text, table) {
  const entries = text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  return entries.filter(entry => entry.table === table).map(entry => entry.record.id);
}

function listTableObjects(document) {
  return TABLE_NAMES.map(table => document[table].toObject());
}

describe('the project file', () => {
  it('opens as the document that was saved, for any wall network', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, rigidTransformArbitrary, (network, transform) => {
        const { document } = createWallNetwork(network, transform).editor.store.getState();

        const { model } = completeJob(
          loadProjectFile(serializeDocument(document), RECORD_DEFINITIONS),
        );

        expect(listTableObjects(model.getDocument())).toEqual(listTableObjects(document));
      }),
    );
  });

  it('stores lengths as decimal strings', () => {
    const { editor } = createEditorWithWall({ length: 1234.567 });

    expect(serializeDocument(editor.store.getState().document)).toContain(
      '{"x":"1234.567","y":"0"}',
    );
  });

  it('keeps line breaks, quotes and non-Latin characters in a name', () => {
    const name = 'a\nb\r"c"\u2028砖🧱';
    const document = createTestDocument({ materials: [createMaterial('stone', { name })] });

    expect(parseDocument(serializeDocument(document)).materials.get('stone').name).toBe(name);
  });

  it('orders the records of a large table by id', () => {
    const ids = Array.from({ length: 3000 }, (_, index) => `chunk-${(index * 7) % 3000}`);
    const entries = ids.map(id => ({ table: 'chunks', record: { id, data: '' } }));

    const text = serializeDocument(createDocument(entries, createTestDocument()));

    expect(listLineIds(text, 'chunks')).toEqual([...ids].sort());
  });

  it.each([
    ['a byte order mark', text => `\uFEFF${text}`],
    ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
    ['blank lines', text => `\n${text.replaceAll('\n', '\n \n')}`],
    ['a missing final line end', text => text.trimEnd()],
  ])('ignores %s', (_, editText) => {
    const text = serializeDocument(createTestDocument());

    expect(serializeDocument(parseDocument(editText(text)))).toBe(text);
  });

  it('serialises only the record that changed since the load', () => {
    const editor = createTestEditor(parseDocument(serializeDocument(createTestDocument())));
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    const stringifySpy = jest.spyOn(JSON, 'stringify');

    serializeDocument(editor.store.getState().document);

    const serializedIds = stringifySpy.mock.calls.flatMap(([value]) => value.record?.id ?? []);
    stringifySpy.mockRestore();
    expect(serializedIds).toEqual([wallId]);
  });
});
