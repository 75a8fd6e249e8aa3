import {
  createCircle,
  createDisplayGroup,
  createDisplayList,
  createPolygon,
  createPolyline,
  DASH_PATTERNS,
  PAINT_ORDER,
} from '#shared/domain/display-list';
import type { DisplayList, Primitive, Stroke, TextContext } from '#shared/domain/display-list';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { excludeItems, listFaces, listItemPoints, type ScanPlan } from '../plan/ScanPlan';
import { joinWalls } from '../walls/joinWalls';
import { listScannedWalls } from '../walls/listScannedWalls';
import { drawScanItems } from './drawScanItems';
import { drawScanLabels } from './drawScanLabels';

/** In screen points. A face has no thickness, so it is drawn as a bold line. */
const FACE_WIDTH = 5;
const OPEN_END_RADIUS = 5;

/** A picture shows a paper mm at no less than this size. */
const POINTS_PER_PAPER_MM = 2.5;
const PICTURE_LINE_WIDTH = 1 / POINTS_PER_PAPER_MM;

const EXCLUDED_STROKE: Stroke = {
  colour: 'muted',
  width: PICTURE_LINE_WIDTH,
  dashes: DASH_PATTERNS.dashed,
  opacity: 0.6,
};

function drawFaces(plan: ScanPlan, mmPerPoint: number): Primitive[] {
  return drawScanItems(plan, listFaces(plan), {
    wallColour: 'ink',
    wallThickness: FACE_WIDTH * mmPerPoint,
    lineWidth: PICTURE_LINE_WIDTH,
  });
}

/** Draws a capture in progress, and marks where its outline is still open. */
export function drawLiveOutline(
  plan: ScanPlan,
  openEnds: readonly Point2[],
  mmPerPoint: number,
): Primitive[] {
  const markers = openEnds.map(end =>
    createCircle(end, OPEN_END_RADIUS * mmPerPoint, { fill: { colour: 'snap' } }),
  );
  return [...drawFaces(plan, mmPerPoint), ...markers];
}

/** Draws the items as they were measured, with labels. Excluded items are dashed. */
export function drawDetectedItems(
  plan: ScanPlan,
  excludedIds: readonly string[],
  text: TextContext,
  mmPerPoint: number,
): Primitive[] {
  const excludedOutlines = plan.items
    .filter(item => excludedIds.includes(item.id))
    .map(item =>
      item.type === 'floor' || item.type === 'furniture'
        ? createPolygon([listItemPoints(item)], { stroke: EXCLUDED_STROKE })
        : createPolyline(listItemPoints(item), EXCLUDED_STROKE),
    );
  return [
    ...excludedOutlines,
    ...drawFaces(excludeItems(plan, excludedIds), mmPerPoint),
    ...drawScanLabels(plan, { text, mmPerPoint, wallThickness: FACE_WIDTH * mmPerPoint }),
  ];
}

/** Draws the items with the merged, joined and thickened walls that placing them will create. */
export function drawBuiltItems(plan: ScanPlan, wallThickness: number): Primitive[] {
  const style = { wallColour: 'ink', wallThickness, lineWidth: PICTURE_LINE_WIDTH } as const;
  return drawScanItems(plan, joinWalls(listScannedWalls(plan)), style);
}

/** Text sizes of `primitives` are in screen points when `bounds` show at `mmPerPoint`. */
export function createScanPicture(
  primitives: readonly Primitive[],
  bounds: Bounds2,
  mmPerPoint: number,
): DisplayList {
  const group = createDisplayGroup(PAINT_ORDER.symbol, primitives, mmPerPoint);
  return { ...createDisplayList([group], mmPerPoint), bounds };
}
