import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

const MM_PER_POINT = 25;
const CENTRE = [5000, 4000];

/** The outer faces of the walls, which are 360 thick, enclose 10 × 8 m. */
async function createWorkspaceWithWalls(page) {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.setZoom(MM_PER_POINT, CENTRE);
  await workspace.chooseTool('Wall');
  await workspace.pressRadio('Rectangle');
  await workspace.dragBetween([180, 180], [9820, 7820]);
  await workspace.enterValue('Width', 9640);
  await workspace.enterValue('Depth', 7640);
  return { workspace, properties: page.getByLabel('Properties', { exact: true }) };
}

test('a roof with a dormer and a roof window is created and edited with a pen', async ({
  page,
}) => {
  const { workspace, properties } = await createWorkspaceWithWalls(page);
  const southEave = [3500, -500];

  await test.step('roof the building, with a gable at each tapped edge', async () => {
    await workspace.chooseTool('Roof');
    await workspace.fillField('Slope', 45);
    await workspace.fillField('Overhang', 500);
    await workspace.tapPoints(CENTRE, [0, 2000], [10_000, 2000]);
    await workspace.pressButton('Done');
    await workspace.selectAt(southEave);
    await expect(properties).toContainText(`${(11 * 9 * Math.SQRT2).toFixed(2)} m²`);
  });

  await test.step('type a slope for a gable', async () => {
    await workspace.pressButton('Roof slopes');
    await workspace.pressButton('Slope 90°');
    await workspace.pressKeypadKeys('4', '5', 'OK');
    await workspace.pressButton('Done');
    await expect(properties).toContainText('Mixed');
  });

  await test.step('place a dormer and a roof window', async () => {
    await workspace.chooseOption('Open view', 'Roof plan');
    await workspace.setZoom(MM_PER_POINT, CENTRE);
    await workspace.chooseTool('Dormer');
    await workspace.tapPoints([5000, 500]);
    await workspace.chooseTool('Roof window');
    await workspace.tapPoints([5000, 6500]);
  });

  await test.step('edit them', async () => {
    await workspace.selectAt([5000, 6500]);
    await workspace.fillField('Width', 1000);
    await expect(workspace.getControl('textbox', 'Width')).toHaveValue('1000');
    await workspace.tapPoints([5400, 1500]);
    await workspace.chooseOption('Shape', 'Shed');
    await expect(workspace.getControl('textbox', 'Slope')).toHaveValue(/^10/);
  });
});

test('a floor is picked from walls and gets an opening later', async ({ page }) => {
  const { workspace, properties } = await createWorkspaceWithWalls(page);
  await workspace.chooseTool('Floor');
  await workspace.pressRadio('Pick walls');
  await workspace.tapPoints([5000, 0], [10_000, 4000], [5000, 8000], [0, 4000]);
  await workspace.pressButton('Done');

  await workspace.selectAt(CENTRE);
  await workspace.pressButton('Edit outline');
  await workspace.pressRadio('Rectangle');
  await workspace.dragBetween([3000, 3000], [6000, 5000]);
  await workspace.enterValue('Width', 3000);
  await workspace.enterValue('Depth', 2000);
  await workspace.pressButton('Done');

  await expect(properties).toContainText('74.00 m²');
});

test('an extrusion roof is sketched in an elevation and lengthened', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.chooseOption('Open view', 'South');
  await workspace.setZoom(MM_PER_POINT);
  await workspace.chooseTool('Extrusion roof');
  await workspace.dragBetween([-2000, 2000], [2000, 5000]);
  await workspace.enterValue('Length', 5000);
  await workspace.pressButton('Done');

  await workspace.selectAt([-1000, 2850]);
  await workspace.fillField('Extrusion end', 9000);

  await expect(page.getByLabel('Properties', { exact: true })).toContainText('45.00 m²');
});
