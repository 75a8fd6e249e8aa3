import type { FamilyType } from '#features/model/domain';
import {
  convertToWorldPoint,
  convertToWorldVector,
  createSolid,
  extrudeRegion,
  normalize3,
  type Solid,
} from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { getOpeningRing } from '../hosted/getOpeningPlacement';
import { getPartRegion, type FillingPart } from './FillingPart';
import type { FillingLayout } from './getFillingLayout';

/** A part whose slot has no material in `type` is omitted. */
export function buildFillingSolids(
  layout: FillingLayout,
  parts: readonly FillingPart[],
  type: FamilyType,
): ElementSolid[] {
  return type.materials.flatMap(({ slot, materialId }) =>
    parts
      .filter(part => part.slot === slot)
      .map(part => ({
        solid: extrudePart(layout, part),
        materialId,
        // The sill lies below the cut, where it hides the edges of the wall.
        isReplacedByPlanSymbol: part.role !== 'sill',
      })),
  );
}

function extrudePart(layout: FillingLayout, part: FillingPart): Solid {
  const { frame, xSign, taper } = layout;
  const { minZ, maxZ } = part;
  if (taper === 0) {
    return extrudeRegion(getPartRegion(part, xSign), { minZ, maxZ, frame });
  }
  return part.role === 'sill'
    ? extrudeCurvedSill(layout, part)
    : taperSolid(layout, extrudeRegion(getPartRegion(part, xSign), { minZ, maxZ }));
}

function extrudeCurvedSill({ placement, shape }: FillingLayout, sill: FillingPart): Solid {
  return extrudeRegion([getOpeningRing(placement, sill.maxZ - shape.wallThickness / 2)], {
    minZ: placement.sillElevation + sill.outline.minY,
    maxZ: placement.sillElevation + sill.outline.maxY,
    isCurvedEdge: () => true,
  });
}

/** The faces of `localSolid` are axis-aligned, so they stay planar: those of constant x turn radial. */
function taperSolid({ frame, taper }: FillingLayout, localSolid: Solid): Solid {
  const { vertices, faces } = localSolid;
  return createSolid(
    vertices.map(({ x, y, z }) => convertToWorldPoint(frame, { x: x * (1 + taper * z), y, z })),
    faces.map(({ loops, normal, isCurved }) => {
      const slope = taper * vertices[loops[0][0]].x;
      const localNormal = normalize3({ ...normal, z: normal.z - normal.x * slope });
      return { loops, normal: convertToWorldVector(frame, localNormal), isCurved };
    }),
  );
}
