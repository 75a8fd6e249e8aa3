import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { DatumEditorDialog } from '#features/datums';
import { createEditorWithWall } from '#test/builders/walls';
import { renderWithProviders } from '#test/ui/renderWithProviders';

async function renderDialog() {
  const { editor } = createEditorWithWall({ length: 5000 });
  await renderWithProviders(<DatumEditorDialog editor={editor} onClose={jest.fn()} />);
  await screen.findByText('Levels and grids');
}

function pressRowAction(rowName, actionName) {
  fireEvent.press(screen.getByRole('button', { name: `${rowName}: More` }));
  fireEvent.press(screen.getByRole('menuitem', { name: actionName }));
}

describe('DatumEditorDialog', () => {
  it('updates the storey height after an elevation is typed', async () => {
    await renderDialog();

    fireEvent.changeText(screen.getByLabelText('Level 2: Elevation'), '3.2m');
    fireEvent(screen.getByLabelText('Level 2: Elevation'), 'blur');

    expect(screen.getByLabelText('Level 1: Storey height')).toHaveDisplayValue('3200');
  });

  it('moves the level above after a storey height is typed', async () => {
    await renderDialog();

    fireEvent.changeText(screen.getByLabelText('Level 1: Storey height'), '3600');
    fireEvent(screen.getByLabelText('Level 1: Storey height'), 'blur');

    expect(screen.getByLabelText('Level 2: Elevation')).toHaveDisplayValue('3600');
  });

  it('shows the refusal of a duplicate name', async () => {
    await renderDialog();

    fireEvent.changeText(screen.getByLabelText('Level 2: Name'), 'Level 1');
    fireEvent(screen.getByLabelText('Level 2: Name'), 'blur');

    expect(screen.getByText(/“Level 1” is already in use/)).toBeOnTheScreen();
  });

  it('says what blocks the deletion of a level', async () => {
    await renderDialog();

    pressRowAction('Level 1', 'Delete');

    expect(await screen.findByText(/used by: Wall \(1\)/)).toBeOnTheScreen();
  });

  it('deletes an unused level after confirmation', async () => {
    await renderDialog();
    fireEvent.press(screen.getByRole('button', { name: 'Add level' }));

    pressRowAction('Level 3', 'Delete');
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    await waitForElementToBeRemoved(() => screen.queryByLabelText('Level 3: Name'));
    expect(screen.getByLabelText('Level 2: Name')).toBeOnTheScreen();
  });

  it('adds a grid', async () => {
    await renderDialog();

    fireEvent.press(screen.getByRole('radio', { name: 'Grids' }));
    fireEvent.press(screen.getByRole('button', { name: 'Add vertical grid' }));

    expect(screen.getByLabelText('A: Position')).toHaveDisplayValue('0');
  });
});
