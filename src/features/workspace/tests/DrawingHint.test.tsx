import { screen, waitFor } from '@testing-library/react-native';
import { pressByRole } from '#test/ui/pressByRole';
import { chooseTool, openNewProject } from '#test/ui/workspaceSteps';

const HINT_TITLE = 'Draw your first wall';

describe('DrawingHint', () => {
  it('does not return after a tool was chosen', async () => {
    await openNewProject();
    expect(screen.getByText(HINT_TITLE)).toBeOnTheScreen();

    await chooseTool('Model', 'Wall');
    await chooseTool('Model', 'Select');

    await waitFor(() => expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen());
  });

  it('stores its dismissal in the settings', async () => {
    const { keyValueStore } = await openNewProject();

    await pressByRole('button', 'Dismiss the hint');

    await waitFor(() => expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen());
    expect(JSON.parse(await keyValueStore.getItem('settings')).isDrawingHintDismissed).toBe(true);
  });
});
