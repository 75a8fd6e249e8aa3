import { createGrid, createLevel } from '#features/datums/application';
import { setParameter, type Editor } from '#features/editor/application';
import { createFootprintRoof } from '#features/elements/application';
import { getElementGeometry } from '#features/elements/domain';
import { listLevels, type Id } from '#features/model/domain';
import { importComponentFamilies, StoreyBuilder } from '#features/projects/application';
import { expandBounds2 } from '#shared/domain/geometry';
import { createMetricEditor, translate } from '../createMetricEditor';
import { arrangeViews } from './arrangeViews';
import { buildCanopy } from './buildCanopy';
import { buildCurtainWalls, buildSolidFacades } from './buildFacades';
import { buildFootings, buildFrame, reinforceFrame } from './buildFrame';
import { buildFurniture } from './buildFurniture';
import { buildInterior } from './buildInterior';
import {
  FACADE,
  getSlabOutline,
  GRID_EXTENSION,
  GRID_XS,
  GRID_YS,
  REINFORCED_X,
  STOREY_HEIGHT,
} from './officeLayout';

/** A three-storey concrete frame on pad footings, glazed to the south and east. */
export function createOffice(createId?: () => string): Editor {
  const editor = createMetricEditor('Sample office', createId);
  const storeys = createStoreys(editor);
  const [groundFloor] = storeys;
  const gridIds = addGrids(groundFloor);
  storeys.forEach((storey, index) =>
    storey.addFloor(index === 0 ? 'Insulated ground slab' : 'Tiled concrete floor', [
      getSlabOutline(),
    ]),
  );

  const frames = storeys.map(storey => buildFrame(storey, gridIds));
  const [groundWallIds] = storeys.map(buildSolidFacades);
  const padIds = buildFootings(groundFloor, frames[0].columnIds, groundWallIds);
  const isInReinforcedFrame = (id: Id): boolean => {
    const { minX, maxX } = getElementGeometry(editor.model, id).bounds;
    return minX < REINFORCED_X && REINFORCED_X < maxX;
  };
  reinforceFrame(
    groundFloor,
    {
      columnIds: frames[0].columnIds.filter(isInReinforcedFrame),
      beamIds: frames[0].beamIds.filter(isInReinforcedFrame),
    },
    padIds.filter(isInReinforcedFrame),
  );
  buildCurtainWalls(groundFloor);
  buildCanopy(groundFloor);
  storeys.forEach(buildInterior);
  importComponentFamilies(editor, translate);
  storeys.forEach(buildFurniture);
  arrangeViews(editor, groundFloor);
  return editor;
}

/** Also adds the roof, on a level above the storeys. */
function createStoreys(editor: Editor): StoreyBuilder[] {
  const [groundFloor, firstFloor] = listLevels(editor.model).map(
    ({ id }) => new StoreyBuilder(editor, id),
  );
  groundFloor.runCommand(setParameter([firstFloor.levelId], 'elevation', STOREY_HEIGHT));
  const secondFloor = new StoreyBuilder(editor, groundFloor.runCommand(createLevel({ translate })));
  const roofLevelId = groundFloor.runCommand(createLevel({ translate }));
  groundFloor.runCommand(setParameter([roofLevelId], 'name', 'Roof'));
  groundFloor.runCommand(
    createFootprintRoof({
      levelId: roofLevelId,
      typeId: groundFloor.getTypeId('Ballasted flat roof'),
      boundary: [getSlabOutline()],
      form: 'flat',
      overhang: 0,
      heightOffset: -200,
    }),
  );
  return [groundFloor, firstFloor, secondFloor];
}

function addGrids(storey: StoreyBuilder): Id[] {
  const { minX, minY, maxX, maxY } = expandBounds2(FACADE, GRID_EXTENSION);
  return [
    ...GRID_XS.map(x => ({ start: { x, y: minY }, end: { x, y: maxY } })),
    ...GRID_YS.map(y => ({ start: { x: minX, y }, end: { x: maxX, y } })),
  ].map(line => storey.runCommand(createGrid(line)));
}
