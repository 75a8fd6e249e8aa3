import { getFamilyType, getLevelElevation } from '#features/model/domain';
import type { Column, Footing, RecordReader, Wall } from '#features/model/domain';
import {
  addScaled2,
  calculateBounds2,
  createBandRegion,
  extrudeBounds,
  getCurveLength,
  getCurveMidpoint,
  getCurveTangent,
  offsetCurve,
  roundLength,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Bounds3, Curve, Frame3, Region } from '#shared/domain/geometry';
import { getVerticalExtent } from '../../verticalExtent';
import type { Span } from '../../wall/cells';
import { getWallLayout } from '../../wall/getWallLayout';
import { getColumnLayout } from '../column/getColumnLayout';
import { createPlanFrame } from '../planFrame';
import { createStructureError } from '../structureErrors';
import { readFootingType, type FootingTypeValues } from './footingFamilies';

/** How far a pedestal projects beyond a steel column. */
const PEDESTAL_MARGIN_MM = 75;

/** The footing proper or its stem, before it is joined with its neighbours. */
interface FootingPart extends Span {
  /** `extension` continues a strip beyond both ends of its wall. */
  getRegion(extension?: number): Region;
}

export interface FootingLayout {
  readonly host: Column | Wall;
  readonly type: FootingTypeValues;
  /** The centre line: along the x axis of a pad, or along a strip. */
  readonly curve: Curve;
  /** Across `curve`. */
  readonly width: number;
  /** The centre of the host and its axes. */
  readonly hostFrame: Frame3;
  readonly base: FootingPart;
  readonly stem: FootingPart;
}

interface Band {
  readonly curve: Curve;
  readonly width: number;
}

export function getFootingLayout(footing: Footing, records: RecordReader): FootingLayout {
  const host = records.getRecord('elements', footing.hostId);
  if (host.category !== 'column' && host.category !== 'wall') {
    throw createStructureError(
      'footingTypeMismatch',
      `host must be a column or a wall, received ${host.category}`,
    );
  }
  const type = readFootingType(getFamilyType(records, footing.typeId), records);
  const stem =
    host.category === 'column' ? getPedestalBand(host, records) : getStemWallBand(host, records);
  const stemLength = getCurveLength(stem.curve);
  const { x, y } = footing.eccentricity;
  const padStart = x + (stemLength - type.width) / 2;
  const base =
    host.category === 'column'
      ? {
          curve: offsetCurve(sliceCurve(stem.curve, padStart, padStart + type.width), y),
          width: type.length,
        }
      : { curve: offsetCurve(stem.curve, y), width: type.width };
  const { baseElevation } = getVerticalExtent(host, records);
  const topElevation = roundLength(baseElevation - footing.stemHeight);
  return {
    ...base,
    host,
    type,
    hostFrame: createPlanFrame(
      getCurveMidpoint(stem.curve),
      getCurveTangent(stem.curve, stemLength / 2),
    ),
    base: createPart(base, {
      minZ: roundLength(topElevation - type.thickness),
      maxZ: topElevation,
    }),
    stem: createPart(stem, { minZ: topElevation, maxZ: baseElevation }),
  };
}

function getPedestalBand(column: Column, records: RecordReader): Band {
  const { profile, frame } = getColumnLayout(column, records);
  const margin = profile.isSolid ? 0 : PEDESTAL_MARGIN_MM;
  const [start, end] = [-1, 1].map(sign =>
    addScaled2(column.point, frame.xAxis, sign * (profile.width / 2 + margin)),
  );
  return { curve: { start, end }, width: profile.depth + 2 * margin };
}

function getStemWallBand(wall: Wall, records: RecordReader): Band {
  const { curve, centreOffset, thickness } = getWallLayout(wall, records);
  return { curve: offsetCurve(curve, centreOffset), width: thickness };
}

function createPart({ curve, width }: Band, span: Span): FootingPart {
  return {
    ...span,
    getRegion: (extension = 0) =>
      createBandRegion(
        sliceCurve(curve, -extension, getCurveLength(curve) + extension),
        width / 2,
        -width / 2,
      ),
  };
}

/** The bounds reach up to the level, so that its plan finds the footing below the view range. */
export function getFootingBounds(footing: Footing, records: RecordReader): Bounds3 {
  const { base, stem } = getFootingLayout(footing, records);
  const area = calculateBounds2([...base.getRegion()[0], ...stem.getRegion()[0]]);
  return extrudeBounds(
    area,
    base.minZ,
    Math.max(stem.maxZ, getLevelElevation(records, footing.levelId)),
  );
}
