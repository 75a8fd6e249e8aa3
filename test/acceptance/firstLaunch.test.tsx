import { screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { pressByRole } from '#test/ui/pressByRole';
import { renderApp } from '#test/ui/renderApp';

function defineSteps({ given, when, then }) {
  given('the app was opened for the first time', () => renderApp());

  when(/^I choose the language "(.*)" in the settings$/, async languageName => {
    await pressByRole('button', 'Settings');
    await pressByRole('combobox', 'Language');
    await pressByRole('menuitem', languageName);
  });

  when(/^I press "(.*)"$/, name => pressByRole('button', name));

  then(/^the screen shows "(.*)"$/, async text => {
    expect(await screen.findByText(text)).toBeVisible();
  });

  then(/^it has the buttons "(.*)" and "(.*)"$/, (firstName, secondName) => {
    expect(screen.getByRole('button', { name: firstName })).toBeEnabled();
    expect(screen.getByRole('button', { name: secondName })).toBeEnabled();
  });
}

autoBindSteps([loadFeature('test/acceptance/firstLaunch.feature')], [defineSteps]);
