import { screen, waitFor } from '@testing-library/react-native';
import { createProjectTaskContext, addProjectFile } from '#test/builders/projects';
import { createEditorWithWall } from '#test/builders/walls';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { pressByRole } from '#test/ui/pressByRole';
import { renderApp } from '#test/ui/renderApp';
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

  it('is absent in a project that has a wall', async () => {
    const services = createFakeServices();
    const { document } = createEditorWithWall({ length: 5000 }).editor.store.getState();
    const file = addProjectFile(services.fileStore, document);
    await createProjectTaskContext(services).recentProjects.recordUse(
      file,
      document.project.first(),
    );
    await renderApp(services);

    await pressByRole('button', 'Test project');

    await screen.findByLabelText('Drawing area');
    expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen();
  });

  it('stores its dismissal in the settings', async () => {
    const { keyValueStore } = await openNewProject();

    await pressByRole('button', 'Dismiss the hint');

    await waitFor(() => expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen());
    expect(JSON.parse(await keyValueStore.getItem('settings')).isDrawingHintDismissed).toBe(true);
  });
});
