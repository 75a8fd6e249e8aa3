import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

// One line of 6 m, in a file without a unit.
const SURVEY_TEXT = '0 SECTION 2 ENTITIES 0 LINE 8 Walls 10 0 20 0 11 6000 21 0 0 ENDSEC 0 EOF';

test('a DXF opens through the conversion worker, and a tap traces its line', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);

  await test.step('open the drawing', async () => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      workspace.pressButton('Open'),
    ]);
    const buffer = Buffer.from(SURVEY_TEXT.replaceAll(' ', '\n'));
    await chooser.setFiles({ name: 'Survey.dxf', mimeType: '', buffer });
    await expect(page.getByText('6 m × 0 m')).toBeVisible();
    await workspace.pressButton('Create project');
    await workspace.pressButton('Hide the 3D view');
  });

  await test.step('trace the line', async () => {
    await workspace.setZoom(10, [3000, 0]);
    await workspace.chooseTool('Wall');
    await workspace.tapPoints([2000, 0]);
    await workspace.selectAt([2000, 0]);
    await expect(workspace.getControl('textbox', 'Length')).toHaveValue('6000');
  });
});
