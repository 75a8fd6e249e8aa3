// The ground floor of the FZK-Haus (Karlsruhe Institute of Technology). The expected areas and
// volume are those of its Archicad model.
import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

const MM_PER_POINT = 20;
const CENTRE = [6500, 5500];

/** Exterior openings are tapped from outside, so they are measured from the outer corners. */
const [SOUTH, WEST, NORTH, EAST] = [-60, -60, 10_060, 12_060];

const ROOMS = [
  { point: [9500, 7000], expectedArea: '22.07 m²' },
  { point: [5700, 8000], expectedArea: '12.50 m²' },
  { point: [2000, 8000], expectedArea: '12.99 m²' },
];

async function drawExteriorWalls(workspace) {
  await workspace.chooseTool('Wall');
  await workspace.pressRadio('Rectangle');
  await workspace.chooseOption('Type', 'Generic 300');
  await workspace.chooseOption('Location line', 'Exterior face');
  await workspace.fillField('Height', 2700);
  await workspace.dragBetween([0, 0], [11_300, 9400]);
  await workspace.enterValue('Width', 12_000);
  await workspace.enterValue('Depth', 10_000);
}

async function createInteriorWallType(workspace) {
  const dialog = workspace.page.getByRole('dialog');
  await workspace.pressButton('Edit type');
  await workspace.pressButton('Duplicate', dialog);
  await workspace.fillField('Name', 'Interior 240', dialog);
  await workspace.fillField(/Thickness/, 240, dialog);
  await workspace.pressButton('Done', dialog);
}

async function drawInteriorWalls(workspace) {
  await workspace.pressRadio('Line');
  await workspace.chooseOption('Location line', 'Centre line');
  await workspace.fillField('Height', 2500);
  await workspace.dragBetween([7530, 9700], [7530, 4130]);
  await workspace.enterValue('From the corner', 11_700 - 7530);
  await workspace.enterValue('Length', 9700 - 4130);
  await workspace.tapPoints([11_700, 4130]);
  await workspace.dragBetween([300, 5870], [7410, 5870]);
  await workspace.enterValue('From the corner', 9700 - 5870);
  await workspace.dragBetween([3200, 9700], [3200, 5990]);
  await workspace.enterValue('From the corner', 3920 - 300);
  await workspace.dragBetween([300, 4130], [3800, 4130]);
  await workspace.enterValue('From the corner', 5750 - 4130);
  await workspace.enterValue('Length', 3800 - 300);
}

async function placeOpening(workspace, point, cornerDistance) {
  await workspace.tapPoints(point);
  await workspace.enterValue('From the corner', cornerDistance);
}

async function placeWindows(workspace) {
  await workspace.chooseTool('Window');
  await workspace.fillField('Width', 2000);
  await workspace.fillField('Sill height', 950);
  await placeOpening(workspace, [2790, SOUTH], 2790);
  await placeOpening(workspace, [WEST, 2205], 2205);
  await workspace.fillField('Sill height', 800);
  await placeOpening(workspace, [9210, SOUTH], 12_000 - 9210);
  await placeOpening(workspace, [2050, NORTH], 2050);
  await placeOpening(workspace, [5660, NORTH], 5660);
  await placeOpening(workspace, [9795, NORTH], 12_000 - 9795);
  await placeOpening(workspace, [WEST, 7495], 10_000 - 7495);
  await placeOpening(workspace, [EAST, 2205], 2205);
  await placeOpening(workspace, [EAST, 7502], 10_000 - 7502);
}

async function placeDoors(workspace) {
  await workspace.chooseTool('Door');
  await workspace.fillField('Width', 2010);
  await workspace.fillField('Height', 2375);
  await placeOpening(workspace, [6000, SOUTH], 6000);
  await workspace.fillField('Width', 1010);
  await workspace.fillField('Height', 2010);
  await placeOpening(workspace, [WEST, 5000], 5000);
  await workspace.fillField('Width', 885);
  await placeOpening(workspace, [7710, 4900], 5000 - 4250);
  await placeOpening(workspace, [2050, 6050], 2050 - 300);
  await placeOpening(workspace, [5660, 5690], 7410 - 5660);
}

test('the FZK-Haus, drawn with a pen, reopens with its areas and wall volume', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  const properties = page.getByLabel('Properties', { exact: true });
  await workspace.createProject();
  await workspace.setZoom(MM_PER_POINT, CENTRE);

  await test.step('draw the ground floor', async () => {
    await drawExteriorWalls(workspace);
    await createInteriorWallType(workspace);
    await drawInteriorWalls(workspace);
    await placeWindows(workspace);
    await placeDoors(workspace);
    await workspace.chooseTool('Room');
    await workspace.tapPoints(...ROOMS.map(room => room.point));
  });

  await test.step('see 9 walls, 9 windows and 5 doors in 3D', async () => {
    await workspace.pressRadio('3D');
    await expect(page.getByRole('img', { name: '3D view, 23 elements' })).toBeVisible();
  });

  await test.step('leave, reload and reopen', async () => {
    await workspace.pressButton('Back');
    await page.getByText('Recent projects').waitFor();
    await page.reload();
    await workspace.pressButton('Untitled project');
    await workspace.pressButton('Hide the 3D view');
    await workspace.setZoom(MM_PER_POINT, CENTRE);
  });

  await test.step('read the room areas', async () => {
    for (const { point, expectedArea } of ROOMS) {
      await workspace.tapPoints(point);
      await expect(properties).toContainText(expectedArea);
    }
  });

  await test.step('read the volume of all walls', async () => {
    await workspace.pressRadio('Modify');
    await workspace.chooseTool('Select all');
    await workspace.pressButton(/^Filter/);
    await workspace.pressButton(
      'Only',
      workspace.getControl('switch', 'Walls (9)').locator('../..'),
    );
    await expect(properties).toContainText('39.302 m³');
  });
});
