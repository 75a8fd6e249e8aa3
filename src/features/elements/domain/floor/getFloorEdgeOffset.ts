import { getLevelElevation, type Id, type ModelReader } from '#features/model/domain';
import {
  calculateBounds3,
  getCurveMidpoint,
  getCurvePoint,
  getDistance2,
  interpolate2,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  type Curve,
} from '#shared/domain/geometry';
import { findEnclosure } from '../enclosure/findEnclosure';
import type { WallLayout } from '../wall';

const PROBE_SPACING_MM = 1000;
const PROBE_CLEARANCE_MM = 20;

/**
 * Returns the offset from a wall's base line at which the floor of the space along `faces` ends.
 *
 * - Under an interior wall: the centre of the structure, where it meets the next room's floor.
 * - Under an exterior wall: the outer face of the structure.
 * - On an unclad exterior wall of the storey below: the centre, which keeps the facade unbroken.
 */
export function getFloorEdgeOffset(
  model: ModelReader,
  levelId: Id,
  layout: WallLayout,
  faces: readonly Curve[],
): number {
  const { distanceAlong, leftOffset } = projectOntoCurve(layout.curve, getCurveMidpoint(faces[0]));
  const outwardSign = leftOffset > layout.centreOffset ? -1 : 1;
  const outerFaceOffset = layout.centreOffset + (outwardSign * layout.thickness) / 2;
  const structure = getStructureExtent(layout);
  const outerStructureOffset = structure.centreOffset + (outwardSign * structure.thickness) / 2;

  const probeOffset = outerFaceOffset + outwardSign * PROBE_CLEARANCE_MM;
  const isInterior = faces
    .flatMap(face => listProbeDistances(layout.curve, face))
    .some(distance =>
      findEnclosure(model, levelId, getCurvePoint(layout.curve, distance, probeOffset)),
    );

  const pointBelow = {
    ...getCurvePoint(layout.curve, distanceAlong, layout.centreOffset),
    z: getLevelElevation(model, levelId) - JOIN_TOLERANCE_MM,
  };
  const isInFacade =
    Math.abs(outerStructureOffset - outerFaceOffset) < JOIN_TOLERANCE_MM &&
    model.searchElements(calculateBounds3([pointBelow]), ['wall']).length > 0;

  return isInterior || isInFacade ? structure.centreOffset : outerStructureOffset;
}

/** A wall without a structural layer counts as structure throughout. */
function getStructureExtent(layout: WallLayout): Pick<WallLayout, 'centreOffset' | 'thickness'> {
  const layers = layout.layers.filter(layer => layer.function === 'structure');
  if (layers.length === 0) {
    return layout;
  }
  const leftOffset = Math.max(...layers.map(layer => layer.leftOffset));
  const rightOffset = Math.min(...layers.map(layer => layer.rightOffset));
  return { centreOffset: (leftOffset + rightOffset) / 2, thickness: leftOffset - rightOffset };
}

function listProbeDistances(baseLine: Curve, { start, end }: Curve): number[] {
  const probeCount = Math.ceil(getDistance2(start, end) / PROBE_SPACING_MM);
  return Array.from({ length: probeCount }, (_value, index) => {
    const point = interpolate2(start, end, (index + 0.5) / probeCount);
    return projectOntoCurve(baseLine, point).distanceAlong;
  });
}
