import { deleteRecords, setParameter } from '#features/editor/application';
import { createWall } from '#features/elements/application';
import { listChangedElementIds } from '#features/elements/domain';
import { createDisplayList } from '#shared/domain/display-list';
import { isPointInRing } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { moveRecords } from '#test/builders/commands';
import { commitCommand, createColdModel, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addWallRectangle } from '#test/builders/walls';
import { LiveElements } from '../application/LiveElements';
import { pickRecordsInBounds } from '../domain/picking/pickRecordsInBounds';
import { divideView } from '../domain/regions/divideView';
import { RegionalDrawing } from '../domain/regions/RegionalDrawing';
import { createViewSetup } from '../domain/ViewSetup';
import { createTwoStoreyHouse } from './createTwoStoreyHouse';
import { drawModel } from './drawTestScene';
import { expectSamePicture } from './expectSamePicture';
import { getLineLength, listGroups, listPaths } from './measureDrawing';

const HOUSE = createTwoStoreyHouse();
const [SHED_WALL_ID] = addWallRectangle(HOUSE.editor, [50_000, 0], [54_000, 3000]);
const REGION_CAPACITY = 8;

function openRegions(viewId, fields = {}) {
  const editor = createTestEditor(HOUSE.editor.store.getState().document);
  const { model } = editor;
  const view = { ...model.getRecord('views', viewId), ...fields };
  const setup = createViewSetup(model, view, createTestTextContext());
  const ids = model.listRecords('elements').map(({ id }) => id);
  const areas = completeJob(divideView(model, setup, ids, REGION_CAPACITY));
  const regions = new RegionalDrawing(model, setup, areas);
  model.subscribe(change => regions.markStaleRegions(change));
  const drawRegions = (drawing = regions) =>
    createDisplayList(completeJob(drawing.drawGroups(view.sun)), view.scale);
  return { editor, view, setup, areas, regions, drawRegions };
}

/** Returns how many shade fills cover each point of a grid on the facade. */
function sampleShade(displayList) {
  const paths = listPaths(displayList, 'shadow');
  return Array.from({ length: 20 * 12 }, (_, index) => {
    const point = { x: 263 + 500 * (index % 20), y: 263 + 500 * Math.floor(index / 20) };
    return paths.filter(
      ({ contours }) => contours.filter(ring => isPointInRing(point, ring)).length % 2 === 1,
    ).length;
  });
}

describe('a view that is drawn in regions', () => {
  it.each(['section', 'front', 'axonometric', 'perspective'])(
    'has the lines of the whole %s',
    viewId => {
      const { editor, view, areas, drawRegions } = openRegions(viewId);

      expect(areas.length).toBeGreaterThan(1);
      expect(getLineLength(drawRegions())).toBeCloseTo(getLineLength(drawModel(editor, view)), -1);
    },
  );

  it('has the shadows that fall from one region into another', () => {
    const { editor, view, drawRegions } = openRegions('front', { style: 'realistic' });
    addWallRectangle(editor, [-4000, -4800], [-2000, -3500], {
      levelId: 'level-2',
      baseOffset: 4000,
      height: 6000,
      topConstraint: { kind: 'height' },
    });

    expect(sampleShade(drawRegions())).toEqual(sampleShade(drawModel(editor, view)));
  });

  it("leaves no solids in the model's cache", () => {
    const { editor, drawRegions } = openRegions('section');
    drawRegions();
    const listener = jest.fn();
    editor.model.subscribe(change => listener(listChangedElementIds(change)));

    commitCommand(editor, setParameter(['level-2'], 'name', 'Upper'));

    expect(listener).toHaveBeenCalledWith([]);
  });

  it.each([
    ['a move', moveRecords([HOUSE.wallIds[4]], [-500, 0])],
    ['a deletion', deleteRecords([HOUSE.wallIds[5]])],
    ['a level change', setParameter(['level-2'], 'elevation', 3500)],
    [
      'a new wall',
      createWall({
        levelId: 'level-1',
        typeId: 'wall-200',
        baseLine: [
          { x: -1500, y: 20_000 },
          { x: -1500, y: 25_000 },
        ],
      }),
    ],
  ])('equals a cold one after %s', (_, command) => {
    const { editor, setup, areas, drawRegions } = openRegions('section');
    drawRegions();

    commitCommand(editor, command);

    expectSamePicture(
      drawRegions(),
      drawRegions(new RegionalDrawing(createColdModel(editor), setup, areas)),
    );
  });

  it('keeps the groups of a region that is far from an edit', () => {
    const { editor, drawRegions } = openRegions('front');
    const [houseGroup] = listGroups(drawRegions(), 'cutLine');

    commitCommand(editor, moveRecords([SHED_WALL_ID], [0, -500]));

    expect(drawRegions().groups).toContain(houseGroup);
  });

  it.each([
    ['window', { minX: 500, minY: -100, maxX: 7000, maxY: 5500 }],
    ['crossing', { minX: 1500, minY: 1000, maxX: 5000, maxY: 4500 }],
    ['crossing', { minX: 6500, minY: 300, maxX: 6600, maxY: 400 }],
  ])('selects the same elements in a %s rectangle (%#)', (mode, bounds) => {
    const { editor, setup, regions, drawRegions } = openRegions('front');
    const source = new LiveElements(editor.model, setup);
    const expectedIds = pickRecordsInBounds(source, [], bounds, mode);
    drawRegions();
    source.findDrawnElements = area => regions.listDrawnElements(area);

    expect(expectedIds).not.toEqual([]);
    expect(pickRecordsInBounds(source, [], bounds, mode)).toEqual(expectedIds);
  });
});
