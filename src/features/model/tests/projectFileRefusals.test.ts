import fc from 'fast-check';
import { insertHostedElement } from '#features/elements/application';
import { getElementGeometry } from '#features/elements/domain';
import { loadProjectFile } from '#features/model/domain';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { RuleError } from '#shared/domain/errors';
import { completeJob } from '#shared/domain/job';
import { commitCommand } from '#test/builders/createTestEditor';
import { serializeDocument } from '#test/builders/projects';
import { readReleasedFile } from '#test/builders/releasedFiles';
import { createEditorWithWall } from '#test/builders/walls';

const { editor, wallId } = createEditorWithWall({ length: 5000, typeId: 'wall-200' });
const doorId = commitCommand(
  editor,
  insertHostedElement({ category: 'door', hostWallId: wallId, offsetAlong: 2000 }),
);
const validText = serializeDocument(editor.store.getState().document);
const validLines = validText.trim().split('\n');

function loadText(text) {
  try {
    return completeJob(loadProjectFile(text, RECORD_DEFINITIONS));
  } catch (error) {
    expect(error).toBeInstanceOf(RuleError);
    return { errorCode: error.code };
  }
}

function editRecordText(id, changes) {
  return validLines
    .map(line => JSON.parse(line))
    .map(entry =>
      entry.record?.id === id ? { ...entry, record: { ...entry.record, ...changes } } : entry,
    )
    .map(entry => JSON.stringify(entry))
    .join('\n');
}

describe('loadProjectFile', () => {
  it.each([
    ['an empty file', '\uFEFF \r\n', 'emptyFile'],
    ['an IFC file', 'ISO-10303-21;\nHEADER;', 'notAProject'],
    ['the JSON of another app', '{"format":"other"}', 'notAProject'],
    [
      'a newer version, whatever its layout',
      '{"format":"lintel","schemaVersion":4}\n?',
      'newerVersion',
    ],
    ['a file that ends after its header', validLines[0], 'truncatedFile'],
    ['a file that ends inside a record', validText.slice(0, -100), 'truncatedFile'],
    ['a missing line', validLines.toSpliced(5, 1).join('\n'), 'damagedFile'],
    ['a line that is not JSON', validLines.with(5, '{"table":').join('\n'), 'damagedFile'],
    [
      'an unknown table',
      validText.replace('"table":"phases"', '"table":"toString"'),
      'damagedFile',
    ],
  ])('refuses %s', (_, text, errorCode) => {
    expect(loadText(text)).toEqual({ errorCode });
  });

  it.each([
    ['an id that another table uses', doorId, { id: 'level-2' }],
    ['a length that is not a decimal string', wallId, { height: '1e400' }],
    ['a wall with a floor type', wallId, { typeId: 'floor-200' }],
    ['a door that hosts itself', doorId, { hostWallId: doorId }],
    ['a wall type without layers', 'wall-200', { layers: [] }],
  ])('refuses %s as damaged', (_, id, changes) => {
    expect(loadText(editRecordText(id, changes)).errorCode).toBe('damagedFile');
  });

  it.each([
    ['a door outside its wall', doorId, { offsetAlong: '9000' }],
    ['a wall below the minimum height', wallId, { height: '5', topConstraint: { kind: 'height' } }],
  ])('opens a file with %s, although an edit would be refused', (_, id, changes) => {
    expect(loadText(editRecordText(id, changes)).model.listRecords('elements')).toHaveLength(2);
  });

  it.each([
    ['a missing record', { levelId: 'level-9' }],
    ['a record of the wrong table', { phaseCreatedId: 'level-1' }],
  ])('refuses a reference to %s', (_, changes) => {
    expect(loadText(editRecordText(wallId, changes)).errorCode).toBe('danglingReference');
  });

  it('refuses an annotation whose view is a record of another table', () => {
    const text = readReleasedFile('version1.lintel').replace(
      /"viewId":"[^"]+","styleId":("[^"]+")/,
      '"viewId":$1,"styleId":$1',
    );

    expect(loadText(text).errorCode).toBe('damagedFile');
  });

  it('opens a curtain wall with millions of cells, but does not build them', () => {
    const text = readReleasedFile('version1.lintel').replace(/"gridU":"\d+"/, '"gridU":"0.001"');
    const { model } = loadText(text);
    const wall = model.listRecords('elements').find(({ category }) => category === 'curtainWall');

    expect(() => getElementGeometry(model, wall.id)).toThrow(
      expect.objectContaining({ code: 'tooManyCells' }),
    );
  });

  it('refuses 100,001 elements before it parses any of them', () => {
    const invalidElementLines = '{"table":"elements"}\n'.repeat(100_001);

    const { errorCode } = loadText(
      `${validLines[0]}\n${invalidElementLines}{"recordCount":100001}`,
    );

    expect(errorCode).toBe('tooManyElements');
  });

  it('refuses a file that is cut off at any index', () => {
    fc.assert(
      fc.property(fc.nat(validText.trimEnd().length - 1), endIndex => {
        expect(loadText(validText.slice(0, endIndex)).errorCode).toBeDefined();
      }),
    );
  });

  it('either refuses a file with one replaced value, or can build all of its geometry', () => {
    const valueMatches = [...validText.matchAll(/(?<=":)("[^"]*"|[\w.-]+)/g)];
    const values = [
      '0',
      '-1',
      '1e300',
      '"0"',
      '"-1"',
      '"999999999"',
      'null',
      '"level-1"',
      '"wall-200"',
      '[]',
    ];

    fc.assert(
      fc.property(fc.constantFrom(...valueMatches), fc.constantFrom(...values), (match, value) => {
        const text =
          validText.slice(0, match.index) + value + validText.slice(match.index + match[0].length);
        const { model } = loadText(text);

        expect(() =>
          model?.listRecords('elements').forEach(({ id }) => getElementGeometry(model, id)),
        ).not.toThrow();
      }),
      { numRuns: 20 * fc.readConfigureGlobal().numRuns },
    );
  });
});
