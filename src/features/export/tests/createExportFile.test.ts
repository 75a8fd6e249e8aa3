import { unzipSync } from 'fflate';
import { exportTestFile } from '#test/builders/exports';
import { createEditorWithLongSchedule } from '#test/builders/schedules';
import { addSheet } from '#test/builders/sheets';
import { createEditorWithWall } from '#test/builders/walls';

describe('createExportFile', () => {
  it('puts the SVG files of several sheets in a ZIP file', async () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    const ids = [addSheet(editor), addSheet(editor, { number: 'A-201', name: 'Řezy' })];

    const { fileName, content } = await exportTestFile(editor, ids, 'svg');

    expect(fileName).toBe('Test project - Sheets.zip');
    expect(Object.keys(unzipSync(content))).toEqual(['A-101 Plans.svg', 'A-201 Řezy.svg']);
  });

  it('follows a sheet with its continuation page', async () => {
    const { editor, scheduleId } = createEditorWithLongSchedule();
    const placements = [{ viewId: scheduleId, origin: { x: 30, y: 190 } }];
    const ids = [
      addSheet(editor, { size: 'A4', placements }),
      addSheet(editor, { number: 'A-201' }),
    ];

    const { content } = await exportTestFile(editor, ids, 'dxf');

    expect(Object.keys(unzipSync(content))).toEqual([
      'A-101 (1 2) Plans.dxf',
      'A-101 (2 2) Plans.dxf',
      'A-201 Plans.dxf',
    ]);
  });

  it('embeds the fonts of an SVG file', async () => {
    const { editor } = createEditorWithWall({ length: 5000 });

    const { content } = await exportTestFile(editor, [addSheet(editor)], 'svg');

    expect(content).toMatch(
      /@font-face\{font-family:Inter;font-weight:600;src:url\(data:font\/ttf/,
    );
  });

  it('omits the crop box of a view', async () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    const uncroppedFile = await exportTestFile(editor, ['plan-1'], 'svg');
    const cropBox = { minX: -3000, minY: -3000, maxX: 8000, maxY: 3000 };
    editor.runTransaction(({ model, putRecord }) =>
      putRecord('views', { ...model.getRecord('views', 'plan-1'), cropBox }),
    );

    expect(await exportTestFile(editor, ['plan-1'], 'svg')).toEqual(uncroppedFile);
  });
});
