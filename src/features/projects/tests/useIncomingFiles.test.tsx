import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createFileError } from '#shared/application/ports';
import { createTestDocument } from '#test/builders/createTestDocument';
import { serializeDocument } from '#test/builders/projects';
import { pressByRole } from '#test/ui/pressByRole';
import { changeAppState } from './changeAppState';
import { createServicesWithProject, renderProjectScreens } from './renderProjectScreens';

const ATTACHMENT = { path: 'mail/Barn.lintel', name: 'Barn.lintel', isTemporary: true };
const COPY_PATH = 'documents/Test project.lintel';
const COPY_NOTICE_PATTERN = /^You are working on a copy/;

let services;
let recentFile;

beforeEach(async () => {
  ({ services, file: recentFile } = await createServicesWithProject());
  services.fileStore.files.set(ATTACHMENT.path, serializeDocument(createTestDocument()));
});

function sendFile(file) {
  return act(async () => services.incomingFiles.sendFile(file));
}

function hasWallInFile(path) {
  return services.fileStore.files.get(path).includes('"table":"elements"');
}

async function addWallAndSave() {
  await pressByRole('button', 'Add wall');
  await changeAppState('background');
  await screen.findByText(/^Saved/);
}

describe('a file that launches the app', () => {
  async function launchWithFile(file) {
    services.incomingFiles.sendFile(file);
    await renderProjectScreens(services);
  }

  it('is edited in place if access to it lasts', async () => {
    await launchWithFile({ ...ATTACHMENT, isTemporary: false });

    await addWallAndSave();

    expect(hasWallInFile(ATTACHMENT.path)).toBe(true);
  });

  it('is edited as a copy if it is temporary', async () => {
    await launchWithFile(ATTACHMENT);

    await addWallAndSave();

    expect([COPY_PATH, ATTACHMENT.path].map(hasWallInFile)).toEqual([true, false]);
  });

  it('is not copied if it is damaged', async () => {
    const { files } = services.fileStore;
    files.set(ATTACHMENT.path, files.get(ATTACHMENT.path).slice(0, -100));

    await launchWithFile(ATTACHMENT);

    await screen.findByText(/damaged|incomplete/);
    expect(files.has(COPY_PATH)).toBe(false);
  });

  it('goes to the IFC reader if it has that extension', async () => {
    services.fileConverter.runConversion = async () => {
      throw createFileError('fileTooLarge', 'injected failure of the converter');
    };

    await launchWithFile({ ...ATTACHMENT, name: 'Barn.IFC' });

    expect(await screen.findByText(/200 MB/)).toBeOnTheScreen();
  });
});

describe('a file that arrives while a project has unsaved edits', () => {
  beforeEach(async () => {
    await renderProjectScreens(services);
    await pressByRole('button', 'Test project');
    await pressByRole('button', 'Add wall');
  });

  it('opens after the edits are saved', async () => {
    await sendFile(ATTACHMENT);

    await screen.findByText(COPY_NOTICE_PATTERN);
    expect(hasWallInFile(recentFile.path)).toBe(true);
  });

  it('waits until a failed save has been resolved', async () => {
    services.fileStore.freeByteCount = 0;
    await sendFile(ATTACHMENT);
    await screen.findByText('Your changes are not saved');
    services.fileStore.freeByteCount = Infinity;

    await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));

    await screen.findByText(COPY_NOTICE_PATTERN);
    expect(hasWallInFile(recentFile.path)).toBe(true);
  });

  it('leaves the project open if it is the same file', async () => {
    await sendFile({ ...recentFile, isTemporary: false });

    expect(screen.getByText('Edited')).toBeOnTheScreen();
  });

  it('shows the error of a file that cannot be received', async () => {
    act(() => services.incomingFiles.sendError(createFileError('fileTooLarge', 'injected')));

    expect(await screen.findByText(/200 MB/)).toBeOnTheScreen();
  });
});
