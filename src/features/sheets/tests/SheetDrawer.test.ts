import { deleteRecords, setParameter, unwrapResult } from '#features/editor/application';
import { createSection } from '#features/views/application';
import { createDisplayGroup, PAINT_ORDER } from '#shared/domain/display-list';
import { isBoundsInside2 } from '#shared/domain/geometry';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createRenovation, demolishElement } from '#test/builders/renovations';
import { addSheet, createTestDrawer, drawTestSheet } from '#test/builders/sheets';
import { addWall, createEditorWithWall } from '#test/builders/walls';
import { getFrameBounds, hasPlacementOverlap, listTitleCells, PAPER_SIDES } from '../domain';
import { drawNorthArrow } from '../domain/placement/drawNorthArrow';
import { drawScaleBar } from '../domain/placement/drawScaleBar';
import { fitText } from '../domain/titleBlock/fitText';

const LAYOUTS = ['corner', 'compact', 'strip'];

function createSheetWithPlan(scale = 100) {
  const { editor, wallId } = createEditorWithWall({ length: 5000 });
  return {
    editor,
    wallId,
    sheetId: addSheet(editor, { placements: [{ viewId: 'plan-1', scale }] }),
  };
}

function listTexts({ displayList }) {
  return displayList.groups.flatMap(group => group.primitives.flatMap(({ text }) => text ?? []));
}

function findCutLines({ displayList }) {
  return displayList.groups.find(group => group.paintOrder === PAINT_ORDER.cutLine);
}

describe('the phase legend', () => {
  const listLegendTexts = drawing =>
    listTexts(drawing).filter(text => /^(Existing|To be demolished|Temporary|New)$/.test(text));

  it('names the statuses that a renovation has', () => {
    const { editor, existing } = createRenovation();
    addWall(existing, [0, 0], [5000, 0]);
    demolishElement(editor, addWall(existing, [0, 2000], [5000, 2000]));

    const sheetId = addSheet(editor, { placements: [{ viewId: 'plan-1' }] });

    expect(listLegendTexts(drawTestSheet(editor, sheetId))).toEqual([
      'Existing',
      'To be demolished',
    ]);
  });

  it('is absent for a new building', () => {
    const { editor, sheetId } = createSheetWithPlan();

    expect(listLegendTexts(drawTestSheet(editor, sheetId))).toEqual([]);
  });
});

describe('hasPlacementOverlap', () => {
  it.each([
    ['another view', { x: 60, y: 200 }, true],
    ['the title block', { x: 300, y: 30 }, true],
    ['free paper', { x: 60, y: 100 }, false],
  ])('handles a plan on %s', (_name, origin, expected) => {
    const { editor } = createEditorWithWall({ length: 5000 });
    const placements = [
      { viewId: 'plan-1', origin },
      { viewId: 'plan-2', origin: { x: 50, y: 200 } },
    ];

    const drawing = drawTestSheet(editor, addSheet(editor, { placements }));

    expect(hasPlacementOverlap(drawing, drawing.layouts[0])).toBe(expected);
  });
});

describe('SheetDrawer', () => {
  it('follows an edit of the model', () => {
    const { editor, wallId, sheetId } = createSheetWithPlan();
    const drawer = createTestDrawer(editor);
    drawTestSheet(editor, sheetId, drawer);

    editor.runTransaction(deleteRecords([wallId]));

    expect(findCutLines(drawTestSheet(editor, sheetId, drawer))).toBeUndefined();
  });

  it('shows a new client without redrawing the views', () => {
    const { editor, sheetId } = createSheetWithPlan();
    const drawer = createTestDrawer(editor);
    const previousDrawing = drawTestSheet(editor, sheetId, drawer);

    editor.runTransaction(setParameter([editor.model.getProject().id], 'client', 'Novák'));

    const drawing = drawTestSheet(editor, sheetId, drawer);
    expect(listTexts(drawing)).toContain('Novák');
    expect(findCutLines(drawing)).toBe(findCutLines(previousDrawing));
  });

  it("shows the number of a section's sheet in its marker", () => {
    const { editor, sheetId } = createSheetWithPlan();
    const { translate } = createTestTextContext();
    const command = createSection({ start: { x: 0, y: -2000 }, end: { x: 0, y: 2000 }, translate });

    addSheet(editor, {
      number: 'A-301',
      placements: [{ viewId: unwrapResult(editor.runTransaction(command)) }],
    });

    expect(listTexts(drawTestSheet(editor, sheetId))).toContain('A-301');
  });

  it('uses imperial scales in an imperial project', () => {
    const { editor, sheetId } = createSheetWithPlan(48);

    editor.runTransaction(setParameter([editor.model.getProject().id], 'units', 'ft-in'));

    expect(listTexts(drawTestSheet(editor, sheetId))).toEqual(
      expect.arrayContaining([`1/4" = 1'-0"`, `5'`]),
    );
  });
});

describe('title blocks', () => {
  it.each(LAYOUTS)('gives the %s layout all 15 fields', layout => {
    const cells = listTitleCells({ size: 'A3', orientation: 'landscape', layout });

    expect(new Set(cells.map(cell => cell.field)).size).toBe(15);
  });

  it.each(LAYOUTS)('keeps the %s layout within the frame of every paper', layout => {
    const formats = Object.keys(PAPER_SIDES).flatMap(size =>
      ['landscape', 'portrait'].map(orientation => ({ size, orientation, layout })),
    );

    const overflowingFormats = formats.filter(format =>
      listTitleCells(format).some(({ bounds }) => !isBoundsInside2(bounds, getFrameBounds(format))),
    );

    expect(overflowingFormats).toEqual([]);
  });

  it.each(['Long words '.repeat(20), 'x'.repeat(200), '建筑设计研究院'.repeat(10)])(
    'fits long text %# in its cell',
    text => {
      const cellBounds = { minX: 0, minY: 0, maxX: 60, maxY: 10 };

      const { bounds } = createDisplayGroup(0, fitText(text, cellBounds, { size: 5 }), 1);

      expect(bounds.maxX).toBeLessThanOrEqual(60);
      expect(bounds.minY).toBeGreaterThanOrEqual(0);
    },
  );
});

describe('captions', () => {
  it('draws 2 m at 1:50 as a bar of 40 mm', () => {
    const primitives = drawScaleBar({ x: 0, y: 0 }, 50, 'mm');

    expect(primitives.at(-1).text).toBe('2 m');
    expect(
      createDisplayGroup(
        0,
        primitives.filter(({ kind }) => kind === 'path'),
        1,
      ).bounds.maxX,
    ).toBe(40);
  });

  it('points the north arrow to the left at a north angle of 90°', () => {
    const [, blade] = drawNorthArrow({ x: 0, y: 0 }, 90, 'N');

    expect(blade.contours[0][0]).toEqual({ x: -4.5, y: expect.closeTo(0) });
  });
});
