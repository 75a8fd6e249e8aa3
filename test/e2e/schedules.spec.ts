import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

test('a schedule is created, configured and edited by pen', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.setZoom(10, [2500, 0]);
  await workspace.chooseTool('Wall');
  await workspace.dragBetween([0, 0], [5000, 0]);
  await workspace.chooseTool('Door');
  await workspace.tapPoints([1200, 50], [3600, 50]);
  const widthCells = page.getByRole('button', { name: /^Width \d/ });

  await test.step('create a door schedule', async () => {
    await workspace.pressButton('Project browser');
    await workspace.pressButton('New schedule');
    await workspace.pressRadio('Door schedule');
    await workspace.pressButton('Add');
    await expect(widthCells).toHaveText(['900', '900']);
  });

  await test.step('edit a width, which must fit in the wall', async () => {
    await workspace.pressButton('Width 900');
    await workspace.fillField('Width', 6000);
    await expect(page.getByText('Opening does not fit in wall')).toBeVisible();
    await workspace.fillField('Width', 1000);
    await workspace.pressButton('Done');
    await expect(widthCells).toHaveText(['1000', '900']);
  });

  await test.step('sort, and add a column', async () => {
    await workspace.pressButton('Sort by Width');
    await expect(widthCells).toHaveText(['900', '1000']);
    await workspace.pressButton('Columns');
    await workspace.pressButton('Comments');
    await workspace.pressButton('Move Comments up');
    await workspace.pressButton('Done');
    await expect(page.getByRole('button', { name: /^Sort by/ }).nth(5)).toHaveText('Comments');
  });

  await test.step('filter', async () => {
    await workspace.pressButton('Filter');
    await workspace.pressButton('Add rule');
    await workspace.chooseOption('Parameter', 'Width');
    await workspace.fillField('Value', 950);
    await workspace.pressButton('Done');
    await expect(widthCells).toHaveText(['1000']);
  });

  await test.step('show the door in plan', async () => {
    await workspace.pressButton('Show in plan');
    await expect(workspace.getControl('textbox', 'Width')).toHaveValue('1000');
  });
});
