import { screen } from '@testing-library/react-native';
import { pressByRole } from '#test/ui/pressByRole';
import { changeAppState } from './changeAppState';
import { createServicesWithProject, renderProjectScreens } from './renderProjectScreens';

let services;
let file;

beforeEach(async () => {
  ({ services, file } = await createServicesWithProject());
  await renderProjectScreens(services);
  await pressByRole('button', 'Test project');
  await pressByRole('button', 'Add wall');
});

function hasWallInFile(path = file.path) {
  return services.fileStore.files.get(path).includes('"table":"elements"');
}

describe('leaving the workspace', () => {
  it('saves the project', async () => {
    await pressByRole('button', 'Leave');

    await screen.findByText('Recent projects');
    expect(hasWallInFile()).toBe(true);
  });
});

describe('a full disk', () => {
  beforeEach(() => {
    services.fileStore.freeByteCount = 0;
  });

  it('shows an error and marks the project as not saved', async () => {
    await changeAppState('background');

    expect(await screen.findByText(/not enough storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Not saved' })).toBeVisible();
  });

  it.each([
    ['Try again', 'drive/House.lintel', true],
    ['Save to another location', 'backup/Test project.lintel', true],
    ['Discard changes', 'drive/House.lintel', false],
  ])('keeps the workspace open until "%s" is pressed', async (buttonName, path, isWallExpected) => {
    services.documentPicker.pickDirectory.mockResolvedValue({ path: 'backup', name: 'Backup' });
    await pressByRole('button', 'Leave');
    await screen.findByText('Your changes are not saved');
    services.fileStore.freeByteCount = Infinity;

    await pressByRole('button', buttonName);

    await screen.findByText('Recent projects');
    expect(hasWallInFile(path)).toBe(isWallExpected);
  });
});

it('says that unsaved changes were restored after the process ended', async () => {
  const relaunched = await createServicesWithProject();
  relaunched.services.fileStore.files = new Map(services.fileStore.files);
  await screen.unmountAsync();

  await renderProjectScreens(relaunched.services);
  await pressByRole('button', 'Test project');

  expect(await screen.findByText('Your unsaved changes were restored.')).toBeOnTheScreen();
});

it('names the copy that holds the unsaved changes of a file that was changed elsewhere', async () => {
  const relaunched = await createServicesWithProject();
  const files = new Map(services.fileStore.files);
  files.set(file.path, files.get(file.path).replace('revision-1', 'revision-2'));
  relaunched.services.fileStore.files = files;
  await screen.unmountAsync();

  await renderProjectScreens(relaunched.services);
  await pressByRole('button', 'Test project');

  expect(await screen.findByText(/new project “Test project recovered”/)).toBeOnTheScreen();
});
