import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

test('an office on a grid gets three storeys and a door schedule with a pen alone', async ({
  page,
}) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.setZoom(20, [4000, 3000]);

  await test.step('frame one bay', async () => {
    await workspace.chooseTool('Grid');
    await workspace.tapPoints([-2000, 0], [10_000, 0], [-2000, 6000], [10_000, 6000]);
    await workspace.tapPoints([0, -2000], [0, 8000], [7600, -2000], [7600, 8000]);
    await workspace.enterValue('Spacing', 8000);
    for (const toolName of ['Column', 'Beam']) {
      await workspace.chooseTool(toolName);
      await workspace.pressRadio('At grids');
      await workspace.dragBetween([9000, 7000], [-1000, -1000]);
      await workspace.pressButton('Done');
    }
  });

  await test.step('enclose it, with an entrance in a curtain wall', async () => {
    await workspace.chooseTool('Wall');
    await workspace.tapPoints([-800, -800], [-800, 6800], [8800, 6800], [8800, -800]);
    await workspace.chooseTool('Curtain wall');
    await workspace.dragBetween([8800, -800], [-800, -800]);
    await workspace.chooseTool('Door');
    await workspace.tapPoints([4000, -800]);
    await workspace.chooseTool('Roof');
    await workspace.tapPoints([4000, 3000]);
    await workspace.pressButton('Done');
  });

  await test.step('copy the storey twice', async () => {
    await workspace.pressButton('More');
    await workspace.chooseMenuItem('Levels and grids');
    for (const levelName of ['Level 1', 'Level 2']) {
      await workspace.pressButton(`${levelName}: More`);
      await workspace.chooseMenuItem('Copy with elements');
    }
    await expect(workspace.getControl('textbox', 'Level 4: Elevation')).toHaveValue('9000');
    await workspace.pressButton('Done', page.getByRole('dialog'));
  });

  await workspace.chooseOption('Open view', 'Door schedule');
  await expect(page.getByRole('button', { name: /^Mark \d/ })).toHaveText(['1']);
  await workspace.pressButton('Export');
  await workspace.pressRadio('IFC');
  await expect(page.getByRole('dialog')).toContainText(/Beams\s*12/);
  await expect(page.getByRole('dialog')).toContainText(/Roofs?\s*1/);
});
