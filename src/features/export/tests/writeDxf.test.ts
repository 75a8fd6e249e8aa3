import { createPolylines } from '#shared/domain/display-list';
import { completeJob } from '#shared/domain/job';
import { createTestDisplayList, createTestText } from '#test/builders/displayLists';
import { exportTestFile } from '#test/builders/exports';
import { addSheet } from '#test/builders/sheets';
import { createEditorWithWall } from '#test/builders/walls';
import { writeDxf } from '../domain/dxf/writeDxf';

const [TEXT_CODE, HANDLE_CODE, LAYER_CODE, X_CODE, LINE_WEIGHT_CODE] = [1, 5, 8, 10, 370];

/** Returns each entity as lists of values by group code. */
function parseEntities(dxf) {
  const lines = dxf.split('ENTITIES\n')[1].split('\n0\nENDSEC')[0].split('\n');
  const entities = [];
  for (let index = 0; index < lines.length; index += 2) {
    if (lines[index] === '0') {
      entities.push({});
    }
    (entities.at(-1)[lines[index]] ??= []).push(lines[index + 1]);
  }
  return entities;
}

function measureLayerWidth(dxf, layer) {
  const xs = parseEntities(dxf)
    .filter(entity => entity[LAYER_CODE][0] === layer)
    .flatMap(entity => entity[X_CODE]);
  return Math.max(...xs) - Math.min(...xs);
}

function writeTexts(text) {
  const dxf = completeJob(writeDxf(createTestDisplayList(createTestText(text))));
  return parseEntities(dxf).flatMap(entity => entity[TEXT_CODE]);
}

function writeLines(count, width) {
  const lines = Array.from({ length: count }, (_value, y) => [
    { x: 0, y },
    { x: 100, y },
  ]);
  const displayList = createTestDisplayList([createPolylines(lines, { colour: 'ink', width })]);
  return parseEntities(completeJob(writeDxf(displayList)));
}

describe('DXF export', () => {
  it('writes a wall at full size on the layer of its category', async () => {
    const { editor } = createEditorWithWall({ length: 5000 });

    const { content } = await exportTestFile(editor, ['plan-1'], 'dxf');

    expect(measureLayerWidth(content, 'A-WALL')).toBe(5000);
  });

  it('writes a sheet at paper size', async () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    const sheetId = addSheet(editor, { placements: [{ viewId: 'plan-1', scale: 50 }] });

    const { content } = await exportTestFile(editor, [sheetId], 'dxf');

    expect(measureLayerWidth(content, 'A-WALL')).toBeCloseTo(100);
  });

  it('gives the outline of a cut wall a line weight of 0.5 mm', async () => {
    const { editor } = createEditorWithWall({ length: 5000 });

    const { content } = await exportTestFile(editor, ['plan-1'], 'dxf');

    const outline = parseEntities(content).find(entity => entity[LAYER_CODE][0] === 'A-WALL');
    expect(outline[LINE_WEIGHT_CODE]).toEqual(['50']);
  });

  it('rounds a width to the nearest standard line weight', () => {
    expect(writeLines(1, 0.33)[0][LINE_WEIGHT_CODE]).toEqual(['35']);
  });

  it('gives each line of a path that takes several steps its own handle', () => {
    const handles = writeLines(1001, 0.25).flatMap(entity => entity[HANDLE_CODE]);

    expect(new Set(handles).size).toBe(1001);
  });

  it('writes each line of a text as an entity', () => {
    expect(writeTexts('Note\n0\nEOF')).toEqual(['Note', '0', 'EOF']);
  });

  it('escapes control codes in text', () => {
    expect(writeTexts('%%d ^J \\U+0041')).toEqual(['%%%%%%d ^ J \\U+005CU+0041']);
  });
});
