import { screen, waitFor } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import {
  chooseTool,
  chooseType,
  drawWalls,
  openNewProject,
  openProperties,
  selectAt,
  tapCanvas,
} from '#test/ui/workspaceSteps';

function defineSteps({ given, when, then }) {
  let services;

  given('a new project from the metric template', async () => {
    services = await openNewProject();
  });

  when(/^I draw a wall (\d+) mm long$/, length => drawWalls([0, 0], [Number(length), 0]));

  when('I draw four 200 mm walls around 4000 by 5000 mm', async () => {
    await chooseTool('Model', 'Wall');
    await chooseType('Generic 200');
    await drawWalls([0, 0], [4200, 0], [4200, 5200], [0, 5200], [0, 0]);
  });

  when('I place the 900 mm door on it', async () => {
    await chooseTool('Model', 'Door');
    await tapCanvas([500, 50]);
  });

  when('I place a room inside them and open its properties', async () => {
    await chooseTool('Model', 'Room');
    await tapCanvas([2000, 2500]);
    await selectAt([2000, 2500]);
    openProperties();
  });

  when('I delete the wall', async () => {
    await selectAt([3500, 0]);
    await chooseTool('Modify', 'Delete');
  });

  then(/^the 3D view shows a solid of (\d+) by (\d+) by (\d+) mm$/, (length, thickness, height) =>
    waitFor(() => {
      const { minX, minY, minZ, maxX, maxY, maxZ } = services.sceneRenderer.getShownBounds();
      expect([maxX - minX, maxY - minY, maxZ - minZ].map(Math.round)).toEqual(
        [length, thickness, height].map(Number),
      );
    }),
  );

  then(/^I see "(.*)"$/, async text => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
}

autoBindSteps([loadFeature('test/acceptance/modelling.feature')], [defineSteps]);
