import { createDeviceIncomingFiles } from '../../infrastructure/files/createDeviceIncomingFiles';
import { createTestDevice } from './createTestDevice';

const MAIL_URI = 'content://mail/tree/attachments';

let device;

beforeEach(() => {
  device = createTestDevice();
});

/** Resolves to the first file that the adapter delivers. */
function subscribeToFile(takePendingFile, onFilePending = jest.fn()) {
  const adapter = createDeviceIncomingFiles({ takePendingFile, onFilePending }, device.locator);
  return new Promise(adapter.subscribeToFiles);
}

function receiveFile({ uri, name }, hasLastingAccess) {
  return subscribeToFile(async () => ({ uri, name, hasLastingAccess }));
}

it('gives a file with lasting access a path that works after a relaunch', async () => {
  const file = await receiveFile(device.nativeFiles.addFile(MAIL_URI, 'A.lintel', 'text'), true);

  expect(file.isTemporary).toBe(false);
  expect(await device.launchApp().fileStore.read(file.path)).toBe('text');
});

it.each([MAIL_URI, 'file:///var/app/tmp'])('reads a temporary file in %s', async directoryUri => {
  const source = device.nativeFiles.addFile(directoryUri, 'Dům 50%.ifc', 'text');

  const file = await receiveFile(source, false);

  expect(file).toMatchObject({ name: 'Dům 50%.ifc', isTemporary: true });
  expect(await device.fileStore.read(file.path)).toBe('text');
});

it('uses the access to a file that the user picked earlier', async () => {
  const source = device.nativeFiles.addFile(MAIL_URI, 'A.lintel', 'text');
  const { path } = await device.locator.registerGrant({ uri: source.uri, isDirectory: false });

  expect(await receiveFile(source, false)).toMatchObject({ path, isTemporary: false });
});

it('recognises a project in the documents directory', async () => {
  const { path, name } = await device.fileStore.createFile('documents', 'A.lintel', 'text');
  const documentId = encodeURIComponent('/var/app/documents/A.lintel');
  const uri = `content://app.lintel.documents/document/${documentId}`;

  expect(await receiveFile({ uri, name }, false)).toMatchObject({ path, isTemporary: false });
});

it('delivers a file that arrives after the subscription', async () => {
  const source = device.nativeFiles.addFile(MAIL_URI, 'A.dxf', 'text');
  const takePendingFile = jest.fn().mockResolvedValueOnce(null).mockResolvedValueOnce(source);
  const onFilePending = jest.fn();
  const delivery = subscribeToFile(takePendingFile, onFilePending);

  const [[emitPendingEvent]] = onFilePending.mock.calls;
  emitPendingEvent();

  expect(await delivery).toMatchObject({ name: 'A.dxf' });
});

it('reports a sender that has withdrawn its permission', async () => {
  const delivery = subscribeToFile(() => Promise.reject({ code: 'permissionDenied' }));

  await expect(delivery).rejects.toMatchObject({ namespace: 'files', code: 'permissionDenied' });
});
