import {
  createElementGeometry,
  getElementDefinition,
  getElementGeometry,
  getRepresentedCategory,
} from '#features/elements/domain';
import type { ElementGeometry, ElementSolid, GraphicOverride } from '#features/elements/domain';
import { getPhaseStatus, isOptionInScope } from '#features/model/domain';
import type { Element, ModelReader, PhaseStatus, Scope, View } from '#features/model/domain';
import { findMatchingFilter } from '../filter/filterMatching';
import { createOverride, overrideSolids } from './graphicOverrides';
import { PHASE_FILTER_STYLES } from './phaseFilters';

type Style = GraphicOverride['style'];

/** How a view shows one element. */
export interface Appearance {
  /** The scope that the element's geometry, symbol and references are read from. */
  readonly model: ModelReader;
  /** Undefined for the normal graphics. */
  readonly override: GraphicOverride | undefined;
  /** Present if the view shows the parts of an altered element apart, each with its override. */
  readonly alteredSolids: readonly ElementSolid[] | undefined;
}

/**
 * Decides whether and how `view` shows `element`, from its phase, design options, filters and
 * hidden items. Whether the element is within the view's range is not tested.
 */
export function findAppearance(
  records: ModelReader,
  view: View,
  element: Element,
): Appearance | undefined {
  if (
    view.hiddenCategories.includes(getRepresentedCategory(element)) ||
    view.hiddenElementIds.includes(element.id) ||
    !isOptionInScope(records, element.designOptionId, view)
  ) {
    return undefined;
  }
  const { phaseId, designOptionIds, editedOptionId } = view;
  const status = getShownStatus(records, view, element);
  if (status === 'past' || status === 'future') {
    return undefined;
  }
  const stage = selectStage(view, element, status);
  const model = records.selectScope({ phaseId, stage, designOptionIds, editedOptionId });
  const styles = PHASE_FILTER_STYLES[view.phaseFilter];
  const alteration =
    status === 'existing' && view.phaseFilter !== 'complete'
      ? getElementDefinition(element.category).findAlteration?.(element, model, phaseId)
      : undefined;
  const style = styles[status] ?? (alteration?.added.length ? styles.new : undefined);
  const overrides = style && findMatchingFilter(model, view.filterIds, element)?.overrides;
  if (!style || overrides?.hidden) {
    return undefined;
  }
  const getOverride = (partStyle: Style): GraphicOverride | undefined =>
    createOverride(
      isElementDimmed(view, element) && partStyle !== 'demolished' ? 'dimmed' : partStyle,
      overrides?.colour ?? null,
    );
  const styleSolids = (
    solids: readonly ElementSolid[],
    partStyle?: Style,
  ): readonly ElementSolid[] => (partStyle ? overrideSolids(solids, getOverride(partStyle)) : []);
  return {
    model,
    override: getOverride(style),
    alteredSolids: alteration && [
      ...styleSolids(alteration.retained, styles.existing),
      ...styleSolids(alteration.added, styles.new),
      ...styleSolids(alteration.removed, styles.demolished),
    ],
  };
}

export function isElementVisible(model: ModelReader, view: View, element: Element): boolean {
  return findAppearance(model, view, element) !== undefined;
}

/** Returns the scope that the view's annotations measure: for a demolition plan, the old building. */
export function selectViewScope(model: ModelReader, view: View): ModelReader {
  return model.selectScope(
    view.phaseFilter === 'previousAndDemolished' ? { ...view, stage: 'start' } : view,
  );
}

/** While an option is being edited, everything outside it is dimmed and cannot be selected. */
export function isElementDimmed({ editedOptionId }: View, element: Element): boolean {
  return editedOptionId !== undefined && element.designOptionId !== editedOptionId;
}

/** Returns the solids that the view shows of the element, each with its override. */
export function getStyledGeometry(appearance: Appearance, element: Element): ElementGeometry {
  return styleGeometry(appearance, getElementGeometry(appearance.model, element.id));
}

export function styleGeometry(
  { override, alteredSolids }: Appearance,
  geometry: ElementGeometry,
): ElementGeometry {
  if (alteredSolids) {
    return createElementGeometry(alteredSolids);
  }
  return override ? { ...geometry, solids: overrideSolids(geometry.solids, override) } : geometry;
}

function isSpatial(element: Element): boolean {
  const category = getRepresentedCategory(element);
  return category === 'room' || category === 'roomSeparator';
}

/** Rooms of two phases would overlap, so a demolition plan has the old ones and others the new. */
function getShownStatus(model: ModelReader, view: View, element: Element): PhaseStatus {
  const status = getPhaseStatus(model, element, view.phaseId);
  if (status === 'demolished' && isSpatial(element)) {
    return view.phaseFilter === 'previousAndDemolished' ? 'existing' : 'past';
  }
  return status;
}

/** Returns the moment of the view's phase at which the element is shown; undefined for its end. */
function selectStage(view: View, element: Element, status: PhaseStatus): Scope['stage'] {
  if (status === 'temporary') {
    return 'temporary';
  }
  if (status === 'demolished') {
    return 'start';
  }
  if (view.phaseFilter === 'previousAndDemolished') {
    return isSpatial(element) ? 'start' : 'cleared';
  }
  return undefined;
}
