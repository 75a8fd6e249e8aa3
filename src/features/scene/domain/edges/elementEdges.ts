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
    part => outlinesByPart.get(part) ?? createOutline(part),
  );
}

function createOutline(part: ElementSolid): SolidOutline {
  return {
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
  const [id, neighbourId] = pairKey.split(PAIR_KEY_SEPARATOR);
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
  return model
    .derive(listNeighbours, id)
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
export function listUnitedEdgePoints(parts: readonly ElementSolid[]): Point3[] {
  const outlines = parts.map(createOutline);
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

/** Returns the elements whose seams `change` may have changed, also through a neighbour. */
export function listChangedSeamIds(change: ModelChange): Id[] {
  return change
    .getInvalidatedKeys(findPairContacts)
    .map(pairKey => pairKey.split(PAIR_KEY_SEPARATOR)[0])
    .concat(change.getInvalidatedKeys(listNeighbours));
}
