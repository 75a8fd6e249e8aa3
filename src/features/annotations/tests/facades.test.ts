import { createGrid } from '#features/datums/application';
import { createRotation } from '#shared/domain/geometry';
import { listAnnotationRecords, listAnnotationTexts } from '#test/builders/annotations';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addDoor, addWindow } from '#test/builders/elements';
import { addRoof } from '#test/builders/roofs';
import { addWall, addWallLoop } from '#test/builders/walls';
import { createAnnotations } from '../application';
import { createAnnotationDraft, getAnnotationContext, placeFacadeChains } from '../domain';

const RECTANGLE = [
  [0, 0],
  [8000, 0],
  [8000, 5000],
  [0, 5000],
];

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

function dimensionFacade(wallId) {
  const { model } = editor;
  const draft = createAnnotationDraft(model, 'dimension', 'plan-1');
  const chains = placeFacadeChains(
    getAnnotationContext(model, draft),
    draft,
    model.getRecord('elements', wallId),
  );
  commitCommand(editor, createAnnotations(chains));
}

it('gives chains for the openings, the grids and the overall length', () => {
  const [southId] = addWallLoop(editor, RECTANGLE);
  addWindow(editor, southId, 2000);
  addDoor(editor, southId, 6000);
  [0, 3000, 8000].forEach(x =>
    commitCommand(editor, createGrid({ start: { x, y: -900 }, end: { x, y: 6000 } })),
  );

  dimensionFacade(southId);

  expect(listAnnotationTexts(editor)).toEqual([
    ['1500', '1200', '2950', '900', '1650'],
    ['3000', '5000'],
    ['8200'],
  ]);
});

it('places the chains on the side that has no room', () => {
  dimensionFacade(addWallLoop(editor, RECTANGLE)[0]);

  expect(listAnnotationRecords(editor)[0].geometry[0].y).toBeLessThan(-1000);
});

it('finds that side although a partition meets the middle of the wall', () => {
  const [southId] = addWallLoop(editor, RECTANGLE);
  addWall(editor, [4000, 0], [4000, 5000]);

  dimensionFacade(southId);

  expect(listAnnotationRecords(editor)[0].geometry[0].y).toBeLessThan(-1000);
});

it('leaves out a wall under the roof of a lower wing', () => {
  const [southId] = addWallLoop(editor, RECTANGLE);
  const outline = RECTANGLE.map(([x, y]) => ({ x: x + 8000, y: y - 100 }));
  const roofId = addRoof(editor, [outline], { heightOffset: 500, slope: 45 });
  addWall(editor, [8000, 2400], [16_000, 2400], { height: 500, attachedTopIds: [roofId] });

  dimensionFacade(southId);

  expect(listAnnotationTexts(editor)).toEqual([['8200']]);
});

it('leaves out the openings of walls behind the facade', () => {
  const [southId, , northId] = addWallLoop(editor, RECTANGLE);
  addWindow(editor, northId, 2000);

  dimensionFacade(southId);

  expect(listAnnotationTexts(editor)).toEqual([['8200']]);
});

it.each([0, 0.5])('includes the step and the recessed window of a building turned by %d', angle => {
  const ids = addWallLoop(editor, [
    [0, 0],
    [4000, 0],
    [4000, 2000],
    [9000, 2000],
    [9000, 6000],
    [0, 6000],
  ]);
  addWindow(editor, ids[2], 2500);
  commitCommand(editor, transformInPlan(ids, createRotation({ x: 0, y: 0 }, angle)));

  dimensionFacade(ids[0]);

  expect(listAnnotationTexts(editor)).toEqual([['4200', '1800', '1200', '2000'], ['9200']]);
});

it('measures to the outer corners of oblique walls', () => {
  const [southId] = addWallLoop(editor, [
    [0, 0],
    [10_000, 0],
    [7000, 4000],
    [3000, 4000],
  ]);

  dimensionFacade(southId);

  // Each mitre extends by 100 / tan(angle / 2), and the tangent of that half angle is 0.5.
  expect(listAnnotationTexts(editor)).toEqual([['10400']]);
});

it('ignores another building', () => {
  addWall(editor, [12_000, 0], [15_000, 0]);

  dimensionFacade(addWall(editor, [0, 0], [5000, 0]));

  expect(listAnnotationTexts(editor)).toEqual([['5000']]);
});
