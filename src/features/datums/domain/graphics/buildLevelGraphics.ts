import type { Level } from '#features/model/domain';
import {
  DATUM_OVERHANG,
  formatElevation,
  type ViewGraphic,
  type ViewGraphicContext,
} from '#features/views/domain';
import {
  createPolygon,
  createPolyline,
  getLineWidth,
  TEXT_SIZES,
} from '#shared/domain/display-list';
import type { Primitive, TextContext } from '#shared/domain/display-list';
import { getBoundsCorners } from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import { layOutText } from '#shared/domain/text';
import { createLineGraphic, getAxisStroke } from './createLineGraphic';

/** In paper mm. */
const TRIANGLE_WIDTH = 3;
const TRIANGLE_HEIGHT = 2.6;
const HEAD_HEIGHT = 3.4;
const TEXT_GAP = 1.5;
const BASELINE_OFFSET = 0.8;

const LEVELS_PER_STEP = 10;

interface LevelHead {
  readonly primitives: readonly Primitive[];
  readonly bounds: Bounds2;
}

/** Returns the level lines across `extent`. A head moves right where it would cover a higher one. */
export function* buildLevelGraphics(
  levels: readonly Level[],
  { view: { scale }, text }: ViewGraphicContext,
  extent: Bounds2,
): Job<ViewGraphic[]> {
  const overhang = DATUM_OVERHANG * scale;
  const graphics: ViewGraphic[] = [];
  let nearHeads: Bounds2[] = [];

  function addLevel(level: Level): void {
    const y = level.elevation;
    nearHeads = nearHeads.filter(({ minY }) => minY < y + HEAD_HEIGHT * scale);
    const occupiedXs = nearHeads.map(({ maxX }) => maxX + TEXT_GAP * scale);
    const end = { x: Math.max(extent.maxX + overhang, ...occupiedXs), y };
    const head = createLevelHead(level, end, scale, text);
    nearHeads.push(head.bounds);
    graphics.push(
      createLineGraphic({
        recordId: level.id,
        line: { start: { x: extent.minX - overhang, y }, end },
        stroke: getAxisStroke(scale),
        headPrimitives: head.primitives,
        headRegions: [[getBoundsCorners(head.bounds)]],
      }),
    );
  }

  const shownLevels = levels.filter(
    ({ elevation }) => extent.minY <= elevation && elevation <= extent.maxY,
  );
  yield* runInBatches(shownLevels.reverse(), addLevel, LEVELS_PER_STEP);
  return graphics;
}

/** A half-filled triangle, the elevation and the name, on a line that starts at `origin`. */
function createLevelHead(
  level: Level,
  origin: Point2,
  scale: number,
  text: TextContext,
): LevelHead {
  const getPoint = (x: number, y: number): Point2 => ({
    x: origin.x + x * scale,
    y: origin.y + y * scale,
  });
  const size = TEXT_SIZES.normal;
  const elevationText = formatElevation(level.elevation, text);
  const elevationX = TRIANGLE_WIDTH + TEXT_GAP;
  const nameX = elevationX + text.measureText(elevationText, 'Inter-SemiBold') * size + TEXT_GAP;
  const width = nameX + text.measureText(level.name, 'Inter-Regular') * size;
  const stroke = { colour: 'ink', width: getLineWidth('fine', scale) } as const;
  const tip = getPoint(TRIANGLE_WIDTH / 2, 0);
  const [left, middle, right] = [0, 0.5, 1].map(ratio =>
    getPoint(ratio * TRIANGLE_WIDTH, TRIANGLE_HEIGHT),
  );
  const corner = getPoint(width, HEAD_HEIGHT);
  return {
    primitives: [
      createPolyline([origin, getPoint(width, 0)], stroke),
      createPolygon([[tip, right, left]], { stroke }),
      createPolygon([[tip, middle, left]], { fill: { colour: 'ink' } }),
      ...layOutText({
        text: elevationText,
        position: getPoint(elevationX, BASELINE_OFFSET),
        size,
        scale,
        weight: 'semiBold',
      }),
      ...layOutText({ text: level.name, position: getPoint(nameX, BASELINE_OFFSET), size, scale }),
    ],
    bounds: { minX: origin.x, minY: origin.y, maxX: corner.x, maxY: corner.y },
  };
}
