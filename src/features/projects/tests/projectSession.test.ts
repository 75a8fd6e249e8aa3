import { parseProjectFile } from '#features/model/domain';
import { openProject } from '#features/projects/application';
import { completeJob } from '#shared/domain/job';
import { createTestDocument } from '#test/builders/createTestDocument';
import { addProjectFile, createProjectTaskContext, CURRENT_TIME } from '#test/builders/projects';
import { addWall } from '#test/builders/walls';
import { installFakeTimers } from '#test/fakes/installFakeTimers';

let fileStore;
let file;
let session;

beforeEach(async () => {
  const context = createProjectTaskContext();
  fileStore = context.fileStore;
  file = addProjectFile(fileStore, createTestDocument());
  session = await openProject(file, context);
});

afterEach(() => jest.useRealTimers());

function countWallsInMemory() {
  return session.editor.store.getState().document.elements.size;
}

function countWallsInFile(path = file.path) {
  return completeJob(parseProjectFile(fileStore.files.get(path))).document.elements.size;
}

function addWalls(wallCount) {
  for (let index = 0; index < wallCount; index++) {
    const y = countWallsInMemory() * 1000;
    addWall(session.editor, [0, y], [5000, y]);
  }
}

function runDuringNextWrite(action) {
  jest.spyOn(fileStore, 'write').mockImplementationOnce(async (path, text) => {
    await action();
    fileStore.storeFile(path, text);
  });
}

describe('saving a session', () => {
  it('writes nothing without an edit', async () => {
    await session.save();

    expect(fileStore.writtenPaths).toEqual([]);
  });

  it('passes through unsaved and saving to saved', async () => {
    const states = [];
    session.store.subscribe(state => states.push(state));

    addWalls(1);
    await session.save();

    expect(states).toMatchObject([
      { status: 'unsaved' },
      { status: 'saving' },
      { status: 'saved', savedAt: CURRENT_TIME },
    ]);
  });

  it('treats an undo after a save as an edit', async () => {
    addWalls(1);
    await session.save();

    session.editor.undo();
    await session.save();

    expect(countWallsInFile()).toBe(0);
  });

  it('keeps an edit that is made during the write unsaved', async () => {
    addWalls(1);
    runDuringNextWrite(() => addWalls(1));

    await session.save();

    expect(session.store.getState().status).toBe('unsaved');
  });

  it('does not let a slow write overwrite a later save', async () => {
    let laterSave;
    addWalls(1);
    runDuringNextWrite(() => {
      addWalls(1);
      laterSave = session.saveImmediately();
      return new Promise(resolve => setTimeout(resolve, 20));
    });

    await session.save();
    await laterSave;

    expect(countWallsInFile()).toBe(2);
  });

  it('completes a save in progress after the timers have stopped', async () => {
    installFakeTimers();
    addWalls(1);
    void session.save();
    await Promise.resolve();
    addWalls(1);

    await session.saveImmediately();

    expect(countWallsInFile()).toBe(2);
  });

  it('includes an edit that is made while closing', async () => {
    addWalls(1);
    runDuringNextWrite(() => addWalls(1));

    await session.close();

    expect(countWallsInFile()).toBe(2);
  });

  it('writes nothing after the edits are discarded', async () => {
    addWalls(1);

    session.discard();
    await session.saveImmediately();

    expect(fileStore.writtenPaths).toEqual([]);
  });
});

describe('a write of 41 walls over 40 that fails after 4096 bytes', () => {
  let savedText;

  beforeEach(async () => {
    addWalls(40);
    await session.save();
    savedText = fileStore.files.get(file.path);
    addWalls(1);
    fileStore.freeByteCount = 4096;
    await session.save();
  });

  it('leaves the file unchanged', () => {
    expect(fileStore.files.get(file.path)).toBe(savedText);
  });

  it('reports the cause', () => {
    expect(session.store.getState()).toMatchObject({
      status: 'failed',
      error: { code: 'diskFull' },
    });
  });

  it('keeps 41 walls in memory', () => {
    expect(countWallsInMemory()).toBe(41);
  });

  it('lets a later save succeed', async () => {
    fileStore.freeByteCount = Infinity;

    await session.save();

    expect(countWallsInFile()).toBe(41);
  });
});

describe('a file that changed on disk since it was opened', () => {
  beforeEach(() => {
    addWalls(1);
    addProjectFile(fileStore, createTestDocument(), 'other-revision');
  });

  it('is not overwritten', async () => {
    await session.save();

    expect(session.store.getState().error).toMatchObject({ code: 'fileChanged' });
    expect(fileStore.writtenPaths).not.toContain(file.path);
  });

  it('is left for a new file, which takes all later saves', async () => {
    await session.saveToDirectory('drive');
    addWalls(1);
    await session.save();

    expect([countWallsInFile(file.path), countWallsInFile(session.file.path)]).toEqual([0, 2]);
  });
});
