import type { Beam, ModelReader } from '#features/model/domain';
import {
  addZ,
  clipSolid,
  clipSolidsBetween,
  dot2,
  extrudeRegion,
  getDirection2,
  getLeftNormal,
  getLoopCurves,
  getSlopeFactor,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Point2, Ring } from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { extrudeProfile } from '../profile/readProfile';
import { isJoinedWithFloors, subtractFloors } from '../subtractFloors';
import { getBeamExtent, type BeamLayout } from './getBeamLayout';
import { getBeamShape, getRingSpan } from './getBeamShape';

export function buildBeamSolids(beam: Beam, model: ModelReader): ElementSolid[] {
  const { layout, planRegions, isCast } = getBeamShape(model, beam.id);
  if (!isCast) {
    return planRegions.flatMap(([ring]) => buildRolledSolids(layout, ring));
  }
  const { profile, bottom, top } = layout;
  const prisms = planRegions.flatMap(region => {
    const { baseElevation, topElevation } = getBeamExtent(layout, region[0]);
    const prism = { region, minZ: baseElevation, maxZ: topElevation };
    return isJoinedWithFloors(beam, profile, model) ? subtractFloors(model, prism) : prism;
  });
  const solids = prisms.map(prism => extrudeRegion(prism.region, prism));
  return clipSolidsBetween(solids, [bottom], [top]).map(solid => ({
    solid,
    materialId: profile.materialId,
  }));
}

/** Cuts an overlong extrusion at the edges of the convex `ring` that cross the beam. */
function buildRolledSolids({ curve, profile, frame, top }: BeamLayout, ring: Ring): ElementSolid[] {
  const span = getRingSpan(curve, ring);
  const slopeFactor = getSlopeFactor(top);
  const { solid, materialId } = extrudeProfile(profile, {
    frame,
    minZ: (span.start - profile.depth) * slopeFactor,
    maxZ: (span.end + profile.depth) * slopeFactor,
  });
  const getOffset = (point: Point2): number => projectOntoCurve(curve, point).leftOffset;
  return getLoopCurves(ring)
    .filter(({ start, end }) => Math.abs(getOffset(end) - getOffset(start)) > JOIN_TOLERANCE_MM)
    .reduce(
      (solids, { start, end }) => {
        const normal = addZ(getLeftNormal(getDirection2(end, start)), 0);
        return solids.flatMap(
          part => clipSolid(part, { normal, distance: dot2(normal, start) }) ?? [],
        );
      },
      [solid],
    )
    .map(part => ({ solid: part, materialId }));
}
