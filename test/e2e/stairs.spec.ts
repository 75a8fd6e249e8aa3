import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

test('a stair, a ramp and railings are created and edited by pen', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.setZoom(15, [3000, 0]);

  await test.step('draw a U-shaped stair with a typed leg', async () => {
    await workspace.chooseTool('Stair');
    await workspace.tapPoints([0, 0], [2000, 0]);
    await workspace.enterValue('Length', 2580);
    await workspace.tapPoints([2580, 1500], [0, 1500]);
    await workspace.selectAt([520, 0]);
    await expect(page.getByLabel('Risers 17')).toBeVisible();
  });

  await test.step('widen it by its handle', async () => {
    await workspace.dragBetween([1040, 500], [1040, 700]);
    await expect(workspace.getControl('textbox', 'Width')).toHaveValue('1400');
  });

  await test.step('see the riser warning in the properties and on the canvas', async () => {
    await workspace.fillField('Target riser', 200);
    await expect(page.getByText('Risers of 200 mm are outside 150 mm to 190 mm')).toHaveCount(2);
  });

  await test.step('allow those risers in the project settings', async () => {
    await workspace.pressButton('More');
    await workspace.chooseMenuItem('Project settings');
    await workspace.fillField('Highest riser', 210);
    await workspace.pressButton('Done');
    await expect(page.getByText(/^Risers of/)).toHaveCount(0);
  });

  await test.step('draw a ramp and lengthen it', async () => {
    await workspace.chooseTool('Ramp');
    await workspace.chooseOption('Railings', 'None');
    await workspace.dragBetween([0, -3000], [4500, -3000]);
    await workspace.pressButton('Done');
    await workspace.selectAt([3500, -3000]);
    await workspace.enterValue('Length', 6000);
    await expect(workspace.getControl('textbox', 'Slope')).toHaveValue('7.5');
  });

  await test.step('host a railing on the ramp and move it to the other side', async () => {
    await workspace.chooseTool('Railing');
    await workspace.pressRadio('On a stair or ramp');
    await workspace.tapPoints([3500, -3300]);
    await workspace.selectAt([3500, -3560]);
    await workspace.chooseOption('Side', 'Left');
    await expect(workspace.getControl('combobox', 'Side')).toHaveText('Left');
  });

  await test.step('draw a railing and drag its end', async () => {
    await workspace.chooseTool('Railing');
    await workspace.tapPoints([5000, 0], [8000, 0], [8000, 3000]);
    await workspace.selectAt([7000, 0]);
    await workspace.dragBetween([8000, 3000], [8000, 4000]);
    await expect(page.getByLabel('Length 7000 mm')).toBeVisible();
  });
});
