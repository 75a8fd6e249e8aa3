import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

test('a component is chosen in the library, placed and edited by pen', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.setZoom(10, [2500, -1000]);
  await workspace.chooseTool('Wall');
  await workspace.dragBetween([0, 0], [5000, 0]);
  const getField = name => workspace.getControl('textbox', name);

  await test.step('make a named type of a family that the project lacks', async () => {
    await workspace.chooseTool('Component');
    await workspace.pressButton('Library');
    await workspace.pressButton('Desk');
    await workspace.pressButton('New type');
    const library = page.getByRole('dialog');
    await workspace.fillField('Name', 'Drawing desk', library);
    await workspace.fillField('Depth', 1000, library);
    await workspace.pressButton('Place');
    await expect(workspace.getControl('combobox', 'Type')).toContainText('Drawing desk');
  });

  await test.step('place it against the wall', async () => {
    await workspace.tapPoints([2500, 300]);
    await workspace.selectAt([2800, 900]);
    await expect(getField('Rotation')).toHaveValue('180');
    await expect(getField('Depth')).toHaveValue('1000');
  });

  await test.step('move, widen and rotate it by its handles', async () => {
    await workspace.dragBetween([2500, 680], [2500, -2500]);
    await workspace.dragBetween([3200, -2500], [3600, -2500]);
    await expect(getField('Width')).toHaveValue('1800');
    await workspace.dragBetween([2700, -1250], [4200, -2500]);
    await expect(getField('Rotation')).toHaveValue('90');
  });

  await test.step('place a light, which opens the ceiling plan', async () => {
    await workspace.pressButton('More');
    await workspace.chooseMenuItem('Component library');
    await workspace.pressRadio('Lighting');
    await workspace.pressButton('Place');
    await expect(workspace.getControl('combobox', 'Type')).toContainText('Ceiling light');
    await expect(page.getByText('Level 1 ceiling')).toBeVisible();
  });
});
