import { Socket } from 'node:net';
import { screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { parseProjectFile } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { pressByRole } from '#test/ui/pressByRole';
import { drawWalls, openNewProject } from '#test/ui/workspaceSteps';

afterEach(() => Socket.prototype.connect.mockRestore());

function defineSteps({ given, when, then }) {
  let services;
  let failRequest;

  given('every network request fails', () => {
    failRequest = jest.fn(() => {
      throw new TypeError('Network request failed');
    });
    for (const globalName of ['fetch', 'WebSocket', 'XMLHttpRequest']) {
      global[globalName] = failRequest;
    }
    // The converter's libraries run under Node in this test.
    jest.spyOn(Socket.prototype, 'connect').mockImplementation(failRequest);
  });

  given('a new project with a wall', async () => {
    services = await openNewProject();
    await drawWalls([0, 0], [5000, 0]);
  });

  when('I leave the project', async () => {
    await pressByRole('button', 'Back');
    await screen.findByText('Recent projects');
  });

  when(/^I export it as (\w+)$/, async format => {
    await pressByRole('button', 'More');
    await pressByRole('menuitem', 'Export');
    await screen.findByLabelText(/^Preview of /);
    await pressByRole('radio', format);
    await pressByRole('button', 'Share');
    await screen.findByText(/^Exported /);
  });

  then('its file has 1 wall', () => {
    const text = services.fileStore.files.get('documents/Untitled project.lintel');
    const { elements } = completeJob(parseProjectFile(text)).document;
    expect(elements.count(({ category }) => category === 'wall')).toBe(1);
  });

  then(/^the share sheet receives a file that contains "(.*)"$/, signature => {
    const [[{ content }]] = services.shareSheet.shareFile.mock.calls;
    expect(Buffer.from(content).includes(signature)).toBe(true);
  });

  then('no network request was attempted', () => {
    expect(failRequest).not.toHaveBeenCalled();
  });
}

autoBindSteps([loadFeature('test/acceptance/offline.feature')], [defineSteps]);
