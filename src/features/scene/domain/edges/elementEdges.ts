import {
  getElementGeometry,
  getEmbeddingHostId,
  type ElementSolid,
} from '#features/elements/domain';
import type { Element, Id, ModelChange, ModelReader, View } from '#features/model/domain';
import { findAppearance, isElementVisible } from '#features/views/domain';
import { groupBy } from '#shared/domain/collections';
import { expandBounds3, type Point3 } from '#shared/domain/geometry';
import { canBuildGeometry } from '../canBuildGeometry';
import { EDGE_TOLERANCE_MM } from './findEdgeOverlaps';
import type { EdgeOverlap, SolidOutline } from './findEdgeOverlaps';
import { findSolidContacts, type SolidContact } from './findSolidContacts';
import { listSharpEdges } from './listSharpEdges';
import { removeSeams } from './removeSeams';

const PAIR_KEY_SEPARATOR = '\n';

/** An element, and a neighbour that can turn its edges into seams. */
export interface ElementPair {
  readonly id: Id;
  readonly neighbourId: Id;
}

function parsePairKey(pairKey: string): ElementPair {
  const [id, neighbourId] = pairKey.split(PAIR_KEY_SEPARATOR);
  return { id, neighbourId };
}

function buildOutlines(
  model: ModelReader,
  id: Id,
  previousOutlines: SolidOutline[] = [],
): SolidOutline[] {
  // Edges would cover a thin bar entirely, and comparing hundreds of bars in pairs is slow.
  if (getEmbeddingHostId(model.getRecord('elements', id)) || !canBuildGeometry(model, id)) {
    return [];
  }
  const outlinesByPart = new Map(previousOutlines.map(outline => [outline.part, outline]));
  return getElementGeometry(model, id).solids.map(
    part => outlinesByPart.get(part) ?? createOutline(id, part),
  );
}

function createOutline(elementId: Id, part: ElementSolid): SolidOutline {
  return {
    elementId,
    part,
    bounds: expandBounds3(part.solid.bounds, EDGE_TOLERANCE_MM),
    edges: listSharpEdges(part.solid),
  };
}

/** Cached by pair, so that an edit compares only the pairs that include a changed element. */
function findPairContacts(
  model: ModelReader,
  pairKey: string,
  previousContacts: SolidContact[] = [],
): SolidContact[] {
  const { id, neighbourId } = parsePairKey(pairKey);
  return findSolidContacts(
    model.derive(buildOutlines, id),
    model.derive(buildOutlines, neighbourId),
    previousContacts,
  );
}

/**
 * Includes the element itself, whose solids can touch each other. Other categories are left out,
 * or each wall edit would compare a floor with every wall that stands on it.
 */
function listNeighbours(model: ModelReader, id: Id): Element[] {
  const { category } = model.getRecord('elements', id);
  const bounds = expandBounds3(getElementGeometry(model, id).bounds, EDGE_TOLERANCE_MM);
  return model.searchElements(bounds, [category]);
}

/** Caches the element's solids and outlines, if `view` shows it. */
export function prepareOutlines(model: ModelReader, view: View, id: Id): void {
  const element = model.findRecord('elements', id);
  if (element) {
    findAppearance(model, view, element)?.model.derive(buildOutlines, id);
  }
}

/** Returns where the element's edges coincide with those of solids that `view` shows. */
export function listVisibleOverlaps(model: ModelReader, view: View, id: Id): EdgeOverlap[] {
  return listOverlaps(model, view, id, model.derive(listNeighbours, id));
}

/** Returns the part of `listVisibleOverlaps` that is due to one neighbour. */
export function listPairOverlaps(
  model: ModelReader,
  view: View,
  { id, neighbourId }: ElementPair,
): EdgeOverlap[] {
  const neighbours = model.derive(listNeighbours, id).filter(other => other.id === neighbourId);
  return listOverlaps(model, view, id, neighbours);
}

function listOverlaps(
  model: ModelReader,
  view: View,
  id: Id,
  neighbours: readonly Element[],
): EdgeOverlap[] {
  return neighbours
    .filter(neighbour => isElementVisible(model, view, neighbour))
    .flatMap(neighbour => model.derive(findPairContacts, id + PAIR_KEY_SEPARATOR + neighbour.id))
    .flatMap(contact => contact.overlaps);
}

/** Returns the end points, in pairs, of the element's sharp edges without its seams. */
export function listDrawnEdgePoints(
  model: ModelReader,
  id: Id,
  visibleOverlaps: readonly EdgeOverlap[],
): Point3[] {
  return listEdgePoints(model.derive(buildOutlines, id), visibleOverlaps);
}

/** Like `listDrawnEdgePoints`, for solids that are compared only with each other. */
export function listUnitedEdgePoints(id: Id, parts: readonly ElementSolid[]): Point3[] {
  const outlines = parts.map(part => createOutline(id, part));
  return listEdgePoints(
    outlines,
    findSolidContacts(outlines, outlines, []).flatMap(contact => contact.overlaps),
  );
}

function listEdgePoints(
  outlines: readonly SolidOutline[],
  visibleOverlaps: readonly EdgeOverlap[],
): Point3[] {
  const overlapsByEdge = groupBy(visibleOverlaps, ({ edge }) => edge);
  const points: Point3[] = [];
  for (const { edges } of outlines) {
    edges.forEach(edge => {
      const overlaps = overlapsByEdge.get(edge);
      if (overlaps) {
        points.push(...removeSeams(edge, overlaps));
      } else {
        points.push(edge.start, edge.end);
      }
    });
  }
  return points;
}

/** Returns the elements that may have gained or lost a neighbour. */
export function listIdsWithChangedNeighbours(change: ModelChange): Id[] {
  return change.getInvalidatedKeys(listNeighbours);
}

/** Returns the pairs whose seams `change` may have changed. */
export function listChangedPairs(change: ModelChange): ElementPair[] {
  return change.getInvalidatedKeys(findPairContacts).map(parsePairKey);
}
