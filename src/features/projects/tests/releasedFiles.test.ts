import { drawView } from '#features/drawing/domain';
import { setParameter } from '#features/editor/application';
import { loadTextureBytes } from '#features/elements/application';
import { findRoomEnclosure, getElementGeometry, sumSolidVolumes } from '#features/elements/domain';
import { findViolation } from '#features/model/domain';
import { openProject } from '#features/projects/application';
import { getSignedArea } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { listElements } from '#test/builders/elements';
import { createProjectTaskContext, serializeDocument } from '#test/builders/projects';
import { readReleasedFile } from '#test/builders/releasedFiles';

const CURRENT_VERSION = 3;
const FILE = { path: 'drive/House.lintel', name: 'House.lintel' };

// The centre lines enclose 8.2 × 6.2 m, and lie 2 m inside a 40° hip roof that starts at 3.3 m.
const GRADIENT = Math.tan((40 * Math.PI) / 180);
const WALL_HEIGHT_M = 3.3 + 2 * GRADIENT;
const OPENING_AREA_M2 = 0.9 * 2.1 + 1.2 * 1.2 + 1 * 2;
const CORNER_VOLUME_M3 = (8 * GRADIENT * 0.2 ** 3) / 12;

const VERSION_1 = {
  version: 1,
  roomAreasM2: [3 * 6, 5 * 6],
  volumesM3: {
    wall: 0.2 * (28.8 * WALL_HEIGHT_M - OPENING_AREA_M2) - CORNER_VOLUME_M3,
    floor: 8 * 6 * 0.2,
    mesh: 4 * 3 * 0.3,
  },
};

const SCANNED_WALL_VOLUME_M3 = 0.1 * (14.4 * 2.5 - 0.9 * 2.05 - 1.2 * 1.2);
const IMPORTED_WALL_VOLUME_M3 = 0.2 * (5 * 3 - 0.9 * 2.1);

/** Adds underlays, a scanned room, and from IFC a wall with a door, a door leaf and a shed. */
const VERSION_2 = {
  version: 2,
  roomAreasM2: [4 * 3, ...VERSION_1.roomAreasM2],
  volumesM3: {
    wall: VERSION_1.volumesM3.wall + SCANNED_WALL_VOLUME_M3 + IMPORTED_WALL_VOLUME_M3,
    floor: VERSION_1.volumesM3.floor + 4.2 * 3.2 * 0.2,
    mesh: VERSION_1.volumesM3.mesh + 0.9 * 0.05 * 2.1 + 2 * 1 * 2,
  },
};

function parseLines(text) {
  return text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

function createContext(version) {
  const context = createProjectTaskContext();
  context.fileStore.files.set(FILE.path, readReleasedFile(`version${version}.lintel`));
  return context;
}

async function openModel(context) {
  return (await openProject(FILE, context)).editor.model;
}

function openWithJournal(version) {
  const context = createContext(version);
  const [{ project }] = parseLines(context.fileStore.files.get(FILE.path));
  context.fileStore.files.set(
    `private/journal-${project.id}-0-a.jsonl`,
    readReleasedFile(`version${version}-journal.jsonl`),
  );
  return openModel(context);
}

function listPlanPrimitives(model) {
  const view = model.getRecord('views', model.listRecords('annotations')[0].viewId);
  const { groups } = completeJob(drawView(model, view, createTestTextContext()));
  return groups.flatMap(({ primitives }) => primitives);
}

function getImportedDoorBounds(model) {
  return getElementGeometry(model, listElements(model, 'door').find(({ ifc }) => ifc).id).bounds;
}

describe.each([VERSION_1, VERSION_2])('a file of format version $version', release => {
  const fileText = readReleasedFile(`version${release.version}.lintel`);
  const [header, ...recordLines] = parseLines(fileText);
  let model;

  beforeAll(async () => {
    model = await openModel(createContext(release.version));
  });

  it('keeps every field of every record when they are written again', () => {
    // A copy of a record has no cached line.
    const tables = Object.entries(model.getDocument()).map(([name, table]) => [
      name,
      table.map(record => ({ ...record })),
    ]);

    expect(parseLines(serializeDocument(Object.fromEntries(tables)))).toMatchObject([
      { project: header.project },
      ...recordLines,
    ]);
  });

  it('has the known room areas', () => {
    const areas = listElements(model, 'room').map(
      ({ id }) => findRoomEnclosure(model, id).area / 1e6,
    );

    expect(areas.sort()).toEqual(release.roomAreasM2);
  });

  it.each(Object.entries(release.volumesM3))(
    'has the known %s volume',
    (category, expectedVolumeM3) => {
      const solids = listElements(model, category).flatMap(
        ({ id }) => getElementGeometry(model, id).solids,
      );

      expect(sumSolidVolumes(solids) / 1e9).toBeCloseTo(expectedVolumeM3, 4);
    },
  );

  it('has solids for every element other than openings, rooms and lines', () => {
    const emptyCategories = model
      .listRecords('elements')
      .filter(({ id }) => getElementGeometry(model, id).solids.length === 0)
      .map(({ category }) => category);

    expect(new Set(emptyCategories)).toEqual(
      new Set(['opening', 'propertyLine', 'room', 'roomSeparator']),
    );
  });

  it('breaks no current rule', () => {
    const ids = recordLines.flatMap(({ record }) => record?.id ?? []);

    expect(ids.flatMap(id => findViolation(model, model.definitions, id) ?? [])).toEqual([]);
  });

  it('has the complete JPEG of its user texture', async () => {
    const texture = model.listRecords('textures').find(({ source }) => source === 'user');

    const bytes = await loadTextureBytes(texture, model);

    expect(Buffer.from(bytes).toString('hex')).toMatch(/^ffd8.+ffd9$/);
  });

  it('draws its dimension and its note', () => {
    const texts = listPlanPrimitives(model).map(({ text }) => text);

    expect(texts).toEqual(expect.arrayContaining(['8200', 'Line one']));
  });

  it('is not written to if it is only opened', async () => {
    const context = createContext(release.version);

    await (await openProject(FILE, context)).close();

    expect(context.fileStore.files.get(FILE.path)).toBe(fileText);
  });

  it('is saved in the current version after an edit, with its other records unchanged', async () => {
    const context = createContext(release.version);
    const session = await openProject(FILE, context);
    session.editor.runTransaction(setParameter([header.project.id], 'northAngle', 30));

    await session.close();

    const [savedHeader, ...savedLines] = parseLines(context.fileStore.files.get(FILE.path));
    expect(savedHeader.schemaVersion).toBe(CURRENT_VERSION);
    expect(savedLines).toEqual(recordLines);
  });
});

describe('the imported content of format version 2', () => {
  let model;

  beforeAll(async () => {
    model = await openModel(createContext(2));
  });

  it('draws the text of its DXF underlay at 2 m to the left of the base point', () => {
    expect(listPlanPrimitives(model)).toContainEqual(
      expect.objectContaining({ text: 'Survey', position: { x: -2000, y: 0 } }),
    );
  });

  it('draws its photo underlay as a square of 20 m', () => {
    const photo = listPlanPrimitives(model).find(({ fill }) => fill?.texture);

    expect(Math.abs(getSignedArea(photo.contours[0])) / 1e6).toBe(20 * 20);
  });

  it('has the leaf of its imported door flush with the wall face', () => {
    expect(getImportedDoorBounds(model)).toMatchObject({
      minX: 1000,
      maxX: 1900,
      minY: 12_000,
      maxY: 12_050,
    });
  });
});

describe('a released journal', () => {
  it('restores the edits of format version 1', async () => {
    const model = await openWithJournal(1);

    const elements = model.listRecords('elements');
    expect(elements).toContainEqual(expect.objectContaining({ category: 'room', name: 'Studio' }));
    expect(elements).not.toContainEqual(expect.objectContaining({ category: 'door' }));
    expect(model.listRecords('imports')).toMatchObject([{ fileName: 'Garden wall.ifc' }]);
  });

  it('restores the edits of format version 2', async () => {
    const model = await openWithJournal(2);

    const imports = model.listRecords('imports');
    expect(getImportedDoorBounds(model)).toMatchObject({ minX: 900, maxX: 2000 });
    expect(imports).toContainEqual(expect.objectContaining({ kind: 'dxf', isHalftone: true }));
    expect(imports).not.toContainEqual(expect.objectContaining({ kind: 'image' }));
  });
});
