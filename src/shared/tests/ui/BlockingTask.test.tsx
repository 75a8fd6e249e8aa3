import { screen } from '@testing-library/react-native';
import { BlockingTaskProvider, Dialog } from '#shared/ui';
import { pressByRole } from '#test/ui/pressByRole';
import { renderWithProviders } from '#test/ui/renderWithProviders';

async function renderTaskOverDialog() {
  const task = { title: 'Copying', progress: 0.25, cancel: jest.fn() };
  await renderWithProviders(
    <BlockingTaskProvider task={task}>
      <Dialog title="Levels" onClose={jest.fn()} />
    </BlockingTaskProvider>,
  );
  return task;
}

describe('BlockingTaskProvider', () => {
  it('shows the progress once while a dialog is open', async () => {
    await renderTaskOverDialog();

    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  it('cancels the task from its button', async () => {
    const task = await renderTaskOverDialog();

    await pressByRole('button', 'Cancel');

    expect(task.cancel).toHaveBeenCalledTimes(1);
  });
});
