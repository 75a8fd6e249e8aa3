import { screen, waitFor } from '@testing-library/react-native';
import { getElementDefinition } from '#features/elements/domain';
import { pressByRole } from '#test/ui/pressByRole';
import {
  chooseTool,
  drawWalls,
  openNewProject,
  selectAt,
  tapCanvas,
} from '#test/ui/workspaceSteps';

const SKETCH_QUESTION = 'Discard the unfinished sketch?';

function countSavedElements({ fileStore }) {
  const [, text] = [...fileStore.files].find(([path]) => path.endsWith('.lintel'));
  return text.split('"table":"elements"').length - 1;
}

describe('leaving a project with an unfinished sketch', () => {
  let services;

  beforeEach(async () => {
    services = await openNewProject();
    await chooseTool('Model', 'Stair');
    await tapCanvas([0, 2000], [1000, 2000]);
    await drawWalls([0, 0], [5000, 0]);
    await pressByRole('button', 'Back');
    await screen.findByText(SKETCH_QUESTION);
  });

  it('stays in the project if the question is cancelled', async () => {
    await pressByRole('button', 'Cancel');

    await waitFor(() => expect(screen.queryByText(SKETCH_QUESTION)).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Drawing area')).toBeOnTheScreen();
  });

  it('saves the other edits if the sketch is discarded', async () => {
    await pressByRole('button', 'Discard and leave');

    await screen.findByText('Recent projects');
    expect(countSavedElements(services)).toBe(1);
  });
});

describe('a render error in the workspace', () => {
  let services;

  beforeEach(async () => {
    services = await openNewProject();
    await drawWalls([0, 0], [5000, 0]);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(getElementDefinition('wall'), 'validate').mockImplementation(() => {
      throw new TypeError('injected failure');
    });
    await selectAt([2500, 0]);
    await screen.findByText('Lintel could not show this screen');
    jest.mocked(getElementDefinition('wall').validate).mockRestore();
    jest.mocked(console.error).mockRestore();
  });

  it('keeps the undo history for another attempt', async () => {
    await pressByRole('button', 'Try again');

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  it('saves the document when the recovery screen is left', async () => {
    await pressByRole('button', 'Back');

    await screen.findByText('Recent projects');
    expect(countSavedElements(services)).toBe(1);
  });
});
