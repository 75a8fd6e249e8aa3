import { getElementDefinition } from '#features/elements/domain';
import type { Derivation, Id, ModelReader, ObservableModel } from '#features/model/domain';
import { findAppearance, isPlanView } from '#features/views/domain';
import {
  getBoundsCentre2,
  getClosestCurvePoint,
  hasBoundsOverlap2,
  intersectBounds2,
  isPointInBounds2,
  isPointInRegion,
} from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { findNearbyElements, getBoundsAround, listBodies } from '../picking/ElementSource';
import type { ElementSource } from '../picking/ElementSource';
import type { ProjectedElement } from '../projection/projectElement';
import { getPlaneDepth } from '../projection/viewCoordinates';
import { createSnapEntry, type SnapEntry } from './SnapEntry';

const CELL_SIZE_MM = 8000;
const MAXIMUM_SEARCH_RADIUS_MM = 50_000;

/** Caches the references of a plan's elements by grid cell, since one snap makes many searches. */
export class ReferenceGrid {
  constructor(private readonly source: ElementSource) {}

  /** Returns lists that include the references that overlap `bounds`. */
  listEntries(bounds: Bounds2): SnapEntry[][] {
    const limit = getBoundsAround(getBoundsCentre2(bounds), MAXIMUM_SEARCH_RADIUS_MM);
    const { minX, minY, maxX, maxY } = intersectBounds2(bounds, limit) ?? bounds;
    const entryLists: SnapEntry[][] = [];
    for (let column = getCellIndex(minX); column <= getCellIndex(maxX); column++) {
      for (let row = getCellIndex(minY); row <= getCellIndex(maxY); row++) {
        entryLists.push(this.source.model.derive(this.deriveCell, `${column},${row}`));
      }
    }
    return entryLists;
  }

  evictCells(model: ObservableModel): void {
    model.evict(this.deriveCell);
  }

  private readonly deriveCell: Derivation<SnapEntry[]> = (_model, key) => {
    const [x, y] = key.split(',').map(index => Number(index) * CELL_SIZE_MM);
    return buildCellEntries(this.source, { x, y });
  };
}

function getCellIndex(coordinate: number): number {
  return Math.round(coordinate / CELL_SIZE_MM);
}

function buildCellEntries(source: ElementSource, centre: Point2): SnapEntry[] {
  const { view } = source.setup;
  const bounds = getBoundsAround(centre, CELL_SIZE_MM / 2);
  const elements = findNearbyElements(source, bounds);
  const bodies = listBodies(elements);
  return elements.flatMap(({ element, body }) => {
    const { model } = findAppearance(source.model, view, element) ?? source;
    const entries = model
      .derive(buildElementEntries, element.id)
      .filter(entry => hasBoundsOverlap2(entry.bounds, bounds));
    // The walls of the storey below reach into the view range, but a floor usually hides them.
    const isOnOtherLevel = isPlanView(view) && element.levelId !== view.levelId;
    const isHidden =
      isOnOtherLevel &&
      body !== undefined &&
      entries.every(({ candidate }) =>
        isCoveredAt(getClosestCurvePoint(candidate.curve, centre), body, bodies),
      );
    return isHidden ? [] : entries;
  });
}

/** An element whose references throw has none, so that the others can still be snapped to. */
function buildElementEntries(model: ModelReader, recordId: Id): SnapEntry[] {
  const element = model.getRecord('elements', recordId);
  try {
    const references = getElementDefinition(element.category).getReferences?.(element, model) ?? [];
    return references.map(({ feature, kind, curve }) =>
      createSnapEntry({ recordId, feature, kind, curve }),
    );
  } catch {
    return [];
  }
}

function isCoveredAt(
  point: Point2,
  body: ProjectedElement,
  bodies: readonly ProjectedElement[],
): boolean {
  const depth = body.bounds.nearestDepth + DRAWING_TOLERANCE_MM;
  const canCover = ({ bounds }: Pick<ProjectedElement, 'bounds'>): boolean =>
    bounds.nearestDepth <= depth && isPointInBounds2(point, bounds);
  return bodies.some(
    other =>
      other !== body &&
      canCover(other) &&
      other
        .getSolids()
        .filter(canCover)
        .flatMap(solid => solid.getProjection().faces)
        .some(
          face =>
            getPlaneDepth(face, point) <= depth &&
            isPointInBounds2(point, face.bounds) &&
            isPointInRegion(point, face.rings),
        ),
  );
}
