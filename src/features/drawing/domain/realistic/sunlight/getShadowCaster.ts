import { getElementDefinition, type ElementGeometry } from '#features/elements/domain';
import type { Element, View } from '#features/model/domain';
import { isCameraView, isPlanView, type Appearance } from '#features/views/domain';
import { dot3, scale3, type Plane } from '#shared/domain/geometry';
import type { ViewSetup } from '../../ViewSetup';
import { clipGeometry } from '../clipGeometry';
import { getShownGeometry } from '../getShownGeometry';
import { removeClearGlass } from '../surfaces/glass';

/** Keeps a floor whose top is at the end of the view range. */
const RANGE_CLEARANCE_MM = 2;

/** Tells whether elements outside the picture of `view` can cast shadows into it. */
export function hasOffscreenShadowCasters(view: View): boolean {
  return view.style === 'realistic' && !isPlanView(view);
}

/**
 * Returns the solids with which `element` blocks the sun. What the view cuts away casts no shadow.
 * `shownGeometry` is that of the element's body in the view, if it has one.
 */
export function getShadowCaster(
  appearance: Appearance,
  setup: ViewSetup,
  element: Element,
  shownGeometry: ElementGeometry | undefined,
): ElementGeometry | undefined {
  const geometry = shownGeometry ?? findOffscreenGeometry(appearance, setup, element);
  if (!geometry) {
    return undefined;
  }
  const caster = listCutPlanes(setup).reduce(clipGeometry, removeClearGlass(geometry, setup));
  return caster.solids.length > 0 ? caster : undefined;
}

function findOffscreenGeometry(
  appearance: Appearance,
  setup: ViewSetup,
  element: Element,
): ElementGeometry | undefined {
  return hasOffscreenShadowCasters(setup.view) &&
    !getElementDefinition(element.category).isEmbeddedInHost
    ? getShownGeometry(appearance, setup, element)
    : undefined;
}

function listCutPlanes({ view, projection: { frame, farDistance } }: ViewSetup): Plane[] {
  if (isCameraView(view)) {
    return [];
  }
  const nearPlane = { normal: frame.zAxis, distance: dot3(frame.zAxis, frame.origin) };
  if (!isPlanView(view)) {
    return [nearPlane];
  }
  const distance = farDistance + RANGE_CLEARANCE_MM - nearPlane.distance;
  return [nearPlane, { normal: scale3(frame.zAxis, -1), distance }];
}
