import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { zipSync } from 'fflate';
import { WorkspacePage } from './support/WorkspacePage';

test('the conversion worker writes IFC, refuses a truncated file and opens an archive', async ({
  page,
}) => {
  const workspace = await WorkspacePage.create(page);
  async function openFile(name, bytes) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      workspace.pressButton('Open'),
    ]);
    await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
  }

  const exportedBytes = await test.step('export a wall with a door', async () => {
    await workspace.createProject();
    await workspace.setZoom(10, [2500, 1000]);
    await workspace.chooseTool('Wall');
    await workspace.dragBetween([0, 0], [5000, 0]);
    await workspace.chooseTool('Door');
    await workspace.tapPoints([2500, 50]);
    await workspace.pressButton('Export');
    await workspace.pressRadio('IFC');
    await page.getByText('2 elements').waitFor();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      workspace.pressButton('Save'),
    ]);
    await workspace.pressButton('Back');
    return readFile(await download.path());
  });

  await test.step('open its first half', async () => {
    await openFile('Half.ifc', exportedBytes.subarray(0, exportedBytes.length / 2));
    await expect(page.getByText(/its end is missing/)).toBeVisible();
  });

  await test.step('open it as an archive', async () => {
    await openFile('Garage.ifczip', zipSync({ 'Garage.ifc': exportedBytes }));
    await expect(page.getByText('IfcDoor')).toBeVisible();
    await expect(workspace.getControl('textbox', 'Name')).toHaveValue('Garage');
    await workspace.pressButton('Create project');
    await expect(page.getByRole('img', { name: 'Drawing area' })).toBeVisible();
  });
});
