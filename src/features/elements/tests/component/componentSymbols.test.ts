import { calculateBounds2 } from '#shared/domain/geometry';
import { addComponent } from '#test/builders/components';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createRectangleLoop } from '#test/builders/elements';
import { addRoof } from '#test/builders/roofs';
import { buildPlanSymbol } from '../buildPlanSymbol';

const VIEWS = {
  'floor plan': {},
  'ceiling plan': { kind: 'ceilingPlan', cutElevation: 2300 },
  'plan of the level above': { levelId: 'level-2', cutElevation: 4200 },
  'site plan': { cutElevation: 30_000 },
};

function getLineStyle([primitive]) {
  if (!primitive) {
    return 'no';
  }
  return primitive.stroke.dashes ? 'a dashed' : 'a solid';
}

const getSymbolBounds = primitives =>
  calculateBounds2(primitives.flatMap(({ contours }) => contours.flat()));

it.each([
  ['sofa', 'a solid', 'floor plan'],
  ['sofa', 'no', 'ceiling plan'],
  ['sofa', 'no', 'site plan'],
  ['washbasin', 'a solid', 'floor plan'],
  ['wallCabinet', 'a dashed', 'floor plan'],
  ['ceilingLight', 'no', 'floor plan'],
  ['ceilingLight', 'a solid', 'ceiling plan'],
  ['ceilingLight', 'no', 'plan of the level above'],
  ['pendantLight', 'a solid', 'ceiling plan'],
  ['tree', 'a solid', 'site plan'],
  ['tree', 'no', 'ceiling plan'],
])('gives a %s %s symbol in a %s', (builderName, expectedStyle, viewName) => {
  const editor = createTestEditor();

  const symbol = buildPlanSymbol(editor, addComponent(editor, builderName), VIEWS[viewName]);

  expect(getLineStyle(symbol)).toBe(expectedStyle);
});

describe('a chair that is pushed under a table', () => {
  const editor = createTestEditor();
  const tableId = addComponent(editor, 'table');
  const chairId = addComponent(editor, 'chair', [0, 500]);

  it('is drawn up to the edge of the table', () => {
    expect(getSymbolBounds(buildPlanSymbol(editor, chairId))).toMatchObject({
      minY: 450,
      maxY: 750,
    });
  });

  it('is drawn whole where the table is hidden', () => {
    const symbol = buildPlanSymbol(editor, chairId, { hiddenElementIds: [tableId] });

    expect(getSymbolBounds(symbol)).toMatchObject({ minY: 250, maxY: 750 });
  });
});

it('omits the part of a bed that the eaves cover below the cut', () => {
  const editor = createTestEditor();
  addRoof(editor, [createRectangleLoop([-5000, -8000], [5000, 1500])], {
    form: 'hip',
    slope: 45,
    heightOffset: 500,
  });

  const symbol = buildPlanSymbol(editor, addComponent(editor, 'bed'));

  expect(getSymbolBounds(symbol).maxY).toBeCloseTo(1500 - (1200 - 500));
});
