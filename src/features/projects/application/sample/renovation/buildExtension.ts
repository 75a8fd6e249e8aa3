import { createScopedEditor } from '#features/editor/application';
import { createFootprintRoof } from '#features/elements/application';
import type { Id } from '#features/model/domain';
import { createDesignOption } from '#features/views/application';
import { getBoundsCorners, type Point2 } from '#shared/domain/geometry';
import { GROUND_ELEVATION, WALL_FACE_OFFSET, type SampleHouse } from '../SampleHouse';
import { StoreyBuilder } from '../StoreyBuilder';

interface Extension {
  readonly nameKey: string;
  readonly wallTypeKey: string;
  /** The centre line of the west wall. */
  readonly westX: number;
}

export const EXTENSIONS: readonly Extension[] = [
  { nameKey: 'brick', wallTypeKey: 'brickCavityWall', westX: -3200 },
  { nameKey: 'stone', wallTypeKey: 'stoneFacedWall', westX: -4300 },
];

const SOUTH_Y = 3900;
const NORTH_Y = 7600;
const ROOF_HEIGHT = 2600;
const ROOF_OVERHANG = 300;

/** Builds a garden room against the west gable in a new design option, and returns the option. */
export function buildExtension(
  { editor, groundFloor, typeNames, translate }: SampleHouse,
  { nameKey, wallTypeKey, westX }: Extension,
): Id {
  const { levelId } = groundFloor;
  const editedOptionId = groundFloor.runCommand(
    createDesignOption({
      set: translate('sample:renovation.set'),
      name: translate(`sample:renovation.${nameKey}`),
    }),
  );
  const storey = new StoreyBuilder(
    createScopedEditor(editor, () => ({ editedOptionId })),
    levelId,
  );
  const wallType = translate(`templates:constructions.${wallTypeKey}`);
  const fields = { baseOffset: GROUND_ELEVATION, height: ROOF_HEIGHT - GROUND_ELEVATION };
  const getOutline = (offset: number): Point2[] =>
    getBoundsCorners({
      minX: westX - offset,
      minY: SOUTH_Y - offset,
      maxX: -WALL_FACE_OFFSET,
      maxY: NORTH_Y + offset,
    });

  const south = storey.addWall(wallType, [-WALL_FACE_OFFSET, SOUTH_Y], [westX, SOUTH_Y], fields);
  const west = storey.addWall(wallType, [westX, SOUTH_Y], [westX, NORTH_Y], fields);
  storey.addWall(wallType, [westX, NORTH_Y], [-WALL_FACE_OFFSET, NORTH_Y], fields);
  storey.addDoor(typeNames.terraceDoor, south, -westX / 2 - WALL_FACE_OFFSET);
  storey.addWindows(typeNames.wideWindow, west, [(NORTH_Y - SOUTH_Y) / 2]);
  storey.addFloor(typeNames.groundSlab, [getOutline(0)]);
  storey.runCommand(
    createFootprintRoof({
      levelId,
      typeId: storey.getTypeId(typeNames.metalRoof),
      boundary: [getOutline(ROOF_OVERHANG)],
      heightOffset: ROOF_HEIGHT,
      form: 'flat',
      overhang: 0,
    }),
  );
  storey.addRoom(translate('sample:rooms.gardenRoom'), [westX / 2, (SOUTH_Y + NORTH_Y) / 2]);
  return editedOptionId;
}
