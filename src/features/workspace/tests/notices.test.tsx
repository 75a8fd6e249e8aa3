import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressByRole } from '#test/ui/pressByRole';
import { chooseTool, drawWalls, openNewProject, selectAt } from '#test/ui/workspaceSteps';

const ELEVATION_NOTICE = 'The building reaches beyond this elevation';

describe('notices of the workspace', () => {
  beforeEach(async () => {
    await openNewProject();
    await drawWalls([0, 0], [24_000, 0]);
  });

  it('offer to fit an elevation until the building is within it', async () => {
    await pressByRole('combobox', 'Open view');
    await pressByRole('menuitem', 'East');
    await screen.findByText(ELEVATION_NOTICE);

    await pressByRole('button', 'Fit to the building');

    await waitFor(() => expect(screen.queryByText(ELEVATION_NOTICE)).not.toBeOnTheScreen());
  });

  it('confirm a copy to another level', async () => {
    await selectAt([3000, 0]);
    await chooseTool('Modify', 'Copy to levels');
    await pressByRole('switch', 'Level 2');

    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Copy' }).pop());

    expect(await screen.findByText('Copied to 1 level')).toBeOnTheScreen();
  });
});
