import type { ElementGeometry, ElementSolid } from '#features/elements/domain';
import { groupBy } from '#shared/domain/collections';
import { createPolygon, type PathPrimitive } from '#shared/domain/display-list';
import type { Point2, Ring } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { ViewSetup } from '../../ViewSetup';
import { traceOutline } from '../../visibility/traceOutline';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { clipRings } from '../../graphics/clipRings';
import { drawMaterialFills } from './drawMaterialFills';

/** A material of higher opacity hides what is behind it and casts shadows. */
const MAXIMUM_GLASS_OPACITY = 0.9;

/** The sky, mirrored in front of a dark room. */
const REFLECTION_COLOUR = '#5F86A8';

const HIGHLIGHT_FILL = { colour: '#FFFFFF', opacity: 0.16 } as const;
const MINIMUM_HIGHLIGHT_SIZE_MM = 150;

/** The range of a pane's diagonal, from its top left corner, that the highlight crosses. */
const HIGHLIGHT_RANGE = { start: 0.2, end: 0.48 };

export function isGlass({ materialId }: ElementSolid, { materials }: ViewSetup): boolean {
  return (materials.get(materialId)?.opacity ?? 1) <= MAXIMUM_GLASS_OPACITY;
}

/**
 * By convention, the glass of an elevation mirrors the sky and hides the rooms. The glass of a
 * railing encloses no room, so it stays clear.
 */
export function hasClearGlass({ solids }: ElementGeometry, { view }: ViewSetup): boolean {
  return view.kind !== 'elevation' || solids.some(part => part.isFreestanding);
}

/** Returns `geometry` itself if it has no clear glass. */
export function removeClearGlass(geometry: ElementGeometry, setup: ViewSetup): ElementGeometry {
  const solids = hasClearGlass(geometry, setup)
    ? geometry.solids.filter(part => !isGlass(part, setup))
    : geometry.solids;
  return solids.length === geometry.solids.length ? geometry : { solids, bounds: geometry.bounds };
}

/** Returns the fills that are painted over whatever shows through `panes`. */
export function* drawGlass(panes: readonly VisibleFace[], setup: ViewSetup): Job<PathPrimitive[]> {
  const paths: PathPrimitive[] = [];
  for (const [materialId, members] of groupBy(panes, ({ face }) => face.owner.part.materialId)) {
    const opacity = setup.materials.get(materialId)?.opacity;
    for (const { contours, fill } of yield* drawMaterialFills(members, setup)) {
      paths.push(createPolygon(contours, { fill: fill && { ...fill, opacity } }));
    }
  }
  const highlights: Ring[] = [];
  yield* runInBatches(panes, pane => highlights.push(...traceHighlight(pane)));
  return [...paths, createPolygon(highlights, { fill: HIGHLIGHT_FILL })];
}

export function drawReflection(panes: readonly VisibleFace[]): PathPrimitive {
  return createPolygon(traceOutline(panes), { fill: { colour: REFLECTION_COLOUR } });
}

function traceHighlight(pane: VisibleFace): Ring[] {
  const { minX, minY, maxX, maxY } = pane.face.bounds;
  if (
    Math.min(maxX - minX, maxY - minY) < MINIMUM_HIGHLIGHT_SIZE_MM ||
    pane.face.source?.isCurved
  ) {
    return [];
  }
  const length = maxX - minX + (maxY - minY);
  const getDistance = ({ x, y }: Point2): number => x - minX + (maxY - y);
  return clipRings(
    clipRings(traceOutline([pane]), point => HIGHLIGHT_RANGE.start * length - getDistance(point)),
    point => getDistance(point) - HIGHLIGHT_RANGE.end * length,
  );
}
