import {
  addCurtainGridLine,
  createCurtainWall,
  removeCurtainGridLine,
  setCurtainPanel,
} from '#features/elements/application';
import type { Id, Wall } from '#features/model/domain';
import type { Coordinates, StoreyBuilder } from '#features/projects/application';
import { getCurveLength, type Curve } from '#shared/domain/geometry';
import {
  BOW_BULGE,
  ENTRANCE_X,
  FACADE,
  GROUND_SLAB_THICKNESS,
  PARAPET_HEIGHT,
  RETURN_LENGTH,
  STOREY_COUNT,
  STOREY_HEIGHT,
} from './officeLayout';

const WALL_TYPE = 'Stone-faced wall';
const WINDOW_TYPE = 'Fixed window 2400 × 1500';

/** It covers the edge of a slab and the beam under it. */
const SPANDREL_HEIGHT = 800;

const ENTRANCE_WIDTH = 2000;
const BAY_WIDTH = 1500;

/** Adds the north and west walls of one storey, and returns their ids. */
export function buildSolidFacades(storey: StoreyBuilder, storeyIndex: number): Id[] {
  const { minX, minY, maxX, maxY } = FACADE;
  const fields: Partial<Wall> =
    storeyIndex === STOREY_COUNT - 1
      ? { height: STOREY_HEIGHT + PARAPET_HEIGHT }
      : { baseOffset: storeyIndex === 0 ? -GROUND_SLAB_THICKNESS : 0 };
  const corners: Coordinates[] = [
    [minX + RETURN_LENGTH, minY],
    [minX, minY],
    [minX, maxY],
    [maxX, maxY],
    [maxX, maxY - RETURN_LENGTH],
  ];
  const wallIds = corners
    .slice(1)
    .map((end, index) => storey.addWall(WALL_TYPE, corners[index], end, fields));
  const [, west, north] = wallIds;
  storey.addWindows(WINDOW_TYPE, west, [3000, 6000]);
  storey.addWindows(WINDOW_TYPE, north, [14_250, 17_250, 20_250, 23_250]);
  storey.addWindows('Casement 900 × 1500', north, [5250, 8250, 11_250]);
  return wallIds;
}

/** Adds the south and east facades over the full height, with spandrels and the entrance. */
export function buildCurtainWalls(groundFloor: StoreyBuilder): void {
  const { minX, minY, maxX, maxY } = FACADE;
  const southId = addCurtainWall(groundFloor, {
    start: { x: minX + RETURN_LENGTH, y: minY },
    end: { x: maxX, y: minY },
  });
  addCurtainWall(groundFloor, {
    start: { x: maxX, y: minY },
    end: { x: maxX, y: maxY - RETURN_LENGTH },
    bulge: BOW_BULGE,
  });

  const u = ENTRANCE_X - minX - RETURN_LENGTH;
  for (const sign of [-1, 1]) {
    const line = { wallId: southId, axis: 'u' } as const;
    groundFloor.runCommand(removeCurtainGridLine({ ...line, offset: u + (sign * BAY_WIDTH) / 2 }));
    groundFloor.runCommand(
      addCurtainGridLine({ ...line, offset: u + (sign * ENTRANCE_WIDTH) / 2 }),
    );
  }
  groundFloor.runCommand(
    setCurtainPanel({ wallId: southId, position: { u, v: 0 }, kind: 'doorPanel' }),
  );
}

function addCurtainWall(groundFloor: StoreyBuilder, curve: Curve): Id {
  const wallId = groundFloor.runCommand(
    createCurtainWall({
      levelId: groundFloor.levelId,
      baseLine: [curve.start, curve.end],
      bulge: curve.bulge,
      flip: true,
      topConstraint: { kind: 'height' },
      height: STOREY_COUNT * STOREY_HEIGHT + PARAPET_HEIGHT,
      gridU: BAY_WIDTH,
      gridV: STOREY_COUNT * STOREY_HEIGHT + PARAPET_HEIGHT,
    }),
  );
  for (let levelIndex = 1; levelIndex <= STOREY_COUNT; levelIndex++) {
    const top = levelIndex * STOREY_HEIGHT;
    const offsets =
      levelIndex < STOREY_COUNT ? [top - SPANDREL_HEIGHT, top] : [top - SPANDREL_HEIGHT];
    offsets.forEach(offset =>
      groundFloor.runCommand(addCurtainGridLine({ wallId, axis: 'v', offset })),
    );
    const [position, endPosition] = [0, getCurveLength(curve)].map(u => ({
      u,
      v: top - SPANDREL_HEIGHT / 2,
    }));
    groundFloor.runCommand(setCurtainPanel({ wallId, position, endPosition, kind: 'solidPanel' }));
  }
  return wallId;
}
