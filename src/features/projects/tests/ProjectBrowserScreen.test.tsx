import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressByRole } from '#test/ui/pressByRole';
import { changeAppState } from './changeAppState';
import { createServicesWithProject, renderProjectScreens } from './renderProjectScreens';

let services;
let file;

beforeEach(async () => {
  ({ services, file } = await createServicesWithProject());
  await renderProjectScreens(services);
  await waitFor(() => expect(listThumbnails()).toHaveLength(1));
});

function listThumbnails() {
  return [...services.fileStore.files]
    .filter(([path]) => path.endsWith('.svg'))
    .map(([, svg]) => svg);
}

/** Returns the function that lets the read finish. */
function suspendProjectRead() {
  let resolveRead;
  const suspendedRead = new Promise(resolve => (resolveRead = resolve));
  const readFile = services.fileStore.read.bind(services.fileStore);
  jest
    .spyOn(services.fileStore, 'read')
    .mockImplementation(path => (path === file.path ? suspendedRead : readFile(path)));
  return () => act(async () => resolveRead(services.fileStore.files.get(file.path)));
}

describe('the project browser', () => {
  it('renames a project after a long press', async () => {
    fireEvent(screen.getByRole('button', { name: 'Test project' }), 'longPress');
    await pressByRole('menuitem', 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Barn');
    await pressByRole('button', 'Save');

    expect(await screen.findByRole('button', { name: 'Barn' })).toBeVisible();
  });

  it('duplicates a project from its menu button', async () => {
    await pressByRole('button', 'Actions for Test project');
    await pressByRole('menuitem', 'Duplicate');

    expect(await screen.findByRole('button', { name: 'Test project copy' })).toBeVisible();
  });

  it('removes an entry with its thumbnail, but not its file', async () => {
    await pressByRole('button', 'Actions for Test project');
    await pressByRole('menuitem', 'Remove from recents');

    await screen.findByText('No projects yet');
    expect([...services.fileStore.files.keys()]).toEqual([file.path]);
  });

  it('marks a file that was deleted in another app', async () => {
    services.fileStore.files.delete(file.path);

    await changeAppState('active');

    expect(await screen.findByText('File missing')).toBeVisible();
  });

  it('shows the new time and thumbnail after an edit', async () => {
    await pressByRole('button', 'Test project');
    await pressByRole('button', 'Add wall');
    await pressByRole('button', 'Leave');

    expect(await screen.findByText(/^Today, /)).toBeVisible();
    await waitFor(() => expect(listThumbnails()).toEqual([expect.stringContaining('<path')]));
  });

  it('explains why a picked file of a newer version does not open', async () => {
    services.fileStore.files.set(file.path, '{"format":"lintel","schemaVersion":99}');
    services.documentPicker.pickFile.mockResolvedValue(file);

    await pressByRole('button', 'Open');

    expect(await screen.findByText('This file was made by a newer version')).toBeOnTheScreen();
  });

  it('stays in the browser when opening is cancelled', async () => {
    const finishRead = suspendProjectRead();
    await pressByRole('button', 'Test project');
    await screen.findByRole('progressbar', { name: 'Opening Test project' });

    await pressByRole('button', 'Cancel');
    await finishRead();

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.getByText('Recent projects')).toBeVisible();
  });
});

describe('moving to the background', () => {
  it('does not write a file that is still loading', async () => {
    const finishRead = suspendProjectRead();
    await pressByRole('button', 'Test project');

    await changeAppState('background');
    await finishRead();

    await screen.findByText('Add wall');
    expect(services.fileStore.writtenPaths).not.toContain(file.path);
  });

  it('does not write a file that failed to load', async () => {
    services.fileStore.readErrorCode = 'fileUnreadable';
    await pressByRole('button', 'Test project');
    await screen.findByText(/could not be read/);

    await changeAppState('background');

    expect(services.fileStore.writtenPaths).not.toContain(file.path);
  });
});
