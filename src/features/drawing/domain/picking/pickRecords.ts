import type { Id } from '#features/model/domain';
import { isPlanView, type ViewGraphic } from '#features/views/domain';
import { getTextCorners, PAINT_ORDER } from '#shared/domain/display-list';
import { getSegmentDistance, isPointInRegion, isPointInRing } from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { getSearchBounds } from '../elements/getSearchBounds';
import { isCutFace } from '../projection/ViewFace';
import { getVisibleRegions, type VisibleFace } from '../visibility/VisibleFace';
import { findNearbyElements, getBoundsAround, probeVisibleFaces } from './ElementSource';
import type { ElementSource, NearbyElement } from './ElementSource';
import { getSymbolOutline } from './getRecordOutline';
import { getPolylineDistance, isPointInOutline } from './outlineQueries';

const MINIMUM_PROBE_RADIUS_MM = 10 * DRAWING_TOLERANCE_MM;

/** Cuts, symbols and datums are narrow targets, so they come before the areas around them. */
const TARGET_RANKS = { narrow: 0, filledRegion: 1, surface: 2 };

/** Ranks a room after the furniture and stairs in it, but before a floor of its own size. */
const ROOM_SIZE_RATIO = 0.9;

interface Hit {
  readonly recordId: Id;
  readonly target: keyof typeof TARGET_RANKS;
  readonly distance: number;
  /** Of two hits at the same distance, the smaller record is the harder one to reach. */
  readonly size: number;
}

/** See `ViewContext.pickRecords`. */
export function pickRecords(
  source: ElementSource,
  graphics: readonly ViewGraphic[],
  point: Point2,
  toleranceMm: number,
): Id[] {
  const bounds = getBoundsAround(point, Math.max(toleranceMm, MINIMUM_PROBE_RADIUS_MM));
  const hits = [
    ...probeVisibleFaces(source, bounds).map(face => getFaceHit(source, face, point)),
    ...findNearbyElements(source, bounds).flatMap(element =>
      [findSymbolHit(source, element, point), findRegionHit(element, point)].filter(
        hit => hit !== undefined,
      ),
    ),
    ...listRoomHits(source, point),
    ...graphics.map(graphic => getGraphicHit(graphic, point)),
  ]
    .filter(hit => hit.distance <= toleranceMm)
    .sort(compareHits);
  return Array.from(new Set(hits.map(hit => hit.recordId)));
}

function compareHits(a: Hit, b: Hit): number {
  return (
    TARGET_RANKS[a.target] - TARGET_RANKS[b.target] || a.distance - b.distance || a.size - b.size
  );
}

function getFaceHit(source: ElementSource, visibleFace: VisibleFace, point: Point2): Hit {
  const { face, borders } = visibleFace;
  const recordId = face.owner.elementId;
  const isInside = getVisibleRegions(visibleFace).some(region => isPointInRegion(point, region));
  return {
    recordId,
    target: isCutFace(face) ? 'narrow' : 'surface',
    distance: isInside
      ? 0
      : Math.min(...borders.map(({ start, end }) => getSegmentDistance(point, start, end))),
    size: getHalfPerimeter(source.getViewElement(recordId).body?.bounds ?? face.bounds),
  };
}

function findSymbolHit(
  source: ElementSource,
  { element, symbol }: NearbyElement,
  point: Point2,
): Hit | undefined {
  if (!symbol) {
    return undefined;
  }
  const outline = getSymbolOutline(symbol);
  const isInWall = 'hostWallId' in element;
  const isOnLabel = symbol.primitives.some(
    primitive =>
      primitive.kind === 'text' &&
      isPointInRing(point, getTextCorners(primitive, source.setup.view.scale)),
  );
  const isInside = isOnLabel || (isInWall && isPointInOutline(point, outline));
  return {
    recordId: element.id,
    target: 'narrow',
    distance: isInside ? 0 : getPolylineDistance(point, outline.polylines),
    size: getHalfPerimeter(symbol.bounds),
  };
}

/** The area within an outline, such as that of an overhead beam, ranks as a surface. */
function findRegionHit({ element, symbol }: NearbyElement, point: Point2): Hit | undefined {
  return symbol?.regions.some(region => isPointInRegion(point, region))
    ? {
        recordId: element.id,
        target: 'surface',
        distance: 0,
        size: getHalfPerimeter(symbol.bounds),
      }
    : undefined;
}

/** A room is indexed by its label and not by its area, so all the rooms of the level are tested. */
function listRoomHits(source: ElementSource, point: Point2): Hit[] {
  const { model, setup } = source;
  const rooms = isPlanView(setup.view)
    ? model.searchAllScopes(getSearchBounds(setup, setup.projection.cropBounds), ['room'])
    : [];
  return rooms.flatMap(element => {
    const hit = findRegionHit({ ...source.getViewElement(element.id), element }, point);
    return hit ? { ...hit, size: hit.size * ROOM_SIZE_RATIO } : [];
  });
}

function getGraphicHit({ recordId, outline, paintOrder }: ViewGraphic, point: Point2): Hit {
  const distance = isPointInOutline(point, outline)
    ? 0
    : getPolylineDistance(point, outline.polylines);
  const target = paintOrder === PAINT_ORDER.filledRegion ? 'filledRegion' : 'narrow';
  const size = paintOrder === PAINT_ORDER.annotationLabel ? 0 : Number.MAX_VALUE;
  return { recordId, target, distance, size };
}

function getHalfPerimeter({ minX, minY, maxX, maxY }: Bounds2): number {
  return maxX - minX + (maxY - minY);
}
