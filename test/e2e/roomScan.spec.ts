import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

test('a room is scanned, reviewed and placed by pen', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();

  await test.step('scan until the room is closed', async () => {
    await workspace.pressButton('More');
    await workspace.chooseMenuItem('Room scan');
    await workspace.pressButton('Start scan');
    await expect(page.getByText('Walls (4) · Door (1) · Window (1) · Floor (1)')).toBeVisible();
    await workspace.pressButton('Done');
  });

  await test.step('review the plan and choose a wall type', async () => {
    await expect(page.getByRole('img', { name: 'Plan of the scan' })).toContainText('4000');
    await workspace.pressButton('Next');
    await workspace.chooseOption('Type', 'Generic 200');
    await workspace.pressButton('Place in plan');
  });

  await test.step('drag it by a corner and turn it', async () => {
    await expect(page.getByText('Place scan')).toBeVisible();
    await workspace.setZoom(20, [2000, 1500]);
    await workspace.dragBetween([0, 0], [5000, 1000]);
    await workspace.enterValue('Angle', 90);
    await workspace.pressButton('Done');
  });

  await test.step('select its window and its room', async () => {
    await workspace.selectAt([1900, 3000]);
    await expect(workspace.getControl('textbox', 'Sill height')).toHaveValue('900');
    await workspace.selectAt([3500, 3000]);
    await expect(page.getByLabel('Area 12.00 m²')).toBeVisible();
  });
});
