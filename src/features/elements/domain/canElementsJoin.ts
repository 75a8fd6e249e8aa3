import type { ElementBase } from '#features/model/domain';

type JoinScope = Pick<ElementBase, 'designOptionId' | 'phaseDemolishedId'>;

/** Elements do not cut each other if a design option or a demolition removes only one of them. */
export function canElementsJoin(a: JoinScope, b: JoinScope): boolean {
  return a.designOptionId === b.designOptionId && a.phaseDemolishedId === b.phaseDemolishedId;
}
