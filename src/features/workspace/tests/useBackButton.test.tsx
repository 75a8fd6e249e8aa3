import { act, screen } from '@testing-library/react-native';
import { pressByRole } from '#test/ui/pressByRole';
import { chooseTool, openNewProject, tapCanvas } from '#test/ui/workspaceSteps';

let services;

beforeEach(async () => {
  services = await openNewProject();
});

/** Resolves to true if the workspace consumed the press. */
function pressBackButton() {
  return act(async () => services.hardwareInput.pressBackButton());
}

it('closes the browser panel', async () => {
  await pressByRole('button', 'Project browser');
  const panelButton = await screen.findByRole('button', { name: 'New sheet' });

  await pressBackButton();

  expect(panelButton).not.toBeOnTheScreen();
});

it('ends the active tool before it leaves a press to the navigator', async () => {
  await chooseTool('Model', 'Wall');

  expect([await pressBackButton(), await pressBackButton()]).toEqual([true, false]);
});

it('keeps an unfinished sketch', async () => {
  await chooseTool('Model', 'Stair');
  await tapCanvas([0, 0], [1000, 0]);

  await pressBackButton();

  expect(await screen.findByText(/unfinished sketch is kept/)).toBeOnTheScreen();
});
