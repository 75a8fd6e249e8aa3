import { getFamilyType } from '#features/model/domain';
import type { ComponentFamily, FamilyType, RecordReader } from '#features/model/domain';
import {
  applyMatrixToPoints,
  applyMatrixToSolid,
  calculateBounds3,
  clamp,
  convertFrameToMatrix,
  getBoundsCorners,
  JOIN_TOLERANCE_MM,
  scale3,
} from '#shared/domain/geometry';
import type { AffineMatrix, Bounds3, Solid } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { buildInstanceSolid } from '../mesh/meshInstances';
import type { OpeningSize } from './FillingPart';
import { getFillingLayout, type Filling, type FillingLayout } from './getFillingLayout';

/** A door or window family whose meshes are in the coordinates of `FillingPart`. */
export type ImportedFillingFamily = ComponentFamily &
  Required<Pick<ComponentFamily, 'instances' | 'hostFit'>>;

function findImportedFamily(
  { familyId }: FamilyType,
  records: RecordReader,
): ImportedFillingFamily | undefined {
  const family = records.getRecord('families', familyId);
  const { instances, hostFit } = family;
  return instances && hostFit && { ...family, instances, hostFit };
}

/**
 * Scales the part with `bounds` to the width and height of `size`. A part that reaches through the
 * wall is stretched with it, and any other keeps its depth and its place relative to the faces.
 */
function getResizeMatrix(
  { parameters, hostFit: { wallThickness } }: ImportedFillingFamily,
  { minZ, maxZ }: Bounds3,
  size: OpeningSize,
): AffineMatrix {
  const [scaleX, scaleY] = (['width', 'height'] as const).map(
    key => size[key] / Number(parameters.find(({ name }) => name === key)?.default),
  );
  const growth = size.wallThickness - wallThickness;
  const centre = (minZ + maxZ) / 2;
  const clearance = wallThickness - (maxZ - minZ);
  const isStretched = clearance < JOIN_TOLERANCE_MM;
  const scaleZ = isStretched ? 1 + growth / Math.max(maxZ - minZ, wallThickness) : 1;
  const offsetZ = isStretched
    ? centre * (1 - scaleZ)
    : clamp(centre / clearance, -0.5, 0.5) * growth;
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, scaleZ, 0, 0, offsetZ];
}

export function resizeImportedPart(
  family: ImportedFillingFamily,
  solid: Solid,
  size: OpeningSize,
): Solid {
  return applyMatrixToSolid(getResizeMatrix(family, solid.bounds, size), solid);
}

/** In the coordinates of `FillingPart`. Undefined for a type of a parametric family. */
export function buildImportedParts(
  type: FamilyType,
  records: RecordReader,
  size: OpeningSize,
): ElementSolid[] | undefined {
  const family = findImportedFamily(type, records);
  return family?.instances.map(instance => {
    const { solid, isOpen } = buildInstanceSolid(records, instance);
    const { materialId } = type.materials.find(({ slot }) => slot === instance.slot) ?? instance;
    return { solid: resizeImportedPart(family, solid, size), materialId, isOpen };
  });
}

function getOpeningSize({ width, height }: Filling, { placement }: FillingLayout): OpeningSize {
  return { width, height, wallThickness: placement.host.thickness };
}

function getModelMatrix({ frame, xSign }: FillingLayout): AffineMatrix {
  return convertFrameToMatrix({ ...frame, xAxis: scale3(frame.xAxis, xSign) });
}

/** Undefined for a door or window of a parametric family. */
export function buildImportedSolids(
  filling: Filling,
  layout: FillingLayout,
  records: RecordReader,
): ElementSolid[] | undefined {
  const type = getFamilyType(records, filling.typeId);
  return buildImportedParts(type, records, getOpeningSize(filling, layout))?.map(part => ({
    ...part,
    solid: applyMatrixToSolid(getModelMatrix(layout), part.solid),
    isSlender: true,
    isReplacedByPlanSymbol: !layout.shape.style.isCutInPlan,
  }));
}

/** Decodes no mesh. Undefined for a door or window of a parametric family. */
export function findImportedBounds(filling: Filling, records: RecordReader): Bounds3 | undefined {
  const family = findImportedFamily(getFamilyType(records, filling.typeId), records);
  if (!family) {
    return undefined;
  }
  const { wallThickness, bounds: localBounds } = family.hostFit;
  const layout = getFillingLayout(filling, records);
  const reach = Math.max(-localBounds.minZ, localBounds.maxZ, wallThickness / 2);
  const bounds = { ...localBounds, minZ: -reach, maxZ: reach };
  const corners = [-reach, reach].flatMap(z =>
    getBoundsCorners(bounds).map(({ x, y }) => ({ x, y, z })),
  );
  const size = getOpeningSize(filling, layout);
  // Parts keep their depth in a thinner wall.
  const matrix = getResizeMatrix(family, bounds, {
    ...size,
    wallThickness: Math.max(size.wallThickness, wallThickness),
  });
  return calculateBounds3(
    applyMatrixToPoints(getModelMatrix(layout), applyMatrixToPoints(matrix, corners)),
  );
}
