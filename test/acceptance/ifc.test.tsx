import { fireEvent, screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { parseProjectFile } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { pressByRole } from '#test/ui/pressByRole';
import { renderApp } from '#test/ui/renderApp';
import { setWindow } from '#test/ui/setWindow';
import { chooseTool, drawWalls, openNewProject, tapCanvas } from '#test/ui/workspaceSteps';

// The project browser renders one window of rows, and lists references last.
beforeEach(() => setWindow({ height: 2200 }));

function defineSteps({ given, when, then }) {
  let services;

  function preparePickedFile(name) {
    services.documentPicker.pickFile.mockResolvedValueOnce({ path: `picked/${name}`, name });
  }

  given('a project with four walls, a door and two windows', async () => {
    services = await openNewProject();
    await drawWalls([0, 0], [6000, 0], [6000, 4000], [0, 4000], [0, 0]);
    await chooseTool('Model', 'Door');
    await tapCanvas([3000, 50]);
    await chooseTool('Model', 'Window');
    await tapCanvas([1500, 4050], [4500, 4050]);
  });

  given(/^its IFC export "(.*)"$/, async name => {
    await pressByRole('button', 'More');
    await pressByRole('menuitem', 'Export');
    await pressByRole('radio', 'IFC');
    await screen.findByText('7 elements');
    await pressByRole('button', 'Share');
    await screen.findByText(/^Exported /);
    const [[{ content }]] = services.shareSheet.shareFile.mock.calls;
    services.fileStore.files.set(`picked/${name}`, content);
  });

  given(/^the project browser and a truncated file "(.*)"$/, async name => {
    services = await renderApp();
    services.fileStore.files.set(
      `picked/${name}`,
      "ISO-10303-21;HEADER;FILE_SCHEMA(('IFC4'));ENDSEC;DATA;#1=IFCWALL(",
    );
  });

  when('I leave the project', () => pressByRole('button', 'Back'));

  when(/^I open "(.*)"$/, async name => {
    preparePickedFile(name);
    await screen.findByText(/^(No projects yet|Recent projects)$/);
    await pressByRole('button', 'Open');
  });

  when(/^I create the project "(.*)"$/, async name => {
    await screen.findByText('Import report');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressByRole('button', 'Create project');
    await screen.findByLabelText('Drawing area');
  });

  when(/^I import "(.*)" as a reference$/, async name => {
    preparePickedFile(name);
    await pressByRole('button', 'More');
    await pressByRole('menuitem', 'Import IFC');
    await pressByRole('button', 'Choose an IFC file');
  });

  then(/^the project browser lists "(.*)" as pinned$/, async name => {
    await pressByRole('button', 'Close');
    await pressByRole('button', 'Project browser');
    expect(await screen.findByText(name)).toBeOnTheScreen();
    expect(screen.getByText('Pinned')).toBeOnTheScreen();
  });

  then(/^"(.*)" has these editable elements$/, (name, rows) => {
    const text = services.fileStore.files.get(`documents/${name}`);
    const { elements } = completeJob(parseProjectFile(text)).document;
    expect(elements.countBy(({ category }) => category).toObject()).toEqual(
      Object.fromEntries(rows.map(({ category, count }) => [category, Number(count)])),
    );
  });

  then(/^I see "(.*)"$/, async text => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  then('no file was written', () => {
    expect(services.fileStore.writtenPaths).toEqual([]);
  });
}

autoBindSteps([loadFeature('test/acceptance/ifc.feature')], [defineSteps]);
