import { RuleError } from '#shared/domain/errors';
import { createTestDevice } from './createTestDevice';

const TREE_URI = 'content://drive/tree/work';

/** More than the native changes of any one save. */
const MAXIMUM_CHANGE_COUNT = 10;

async function createLocalFile() {
  const device = createTestDevice();
  return { ...device, ...(await device.fileStore.createFile('documents', 'A.lintel', 'old')) };
}

async function createTreeDocument() {
  const device = createTestDevice();
  const directory = await device.locator.registerGrant({ uri: TREE_URI, isDirectory: true });
  return { ...device, ...(await device.fileStore.createFile(directory.path, 'A.lintel', 'old')) };
}

async function createUnrenamableDocument() {
  const device = await createTreeDocument();
  device.nativeFiles.canRename = false;
  return device;
}

async function createSingleDocument() {
  const device = createTestDevice();
  const { uri } = device.nativeFiles.addFile('content://drive', 'A.lintel', 'old');
  return { ...device, ...(await device.locator.registerGrant({ uri, isDirectory: false })) };
}

describe.each([
  ['a local file', createLocalFile],
  ['a document in a picked directory', createTreeDocument],
  ['a document whose provider cannot rename', createUnrenamableDocument],
  ['a picked document', createSingleDocument],
])('writing %s', (_description, createFile) => {
  it('leaves only the file, with the last content', async () => {
    const { fileStore, nativeFiles, path } = await createFile();

    await fileStore.write(path, 'second');
    await fileStore.write(path, 'third');

    expect(nativeFiles.files).toMatchObject([{ name: 'A.lintel', text: 'third' }]);
  });

  it('stores segments in their order', async () => {
    const { fileStore, path } = await createFile();

    await fileStore.write(path, ['a', 'b', 'c']);

    expect(await fileStore.read(path)).toBe('abc');
  });

  it('keeps the old content if the segments do not fit on the disk', async () => {
    const { fileStore, nativeFiles, path } = await createFile();
    nativeFiles.maximumTextLength = 3;

    await expect(fileStore.write(path, ['ab', 'cd'])).rejects.toMatchObject({ code: 'diskFull' });

    expect(nativeFiles.files).toMatchObject([{ name: 'A.lintel', text: 'old' }]);
  });

  it('reports a full disk and keeps the old content', async () => {
    const { fileStore, nativeFiles, path } = await createFile();
    nativeFiles.maximumTextLength = 3;

    await expect(fileStore.write(path, 'longer')).rejects.toMatchObject({ code: 'diskFull' });

    expect(nativeFiles.files).toMatchObject([{ name: 'A.lintel', text: 'old' }]);
  });

  it('is rolled back after an interruption at any step', async () => {
    for (let changeCount = 0; changeCount < MAXIMUM_CHANGE_COUNT; changeCount++) {
      const { fileStore, nativeFiles, launchApp, path } = await createFile();
      nativeFiles.remainingChangeCount = changeCount;

      const [{ status }] = await Promise.allSettled([fileStore.write(path, 'new')]);
      nativeFiles.remainingChangeCount = Infinity;

      expect(await launchApp().fileStore.read(path)).toBe(status === 'fulfilled' ? 'new' : 'old');
    }
  });

  it('removes the files that an interrupted write left', async () => {
    for (let changeCount = 0; changeCount < MAXIMUM_CHANGE_COUNT; changeCount++) {
      const { fileStore, nativeFiles, launchApp, path } = await createFile();
      nativeFiles.remainingChangeCount = changeCount;
      await Promise.allSettled([fileStore.write(path, 'second')]);
      nativeFiles.remainingChangeCount = Infinity;

      await launchApp().fileStore.write(path, 'third');

      expect(nativeFiles.files).toMatchObject([{ name: 'A.lintel', text: 'third' }]);
    }
  });

  it('finishes before a later read starts', async () => {
    const { fileStore, path } = await createFile();

    const [, text] = await Promise.all([fileStore.write(path, 'new'), fileStore.read(path)]);

    expect(text).toBe('new');
  });

  it('does not recreate a deleted file', async () => {
    const { fileStore, nativeFiles, path } = await createFile();
    nativeFiles.files = [];

    await expect(fileStore.write(path, 'new')).rejects.toMatchObject({ code: 'fileMissing' });
  });
});

describe('a read-only document', () => {
  it('is still readable after a refused write', async () => {
    const { fileStore, nativeFiles, path } = await createSingleDocument();
    nativeFiles.isProviderReadOnly = true;

    await expect(fileStore.write(path, 'new')).rejects.toMatchObject({ code: 'permissionDenied' });

    expect(await fileStore.read(path)).toBe('old');
  });
});

describe('createFile', () => {
  it('refuses a used name with an error that the user can read', async () => {
    const { fileStore } = await createLocalFile();

    await expect(fileStore.createFile('documents', 'A.lintel', 'new')).rejects.toThrow(RuleError);
  });

  it('leaves no empty file when the disk is full', async () => {
    const { fileStore, nativeFiles } = createTestDevice();
    nativeFiles.maximumTextLength = 0;

    await Promise.allSettled([fileStore.createFile('documents', 'A.lintel', 'text')]);

    expect(nativeFiles.files).toEqual([]);
  });
});

describe('deleteFile', () => {
  it('accepts a missing file', async () => {
    const { fileStore } = createTestDevice();

    await expect(fileStore.deleteFile('private/absent.json')).resolves.toBeUndefined();
  });
});

it('appends to a private file in the order of the calls', async () => {
  const { fileStore } = createTestDevice();
  const { path } = await fileStore.createFile('private', 'journal.jsonl', 'a');

  await Promise.all([fileStore.appendText(path, 'b'), fileStore.appendText(path, 'c')]);

  expect(await fileStore.read(path)).toBe('abc');
});
