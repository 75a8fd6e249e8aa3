import type { ParameterDescriptor, Reference } from '#features/model/domain';
import {
  getCurveMidpoint,
  getLoopCurves,
  getTotalLoopLength,
  isPlanFrame,
} from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import {
  COMMENTS_PARAMETER,
  createLengthFieldParameter,
  createQuantityParameter,
  FOLLOW_WALLS_PARAMETER,
  LEVEL_PARAMETER,
  PINNED_PARAMETER,
} from '../parameters';
import { getSketchHandles, getSketchHeightHandle } from '../sketch/getSketchHandles';
import { transformSketch } from '../sketch/sketchGeometry';
import { validateSketch } from '../sketch/validateSketch';
import {
  buildSlabSolids,
  getSlabArea,
  getSlabBounds,
  getSlabElevation,
  getSlabRegions,
  getSlabThickness,
  type Slab,
} from './slabGeometry';

const SLAB_PARAMETERS: readonly ParameterDescriptor<Slab>[] = [
  LEVEL_PARAMETER,
  createLengthFieldParameter('heightOffset', 'constraints'),
  FOLLOW_WALLS_PARAMETER,
  PINNED_PARAMETER,
  createQuantityParameter('thickness', 'length', getSlabThickness),
  createQuantityParameter('area', 'area', getSlabArea),
  createQuantityParameter('perimeter', 'length', slab => getTotalLoopLength(slab.boundary)),
  createQuantityParameter(
    'volume',
    'volume',
    (slab, model) => getSlabArea(slab, model) * getSlabThickness(slab, model),
  ),
  COMMENTS_PARAMETER,
];

function getEdgeReferences(slab: Slab): Reference[] {
  return slab.boundary.flatMap((loop, loopIndex) =>
    getLoopCurves(loop).map((curve, index): Reference => ({
      feature: `edge:${loopIndex}:${index}`,
      kind: 'edge',
      curve,
    })),
  );
}

export function createSlabDefinition<Target extends Slab>(
  labelKey: string,
): ElementDefinition<Target> {
  return {
    labelKey,
    parameters: SLAB_PARAMETERS,
    validate: slab => validateSketch(slab.boundary),
    buildSolids: (slab, { model }) => buildSlabSolids(slab, model),
    getPlanRegions: getSlabRegions,
    getReferences: getEdgeReferences,
    getBounds: getSlabBounds,
    getPinnedPoints: (slab, records) => {
      const z = getSlabElevation(slab, records);
      return slab.boundary
        .flatMap(getLoopCurves)
        .flatMap(curve => [{ ...curve.start, z }, getCurveMidpoint(curve)]);
    },
    getHandles: (slab, model, viewFrame) => {
      const elevation = getSlabElevation(slab, model);
      return isPlanFrame(viewFrame)
        ? getSketchHandles(slab, elevation)
        : [getSketchHeightHandle(slab, elevation)];
    },
    transform: (draft, { plan, offsetZ }) => {
      draft.boundary = transformSketch(plan, draft.boundary);
      draft.heightOffset += offsetZ;
    },
  };
}
