import { getElementDefinition } from '#features/elements/domain';
import { getLevelElevation, type Id, type ModelReader } from '#features/model/domain';
import { isElementVisible, isPlanView } from '#features/views/domain';
import {
  calculateBounds2,
  expandBounds2,
  getBoundsCorners,
  getLongestSide,
  type Bounds2,
} from '#shared/domain/geometry';
import { listSortedViews } from '../domain';

/** The surroundings that are shown on each side of the element. */
const MINIMUM_MARGIN_MM = 2000;
const MARGIN_RATIO = 0.25;

/** Returns the plan that shows an element, preferably that of its level, and the area to zoom to. */
export function locateInPlan(model: ModelReader, elementId: Id): { viewId: Id; bounds: Bounds2 } {
  const element = model.getRecord('elements', elementId);
  const definition = getElementDefinition(element.category);
  const elementBounds = definition.getBounds(element, model);
  const plans = listSortedViews(model)
    .filter(isPlanView)
    .filter(view => view.kind === 'plan');
  const isOnRoof = element.category === 'roofWindow' || element.category === 'dormer';
  const plansAbove = plans.filter(
    plan => getLevelElevation(model, plan.levelId) + plan.viewRange.cut > elementBounds.maxZ,
  );
  const levelPlans = (isOnRoof ? plansAbove : plans).filter(
    plan => plan.levelId === element.levelId,
  );
  const view =
    levelPlans.find(plan => isElementVisible(model, plan, element)) ??
    [...levelPlans, ...plansAbove, ...plans][0];

  const regionPoints = (definition.getPlanRegions?.(element, model) ?? []).flat(2);
  const bounds = calculateBounds2([...getBoundsCorners(elementBounds), ...regionPoints]);
  const size = getLongestSide(bounds);
  return {
    viewId: view.id,
    bounds: expandBounds2(bounds, Math.max(MINIMUM_MARGIN_MM, size * MARGIN_RATIO)),
  };
}
