import { fireEventAsync, screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import {
  chooseTool,
  openNewProject,
  openProperties,
  selectAt,
  tapCanvas,
} from '#test/ui/workspaceSteps';

function defineSteps({ given, when, then }) {
  given('a project with levels at 0 and 3000 mm', () => openNewProject());

  when(/^I draw a stair with a target riser of (\d+) mm$/, async riser => {
    await chooseTool('Model', 'Stair');
    await tapCanvas([0, 0], [5000, 0]);
    await selectAt([520, 0]);
    await openProperties();
    const field = await screen.findByLabelText('Target riser');
    await fireEventAsync.changeText(field, riser);
    await fireEventAsync(field, 'blur');
  });

  then(/^it shows (\d+) risers of (.*)$/, async (count, height) => {
    expect(await screen.findByLabelText(`Risers ${count}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Actual riser ${height}`)).toBeOnTheScreen();
  });

  then('there is no warning', () => {
    expect(screen.queryAllByText(/^Risers of/)).toEqual([]);
  });

  then(/^I am warned "(.*)"$/, text => {
    expect(screen.getAllByRole('alert', { name: text })[0]).toBeOnTheScreen();
  });
}

autoBindSteps([loadFeature('test/acceptance/stairs.feature')], [defineSteps]);
