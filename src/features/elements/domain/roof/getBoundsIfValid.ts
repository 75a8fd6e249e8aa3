import { ignoreRuleError } from '#shared/domain/errors';
import { calculateBounds3, WORLD_FRAME, type Bounds3 } from '#shared/domain/geometry';

/**
 * An element is indexed before it is validated, and a dormer is off its roof between the edits that
 * move both. Such an element has no extent until it becomes valid or the transaction is refused.
 */
export function getBoundsIfValid(getBounds: () => Bounds3): Bounds3 {
  return ignoreRuleError(getBounds) ?? calculateBounds3([WORLD_FRAME.origin]);
}
