import { expect, test } from '@playwright/test';
import * as input from './support/pointerInput';
import { WorkspacePage } from './support/WorkspacePage';

/** Counts React commits through the hook that React offers to its developer tools. */
function installCommitCounter() {
  globalThis.commitCount = 0;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => globalThis.commitCount++,
  };
}

let workspace;

const getUndoButton = () => workspace.getControl('button', 'Undo');
const getLengthButton = length => workspace.getControl('button', `Length ${length}`);

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installCommitCounter);
  workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.setZoom(20);
  await workspace.chooseTool('Wall');
});

test('a pinch zooms and leaves no mark', async () => {
  await input.pinchWithFingers(workspace.cdp, workspace.getPosition([0, 0]), 2);
  await expect(getUndoButton()).toBeDisabled();

  await workspace.tapPoints([0, 0], [4000, 0]);

  await expect(getLengthButton(2000)).toBeVisible();
});

test('a palm that rests during a stroke neither draws nor zooms', async () => {
  const { cdp, getPosition } = workspace;

  await input.pressPen(cdp, getPosition([0, 0]));
  await input.movePen(cdp, getPosition([2000, 0]));
  await input.pinchWithFingers(cdp, getPosition([4000, -4000]), 2);
  await input.movePen(cdp, getPosition([4000, 0]));
  await input.releasePen(cdp, getPosition([4000, 0]));

  await expect(getLengthButton(4000)).toBeVisible();
  await workspace.chooseTool('Select');
  await workspace.pressButton('Undo');
  await expect(getUndoButton()).toBeDisabled();
});

test('two fingers undo and three fingers redo', async () => {
  const fingers = [0, 1500, 3000].map(x => workspace.getPosition([x, -4000]));
  await workspace.dragBetween([0, 0], [4000, 0]);
  await workspace.chooseTool('Select');

  await input.tapWithFingers(workspace.cdp, fingers.slice(0, 2));
  await expect(getUndoButton()).toBeDisabled();

  await input.tapWithFingers(workspace.cdp, fingers);
  await expect(getUndoButton()).toBeEnabled();
});

test('pan and zoom cause no React render while the fingers move', async ({ page }) => {
  const getCommitCount = () => page.evaluate(() => globalThis.commitCount);
  const getFingers = stepIndex =>
    [-1, 1].map(side =>
      workspace.getPosition([side * (1000 + 60 * stepIndex), -4000 + 50 * stepIndex]),
    );
  await workspace.dragBetween([0, 0], [4000, 0]);
  await workspace.chooseTool('Select');
  await page.waitForTimeout(6000); // The toast of the first stylus contact must have ended.
  await input.pressFingers(workspace.cdp, getFingers(0));
  const initialCommitCount = await getCommitCount();

  for (let stepIndex = 1; stepIndex <= 30; stepIndex++) {
    await input.moveFingers(workspace.cdp, getFingers(stepIndex));
  }

  expect(initialCommitCount).toBeGreaterThan(0);
  expect(await getCommitCount()).toBe(initialCommitCount);
});
