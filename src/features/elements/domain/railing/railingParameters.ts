import { WALKWAY_SIDES } from '#features/model/domain';
import type {
  ParameterDescriptor,
  Railing,
  RecordReader,
  WalkwaySide,
} from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import { getCurveLength } from '#shared/domain/geometry';
import {
  COMMENTS_PARAMETER,
  createLengthFieldParameter,
  createQuantityParameter,
  LEVEL_PARAMETER,
  PINNED_PARAMETER,
} from '../parameters';
import { listRailingSpans } from './listRailingSpans';

export const RAILING_PARAMETERS: readonly ParameterDescriptor<Railing>[] = [
  { ...LEVEL_PARAMETER, isAvailable: hasOwnPath },
  {
    ...createLengthFieldParameter('baseOffset', 'constraints'),
    labelKey: 'walls:parameters.baseOffset',
    isAvailable: hasOwnPath,
  },
  {
    key: 'side',
    labelKey: 'stairs:parameters.side',
    group: 'constraints',
    kind: 'choice',
    isAvailable: railing => !hasOwnPath(railing),
    listChoices: () => WALKWAY_SIDES.map(value => ({ value, labelKey: `stairs:sides.${value}` })),
    getValue: railing => railing.side,
    setValue: (draft, side: WalkwaySide) => {
      draft.side = side;
    },
  },
  PINNED_PARAMETER,
  createLengthFieldParameter('height', 'dimensions'),
  createQuantityParameter('length', 'length', getSlopedLength),
  COMMENTS_PARAMETER,
];

function hasOwnPath(railing: Railing): boolean {
  return railing.hostId === null;
}

function getSlopedLength(railing: Railing, records: RecordReader): number {
  return sumBy(listRailingSpans(railing, records), span =>
    Math.hypot(getCurveLength(span.curve), span.endElevation - span.startElevation),
  );
}
