import type { PlanView } from '#features/model/domain';
import { getLineWidth, type LineWeight, type Stroke } from '#shared/domain/display-list';

export function createSymbolStroke(
  view: Pick<PlanView, 'scale'>,
  weight: LineWeight,
  dashes?: readonly number[],
): Stroke {
  return { colour: 'ink', width: getLineWidth(weight, view.scale), dashes };
}
