import { expect, test } from '@playwright/test';
import { dragWithPen } from './support/pointerInput';
import { WorkspacePage } from './support/WorkspacePage';

test.use({ viewport: { width: 1100, height: 720 } });

async function dragControl(workspace, locator, [offsetX, offsetY]) {
  const { x, y, width, height } = await locator.boundingBox();
  const positions = [0, 0.5, 1].map(ratio => ({
    x: x + width / 2 + ratio * offsetX,
    y: y + height / 2 + ratio * offsetY,
  }));
  await dragWithPen(workspace.cdp, positions);
  await workspace.endContact();
}

test('a camera, the sun and a section box are created and edited with a pen', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  const controls = workspace.getControl('toolbar', '3D view controls');
  await workspace.createProject();
  await workspace.setZoom(25, [3000, 2000]);
  await workspace.chooseTool('Wall');
  await workspace.pressRadio('Rectangle');
  await workspace.dragBetween([0, 0], [6000, 4000]);
  await workspace.pressRadio('View');

  await test.step('cut the east wall away with a handle of the section box', async () => {
    await workspace.chooseTool('Section box');
    await expect(workspace.getControl('img', '3D view, 4 elements')).toBeVisible();
    await dragControl(
      workspace,
      workspace.getControl('img', 'East side of the section box'),
      [-90, -30],
    );
    await expect(workspace.getControl('img', '3D view, 3 elements')).toBeVisible();
  });

  await test.step('slide the sun to the end of the day, as one undo step', async () => {
    const slider = workspace.getControl('slider', 'Time');
    await workspace.pressButton('Sun', controls);
    await dragControl(workspace, slider, [(await slider.boundingBox()).width / 2, 0]);
    await expect(slider).toHaveAttribute('aria-valuetext', '23:55');
    await workspace.pressButton('Undo');
    await expect(slider).toHaveAttribute('aria-valuetext', '14:30');
  });

  await test.step('save the view as a camera', async () => {
    await workspace.pressButton('Save as camera', controls);
    await expect(page.getByText('Saved as “Camera 1”')).toBeVisible();
  });

  await test.step('place a camera in the plan and change its height', async () => {
    await workspace.pressRadio('2D');
    await workspace.chooseTool('Camera');
    await workspace.tapPoints([1500, 2500], [5000, 2500]);
    await workspace.pressButton('Hide the 3D view');
    await workspace.selectAt([1200, 2500]);
    await expect(workspace.getControl('textbox', 'Name')).toHaveValue('Camera 2');
    await workspace.fillField('Eye height', 1200);
    await workspace.pressButton('Undo');
    await expect(workspace.getControl('textbox', 'Eye height')).toHaveValue('1600');
  });
});
