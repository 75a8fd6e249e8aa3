import { calculateBounds2 } from '#shared/domain/geometry';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createProjectTaskContext } from '#test/builders/projects';
import { createCadDrawing, createRectanglePath } from '#test/builders/underlays';
import { createProjectFromDrawing } from '../application';

it.each([
  ['the walls', 'Walls', { minX: -4000, minY: -4000, maxX: 12_000, maxY: 10_000 }],
  [
    'a drawing that names no walls',
    'Lines',
    { minX: -24_000, minY: -24_000, maxX: 34_000, maxY: 34_000 },
  ],
])('puts the elevations 4 m from %s', async (_name, layerName, expectedBounds) => {
  const drawing = createCadDrawing([
    { name: layerName, paths: [createRectanglePath([0, 0], [8000, 6000])] },
    { name: 'Frame', paths: [createRectanglePath([-20_000, -20_000], [30_000, 30_000])] },
  ]);
  const project = {
    name: 'Barn',
    units: 'mm',
    directory: 'drive',
    fileName: 'Barn.dxf',
    mmPerUnit: 1,
  };

  const { editor } = await createProjectFromDrawing(
    { ...project, drawing, translate: createTestTextContext().translate },
    createProjectTaskContext(),
  );

  const points = editor.model.listRecords('views').flatMap(view => view.sectionLine ?? []);
  expect(calculateBounds2(points)).toEqual(expectedBounds);
});
