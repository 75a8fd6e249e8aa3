import type {
  Footing,
  Handle,
  ModelReader,
  NumberParameter,
  RecordReader,
} from '#features/model/domain';
import { createPolylines, DASH_PATTERNS } from '#shared/domain/display-list';
import {
  addScaled2,
  calculateBounds3,
  dot2,
  getCurveMidpoint,
  isPlanFrame,
  isPointInRegion,
  isReflection,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  subtract2,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Point2, Vector3 } from '#shared/domain/geometry';
import { createSymbolStroke } from '../../createSymbolStroke';
import type { ElementDefinition } from '../../ElementDefinition';
import {
  COMMENTS_PARAMETER,
  createLengthFieldParameter,
  createQuantityParameter,
  PINNED_PARAMETER,
} from '../../parameters';
import { sumSolidVolumes } from '../../sumSolidVolumes';
import { createHostedPartBehaviour, listHostedParts } from '../hostedParts';
import { createStructureError } from '../structureErrors';
import { validateNotNegative } from '../validateSize';
import { getFootingBounds, getFootingLayout } from './getFootingLayout';
import { getFootingShape } from './getFootingShape';

function validateFooting(footing: Footing, model: ModelReader): void {
  const { host, type, base, hostFrame } = getFootingLayout(footing, model);
  validateNotNegative('stemHeight', footing.stemHeight);
  if (type.hostCategory !== host.category) {
    throw createStructureError(
      'footingTypeMismatch',
      `type "${footing.typeId}" takes a ${type.hostCategory}, received a ${host.category}`,
    );
  }
  if (listHostedParts(model, host.id, 'footing').length > 1) {
    throw createStructureError('footingAlreadyPlaced', `host "${host.id}" has several footings`);
  }
  if (!isPointInRegion(hostFrame.origin, base.getRegion())) {
    throw createStructureError(
      'footingMissesHost',
      `eccentricity of footing "${footing.id}" exceeds half its size`,
    );
  }
}

function isPad(footing: Footing, records: RecordReader): boolean {
  return records.findRecord('elements', footing.hostId)?.category === 'column';
}

function createEccentricityParameter(axis: 'x' | 'y', key: string): NumberParameter<Footing> {
  return {
    key,
    labelKey: `structure:parameters.${key}`,
    group: 'constraints',
    kind: 'length',
    isAvailable: (footing, model) => axis === 'y' || isPad(footing, model),
    getValue: footing => footing.eccentricity[axis],
    setValue: (draft, value) => {
      draft.eccentricity[axis] = value;
    },
  };
}

/** In plan the edges slide the footing under its host. In other views its underside lowers it. */
function getFootingHandles(
  footing: Footing,
  records: RecordReader,
  viewFrame: Frame3,
): Handle<Footing>[] {
  const { curve, width, base, hostFrame } = getFootingLayout(footing, records);
  const centre = getCurveMidpoint(curve);
  if (!isPlanFrame(viewFrame)) {
    return [
      {
        key: 'stemHeight',
        kind: 'edge',
        position: { ...centre, z: base.minZ },
        direction: WORLD_FRAME.zAxis,
        moveTo: (draft, position) => {
          draft.stemHeight = Math.max(0, footing.stemHeight + base.minZ - position.z);
        },
      },
    ];
  }
  const createHandle = (axis: 'x' | 'y', point: Point2, direction: Vector3): Handle<Footing> => ({
    key: `eccentricity:${axis}`,
    kind: 'edge',
    position: { ...point, z: base.maxZ },
    direction,
    moveTo: (draft, position) => {
      draft.eccentricity[axis] =
        footing.eccentricity[axis] + dot2(direction, subtract2(position, point));
    },
  });
  return [
    createHandle('y', addScaled2(centre, hostFrame.yAxis, width / 2), hostFrame.yAxis),
    ...(isPad(footing, records) ? [createHandle('x', curve.end, hostFrame.xAxis)] : []),
  ];
}

const HOSTED_PART_BEHAVIOUR = createHostedPartBehaviour((footing: Footing, records) => {
  const { hostFrame, stem } = getFootingLayout(footing, records);
  return calculateBounds3([{ ...hostFrame.origin, z: stem.maxZ + JOIN_TOLERANCE_MM }]);
});

export const footingDefinition: ElementDefinition<Footing> = {
  ...HOSTED_PART_BEHAVIOUR,
  labelKey: 'elements:categories.footing',
  parameters: [
    createLengthFieldParameter('stemHeight', 'constraints'),
    createEccentricityParameter('x', 'offsetLengthwise'),
    createEccentricityParameter('y', 'offsetSideways'),
    PINNED_PARAMETER,
    createQuantityParameter(
      'bottomElevation',
      'length',
      (footing: Footing, model) => getFootingLayout(footing, model).base.minZ,
    ),
    createQuantityParameter('volume', 'volume', (footing: Footing, model) =>
      sumSolidVolumes(getFootingShape(model, footing.id).solids),
    ),
    COMMENTS_PARAMETER,
  ],
  validate: validateFooting,
  transform: (draft, transform, context) => {
    HOSTED_PART_BEHAVIOUR.transform?.(draft, transform, context);
    draft.eccentricity.y *= isReflection(transform.plan) ? -1 : 1;
  },
  getBounds: getFootingBounds,
  getHandles: getFootingHandles,
  buildSolids: (footing, { model }) => getFootingShape(model, footing.id).solids,
  getPlanRegions: (footing, model) => getFootingShape(model, footing.id).planRegions,
  buildPlanSymbol: (footing, { model, view }) =>
    view.kind === 'plan' && view.levelId === footing.levelId
      ? [
          createPolylines(getFootingShape(model, footing.id).outline, {
            ...createSymbolStroke(view, 'fine', DASH_PATTERNS.dashed),
            colour: 'muted',
          }),
        ]
      : [],
  getReferences: (footing, model) => {
    const { curve, width } = getFootingLayout(footing, model);
    const [left, right] = [1, -1].map(sign => offsetCurve(curve, (sign * width) / 2));
    return [
      { feature: 'leftFace', kind: 'edge', curve: left },
      { feature: 'rightFace', kind: 'edge', curve: right },
      { feature: 'start', kind: 'edge', curve: { start: left.start, end: right.start } },
      { feature: 'end', kind: 'edge', curve: { start: left.end, end: right.end } },
    ];
  },
};
