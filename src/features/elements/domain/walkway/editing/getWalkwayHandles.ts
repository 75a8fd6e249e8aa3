import type { Handle, ModelReader, Walkway } from '#features/model/domain';
import {
  convertCurvesToPath,
  getCurvePoint,
  getCurveTangent,
  getLeftNormal,
  isPlanFrame,
  projectOntoCurve,
  reverseCurve,
  type Frame3,
} from '#shared/domain/geometry';
import { getPathHandles } from '../../circulation/getPathHandles';
import { getExtentHandles } from '../../verticalExtent';
import { getWalkwayLayout } from '../getWalkwayLayout';
import { LINE_OFFSET_RATIOS, OPPOSITE_LINES } from '../locationLines';
import type { WalkwayLayout } from '../WalkwayLayout';
import { getBuiltCurves } from './getBuiltCurves';

/** The flip handle lies this far before the first riser, clear of the handle there. */
const FLIP_HANDLE_DISTANCE_MM = 600;

export function getWalkwayHandles<Target extends Walkway>(
  walkway: Target,
  model: ModelReader,
  viewFrame: Frame3,
): Handle<Target>[] {
  const layout = getWalkwayLayout(walkway, model);
  if (!isPlanFrame(viewFrame)) {
    return listElevationHandles(layout);
  }
  const z = layout.baseElevation;
  const curves = getBuiltCurves(walkway, layout);
  const [{ curve }] = layout.flights;
  const flipHandle: Handle<Target> = {
    key: 'flip',
    kind: 'flip',
    position: { ...getCurvePoint(curve, -FLIP_HANDLE_DISTANCE_MM), z },
    direction: { ...getCurveTangent(curve, 0), z: 0 },
    moveTo: draft => {
      draft.path = convertCurvesToPath(curves.map(reverseCurve).reverse());
      draft.locationLine = OPPOSITE_LINES[draft.locationLine];
    },
  };
  return [
    ...getPathHandles<Target>(convertCurvesToPath(curves), z),
    createWidthHandle(walkway, layout),
    flipHandle,
  ];
}

/** The handle is on an edge of the first flight, and the location line stays where it is. */
function createWidthHandle<Target extends Walkway>(
  { locationLine, width }: Target,
  { flights, baseElevation }: WalkwayLayout,
): Handle<Target> {
  const [{ curve, endDistance }] = flights;
  const edgeRatio = LINE_OFFSET_RATIOS[locationLine === 'left' ? 'right' : 'left'];
  const lineRatio = LINE_OFFSET_RATIOS[locationLine];
  return {
    key: 'width',
    kind: 'edge',
    position: { ...getCurvePoint(curve, endDistance / 2, edgeRatio * width), z: baseElevation },
    direction: { ...getLeftNormal(getCurveTangent(curve, endDistance / 2)), z: 0 },
    moveTo: (draft, position) => {
      draft.width =
        (projectOntoCurve(curve, position).leftOffset - lineRatio * width) /
        (edgeRatio - lineRatio);
    },
  };
}

function listElevationHandles<Target extends Walkway>(layout: WalkwayLayout): Handle<Target>[] {
  const { curve, endDistance } = layout.flights[layout.flights.length - 1];
  const [topHandle] = getExtentHandles<Target>(getCurvePoint(curve, endDistance), layout);
  const [, baseHandle] = getExtentHandles<Target>(layout.flights[0].curve.start, layout);
  return [topHandle, baseHandle];
}
