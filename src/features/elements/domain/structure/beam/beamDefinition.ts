import { getLevelElevation } from '#features/model/domain';
import type { Beam, Handle, RecordReader } from '#features/model/domain';
import { createPolygon, DASH_PATTERNS, type Primitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  extrudeBounds,
  getDistance2,
  getPlaneZ,
  getSlopeFactor,
  isPlanFrame,
  transformCurve,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Point3 } from '#shared/domain/geometry';
import {
  ANGLE_PARAMETER,
  getBaseLineCurve,
  getBaseLineHandles,
  LENGTH_PARAMETER,
  setBaseLineCurve,
} from '../../baseLine';
import { createSymbolStroke } from '../../createSymbolStroke';
import type { ElementDefinition, PlanSymbolContext } from '../../ElementDefinition';
import {
  COMMENTS_PARAMETER,
  createLengthFieldParameter,
  createQuantityParameter,
  LEVEL_PARAMETER,
  PINNED_PARAMETER,
} from '../../parameters';
import { validateChordLength } from '../../sizeRules';
import {
  BASE_LEVEL_PARAMETER,
  EXTENT_HEIGHT_PARAMETER,
  getVerticalExtent,
  raiseTop,
  TOP_CONSTRAINT_PARAMETER,
  TOP_OFFSET_PARAMETER,
} from '../../verticalExtent';
import { getBandReferences } from '../getBandReferences';
import { copyHostedParts } from '../hostedParts';
import { getMemberVolume } from '../profile/readProfile';
import { buildBeamSolids } from './buildBeamSolids';
import { getBeamBand, getBeamExtent, getBeamLayout } from './getBeamLayout';
import { getBeamShape } from './getBeamShape';

const MINIMUM_LENGTH_MM = 10;

const OFFSET_FIELDS = ['startOffset', 'endOffset'] as const;

function listTopPoints(beam: Beam, records: RecordReader): Point3[] {
  const { topElevation } = getVerticalExtent(beam, records);
  return beam.baseLine.map((point, endIndex) => ({
    ...point,
    z: topElevation + beam[OFFSET_FIELDS[endIndex]],
  }));
}

function getBeamHandles(beam: Beam, records: RecordReader, viewFrame: Frame3): Handle<Beam>[] {
  const topPoints = listTopPoints(beam, records);
  if (isPlanFrame(viewFrame)) {
    return getBaseLineHandles(beam, topPoints[0].z).filter(handle => handle.kind !== 'bulge');
  }
  return OFFSET_FIELDS.map((field, endIndex) => ({
    key: field,
    kind: 'edge',
    position: topPoints[endIndex],
    direction: WORLD_FRAME.zAxis,
    moveTo: (draft, position) => {
      draft[field] = beam[field] + position.z - topPoints[endIndex].z;
    },
  }));
}

function buildOverheadSymbol(
  beam: Beam,
  { model, view, cutElevation }: PlanSymbolContext,
): Primitive[] {
  const { layout, planRegions } = getBeamShape(model, beam.id);
  const isOverhead =
    view.kind === 'plan' &&
    getLevelElevation(model, beam.levelId) < cutElevation &&
    beam.baseLine.some(point => getPlaneZ(layout.bottom, point) >= cutElevation);
  const stroke = createSymbolStroke(view, 'fine', DASH_PATTERNS.dashed);
  return isOverhead ? planRegions.map(region => createPolygon(region, { stroke })) : [];
}

export const beamDefinition: ElementDefinition<Beam> = {
  labelKey: 'elements:categories.beam',
  parameters: [
    { ...BASE_LEVEL_PARAMETER, labelKey: LEVEL_PARAMETER.labelKey },
    TOP_CONSTRAINT_PARAMETER,
    TOP_OFFSET_PARAMETER,
    {
      ...EXTENT_HEIGHT_PARAMETER,
      key: 'heightOffset',
      labelKey: 'elements:parameters.heightOffset',
      group: 'constraints',
      isAvailable: beam => beam.topConstraint.kind === 'height',
    },
    ...OFFSET_FIELDS.map(field => createLengthFieldParameter(field, 'constraints')),
    PINNED_PARAMETER,
    LENGTH_PARAMETER,
    ANGLE_PARAMETER,
    createQuantityParameter('cutLength', 'length', (beam: Beam, model) => {
      const { layout, spans } = getBeamShape(model, beam.id);
      return (
        spans.reduce((sum, { start, end }) => sum + end - start, 0) * getSlopeFactor(layout.top)
      );
    }),
    createQuantityParameter('volume', 'volume', (beam: Beam, model) =>
      getMemberVolume(getBeamLayout(beam, model).profile, buildBeamSolids(beam, model)),
    ),
    COMMENTS_PARAMETER,
  ],
  validate: beam => validateChordLength(beam.baseLine, MINIMUM_LENGTH_MM),
  buildSolids: (beam, { model }) => buildBeamSolids(beam, model),
  buildPlanSymbol: buildOverheadSymbol,
  getPlanRegions: (beam, model) => getBeamShape(model, beam.id).planRegions,
  getHandles: getBeamHandles,
  getPinnedPoints: listTopPoints,
  getCurve: getBaseLineCurve,
  setCurve: setBaseLineCurve,
  // The bounds reach down to the level, so that its plan finds the beam above the view range.
  getBounds: (beam, records) => {
    const layout = getBeamLayout(beam, records);
    const { baseElevation, topElevation } = getBeamExtent(layout, beam.baseLine);
    const minZ = Math.min(baseElevation, getLevelElevation(records, beam.levelId));
    return extrudeBounds(calculateBounds2(getBeamBand(layout)[0]), minZ, topElevation);
  },
  getReferences: (beam, model) => {
    const { curve, profile } = getBeamLayout(beam, model);
    return getBandReferences(curve, profile.width);
  },
  transform: (draft, { plan, offsetZ }) => {
    setBaseLineCurve(draft, transformCurve(plan, getBaseLineCurve(draft)));
    raiseTop(draft, offsetZ);
  },
  completeSplit: (first, second, transaction) => {
    const [firstLength, secondLength] = [first, second].map(({ baseLine }) =>
      getDistance2(...baseLine),
    );
    const ratio = firstLength / (firstLength + secondLength);
    const offset = first.startOffset + ratio * (first.endOffset - first.startOffset);
    transaction.putRecord('elements', { ...first, endOffset: offset });
    transaction.putRecord('elements', { ...second, startOffset: offset });
    copyHostedParts(transaction, first.id, second.id);
  },
};
