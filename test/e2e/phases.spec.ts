import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

test('phases, design options, filters and templates are created and edited by pen', async ({
  page,
}) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.setZoom(10, [2500, 1000]);
  const closeTopDialog = () =>
    workspace.pressControl(page.getByRole('button', { name: 'Close', exact: true }).last());
  async function renameLastRecord(name) {
    const field = page.getByRole('textbox', { name: 'Name', exact: true }).last();
    await field.fill(name);
    await field.blur();
  }

  await test.step('draw a wall, and demolish it in a new phase', async () => {
    await workspace.chooseTool('Wall');
    await workspace.dragBetween([0, 0], [5000, 0]);
    await workspace.chooseOption('Phase', 'Edit phases');
    await workspace.pressButton('Add phase');
    await renameLastRecord('Loft');
    await closeTopDialog();
    await workspace.chooseOption('Phase', 'Loft');
    await workspace.pressRadio('Modify');
    await workspace.chooseTool('Demolish');
    await workspace.tapPoints([1500, 0]);
    await workspace.selectAt([3500, 0]);
    await expect(workspace.getControl('combobox', 'Demolished')).toHaveText('Loft');
  });

  await test.step('draw a wall in a design option', async () => {
    await workspace.chooseOption('Option', 'Edit design options');
    await workspace.pressButton('Add option set');
    await renameLastRecord('Porch');
    await closeTopDialog();
    await workspace.chooseOption('Option', 'Porch');
    await workspace.pressRadio('Model');
    await workspace.chooseTool('Wall');
    await workspace.dragBetween([0, 2000], [3000, 2000]);
    await workspace.chooseOption('Option', 'Edit design options');
    await expect(page.getByText(/^\d elements?$/)).toHaveText(['0 elements', '1 element']);
    await closeTopDialog();
  });

  await test.step('add a filter', async () => {
    await workspace.pressButton('View settings');
    await workspace.pressButton('Add filter');
    await expect(page.getByText('2 matches').last()).toBeVisible();
    await workspace.fillField('Value', 4000);
    await workspace.pressRadio('Green');
    await closeTopDialog();
    await expect(page.getByText('1 match')).toBeVisible();
  });

  await test.step('save, edit and detach a template', async () => {
    await workspace.pressButton('Save as template');
    await renameLastRecord('Survey');
    await workspace.pressRadio('Coarse');
    await closeTopDialog();
    await expect(page.getByLabel('Coarse. Set by Survey')).toBeVisible();
    await workspace.pressButton('Detach');
    await expect(workspace.getControl('radio', 'Coarse')).toBeChecked();
  });
});
