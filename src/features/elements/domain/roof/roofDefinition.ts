import { getLayeredType, getLevelElevation, getTotalThickness } from '#features/model/domain';
import type { Handle, RecordReader, Reference, Roof } from '#features/model/domain';
import {
  expandBounds2,
  extrudeBounds,
  getLoopCurves,
  getSlopeFactor,
  tessellateLoop,
} from '#shared/domain/geometry';
import type { Bounds3, Point3 } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { transformSketch } from '../sketch/sketchGeometry';
import { buildRoofSymbol } from './buildRoofSymbol';
import { getExtrusionHandles } from './extrusion/getExtrusionHandles';
import { followWorkPlane, transformExtrusionRoof } from './extrusion/workPlane';
import { getFootprintHandles } from './footprint/getFootprintHandles';
import { getRoofFaces } from './getRoofFaces';
import { getFaceBounds, listFaceVertices } from './RoofFace';
import { ROOF_PARAMETERS } from './roofParameters';
import { buildRoofSolids } from './solids/buildRoofSolids';

/** The bounds reach this far below the eaves, so that the plan of the storey there shows them. */
const OVERHEAD_REACH_MM = 1500;

function getRoofBounds(roof: Roof, records: RecordReader): Bounds3 {
  const faces = getRoofFaces(roof, records);
  const thickness = getTotalThickness(getLayeredType(records, roof.typeId));
  const underside = getFaceBounds(faces);
  // The facets of a vault are nearly vertical only where it is low.
  const slopeFactors = faces
    .filter(face => roof.shape === 'footprint' || !face.isCurved)
    .map(face => getSlopeFactor(face.plane));
  return extrudeBounds(
    expandBounds2(underside, roof.shape === 'extrusion' ? thickness : 0),
    underside.minZ - OVERHEAD_REACH_MM,
    underside.maxZ + thickness * Math.max(1, ...slopeFactors),
  );
}

function getRoofReferences(roof: Roof, records: RecordReader): Reference[] {
  return getRoofFaces(roof, records).flatMap(({ region, isCurved }, faceIndex) =>
    (isCurved ? [] : region.flatMap(getLoopCurves)).map((curve, index): Reference => ({
      feature: `edge:${faceIndex}:${index}`,
      kind: 'edge',
      curve,
    })),
  );
}

function getPinnedPoints(roof: Roof, records: RecordReader): Point3[] {
  if (roof.shape === 'extrusion') {
    return getRoofFaces(roof, records).flatMap(listFaceVertices);
  }
  const z = getLevelElevation(records, roof.levelId) + roof.heightOffset;
  return roof.boundary.flatMap(tessellateLoop).map(point => ({ ...point, z }));
}

export const roofDefinition: ElementDefinition<Roof> = {
  labelKey: 'elements:categories.roof',
  parameters: ROOF_PARAMETERS,
  validate: getRoofFaces,
  getBounds: getRoofBounds,
  buildSolids: (roof, { model }) => buildRoofSolids(roof, model),
  buildPlanSymbol: buildRoofSymbol,
  getReferences: getRoofReferences,
  getPinnedPoints,
  getHandles: (roof, model, viewFrame) =>
    (roof.shape === 'footprint'
      ? getFootprintHandles(roof, model, viewFrame)
      : getExtrusionHandles(roof, model, viewFrame)) as Handle<Roof>[],
  updateFromDependencies: (roof, transaction) => {
    if (roof.shape === 'extrusion') {
      followWorkPlane(roof, transaction);
    }
  },
  transform: (draft, transform, context) => {
    if (draft.shape === 'extrusion') {
      transformExtrusionRoof(draft, transform, context);
    } else {
      draft.boundary = transformSketch(transform.plan, draft.boundary);
      draft.heightOffset += transform.offsetZ;
    }
  },
};
