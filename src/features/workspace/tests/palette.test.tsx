import { screen } from '@testing-library/react-native';
import { chooseTool, openNewProject } from '#test/ui/workspaceSteps';

describe('the palette', () => {
  it('names the views of a tool that does not work in the open one', async () => {
    await openNewProject();

    await chooseTool('Model', 'Level');

    expect(await screen.findByText(/^Level works in sections and elevations/)).toBeOnTheScreen();
  });
});
