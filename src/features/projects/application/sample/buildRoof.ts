import {
  createFootprintRoof,
  insertRoofElement,
  toggleTopAttachment,
} from '#features/elements/application';
import { isTopRaised } from '#features/elements/domain';
import { INFINITE_BOUNDS } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import {
  EAST_BAY_X,
  getHouseOutline,
  HOUSE_DEPTH,
  MIDDLE_BAY_X,
  WALL_FACE_OFFSET,
  WEST_BAY_X,
  type SampleHouse,
} from './SampleHouse';

/** From the upper floor to the roof, on the outer face of the long walls. */
const KNEE_WALL_HEIGHT = 350;
const ROOF_SLOPE = 45;
const DORMER = { category: 'dormer', width: 1700, height: 1430, slope: ROOF_SLOPE } as const;
const ROOF_WINDOW = { category: 'roofWindow', width: 1140, height: 1180 } as const;

/** The inner face of a dormer's front, which is 150 thick, continues that of the wall below it. */
const DORMER_SETBACK = WALL_FACE_OFFSET - 150;

const ROOF_ELEMENTS = [
  ...[WEST_BAY_X, MIDDLE_BAY_X, EAST_BAY_X].map(x => ({
    ...DORMER,
    point: { x, y: DORMER_SETBACK },
  })),
  {
    ...DORMER,
    shape: 'shed' as const,
    slope: 12,
    point: { x: EAST_BAY_X, y: HOUSE_DEPTH - DORMER_SETBACK },
  },
  ...[1280, 3600, MIDDLE_BAY_X].map(x => ({ ...ROOF_WINDOW, point: { x, y: 7400 } })),
];

export function* buildRoof({ editor, upperFloor: storey }: SampleHouse): Job<void> {
  const hostId = storey.runCommand(
    createFootprintRoof({
      levelId: storey.levelId,
      boundary: [getHouseOutline(WALL_FACE_OFFSET)],
      heightOffset: KNEE_WALL_HEIGHT,
      form: 'gable',
      slope: ROOF_SLOPE,
    }),
  );
  // The bedrooms have no ceilings, so their partitions rise to the roof.
  for (const wall of editor.model.searchElements(INFINITE_BOUNDS, ['wall'])) {
    if (wall.levelId === storey.levelId && !isTopRaised(wall)) {
      yield;
      storey.runCommand(toggleTopAttachment(wall.id));
    }
  }
  for (const element of ROOF_ELEMENTS) {
    yield;
    storey.runCommand(insertRoofElement({ ...element, hostId }));
  }
}
