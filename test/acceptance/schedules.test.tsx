import { fireEventAsync, screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { pressByRole } from '#test/ui/pressByRole';
import {
  chooseTool,
  chooseType,
  drawWalls,
  openNewProject,
  openProperties,
  tapCanvas,
} from '#test/ui/workspaceSteps';

function defineSteps({ given, when, then }) {
  given('a room inside four walls that enclose 4000 by 5000 mm', async () => {
    await openNewProject();
    await chooseTool('Model', 'Wall');
    await chooseType('Generic 200');
    await drawWalls([0, 0], [4200, 0], [4200, 5200], [0, 5200], [0, 0]);
    await chooseTool('Model', 'Room');
    await tapCanvas([2000, 2500]);
  });

  when(/^I open "(.*)"$/, async name => {
    await pressByRole('combobox', 'Open view');
    await pressByRole('menuitem', name);
  });

  when(/^I enter "(.*)" in the "(.*)" cell$/, async (text, label) => {
    await fireEventAsync.press(await screen.findByLabelText(label));
    await fireEventAsync.changeText(screen.getByPlaceholderText(label), text);
    await fireEventAsync.press(screen.getByLabelText('Done'));
    await screen.findByText(text);
  });

  when('I show the row in plan and open its properties', async () => {
    await fireEventAsync.press(screen.getByLabelText('Show in plan'));
    openProperties();
  });

  then(/^I see the computed cell "(.*)"$/, async label => {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: label })).toBeNull();
  });

  then(/^the "(.*)" field has "(.*)"$/, async (label, text) => {
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
  });
}

autoBindSteps([loadFeature('test/acceptance/schedules.feature')], [defineSteps]);
