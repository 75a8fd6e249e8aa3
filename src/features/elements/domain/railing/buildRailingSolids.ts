import {
  addScaled2,
  createBandRegion,
  extrudeRegion,
  getDirection2,
} from '#shared/domain/geometry';
import type { Point3, Solid } from '#shared/domain/geometry';
import type { CirculationType } from '../circulation/circulationFamilies';
import { sweepRail } from '../circulation/sweepRail';
import type { ElementSolid } from '../ElementDefinition';
import { listUprights, type Upright } from './listUprights';
import { listRuns, type RailingSpan } from './RailingSpan';

/** Below and above a glass panel. */
const GLASS_CLEARANCE_MM = 70;

/** The handrail and the glass are one solid per run, and each upright is a box, to keep faces few. */
export function buildRailingSolids(
  spans: readonly RailingSpan[],
  height: number,
  { builderName, lengths, materialIds }: CirculationType,
): ElementSolid[] {
  const { handrailSize, postSize, postSpacing, balusterSize, balusterSpacing, glassThickness } =
    lengths;
  const hasBalusters = builderName === 'balusterRailing';
  const runs = listRuns(spans);
  const { posts, balusters } = listUprights(
    spans,
    postSpacing,
    hasBalusters ? balusterSpacing : postSpacing,
  );
  const buildUpright = (upright: Upright, size: number): Solid =>
    buildBar(upright, size, upright.footElevation, upright.point.z + height - handrailSize / 2);
  const uprights = [
    ...posts.map(post => buildUpright(post, postSize)),
    ...(hasBalusters ? balusters.map(baluster => buildUpright(baluster, balusterSize)) : []),
  ];
  const glassProfile = {
    width: glassThickness,
    bottom: GLASS_CLEARANCE_MM,
    top: height - handrailSize - GLASS_CLEARANCE_MM,
  };
  const panels =
    builderName === 'glassRailing' ? runs.map(run => sweepRail(run, glassProfile)) : [];
  return [
    ...buildHandrail(runs, height, handrailSize).map(solid => ({
      solid,
      materialId: materialIds.handrail,
    })),
    ...uprights.map(solid => ({ solid, materialId: materialIds.posts })),
    ...panels.map(solid => ({ solid, materialId: materialIds.glass })),
  ].map(part => ({ ...part, isSlender: true, isFreestanding: true }));
}

/** A vertical piece joins each run to the next. */
function buildHandrail(
  runs: readonly (readonly Point3[])[],
  height: number,
  size: number,
): Solid[] {
  const rails = runs.map(run =>
    sweepRail(run, { width: size, bottom: height - size, top: height }),
  );
  const joints = runs.slice(1).map(([point, nextPoint], index) => {
    const lowerEnd = runs[index][runs[index].length - 1];
    const direction = getDirection2(point, nextPoint);
    return buildBar({ point, direction }, size, lowerEnd.z + height - size, point.z + height);
  });
  return [...rails, ...joints];
}

function buildBar(
  { point, direction }: Omit<Upright, 'footElevation'>,
  size: number,
  minZ: number,
  maxZ: number,
): Solid {
  const [start, end] = [-size / 2, size / 2].map(distance =>
    addScaled2(point, direction, distance),
  );
  return extrudeRegion(createBandRegion({ start, end }, size / 2, -size / 2), { minZ, maxZ });
}
