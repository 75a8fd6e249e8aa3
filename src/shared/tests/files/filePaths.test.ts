import { createTestDevice } from './createTestDevice';

const CLOUD_URI = 'file:///cloud/Site%20work';
const TREE_URI = 'content://drive/tree/work';

async function createBookmarkedFile() {
  const device = createTestDevice();
  device.nativeFiles.bookmarks.set('first', { uri: CLOUD_URI, bookmark: 'first' });
  const grant = { uri: CLOUD_URI, isDirectory: true, bookmark: 'first' };
  const directory = await device.locator.registerGrant(grant);
  return { ...device, ...(await device.fileStore.createFile(directory.path, 'A.lintel', 'old')) };
}

describe('a path in the documents directory', () => {
  it.each(['Dům 100% #2.lintel', '住宅.lintel', 'a%20b.lintel'])('locates %s', async name => {
    const { fileStore } = createTestDevice();

    const { path } = await fileStore.createFile('documents', name, 'text');

    expect(await fileStore.read(path)).toBe('text');
  });

  it('stays valid when an update moves the container', async () => {
    const { fileStore, nativeFiles, launchApp } = createTestDevice();
    const { path } = await fileStore.createFile('documents', 'A.lintel', 'text');
    nativeFiles.files = [];
    nativeFiles.addFile('file:///var/updated/documents', 'A.lintel', 'text');

    expect(await launchApp('file:///var/updated').fileStore.read(path)).toBe('text');
  });

  it.each([
    ['iOS', 'file:///private/var/app/documents/Du%CC%8Am.lintel'],
    [
      'Android',
      'content://app.lintel.documents/document/%2Fvar%2Fapp%2Fdocuments%2FD%C5%AFm.lintel',
    ],
  ])('is the path of the same file from the %s picker', async (_platform, uri) => {
    const { fileStore, locator } = createTestDevice();
    const { path } = await fileStore.createFile('documents', 'Dům.lintel', 'text');

    expect(await locator.registerGrant({ uri, isDirectory: false })).toMatchObject({ path });
  });
});

describe('a path in a bookmarked directory', () => {
  it('can be written after a relaunch', async () => {
    const { nativeFiles, launchApp, path } = await createBookmarkedFile();

    await launchApp().fileStore.write(path, 'new');

    expect(nativeFiles.files).toMatchObject([{ uri: `${CLOUD_URI}/A.lintel`, text: 'new' }]);
  });

  it('uses the renewed bookmark after the stale one has expired', async () => {
    const { nativeFiles, fileStore, launchApp, path } = await createBookmarkedFile();
    nativeFiles.bookmarks.set('first', { uri: CLOUD_URI, bookmark: 'second' });
    nativeFiles.bookmarks.set('second', { uri: CLOUD_URI, bookmark: 'second' });
    await fileStore.read(path);
    nativeFiles.bookmarks.delete('first');

    expect(await launchApp().fileStore.read(path)).toBe('old');
  });

  it('is missing once the directory is in Recently Deleted', async () => {
    const { nativeFiles, fileStore, path } = await createBookmarkedFile();
    nativeFiles.addFile('file:///cloud/.Trash/work', 'A.lintel', 'old');
    nativeFiles.bookmarks.set('first', { uri: 'file:///cloud/.Trash/work', bookmark: 'first' });

    expect(await fileStore.exists(path)).toBe(false);
  });
});

describe('a path of an Android document', () => {
  it('is the same whether the document was created or picked', async () => {
    const { fileStore, locator } = createTestDevice();
    const directory = await locator.registerGrant({ uri: TREE_URI, isDirectory: true });
    const createdFile = await fileStore.createFile(directory.path, 'A.lintel', 'text');

    const uri = 'content://drive/document/1';

    expect(await locator.registerGrant({ uri, isDirectory: false })).toEqual(createdFile);
  });

  it('does not change when its directory is picked later', async () => {
    const { fileStore, locator, nativeFiles } = createTestDevice();
    nativeFiles.addFile(TREE_URI, 'A.lintel', 'text');
    const uri = 'content://drive/document/1';
    const pickedFile = await locator.registerGrant({ uri, isDirectory: false });

    const directory = await locator.registerGrant({ uri: TREE_URI, isDirectory: true });

    expect(await fileStore.list(directory.path)).toEqual([pickedFile]);
  });
});
