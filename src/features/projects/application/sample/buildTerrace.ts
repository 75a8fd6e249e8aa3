import {
  createBeam,
  createColumn,
  createExtrusionRoof,
  createHostedRailing,
  createRailing,
  createRamp,
  createStair,
} from '#features/elements/application';
import { WALKWAY_SIDES } from '#features/model/domain';
import { getBoundsCorners } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { GROUND_ELEVATION, MIDDLE_BAY_X, WALL_FACE_OFFSET, type SampleHouse } from './SampleHouse';
import { createPoint, type Coordinates } from './StoreyBuilder';

const TERRACE = { minX: -WALL_FACE_OFFSET, minY: -2580, maxX: 7400, maxY: -WALL_FACE_OFFSET };
const POST_Y = -2450;
const RAILING_PATH: readonly Coordinates[] = [
  [-80, TERRACE.maxY],
  [-80, POST_Y],
  [4600, POST_Y],
];
const STEP_TREAD = 320;

/** It gives a slope of 6 %. */
const RAMP_LENGTH = 5000;
const RAMP_Y = -1600;

const BEAM_DEPTH = 240;
const CANOPY = { halfWidth: 1360, postOffset: 1300, springHeight: 2350, bulge: 0.25 };

/** A terrace along the south facade, with steps and a ramp that meet under the entrance canopy. */
export function* buildTerrace({ groundFloor: storey, typeNames }: SampleHouse): Job<void> {
  const { levelId } = storey;
  const fromGround = {
    levelId,
    baseOffset: GROUND_ELEVATION,
    height: -GROUND_ELEVATION,
    topConstraint: { kind: 'height' },
    hasOpening: false,
  } as const;
  storey.addFloor(typeNames.tiledFloor, [getBoundsCorners(TERRACE)]);
  storey.runCommand(
    createRailing({
      levelId,
      typeId: storey.getTypeId(typeNames.glassRailing),
      path: RAILING_PATH.map(createPoint),
    }),
  );
  yield;
  storey.runCommand(
    createStair({
      ...fromGround,
      path: [TERRACE.minY - STEP_TREAD, TERRACE.minY].map(y => ({ x: MIDDLE_BAY_X, y })),
      width: 2000,
      riser: 150,
      tread: STEP_TREAD,
    }),
  );
  const rampId = storey.runCommand(
    createRamp({
      ...fromGround,
      path: [TERRACE.maxX + RAMP_LENGTH, TERRACE.maxX].map(x => ({ x, y: RAMP_Y })),
      width: 1300,
    }),
  );
  const typeId = storey.getTypeId(typeNames.handrail);
  WALKWAY_SIDES.forEach(side =>
    storey.runCommand(createHostedRailing({ hostId: rampId, side, typeId })),
  );
}

/** A shallow zinc vault on two timber posts and beams. */
export function* buildCanopy({ groundFloor: storey, typeNames }: SampleHouse): Job<void> {
  const { levelId } = storey;
  const fields = { levelId, topConstraint: { kind: 'height' } } as const;
  for (const x of [MIDDLE_BAY_X - CANOPY.postOffset, MIDDLE_BAY_X + CANOPY.postOffset]) {
    storey.runCommand(
      createColumn({
        ...fields,
        typeId: storey.getTypeId(typeNames.post),
        point: { x, y: POST_Y },
        height: CANOPY.springHeight - BEAM_DEPTH,
      }),
    );
    storey.runCommand(
      createBeam({
        ...fields,
        typeId: storey.getTypeId(typeNames.beam),
        baseLine: [
          { x, y: TERRACE.minY },
          { x, y: TERRACE.maxY },
        ],
        height: CANOPY.springHeight,
      }),
    );
  }
  yield;
  storey.runCommand(
    createExtrusionRoof({
      levelId,
      typeId: storey.getTypeId(typeNames.metalRoof),
      origin: { x: MIDDLE_BAY_X, y: 0 },
      profile: [
        { x: CANOPY.halfWidth, y: CANOPY.springHeight, bulge: CANOPY.bulge },
        { x: -CANOPY.halfWidth, y: CANOPY.springHeight },
      ],
      start: TERRACE.minY,
      end: TERRACE.maxY,
    }),
  );
}
