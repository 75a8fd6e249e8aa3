import isEqual from 'fast-deep-equal';
import { getElement, getLevelElevation } from '#features/model/domain';
import type { Id, ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  findArc,
  getDirection2,
  getDistance2,
  hasBoundsOverlap2,
  isBoundsInside2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Bounds2, Circle, Point2, Region, Vector2 } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import { listGridPoints } from '../curtainWall/getCurtainGrid';
import { getColumnLayout } from '../structure/column/getColumnLayout';
import { getWallFootprint } from '../wall';
import { getLongestJoinReach, getWallShape } from '../wall/joins';

/** A wall bounds the spaces of a level if any part of it is this close above the level. */
const BOUNDING_HEIGHT_MM = 1200;

/** Lets one search of the model answer the nearby searches of the following trace steps. */
const SEARCH_MARGIN_MM = 300;

const BOUNDING_CATEGORIES = ['wall', 'curtainWall', 'roomSeparator'] as const;

/** A straight piece of a boundary. The free space is on its left. */
export interface BoundaryEdge {
  readonly boundary: Boundary;
  readonly start: Point2;
  readonly end: Point2;
  readonly direction: Vector2;
  readonly length: number;
}

/** The outline of a wall or column, or both sides of a room separator or curtain wall. */
export interface Boundary {
  readonly id: Id;
  readonly bounds: Bounds2;
  readonly edges: readonly BoundaryEdge[];
  /** The area that a wall occupies. */
  readonly regions: readonly Region[];
  /** The circles that curved edges are chords of. */
  readonly circles: readonly Circle[];
}

/** Returns the boundaries whose bounds overlap or touch `bounds`. */
export type BoundarySearch = (bounds: Bounds2) => Boundary[];

/** The search remembers its results, so it is valid only until the model changes. */
export function createBoundarySearch(
  model: ModelReader,
  levelId: Id,
  hasColumns: boolean,
): BoundarySearch {
  const listCandidates = createCandidateSearch(model, levelId, hasColumns);
  const results: { area: Bounds2; candidates: Boundary[] }[] = [];
  return bounds => {
    let result = results.find(({ area }) => isBoundsInside2(bounds, area));
    if (!result) {
      const area = expandBounds2(bounds, SEARCH_MARGIN_MM);
      result = { area, candidates: listCandidates(area) };
      results.push(result);
    }
    return result.candidates.filter(boundary => hasBoundsOverlap2(boundary.bounds, bounds));
  };
}

function createCandidateSearch(
  model: ModelReader,
  levelId: Id,
  hasColumns: boolean,
): (bounds: Bounds2) => Boundary[] {
  const elevation = getLevelElevation(model, levelId);
  const joinReach = getLongestJoinReach(model);
  return bounds =>
    model
      .searchElements(
        extrudeBounds(
          expandBounds2(bounds, joinReach),
          elevation + JOIN_TOLERANCE_MM,
          elevation + BOUNDING_HEIGHT_MM,
        ),
        hasColumns ? [...BOUNDING_CATEGORIES, 'column'] : BOUNDING_CATEGORIES,
      )
      .filter(element =>
        element.category === 'roomSeparator' ? element.levelId === levelId : element.isRoomBounding,
      )
      .map(element => {
        if (element.category === 'column') {
          return model.derive(buildColumnBoundary, element.id);
        }
        if (element.category === 'curtainWall') {
          return model.derive(buildCurtainBoundary, element.id);
        }
        if (element.category === 'roomSeparator') {
          return model.derive(buildSeparatorBoundary, element.id);
        }
        return model.derive(buildWallBoundary, element.id);
      });
}

/** An edit near the end of a corridor wall must not look like a change to every room along it. */
function buildWallBoundary(model: ModelReader, id: Id, previousBoundary?: Boundary): Boundary {
  const { curve, leftOffset, rightOffset } = getWallShape(model, id).layout;
  const circles = [leftOffset, rightOffset].flatMap(
    offset => findArc(offsetCurve(curve, offset)) ?? [],
  );
  const regions = getWallFootprint(model, id);
  return previousBoundary &&
    isEqual([previousBoundary.regions, previousBoundary.circles], [regions, circles])
    ? previousBoundary
    : createWallBoundary(id, regions, circles);
}

function createWallBoundary(id: Id, regions: readonly Region[], circles: Circle[]): Boundary {
  const polylines = regions.flat().map(ring => ring.concat(ring[0]).reverse());
  return createBoundary({ id, regions, circles }, polylines);
}

function buildColumnBoundary(model: ModelReader, id: Id): Boundary {
  const column = getElement(model, 'column', id);
  const { profile, outline } = getColumnLayout(column, model);
  return createWallBoundary(
    id,
    [[outline]],
    profile.isRound ? [{ centre: column.point, radius: profile.width / 2 }] : [],
  );
}

/** A room reaches between the mullions to the plane of the panels. */
function buildCurtainBoundary(model: ModelReader, id: Id): Boundary {
  const points = listGridPoints(getElement(model, 'curtainWall', id), model);
  return createBoundary({ id, regions: [], circles: [] }, [points, points.slice().reverse()]);
}

function buildSeparatorBoundary(model: ModelReader, id: Id): Boundary {
  const curve = getBaseLineCurve(getElement(model, 'roomSeparator', id));
  const arc = findArc(curve);
  const points = tessellateCurve(curve);
  return createBoundary({ id, regions: [], circles: arc ? [arc] : [] }, [
    points,
    points.slice().reverse(),
  ]);
}

function createBoundary(
  { id, regions, circles }: Pick<Boundary, 'id' | 'regions' | 'circles'>,
  polylines: readonly Point2[][],
): Boundary {
  const edges: BoundaryEdge[] = [];
  const boundary = { id, regions, circles, edges, bounds: calculateBounds2(polylines.flat()) };
  for (const points of polylines) {
    points.slice(1).forEach((end, index) => {
      const start = points[index];
      const direction = getDirection2(start, end);
      edges.push({ boundary, start, end, direction, length: getDistance2(start, end) });
    });
  }
  return boundary;
}
