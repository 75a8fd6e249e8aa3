import { fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '#test/ui/pressByRole';
import { renderProjectScreens } from './renderProjectScreens';

let services;

beforeEach(async () => {
  services = await renderProjectScreens();
  await screen.findByText('No projects yet');
  await pressByRole('button', 'New');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Barn');
});

describe('the template picker', () => {
  it('creates the project in the chosen directory', async () => {
    services.documentPicker.pickDirectory.mockResolvedValue({ path: 'drive', name: 'Clients' });

    await pressByRole('combobox', 'Save in');
    await pressByRole('menuitem', 'Choose a folder…');
    await screen.findByText('Clients');
    await pressByRole('button', 'Create project');

    await screen.findByText(/^Saved /);
    expect(services.fileStore.writtenPaths).toEqual(['drive/Barn.lintel']);
  });

  it('selects feet and inches with the imperial template', async () => {
    await pressByRole('radio', 'Imperial');

    expect(screen.getByRole('radio', { name: 'Feet and inches' })).toBeChecked();
  });

  it('keeps the units that the user chose', async () => {
    await pressByRole('radio', 'Metres');
    await pressByRole('radio', 'Residential');

    expect(screen.getByRole('radio', { name: 'Metres' })).toBeChecked();
  });

  it('keeps the form when the file cannot be written', async () => {
    services.fileStore.writeErrorCode = 'permissionDenied';

    await pressByRole('button', 'Create project');

    await screen.findByText(/no permission/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Barn');
  });
});
