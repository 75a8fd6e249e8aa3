import { calculateBounds2 } from '#shared/domain/geometry';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createProjectTaskContext } from '#test/builders/projects';
import { createCadDrawing, createRectanglePath } from '#test/builders/underlays';
import { createProjectFromDrawing } from '../application';

async function createModel({ layerName = 'Walls', isSurvey = false }) {
  const drawing = createCadDrawing([
    { name: layerName, paths: [createRectanglePath([0, 0], [8000, 6000])] },
    { name: 'Frame', paths: [createRectanglePath([-20_000, -20_000], [30_000, 30_000])] },
  ]);
  const { translate } = createTestTextContext();
  const { editor } = await createProjectFromDrawing(
    {
      name: 'Barn',
      units: 'mm',
      directory: 'drive',
      fileName: 'Barn.dxf',
      mmPerUnit: 1,
      drawing,
      isSurvey,
      translate,
    },
    createProjectTaskContext(),
  );
  return editor.model;
}

it.each([
  ['the walls', 'Walls', { minX: -4000, maxY: 10_000 }],
  ['a drawing that names no walls', 'Lines', { minX: -24_000, maxY: 34_000 }],
])('puts the elevations 4 m from %s', async (_name, layerName, expectedBounds) => {
  const model = await createModel({ layerName });

  const points = model.listRecords('views').flatMap(view => view.sectionLine ?? []);
  expect(calculateBounds2(points)).toMatchObject(expectedBounds);
});

it.each([
  [true, 'Existing'],
  [false, 'New construction'],
])('with isSurvey %s, starts the plan in the phase "%s"', async (isSurvey, expectedName) => {
  const model = await createModel({ isSurvey });

  const { phaseId } = model.listRecords('views').find(view => view.name === 'Level 1');
  expect(model.getRecord('phases', phaseId).name).toBe(expectedName);
});
