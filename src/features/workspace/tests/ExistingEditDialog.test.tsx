import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressByRole } from '#test/ui/pressByRole';
import { setWindow } from '#test/ui/setWindow';
import {
  chooseTool,
  drawWalls,
  openNewProject,
  selectAt,
  tapCanvas,
} from '#test/ui/workspaceSteps';

const getHeightField = () => screen.getByLabelText('Height above level');

async function choosePhase(name) {
  await pressByRole('combobox', 'Phase');
  await pressByRole('menuitem', name);
  await screen.findByRole('combobox', { name: 'Phase', value: { text: name } });
}

describe('raising an existing floor in a later phase', () => {
  beforeEach(async () => {
    setWindow({ width: 1366, height: 1024 });
    await openNewProject();
    await choosePhase('Existing');
    await drawWalls([0, 0], [5000, 0], [5000, 4000], [0, 4000], [0, 0]);
    await chooseTool('Model', 'Floor');
    await tapCanvas([2500, 2000]);
    await choosePhase('New construction');
    await selectAt([2500, 2000]);
    await fireEventAsync.changeText(getHeightField(), '50');
    await fireEventAsync(getHeightField(), 'blur');
    await screen.findByText('New work or a correction?');
  });

  it.each([
    ['New work', 'New construction', '50'],
    ['Correction', 'Existing', '50'],
    ['Close', 'Existing', '0'],
  ])('after "%s", selects a floor of %s at %s', async (buttonName, phaseName, heightText) => {
    await pressByRole('button', buttonName);

    await waitFor(() => expect(getHeightField()).toHaveDisplayValue(heightText));
    expect(
      screen.getByRole('combobox', { name: 'Created', value: { text: phaseName } }),
    ).toBeOnTheScreen();
  });
});
