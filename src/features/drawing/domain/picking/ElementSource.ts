import type { Element, Id, ModelReader } from '#features/model/domain';
import {
  hasBoundsOverlap2,
  intersectBounds2,
  type Bounds2,
  type Point2,
} from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { getSearchBounds } from '../elements/getSearchBounds';
import type { ViewElement } from '../elements/ViewElement';
import type { ProjectedElement } from '../projection/projectElement';
import type { ViewSetup } from '../ViewSetup';
import { findVisibleFaces } from '../visibility/findVisibleFaces';
import type { VisibleFace } from '../visibility/VisibleFace';
import type { DrawnElements } from './DrawnElements';

/** A point that was snapped to an edge finds the faces on both of its sides. */
const PROBE_RADIUS_MM = 0.5;

/** The elements of a view as they are now, whether or not they have been drawn. */
export interface ElementSource {
  readonly model: ModelReader;
  readonly setup: ViewSetup;
  getViewElement(id: Id): ViewElement;
  /** Returns the visible faces of the tiles at `bounds`, if their drawing is up to date. */
  findDrawnFaces(bounds: Bounds2): (readonly VisibleFace[])[] | undefined;
  /** Undefined unless the view is too large to build all the elements in `bounds` at once. */
  findDrawnElements(bounds: Bounds2): DrawnElements[] | undefined;
}

export interface NearbyElement extends ViewElement {
  readonly element: Element;
}

/** Returns the elements whose body or symbol has bounds that overlap `bounds`. */
export function findNearbyElements(source: ElementSource, bounds: Bounds2): NearbyElement[] {
  const nearbyElements: NearbyElement[] = [];
  if (!hasBoundsOverlap2(bounds, source.setup.projection.cropBounds)) {
    return nearbyElements;
  }
  source.model.searchAllScopes(getSearchBounds(source.setup, bounds)).forEach(element => {
    const { body, symbol } = source.getViewElement(element.id);
    if (
      (body && hasBoundsOverlap2(body.bounds, bounds)) ||
      (symbol && hasBoundsOverlap2(symbol.bounds, bounds))
    ) {
      nearbyElements.push({ element, body, symbol });
    }
  });
  return nearbyElements;
}

/** Removes hidden surfaces at once, so `bounds` should be small. */
export function probeVisibleFaces(source: ElementSource, bounds: Bounds2): VisibleFace[] {
  const area = intersectBounds2(bounds, source.setup.projection.cropBounds);
  return area
    ? completeJob(findVisibleFaces(listBodies(findNearbyElements(source, area)), area))
    : [];
}

export function probeFacesAtPoint(source: ElementSource, point: Point2): VisibleFace[] {
  return probeVisibleFaces(source, getBoundsAround(point, PROBE_RADIUS_MM));
}

export function listBodies(elements: readonly ViewElement[]): ProjectedElement[] {
  return elements.map(({ body }) => body).filter(body => body !== undefined);
}

export function getBoundsAround({ x, y }: Point2, radius: number): Bounds2 {
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}
