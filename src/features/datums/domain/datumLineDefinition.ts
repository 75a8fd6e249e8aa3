import type { Draft } from 'immer';
import { validateChordLength } from '#features/elements/domain';
import type {
  Grid,
  Handle,
  ModelReader,
  RecordDefinition,
  ReferencePlane,
} from '#features/model/domain';
import {
  CURVE_END_NAMES,
  getDirection2,
  isPlanFrame,
  transformCurve,
} from '#shared/domain/geometry';
import type { Curve, Frame3 } from '#shared/domain/geometry';

/** A vertical plane, which a plan shows as a line. */
type DatumLine = Grid | ReferencePlane;

const MINIMUM_LENGTH_MM = 10;

export function getDatumCurve({ start, end }: DatumLine): Curve {
  return { start: { x: start.x, y: start.y }, end: { x: end.x, y: end.y } };
}

function setDatumCurve(draft: Draft<DatumLine>, { start, end }: Curve): void {
  draft.start = { ...draft.start, x: start.x, y: start.y };
  draft.end = { ...draft.end, x: end.x, y: end.y };
}

export function validateDatumLength({ start, end }: DatumLine): void {
  validateChordLength([start, end], MINIMUM_LENGTH_MM);
}

/** The ends slide along the line, so that a drag cannot skew a datum. */
function getEndHandles<Datum extends DatumLine>(
  datum: Datum,
  _model: ModelReader,
  frame: Frame3,
): Handle<Datum>[] {
  if (!isPlanFrame(frame)) {
    return [];
  }
  const curve = getDatumCurve(datum);
  return CURVE_END_NAMES.map(key => ({
    key,
    kind: 'point',
    position: { ...curve[key], z: frame.origin.z },
    direction: { ...getDirection2(curve.start, curve.end), z: 0 },
    moveTo: (draft, position) => setDatumCurve(draft, { ...curve, [key]: position }),
  }));
}

/** The behaviour that grids and reference planes share. */
export const datumLineDefinition = {
  getCurve: getDatumCurve,
  setCurve: setDatumCurve,
  getPinnedPoints: ({ start, end }) => [start, end],
  getReferences: datum => [{ feature: 'line', kind: 'datum', curve: getDatumCurve(datum) }],
  getHandles: getEndHandles,
  transform: (draft, { plan }) => setDatumCurve(draft, transformCurve(plan, getDatumCurve(draft))),
} satisfies Partial<RecordDefinition<DatumLine>>;
