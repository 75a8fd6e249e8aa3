import { getElement, getFamilyType } from '#features/model/domain';
import type { Id, ModelReader, Rebar, RecordReader } from '#features/model/domain';
import { RuleError } from '#shared/domain/errors';
import { add3, scale3, subtract3, type Point3 } from '#shared/domain/geometry';
import { getSlotMaterialId, getTypeNumber } from '../../family';
import { countGaps } from '../countGaps';
import { listHostedParts } from '../hostedParts';
import { createStructureError } from '../structureErrors';
import { validateNotNegative } from '../validateSize';
import type { Bar, BarRow, ConcreteBody } from './ConcreteBody';
import { createCoverError, validateBarCount, validateBarSpacing } from './distributeBars';
import type { BarSet } from './distributeBars';
import { findConcreteBody } from './findConcreteBody';
import { layOutLayers } from './layOutLayers';
import { layOutPerimeterBars, layOutStirrups } from './layOutMemberBars';

interface RebarLayout {
  readonly diameter: number;
  readonly materialId: Id;
  /** In model coordinates. Empty if the layout does not fit. */
  readonly rows: readonly BarRow[];
  readonly body?: ConcreteBody;
  /** Why the layout does not fit. An edit of a neighbour of the host can also cause that. */
  readonly refusal?: RuleError;
}

export function getRebarDiameter(rebar: Rebar, records: RecordReader): number {
  return getTypeNumber(getFamilyType(records, rebar.typeId), records, 'diameter');
}

function buildRebarLayout(model: ModelReader, rebarId: Id): RebarLayout {
  const rebar = getElement(model, 'rebar', rebarId);
  const set = createBarSet(model, rebar);
  const body = findConcreteBody(model, rebar.hostId);
  const values = {
    body,
    diameter: set.diameter,
    materialId: getSlotMaterialId(getFamilyType(model, rebar.typeId), 'body'),
  };
  try {
    return { ...values, rows: layOutRows(set, body) };
  } catch (error) {
    if (error instanceof RuleError) {
      return { ...values, rows: [], refusal: error };
    }
    throw error;
  }
}

function createBarSet(model: ModelReader, rebar: Rebar): BarSet {
  const diameter = getRebarDiameter(rebar, model);
  const stirrupDepths = listHostedParts(model, rebar.hostId, 'rebar')
    .filter(other => other.shape === 'stirrup' && rebar.shape !== 'stirrup')
    .map(stirrup => stirrup.cover + getRebarDiameter(stirrup, model));
  return { ...rebar, diameter, inset: Math.max(rebar.cover, ...stirrupDepths) + diameter / 2 };
}

function layOutRows(set: BarSet, body: ConcreteBody | undefined): BarRow[] {
  if (!body) {
    throw createStructureError(
      'hostNotConcrete',
      `host "${set.hostId}" has no solid concrete part`,
    );
  }
  if (!body.shapes.includes(set.shape)) {
    throw createStructureError(
      set.shape === 'mat' ? 'matNeedsPlate' : 'stirrupsNeedMember',
      `host "${set.hostId}" does not take shape "${set.shape}"`,
    );
  }
  validateNotNegative('cover', set.cover);
  if (set.distribution === 'spacing') {
    validateBarSpacing(set, set.spacing);
  }
  const layOutStraightBars = body.hasPerimeterBars ? layOutPerimeterBars : layOutLayers;
  const rows = (set.shape === 'stirrup' ? layOutStirrups : layOutStraightBars)(set, body).filter(
    row => row.length > 0,
  );
  if (rows.length === 0) {
    throw createCoverError(set);
  }
  validateBarCount(rows.flat().length);
  return rows.map(row =>
    row.map(bar => ({ ...bar, points: subdivideBar(bar, body).map(body.convertToModel) })),
  );
}

function subdivideBar({ points, isClosed }: Bar, { chordLength }: ConcreteBody): readonly Point3[] {
  if (isClosed || !chordLength) {
    return points;
  }
  const [start, end] = points;
  const chordCount = countGaps(end.x - start.x, chordLength);
  return Array.from({ length: chordCount + 1 }, (_value, index) =>
    add3(start, scale3(subtract3(end, start), index / chordCount)),
  );
}

/** Cached. */
export function getRebarLayout(model: ModelReader, rebarId: Id): RebarLayout {
  return model.derive(buildRebarLayout, rebarId);
}

/** Repeats the first point of a closed bar at its end. */
export function getBarPolyline({ points, isClosed }: Bar): readonly Point3[] {
  return isClosed ? [...points, points[0]] : points;
}
