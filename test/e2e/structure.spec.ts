import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

const MM_PER_POINT = 15;
const CENTRE = [3000, 2000];

let workspace;
let properties;

test.beforeEach(async ({ page }) => {
  workspace = await WorkspacePage.create(page);
  properties = page.getByLabel('Properties', { exact: true });
  await workspace.createProject();
  await workspace.setZoom(MM_PER_POINT, CENTRE);
});

test('a reinforced frame on footings is created and edited with a pen', async ({ page }) => {
  await test.step('place two columns, and turn one by its handle', async () => {
    await workspace.chooseTool('Column');
    await workspace.tapPoints([0, 0], [6000, 0]);
    await workspace.selectAt([6000, 0]);
    await workspace.dragBetween([6900, 0], [6000, 1500]);
    await expect(workspace.getControl('textbox', 'Rotation')).toHaveValue('90');
  });

  await test.step('span them with a beam, and slope it', async () => {
    await workspace.chooseTool('Beam');
    await workspace.dragBetween([0, 0], [6000, 0]);
    await workspace.selectAt([2000, 0]);
    await expect(properties).toContainText('5700');
    await workspace.fillField('End offset', -600);
    await expect(properties).toContainText(`${Math.floor(Math.hypot(5700, 570))}`);
  });

  await test.step('put a footing under each column, and enlarge one', async () => {
    await workspace.chooseTool('Footing');
    await workspace.pressRadio('Several');
    await workspace.dragBetween([-1000, 1000], [7000, -1000]);
    await workspace.pressButton('Done');
    await workspace.selectAt([-450, -450]);
    await workspace.chooseOption('Type', 'Pad footing 1800 × 1800');
    await expect(properties).toContainText('1.62');
  });

  await test.step('give the beam stirrups, and type a cover that does not fit', async () => {
    await workspace.chooseTool('Rebar');
    await workspace.pressRadio('Stirrups');
    await workspace.tapPoints([3000, 0]);
    await workspace.enterValue('Cover', 140);
    await expect(page.getByText('The concrete is too small').first()).toBeVisible();
  });

  await test.step('give the footing a mat, and remove its top layer', async () => {
    await workspace.pressRadio('Mat');
    await workspace.tapPoints([-600, -600]);
    await workspace.selectAt([-288, 600]);
    await workspace.chooseOption('Faces', 'Bottom');
    await expect(properties).toContainText(`${2 * 10 * 1740}`);
  });
});

test('a curtain wall is created and edited with a pen', async ({ page }) => {
  await test.step('draw it at a typed length', async () => {
    await workspace.chooseTool('Curtain wall');
    await workspace.dragBetween([0, 0], [5000, 0]);
    await workspace.enterValue('Length', 6000);
  });

  await test.step('move a grid line by its handle', async () => {
    await workspace.selectAt([2200, 0]);
    await expect(properties).toContainText('18.00 m²');
    await workspace.dragBetween([4500, 600], [5100, 600]);
  });

  await test.step('remove the middle line, and add one at a typed distance', async () => {
    await workspace.chooseTool('Curtain grid');
    await workspace.pressRadio('Remove');
    await workspace.tapPoints([3000, 0]);
    await workspace.pressRadio('Vertical');
    await workspace.tapPoints([2400, 0]);
    await workspace.enterValue('Distance to grid line', 500);
    await expect(workspace.getControl('button', /^Distance to grid line 3100/)).toBeVisible();
  });

  await test.step('put a door into a cell that is wide enough', async () => {
    await workspace.chooseTool('Panel');
    await workspace.tapPoints([700, 0], [1750, 0]);
    await expect(page.getByText('A door needs a cell of at least')).toBeVisible();
    // Only the swing of the door is here.
    await workspace.selectAt([50, 500]);
    await expect(properties).toContainText('Border mullions');
  });
});
