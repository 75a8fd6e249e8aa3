import { getLevelElevation, type Component } from '#features/model/domain';
import type { PlanSymbolContext } from '../../ElementDefinition';
import { getBaseElevation } from '../componentGeometry';
import { getComponentBuilder } from '../readComponentType';

/** Farther below the cut, a floor or roof can lie above a component, and those hide only solids. */
const MAXIMUM_SYMBOL_DEPTH_MM = 2400;

/** The first three are styles of the symbol. */
type PlanAppearance = 'opaque' | 'transparent' | 'dashed' | 'solids' | 'hidden';

export function getPlanAppearance(
  component: Component,
  { model, view, cutElevation }: PlanSymbolContext,
): PlanAppearance {
  const { group, isCeilingMounted } = getComponentBuilder(model, component.typeId);
  const base = getBaseElevation(component, model);
  const isOnLevel = component.levelId === view.levelId;
  if (group === 'imported') {
    return view.kind === 'plan' && base >= cutElevation ? 'dashed' : 'solids';
  }
  if (group === 'planting') {
    return view.kind === 'plan' ? 'transparent' : 'hidden';
  }
  if (view.kind === 'ceilingPlan') {
    return isOnLevel && base + component.height > cutElevation ? 'opaque' : 'hidden';
  }
  if (isCeilingMounted) {
    return 'hidden';
  }
  if (base >= cutElevation) {
    return 'dashed';
  }
  const isInStorey = isOnLevel || base >= getLevelElevation(model, view.levelId);
  return isInStorey && cutElevation - base <= MAXIMUM_SYMBOL_DEPTH_MM ? 'opaque' : 'solids';
}
