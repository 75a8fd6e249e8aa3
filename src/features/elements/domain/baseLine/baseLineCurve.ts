import type { Wall } from '#features/model/domain';
import type { Curve } from '#shared/domain/geometry';

export type BaseLineRecord = Pick<Wall, 'baseLine' | 'bulge'>;

export function getBaseLineCurve({ baseLine, bulge }: BaseLineRecord): Curve {
  return { start: baseLine[0], end: baseLine[1], bulge };
}

export function setBaseLineCurve(draft: BaseLineRecord, { start, end, bulge }: Curve): void {
  draft.baseLine = [
    { x: start.x, y: start.y },
    { x: end.x, y: end.y },
  ];
  if (bulge) {
    draft.bulge = bulge;
  } else {
    delete draft.bulge;
  }
}
