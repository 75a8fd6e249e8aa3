import { screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { PDFDocument } from 'pdf-lib';
import { pressByRole } from '#test/ui/pressByRole';
import { drawWalls, openNewProject } from '#test/ui/workspaceSteps';

function defineSteps({ given, when, then }) {
  let services;

  given('a project with a wall', async () => {
    services = await openNewProject();
    await drawWalls([0, 0], [5000, 0]);
  });

  given('an A3 sheet with a title block', async () => {
    await pressByRole('button', 'Project browser');
    await pressByRole('button', 'New sheet');
    await pressByRole('combobox', 'Paper size');
    await pressByRole('menuitem', 'A3');
    await screen.findByRole('combobox', { name: 'Paper size', value: { text: 'A3' } });
    await pressByRole('radio', 'Corner block');
    await pressByRole('button', 'Create sheet');
  });

  given(/^the plan "(.*)" placed on it at (.*)$/, async (name, scale) => {
    await pressByRole('button', `Place ${name}`);
    await screen.findByRole('combobox', { name: 'Scale', value: { text: scale } });
  });

  when('I export the sheet as PDF', async () => {
    await pressByRole('button', 'Export');
    await screen.findByLabelText('Preview of A-101 Untitled');
    await pressByRole('radio', 'PDF');
    await pressByRole('button', 'Share');
    await screen.findByText(/^Exported /);
  });

  then('a one-page A3 PDF opens in the share sheet', async () => {
    const [[{ mimeType, content }]] = services.shareSheet.shareFile.mock.calls;
    const pages = (await PDFDocument.load(content)).getPages();
    expect(mimeType).toBe('application/pdf');
    expect(pages.map(page => page.getSize())).toEqual([
      { width: expect.closeTo(1190.55), height: expect.closeTo(841.89) },
    ]);
  });

  then('the project browser shows its thumbnail', async () => {
    await pressByRole('button', 'Project browser');
    expect(await screen.findByLabelText('Last export')).toBeOnTheScreen();
  });
}

autoBindSteps([loadFeature('test/acceptance/sheets.feature')], [defineSteps]);
