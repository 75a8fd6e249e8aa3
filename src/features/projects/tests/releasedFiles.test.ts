import { drawView } from '#features/drawing/domain';
import { setParameter } from '#features/editor/application';
import { loadTextureBytes } from '#features/elements/application';
import { findRoomEnclosure, getElementGeometry, sumSolidVolumes } from '#features/elements/domain';
import { findViolation } from '#features/model/domain';
import { openProject } from '#features/projects/application';
import { completeJob } from '#shared/domain/job';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { listElements } from '#test/builders/elements';
import { createProjectTaskContext, serializeDocument } from '#test/builders/projects';
import { readReleasedFile } from '#test/builders/releasedFiles';

const FILE = { path: 'drive/House.lintel', name: 'House.lintel' };
const FILE_TEXT = readReleasedFile('version1.lintel');
const [HEADER, ...RECORD_LINES] = parseLines(FILE_TEXT);

function parseLines(text) {
  return text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

function createContext() {
  const context = createProjectTaskContext();
  context.fileStore.files.set(FILE.path, FILE_TEXT);
  return context;
}

describe('a file of format version 1', () => {
  let model;

  beforeAll(async () => {
    model = (await openProject(FILE, createContext())).editor.model;
  });

  it('keeps every field of every record when they are written again', () => {
    // A copy of a record has no cached line.
    const tables = Object.entries(model.getDocument()).map(([name, table]) => [
      name,
      table.map(record => ({ ...record })),
    ]);

    expect(parseLines(serializeDocument(Object.fromEntries(tables)))).toMatchObject([
      { project: HEADER.project },
      ...RECORD_LINES,
    ]);
  });

  it('has rooms of 3 × 6 m and 5 × 6 m', () => {
    const areas = listElements(model, 'room').map(
      ({ id }) => findRoomEnclosure(model, id).area / 1e6,
    );

    expect(areas.sort()).toEqual([18, 30]);
  });

  // The centre lines enclose 8.2 × 6.2 m, and lie 2 m inside a 40° hip roof that starts at 3.3 m.
  const gradient = Math.tan((40 * Math.PI) / 180);
  const wallHeightM = 3.3 + 2 * gradient;
  const openingAreaM2 = 0.9 * 2.1 + 1.2 * 1.2 + 1 * 2;
  const cornerVolumeM3 = (8 * gradient * 0.2 ** 3) / 12;

  it.each([
    ['wall', 0.2 * (28.8 * wallHeightM - openingAreaM2) - cornerVolumeM3],
    ['floor', 8 * 6 * 0.2],
    ['mesh', 4 * 3 * 0.3],
  ])('has the known %s volume', (category, expectedVolumeM3) => {
    const solids = listElements(model, category).flatMap(
      ({ id }) => getElementGeometry(model, id).solids,
    );

    expect(sumSolidVolumes(solids) / 1e9).toBeCloseTo(expectedVolumeM3, 4);
  });

  it('has solids for every element other than openings, rooms and lines', () => {
    const emptyCategories = model
      .listRecords('elements')
      .filter(({ id }) => getElementGeometry(model, id).solids.length === 0)
      .map(({ category }) => category);

    expect(emptyCategories.sort()).toEqual([
      'opening',
      'propertyLine',
      'room',
      'room',
      'roomSeparator',
    ]);
  });

  it('breaks no current rule', () => {
    const ids = RECORD_LINES.flatMap(({ record }) => record?.id ?? []);

    expect(ids.flatMap(id => findViolation(model, model.definitions, id) ?? [])).toEqual([]);
  });

  it('has the complete JPEG of its user texture', async () => {
    const texture = model.listRecords('textures').find(({ source }) => source === 'user');

    const bytes = await loadTextureBytes(texture, model);

    expect(Buffer.from(bytes).toString('hex')).toMatch(/^ffd8.+ffd9$/);
  });

  it('draws its dimension and its note', () => {
    const view = model.getRecord('views', model.listRecords('annotations')[0].viewId);

    const { groups } = completeJob(drawView(model, view, createTestTextContext()));

    const texts = groups.flatMap(({ primitives }) => primitives.flatMap(({ text }) => text ?? []));
    expect(texts).toEqual(expect.arrayContaining(['8200', 'Line one']));
  });
});

it('does not write to a file of format version 1 that is only opened', async () => {
  const context = createContext();

  await (await openProject(FILE, context)).close();

  expect(context.fileStore.files.get(FILE.path)).toBe(FILE_TEXT);
});

it('saves an edited file of format version 1 as version 2, with its other records unchanged', async () => {
  const context = createContext();
  const session = await openProject(FILE, context);
  session.editor.runTransaction(setParameter([HEADER.project.id], 'northAngle', 30));

  await session.close();

  const [header, ...recordLines] = parseLines(context.fileStore.files.get(FILE.path));
  expect(header.schemaVersion).toBe(2);
  expect(recordLines).toEqual(RECORD_LINES);
});

it('restores the edits in a journal of format version 1', async () => {
  const context = createContext();
  context.fileStore.files.set(
    `private/journal-${HEADER.project.id}-0-a.jsonl`,
    readReleasedFile('version1-journal.jsonl'),
  );

  const { model } = (await openProject(FILE, context)).editor;

  const elements = model.listRecords('elements');
  expect(elements).toContainEqual(expect.objectContaining({ category: 'room', name: 'Studio' }));
  expect(elements).not.toContainEqual(expect.objectContaining({ category: 'door' }));
  expect(model.listRecords('imports')).toMatchObject([{ fileName: 'Garden wall.ifc' }]);
});
