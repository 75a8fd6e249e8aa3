import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { expect, test } from '@playwright/test';
import { dragWithPen } from './support/pointerInput';
import { WorkspacePage } from './support/WorkspacePage';

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('a sheet is laid out and exported with a pen', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.setZoom(25, [5000, 4000]);
  await workspace.chooseTool('Wall');
  await workspace.dragBetween([0, 0], [5000, 0]);

  await workspace.pressButton('Project browser');
  await workspace.pressButton('New sheet');
  await workspace.chooseOption('Paper size', 'A3');
  await workspace.pressRadio('Side strip');
  await workspace.pressButton('Create sheet');

  const row = await getCentre(workspace.getControl('button', 'Place Level 1'));
  const centre = await getCentre(workspace.getControl('img', 'Drawing area'));
  await dragWithPen(workspace.cdp, [row, { x: row.x - 30, y: row.y }, centre]);
  await workspace.chooseOption('Scale', '1:200');
  await expect(workspace.getControl('combobox', 'Scale')).toHaveText('1:200');

  const warning = page.getByText(/extends beyond the frame/);
  await dragWithPen(workspace.cdp, [centre, { x: 200, y: centre.y }, { x: 60, y: centre.y }]);
  await expect(warning).toBeVisible();
  await workspace.pressButton('Undo');
  await expect(warning).toBeHidden();

  await workspace.pressButton('Place South');
  await workspace.pressButton('Remove from the sheet', workspace.getControl('toolbar', 'South'));
  await workspace.pressRadio('Sheet');
  await workspace.fillField('Client', 'Dvořák');

  await workspace.pressButton('Export');
  await page.getByLabel('Preview of A-101 Untitled').waitFor();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    workspace.pressButton('Save'),
  ]);

  const pdf = await (
    await PDFiumLibrary.init()
  ).loadDocument(await readFile(await download.path()));
  const text = pdf.getPage(0).getText();
  expect(text).toMatch(/Level 1.*1:200.*Dvořák/s);
  expect(text).not.toContain('1:100');
});
