import type { PlanView, RecordReader, SectionView } from '#features/model/domain';
import {
  createPolygon,
  createPolyline,
  createPolylines,
  DASH_PATTERNS,
  getLineWidth,
  PAINT_ORDER,
  TEXT_SIZES,
} from '#shared/domain/display-list';
import type { Primitive } from '#shared/domain/display-list';
import {
  addScaled2,
  calculateBounds2,
  getCurveLength,
  getCurvePoint,
  getLeftNormal,
  hasBoundsOverlap2,
  interpolate2,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { getViewFrame } from '../getViewFrame';
import { getViewDirection } from '../sectionLine';
import { findSheetReference, type SheetReference } from '../sheetQueries';
import { isSectionView } from '../viewQueries';
import { clipToCropBox } from './clipToCropBox';
import { BUBBLE_RADIUS, createBubble, type Bubble } from './createBubble';
import { createReferenceBubble, REFERENCE_BUBBLE_RADIUS } from './createReferenceBubble';
import type { ViewGraphic } from './ViewGraphic';

/** In paper mm. */
const END_STROKE_LENGTH = 4;
const NAME_OFFSET = 6.5;

interface MarkedView extends SectionView {
  readonly reference: SheetReference | undefined;
}

/** Returns the section lines and elevation markers that `plan` shows. */
export function buildMarkerGraphics(plan: PlanView, records: RecordReader): ViewGraphic[] {
  const cutElevation = getViewFrame(plan, records).origin.z;
  return records
    .listRecords('views')
    .filter(isSectionView)
    .filter(
      ({ cropBox }) => !cropBox || (cropBox.minY <= cutElevation && cutElevation <= cropBox.maxY),
    )
    .map(view => ({ ...view, reference: findSheetReference(records, view.id) }))
    .flatMap(
      view =>
        (view.kind === 'section'
          ? buildSectionMarker(view, plan)
          : buildElevationMarker(view, plan)) ?? [],
    );
}

function buildSectionMarker(view: MarkedView, plan: PlanView): ViewGraphic | undefined {
  const { scale } = plan;
  const line = clipToCropBox({ start: view.sectionLine[0], end: view.sectionLine[1] }, plan);
  if (!line) {
    return undefined;
  }
  const length = getCurveLength(line);
  const headOffset = getHeadRadius(view) * scale;
  const strokeLength = Math.min(END_STROKE_LENGTH * scale, length / 2);
  const heads = [-headOffset, length + headOffset].map(distance =>
    createHead(view, getCurvePoint(line, distance), scale),
  );
  const points = [line.start, line.end];
  const endStrokes = [
    [line.start, getCurvePoint(line, strokeLength)],
    [line.end, getCurvePoint(line, length - strokeLength)],
  ];
  return {
    recordId: view.id,
    paintOrder: PAINT_ORDER.datum,
    primitives: [
      createPolyline(points, {
        colour: 'ink',
        width: getLineWidth('fine', scale),
        dashes: DASH_PATTERNS.centreLine,
      }),
      createPolylines(endStrokes, { colour: 'ink', width: getLineWidth('cut', scale) }),
      ...heads.flatMap(head => head.primitives),
    ],
    outline: { regions: heads.map(head => head.region), polylines: [points] },
    snapCandidates: [],
  };
}

function buildElevationMarker(
  view: MarkedView,
  { cropBox, scale }: PlanView,
): ViewGraphic | undefined {
  const centre = interpolate2(...view.sectionLine, 0.5);
  if (cropBox && !hasBoundsOverlap2(cropBox, calculateBounds2([centre]))) {
    return undefined;
  }
  const head = createHead(view, centre, scale);
  return {
    recordId: view.id,
    paintOrder: PAINT_ORDER.datum,
    primitives: [
      ...head.primitives,
      ...(view.reference || findViewNumber(view) ? [] : layOutName(view, centre, scale)),
    ],
    outline: { regions: [head.region], polylines: [] },
    snapCandidates: [],
  };
}

/** Returns the `A` of "Section A" or the `12` of "Elevation 12". */
function findViewNumber({ name }: SectionView): string | undefined {
  return /(?:^| )([A-Z\d-]{1,3})$/.exec(name)?.[1];
}

function getHeadRadius({ reference }: MarkedView): number {
  return reference ? REFERENCE_BUBBLE_RADIUS : BUBBLE_RADIUS;
}

/** A bubble inside a right-angled arrowhead that points in the direction of the view. */
function createHead(view: MarkedView, centre: Point2, scale: number): Bubble {
  const direction = getViewDirection(view.sectionLine);
  const cornerDistance = Math.SQRT2 * getHeadRadius(view) * scale;
  const arrowhead = [
    addScaled2(centre, getLeftNormal(direction), -cornerDistance),
    addScaled2(centre, direction, cornerDistance),
    addScaled2(centre, getLeftNormal(direction), cornerDistance),
  ];
  const label = findViewNumber(view) ?? Array.from(view.name)[0];
  const { primitives, region } = view.reference
    ? createReferenceBubble(view.reference, centre, scale)
    : createBubble(label, centre, scale, 'ink');
  return {
    primitives: [createPolygon([arrowhead], { fill: { colour: 'ink' } }), ...primitives],
    region,
  };
}

function layOutName({ name }: SectionView, centre: Point2, scale: number): Primitive[] {
  return layOutText({
    text: name,
    position: { x: centre.x, y: centre.y - NAME_OFFSET * scale },
    size: TEXT_SIZES.normal,
    scale,
    alignment: 'centre',
    verticalAlignment: 'top',
    colour: 'muted',
  });
}
