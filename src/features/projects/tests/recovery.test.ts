import { deleteRecords } from '#features/editor/application';
import { insertHostedElement } from '#features/elements/application';
import { duplicateProject, openProject, renameProject } from '#features/projects/application';
import { createTestDocument } from '#test/builders/createTestDocument';
import { commitCommand } from '#test/builders/createTestEditor';
import { addProjectFile, createProjectTaskContext } from '#test/builders/projects';
import { addWall, createEditorWithWall } from '#test/builders/walls';
import { injectFileFailure } from '#test/fakes/injectFileFailure';

let context;
let fileStore;
let file;

beforeEach(() => {
  context = createProjectTaskContext();
  fileStore = context.fileStore;
  file = addProjectFile(fileStore, createTestDocument());
});

const waitForWrites = () => new Promise(setImmediate);
const countWalls = session => session.editor.model.listRecords('elements').length;
const listIndices = length => Array.from({ length }, (_, index) => index);
const listJournalPaths = () => [...fileStore.files.keys()].filter(path => path.includes('journal'));

async function addWalls(session, wallCount) {
  for (let index = 0; index < wallCount; index++) {
    const y = countWalls(session) * 1000;
    addWall(session.editor, [0, y], [5000, y]);
    await waitForWrites();
  }
}

/** The session is never saved or closed, as if the process had ended. */
async function openAndAddWalls(wallCount) {
  const session = await openProject(file, context);
  await addWalls(session, wallCount);
  return session;
}

function editJournal(editText) {
  const [path] = listJournalPaths();
  fileStore.files.set(path, editText(fileStore.files.get(path)));
}

function copyProjectFile() {
  const copy = { path: 'drive/Copy.lintel', name: 'Copy.lintel' };
  fileStore.files.set(copy.path, fileStore.files.get(file.path));
  return copy;
}

async function reopenProject(openedFile = file) {
  const session = await openProject(openedFile, context);
  return { wallCount: countWalls(session), outcome: session.recoveryOutcome };
}

describe('opening a project after the process ended', () => {
  it('restores the edits since the last save', async () => {
    await openAndAddWalls(3);

    expect(await reopenProject()).toEqual({ wallCount: 3, outcome: 'restored' });
  });

  it('marks restored edits as unsaved', async () => {
    await openAndAddWalls(1);

    expect((await openProject(file, context)).store.getState().status).toBe('unsaved');
  });

  it('replays an undo and a deletion', async () => {
    const { editor } = await openAndAddWalls(3);
    editor.undo();
    commitCommand(editor, deleteRecords([editor.model.listRecords('elements')[0].id]));
    await waitForWrites();

    expect((await reopenProject()).wallCount).toBe(1);
  });

  it('restores an edit of the project settings', async () => {
    const { editor } = await openProject(file, context);
    commitCommand(editor, ({ model, putRecord }) =>
      putRecord('project', { ...model.getProject(), northAngle: 30 }),
    );
    await waitForWrites();

    expect((await openProject(file, context)).editor.model.getProject().northAngle).toBe(30);
  });

  it('continues a journal whose last line is incomplete', async () => {
    await openAndAddWalls(3);
    editJournal(text => text.slice(0, -20));
    await openAndAddWalls(2);

    expect(await reopenProject()).toEqual({ wallCount: 4, outcome: 'restored' });
  });

  it('restores the edits before a damaged line', async () => {
    await openAndAddWalls(3);
    editJournal(text => text.split('\n').with(3, '[{"table"').join('\n'));

    expect(await reopenProject()).toEqual({ wallCount: 1, outcome: 'partlyRestored' });
  });

  it('opens the saved state if the journal refers to a missing record', async () => {
    await openAndAddWalls(1);
    editJournal(text => text.replace('level-1', 'level-9'));

    expect(await reopenProject()).toEqual({ wallCount: 0, outcome: 'unreadable' });
  });

  it('leaves the edits to the original when a copy of the file is opened', async () => {
    await openAndAddWalls(1);

    expect([await reopenProject(copyProjectFile()), await reopenProject()]).toMatchObject([
      { wallCount: 0 },
      { wallCount: 1 },
    ]);
  });

  it('follows a file that was moved', async () => {
    await openAndAddWalls(1);
    const movedFile = copyProjectFile();
    fileStore.files.delete(file.path);

    expect((await reopenProject(movedFile)).wallCount).toBe(1);
  });

  it.each([
    ['renamed', renameProject],
    ['duplicated', duplicateProject],
  ])('has the edits in a project that was %s first', async (_, runAction) => {
    await openAndAddWalls(1);
    await runAction(await context.recentProjects.findEntry(file.path), 'Barn', context);
    const [{ path, fileName }] = await context.recentProjects.listEntries();

    expect(await reopenProject({ path, name: fileName })).toEqual({ wallCount: 1 });
  });
});

describe('a file that was changed elsewhere after the process ended', () => {
  const COPY = { path: 'documents/Test project recovered.lintel', name: 'Test project recovered' };
  const insertDoor = hostWallId =>
    insertHostedElement({ category: 'door', hostWallId, offsetAlong: 2000 });
  const deleteWall = wallId => deleteRecords([wallId]);

  /** Both edits start from a saved project with one wall. */
  async function editInBothLocations({ createLocalEdit, createRemoteEdit }) {
    const { editor: remoteEditor, wallId } = createEditorWithWall({ length: 5000 });
    addProjectFile(fileStore, remoteEditor.store.getState().document);
    commitCommand((await openProject(file, context)).editor, createLocalEdit(wallId));
    await waitForWrites();
    commitCommand(remoteEditor, createRemoteEdit(wallId));
    addProjectFile(fileStore, remoteEditor.store.getState().document, 'revision-2');
  }

  async function listCategories(openedFile) {
    const { model } = (await openProject(openedFile, context)).editor;
    return model
      .listRecords('elements')
      .map(({ category }) => category)
      .sort();
  }

  describe('by deleting the host of an unsaved door', () => {
    beforeEach(() =>
      editInBothLocations({ createLocalEdit: insertDoor, createRemoteEdit: deleteWall }),
    );

    it('opens without the unsaved edits', async () => {
      expect(await reopenProject()).toEqual({ wallCount: 0, outcome: 'savedAsCopy' });
    });

    it('gets a copy with the door and its host', async () => {
      await reopenProject();

      expect(await listCategories(COPY)).toEqual(['door', 'wall']);
    });

    it('gets no second copy when it is opened again', async () => {
      await reopenProject();

      expect((await reopenProject()).outcome).toBeUndefined();
    });

    it.each([1, 2, 3, 4, 5])(
      'still gets the copy after operation %i failed',
      async failingIndex => {
        const failingStore = injectFileFailure(fileStore, { failingIndex });
        await openProject(file, { ...context, fileStore: failingStore });

        await reopenProject();

        expect(await listCategories(COPY)).toEqual(['door', 'wall']);
      },
    );
  });

  it('keeps a deleted wall in the copy if the other version has a new door in it', async () => {
    await editInBothLocations({ createLocalEdit: deleteWall, createRemoteEdit: insertDoor });

    await reopenProject();

    expect(await listCategories(COPY)).toEqual(['door', 'wall']);
  });
});

describe('the journal', () => {
  it.each(['close', 'discard'])('is removed by %s', async methodName => {
    const session = await openAndAddWalls(1);

    await session[methodName]();
    await waitForWrites();

    expect(listJournalPaths()).toEqual([]);
  });
});

describe('a failing file operation', () => {
  const OPERATION_COUNT = 13;

  /** Returns the wall count after the last edit whose writes preceded the failure. */
  async function editAndSave(failure) {
    const failingStore = injectFileFailure(fileStore, failure);
    const sessionStore = Object.create(fileStore);
    const session = await openProject(file, { ...context, fileStore: sessionStore });
    Object.setPrototypeOf(sessionStore, failingStore);
    let storedWallCount = 0;
    const addNextWall = async () => {
      await addWalls(session, 1);
      if (failingStore.operationCount <= failure.failingIndex) {
        storedWallCount = countWalls(session);
      }
    };
    sessionStore.readPrefix = async (...args) => {
      delete sessionStore.readPrefix;
      await addNextWall();
      return failingStore.readPrefix(...args);
    };

    await addNextWall();
    await addNextWall();
    await session.saveImmediately();
    await addNextWall();
    await session.saveImmediately();
    await addNextWall();
    return { session, storedWallCount, operationCount: failingStore.operationCount };
  }

  it('is injected at every operation of five edits and two saves', async () => {
    expect((await editAndSave({ failingIndex: Infinity })).operationCount).toBe(OPERATION_COUNT);
  });

  it.each(listIndices(OPERATION_COUNT))(
    'loses no stored edit if the process ends at index %i',
    async failingIndex => {
      const { storedWallCount } = await editAndSave({ failingIndex, isCrash: true });

      expect((await reopenProject()).wallCount).toBe(storedWallCount);
    },
  );

  it.each(listIndices(OPERATION_COUNT))(
    'loses no edit if only index %i fails',
    async failingIndex => {
      const { session } = await editAndSave({ failingIndex });
      while (session.store.getState().status === 'saving') {
        await waitForWrites();
      }

      expect((await reopenProject()).wallCount).toBe(5);
    },
  );

  it.each([
    ['listing', 1],
    ['reading', 2],
  ])('opens the saved state and keeps the journal if %s it fails', async (_, failingIndex) => {
    await openAndAddWalls(1);
    const failingStore = injectFileFailure(fileStore, { failingIndex });

    const session = await openProject(file, { ...context, fileStore: failingStore });

    expect(session.recoveryOutcome).toBe('unreadable');
    expect((await reopenProject()).wallCount).toBe(1);
  });
});
