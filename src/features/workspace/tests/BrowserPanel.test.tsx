import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressByRole } from '#test/ui/pressByRole';
import { openNewProject } from '#test/ui/workspaceSteps';

const findViewSwitcher = text =>
  screen.findByRole('combobox', { name: 'Open view', value: { text } });

async function openSouthElevation() {
  await openNewProject();
  await pressByRole('button', 'Project browser');
  await pressByRole('button', 'South');
}

describe('BrowserPanel', () => {
  it('opens a view that is tapped', async () => {
    await openSouthElevation();

    expect(await findViewSwitcher('South')).toBeOnTheScreen();
  });

  it('does not open a view when a swipe ends on its row', async () => {
    await openNewProject();
    await pressByRole('button', 'Project browser');

    await fireEventAsync(
      await screen.findByRole('button', { name: 'South' }),
      'swipeableOpenStartDrag',
    );
    await pressByRole('button', 'South');

    expect(screen.getByRole('button', { name: 'South' })).not.toBeSelected();
  });

  it('returns to the lowest plan after the open view is swiped away', async () => {
    await openSouthElevation();
    await pressByRole('button', 'Project browser');

    await fireEventAsync(screen.getByRole('button', { name: 'South' }), 'swipeableOpen');
    await pressByRole('button', 'Delete');

    expect(await findViewSwitcher('Level 1')).toBeOnTheScreen();
  });
});
