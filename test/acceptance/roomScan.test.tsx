import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { FakeDepthScanner } from '#test/fakes/FakeDepthScanner';
import { pressByRole } from '#test/ui/pressByRole';
import { openNewProject, tapCanvas } from '#test/ui/workspaceSteps';
import { changeAppState } from '../../src/features/projects/tests/changeAppState';

async function openRoomScan() {
  await pressByRole('button', 'More');
  await pressByRole('menuitem', 'Room scan');
}

function defineSteps({ given, when, then }) {
  let services;
  const runScannerAction = action => act(async () => action(services.depthScanner));

  given(/^a project on a device whose scanner is (\w+)$/, async status => {
    services = createFakeServices({ depthScanner: new FakeDepthScanner(status) });
    await openNewProject(services);
  });

  when('I open the menu', () => pressByRole('button', 'More'));
  when('I open Room scan', openRoomScan);
  when(/^I press "(.*)"$/, async name =>
    fireEventAsync.press(await screen.findByRole('button', { name })),
  );
  when(/^I uncheck "(.*)"$/, name => pressByRole('checkbox', name));
  when('the app goes to the background', () => changeAppState('background'));
  when('the scanner detects the rest', () => runScannerAction(scanner => scanner.detectItems()));

  when(/^I start a scan that detects (\d+) items$/, async count => {
    await openRoomScan();
    await pressByRole('button', 'Start scan');
    await runScannerAction(scanner => scanner.detectItems(Number(count)));
  });

  when('the scanner asks for more light', () =>
    runScannerAction(scanner =>
      scanner.sendEvent({ type: 'instruction', instruction: 'turnOnLight' }),
    ),
  );

  when('the scanner loses its position', () =>
    runScannerAction(scanner => scanner.sendEvent({ type: 'failure', failure: 'trackingLost' })),
  );

  when('refining is going to fail', () => {
    jest.spyOn(services.depthScanner, 'stop').mockRejectedValue(new Error('captureFailed'));
  });

  when(/^I place the scan in the phase "(.*)" at (\d+), (\d+)$/, async (phaseName, x, y) => {
    await pressByRole('button', 'Next');
    await pressByRole('combobox', 'Phase');
    await pressByRole('menuitem', phaseName);
    await screen.findByRole('combobox', { name: 'Phase', value: { text: phaseName } });
    await pressByRole('button', 'Place in plan');
    await screen.findByText(/^Place scan/);
    await tapCanvas([Number(x), Number(y)]);
    await pressByRole('button', 'Done');
  });

  then(/^it has "(.*)" but not "(.*)"$/, async (presentName, absentName) => {
    expect(await screen.findByRole('menuitem', { name: presentName })).toBeOnTheScreen();
    expect(screen.queryByRole('menuitem', { name: absentName })).toBeNull();
  });

  then(/^I see "(.*)"$/, async text => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  then(/^"(.*)" is (enabled|disabled)$/, async (name, state) => {
    const button = await screen.findByRole('button', { name, disabled: state === 'disabled' });
    expect(button).toBeOnTheScreen();
  });

  then(/^"(.*)" is unchecked$/, name => {
    expect(screen.getByRole('checkbox', { name })).not.toBeChecked();
  });

  then('the scanner has stopped', () =>
    waitFor(() => expect(services.depthScanner.isRunning()).toBe(false)),
  );

  then(/^the 3D view shows a model from (.*) to (.*)$/, (minText, maxText) => {
    const [minX, minY, minZ, maxX, maxY, maxZ] = `${minText}, ${maxText}`.split(', ').map(Number);
    return waitFor(() =>
      expect(services.sceneRenderer.getShownBounds()).toEqual({
        minX,
        minY,
        minZ,
        maxX,
        maxY,
        maxZ,
      }),
    );
  });
}

autoBindSteps([loadFeature('test/acceptance/roomScan.feature')], [defineSteps]);
