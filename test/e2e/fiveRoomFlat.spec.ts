import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

const DEVICES = [
  {
    name: 'a pen on a tablet',
    pointerKind: 'pen',
    viewport: { width: 1366, height: 1024 },
    mmPerPoint: 20,
  },
  {
    name: 'a finger on a phone',
    pointerKind: 'finger',
    viewport: { width: 390, height: 844 },
    mmPerPoint: 32,
  },
];

/** 200 mm exterior walls on a rectangle of 9250 × 7450, and 100 mm partitions. Sizes are in m. */
const ROOMS = [
  { point: [2700, 2100], size: [5.175, 3.975] },
  { point: [7200, 2100], size: [3.775, 3.975] },
  { point: [1900, 5900], size: [3.475, 3.175] },
  { point: [5100, 5900], size: [3.0, 3.175] },
  { point: [8100, 6400], size: [2.375, 3.175] },
];

async function drawWalls(workspace) {
  await workspace.chooseTool('Wall');
  await workspace.pressRadio('Rectangle');
  await workspace.chooseOption('Type', 'Generic 200');
  await workspace.dragBetween([0, 0], [9250, 7450]);
  await workspace.pressButton(/^Width \d/);
  await workspace.pressKeypadKeys(...'9250', 'Next value', ...'7450', 'OK');

  await workspace.pressRadio('Line');
  await workspace.chooseOption('Type', 'Generic 100');
  const drawPartition = async (start, end, cornerDistance) => {
    await workspace.dragBetween(start, end);
    await workspace.enterValue('From the corner', cornerDistance);
  };
  await drawPartition([100, 4200], [9150, 4200], 3225);
  await drawPartition([5325, 100], [5325, 4075], 3825);
  await drawPartition([3625, 7350], [3625, 4175], 3525);
  await drawPartition([7000, 7350], [7000, 4175], 2425);
}

async function placeOpeningsAndRooms(workspace) {
  await workspace.chooseTool('Door');
  await workspace.tapPoints([5100, 7350], [4400, 4075], [6775, 5000], [3575, 5000], [6000, 4075]);
  await workspace.chooseTool('Window');
  await workspace.tapPoints([2700, 0], [0, 5800], [7200, 0], [8000, 7450]);
  await workspace.chooseTool('Room');
  await workspace.tapPoints(...ROOMS.map(room => room.point));
}

for (const { name, pointerKind, viewport, mmPerPoint } of DEVICES) {
  test(`a five-room flat is drawn exactly with only ${name}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const workspace = await WorkspacePage.create(page, pointerKind);
    await workspace.createProject();
    await workspace.setZoom(mmPerPoint, [4625, 3725]);
    workspace.actionCount = 0;

    await drawWalls(workspace);
    await placeOpeningsAndRooms(workspace);

    console.log(`The flat takes ${workspace.actionCount} taps and strokes with ${name}.`);
    await workspace.chooseTool('Select');
    for (const { point, size } of ROOMS) {
      await workspace.tapPoints(point);
      await expectProperty(workspace, `${(size[0] * size[1] + 1e-9).toFixed(2)} m²`);
    }
    await workspace.pressButton('Clear the selection');
    await workspace.pressRadio('Split');
    await expect(page.getByRole('img', { name: `3D view, ${8 + 5 + 4} elements` })).toBeVisible();
  });
}

async function expectProperty(workspace, text) {
  const isInDialog = workspace.pointerKind === 'finger';
  if (isInDialog) {
    await workspace.pressButton('Properties');
  }
  await expect(workspace.page.getByText(text, { exact: true })).toBeVisible();
  if (isInDialog) {
    await workspace.pressButton('Close');
  }
}
