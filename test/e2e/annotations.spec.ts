import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

const MM_PER_POINT = 15;
const CENTRE = [3000, 1500];

let workspace;
let properties;

test.beforeEach(async ({ page }) => {
  workspace = await WorkspacePage.create(page);
  properties = page.getByLabel('Properties', { exact: true });
  await workspace.createProject();
  await workspace.setZoom(MM_PER_POINT, CENTRE);
  await workspace.chooseTool('Wall');
  await workspace.pressRadio('Rectangle');
  await workspace.dragBetween([0, 0], [6000, 4000]);
  await workspace.pressRadio('Annotate');
});

async function chooseStyle(name) {
  await workspace.chooseOption('Annotation style', name);
  await expect(workspace.getControl('combobox', 'Annotation style')).toContainText(name);
}

test('each kind of annotation is created and edited with a pen', async ({ page }) => {
  await test.step('dimension the inner faces, then change to the centre lines', async () => {
    await workspace.chooseTool('Dimension');
    await workspace.tapPoints([180, 2000], [5820, 2000]);
    await workspace.tapPoints([3000, 3200]);
    await workspace.selectAt([1500, 3200]);
    await expect(properties).toContainText(`${6000 - 360}`);
    await workspace.chooseOption('Measure to', 'Centre lines');
    await expect(properties).toContainText('6000');
  });

  await test.step('dimension across the walls with a stroke, and drag the chain outside', async () => {
    await workspace.chooseTool('Quick chain');
    await workspace.dragBetween([800, -600], [800, 4600]);
    await workspace.selectAt([800, 1000]);
    await workspace.dragBetween([800, -180], [-1200, -180]);
    await workspace.tapPoints([7500, 4500], [-1200, 1000]);
    await expect(properties).toContainText(`${4000 + 360}`);
  });

  await test.step('dimension a facade', async () => {
    await workspace.chooseTool('Facade');
    await workspace.dragBetween([3000, 0], [3000, -1200]);
    await workspace.selectAt([1500, -1200]);
    await expect(properties).toContainText(`${6000 + 360}`);
  });

  await test.step('tag a wall with a leader, and show its thickness', async () => {
    await workspace.chooseTool('Tag');
    await workspace.dragBetween([3000, 4000], [3000, 5100]);
    await workspace.selectAt([3000, 5100]);
    await workspace.pressControl(workspace.getControl('switch', 'Show size'));
    await expect(workspace.getControl('switch', 'Show size')).toBeChecked();
    await expect(workspace.getControl('switch', 'Leader')).toBeChecked();
  });

  await test.step('write a note with a leader, and enlarge its style', async () => {
    await workspace.chooseTool('Text');
    await workspace.dragBetween([600, 1800], [1600, 2700]);
    await workspace.fillField('Text', 'Oak boards\non battens', page.getByRole('dialog'));
    await workspace.pressButton('Place text');
    await workspace.selectAt([2000, 2600]);
    await expect(workspace.getControl('textbox', 'Text')).toHaveValue('Oak boards\non battens');
    await workspace.pressButton('Edit style');
    await workspace.chooseOption('Text size', '3.5 mm');
    await expect(workspace.getControl('combobox', 'Text size')).toContainText('3.5 mm');
    await workspace.pressButton('Done', page.getByRole('dialog'));
  });

  await test.step('place a spot elevation, and restyle it', async () => {
    await workspace.chooseTool('Spot elevation');
    await workspace.tapPoints([4500, 2400]);
    await workspace.selectAt([4500, 2400]);
    await chooseStyle('Small');
  });

  await test.step('draw a detail arc, and make it dashed', async () => {
    await workspace.chooseTool('Detail line');
    await workspace.pressRadio('Arc');
    await workspace.tapPoints([6180, -180], [6180, 4180], [7400, 2000]);
    await workspace.selectAt([7400, 2000]);
    await chooseStyle('Hidden line');
  });

  await test.step('dimension a radius and an angle', async () => {
    await workspace.chooseTool('Radius');
    await workspace.tapPoints([7400, 2000], [8400, 2000]);
    await workspace.selectAt([8000, 2000]);
    await expect(properties).toContainText('Radius');
    await workspace.chooseTool('Angle');
    await workspace.tapPoints([4000, 180], [5820, 1500], [4900, 900]);
    await workspace.selectAt([4900, 900]);
    await expect(properties).toContainText('90°');
    await chooseStyle('Arrows');
  });

  await test.step('fill a region, and make it a mask', async () => {
    await workspace.chooseTool('Filled region');
    await workspace.pressRadio('Rectangle');
    await workspace.dragBetween([800, 500], [2800, 1500]);
    await workspace.pressButton('Done');
    await workspace.selectAt([1500, 1000]);
    await chooseStyle('Mask');
  });
});
