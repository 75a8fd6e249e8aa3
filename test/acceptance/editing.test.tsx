import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { pressByRole } from '#test/ui/pressByRole';
import {
  chooseTool,
  drawWalls,
  openNewProject,
  selectAt,
  tapCanvas,
} from '#test/ui/workspaceSteps';

function defineSteps({ given, when, then }) {
  let services;

  given('a new project with a selected wall along the x axis', async () => {
    services = await openNewProject();
    await drawWalls([0, 0], [5000, 0]);
    await selectAt([3500, 0]);
  });

  given('a new project with a selected column at the origin', async () => {
    services = await openNewProject();
    await chooseTool('Model', 'Column');
    await tapCanvas([0, 0]);
    await selectAt([0, 0]);
  });

  when('I pin it', () => chooseTool('Modify', 'Pin'));

  when('I unpin it', () => chooseTool('Modify', 'Unpin'));

  when(/^I move it (\d+) mm north$/, async distance => {
    await chooseTool('Modify', 'Move');
    await tapCanvas([0, 0], [0, Number(distance)]);
  });

  when(/^I choose "(.*)" from the selection's menu$/, async name => {
    await pressByRole('button', 'More actions');
    await pressByRole('menuitem', name);
  });

  when(/^I copy it to "(.*)"$/, async levelName => {
    await pressByRole('switch', levelName);
    // The dialog is rendered after the selection's bar, which has a button of the same name.
    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Copy' }).at(-1));
  });

  when('I add a door and select everything', async () => {
    await chooseTool('Model', 'Door');
    await tapCanvas([2000, 50]);
    await chooseTool('Modify', 'Select all');
  });

  when(/^I switch off "(.*)" in the selection's filter$/, async name => {
    await pressByRole('button', 'Filter the selection (2)');
    await pressByRole('switch', name);
    await pressByRole('button', 'Done');
  });

  then(/^the 3D view shows it (\d+) mm north of the x axis$/, distance =>
    waitFor(() => {
      const { minY, maxY } = services.sceneRenderer.getShownBounds();
      expect((minY + maxY) / 2).toBeCloseTo(Number(distance), 0);
    }),
  );

  then(/^the 3D view shows a height of (\d+) mm$/, height =>
    waitFor(() =>
      expect(services.sceneRenderer.getShownBounds().maxZ).toBeCloseTo(Number(height), 0),
    ),
  );

  then(/^I see "(.*)"$/, async text => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  then(/^I see the button "(.*)"$/, async name => {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
}

autoBindSteps(
  [
    loadFeature('test/acceptance/editing.feature'),
    loadFeature('test/acceptance/structure.feature'),
  ],
  [defineSteps],
);
