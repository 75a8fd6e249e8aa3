import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { DrawingCanvas } from '#features/canvas';
import { parseProjectFile } from '#features/model/domain';
import { PAINT_ORDER } from '#shared/domain/display-list';
import { completeJob } from '#shared/domain/job';
import { createLinesDxf } from '#test/builders/underlays';
import { pressByRole } from '#test/ui/pressByRole';
import { renderApp } from '#test/ui/renderApp';
import { openNewProject, openProperties } from '#test/ui/workspaceSteps';

function listUnderlayLines() {
  return screen
    .UNSAFE_getByType(DrawingCanvas)
    .props.displayList.groups.filter(({ paintOrder }) => paintOrder === PAINT_ORDER.underlayLine)
    .flatMap(({ primitives }) => primitives)
    .flatMap(({ contours }) => contours);
}

function defineSteps({ given, when, then }) {
  let services;

  function preparePickedFile(name) {
    services.documentPicker.pickFile.mockResolvedValueOnce({ path: `picked/${name}`, name });
  }

  given('a new project', async () => {
    services = await openNewProject();
  });

  given('the project browser', async () => {
    services = await renderApp();
    await screen.findByText('No projects yet');
  });

  given(/^a file "(.*)" with these lines$/, (name, rows) => {
    services.fileStore.files.set(`picked/${name}`, createLinesDxf(rows.map(Object.values)));
  });

  when(/^I import "(.*)" onto "(.*)"$/, async (name, levelName) => {
    preparePickedFile(name);
    await pressByRole('button', 'More');
    await pressByRole('menuitem', 'Import DWG, DXF or photo');
    await pressByRole('button', 'Choose a drawing');
    await pressByRole('combobox', 'Level');
    await pressByRole('menuitem', levelName);
    await screen.findByRole('combobox', { name: 'Level', value: { text: levelName } });
    await pressByRole('button', 'Import');
  });

  when(/^I hide the layer "(.*)"$/, async name => {
    openProperties();
    await pressByRole('switch', name);
  });

  when(/^I open "(.*)"$/, async name => {
    preparePickedFile(name);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Open' }));
  });

  when('I accept that unit and create the project', async () => {
    await pressByRole('button', 'Use this unit');
    await pressByRole('button', 'Create project');
    await screen.findByLabelText('Drawing area');
  });

  then(/^the open plan is "(.*)"$/, async name => {
    expect(await screen.findByText(name)).toBeOnTheScreen();
  });

  then(/^it shows (\d+) lines? of the underlay$/, count =>
    waitFor(() => expect(listUnderlayLines()).toHaveLength(Number(count))),
  );

  then(/^I am told that the likely unit is "(.*)"$/, async unit => {
    expect(await screen.findByText(`Likely unit: ${unit}`, { exact: false })).toBeOnTheScreen();
  });

  then(/^"(.*)" has an underlay with (\d+) mm per unit$/, (name, mmPerUnit) => {
    const text = services.fileStore.files.get(`documents/${name}`);
    const { imports } = completeJob(parseProjectFile(text)).document;
    expect(imports.first().mmPerUnit).toBe(Number(mmPerUnit));
  });
}

autoBindSteps([loadFeature('test/acceptance/underlays.feature')], [defineSteps]);
