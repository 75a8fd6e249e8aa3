import { screen, waitFor } from '@testing-library/react-native';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createProjectTaskContext, addProjectFile } from '#test/builders/projects';
import { addUnderlay, createLinePath } from '#test/builders/underlays';
import { createEditorWithWall } from '#test/builders/walls';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { pressByRole } from '#test/ui/pressByRole';
import { renderApp } from '#test/ui/renderApp';
import { chooseTool, openNewProject } from '#test/ui/workspaceSteps';

const HINT_TITLE = 'Draw your first wall';

async function openEditedProject(editor) {
  const services = createFakeServices();
  const { document } = editor.store.getState();
  const file = addProjectFile(services.fileStore, document);
  await createProjectTaskContext(services).recentProjects.recordUse(file, document.project.first());
  await renderApp(services);
  await pressByRole('button', 'Test project');
  await screen.findByLabelText('Drawing area');
}

describe('DrawingHint', () => {
  it('does not return after a tool was chosen', async () => {
    await openNewProject();
    expect(screen.getByText(HINT_TITLE)).toBeOnTheScreen();

    await chooseTool('Model', 'Wall');
    await chooseTool('Model', 'Select');

    await waitFor(() => expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen());
  });

  it('is absent in a project that has a wall', async () => {
    await openEditedProject(createEditorWithWall({ length: 5000 }).editor);

    expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen();
  });

  it('explains tracing in a project that has a drawing', async () => {
    const editor = createTestEditor();
    addUnderlay(editor, [{ paths: [createLinePath(0, 0, 5000, 3000)] }]);

    await openEditedProject(editor);

    expect(screen.getByText('Trace the drawing')).toBeOnTheScreen();
  });

  it('stores its dismissal in the settings', async () => {
    const { keyValueStore } = await openNewProject();

    await pressByRole('button', 'Dismiss the hint');

    await waitFor(() => expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen());
    expect(JSON.parse(await keyValueStore.getItem('settings')).isDrawingHintDismissed).toBe(true);
  });
});
