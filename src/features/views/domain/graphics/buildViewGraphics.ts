import type { View } from '#features/model/domain';
import {
  createPolyline,
  DASH_PATTERNS,
  getLineWidth,
  PAINT_ORDER,
} from '#shared/domain/display-list';
import { getBoundsCorners, type Point2 } from '#shared/domain/geometry';
import { clipPolyline } from '#shared/domain/patterns';
import { buildCameraMarkers } from '../camera/buildCameraMarkers';
import { isPlanView, isSectionView } from '../viewQueries';
import { buildMarkerGraphics } from './buildMarkerGraphics';
import type { ViewGraphic, ViewGraphicContext } from './ViewGraphic';

/** One ISO 128 step wider than a cut line. */
const GROUND_LINE_WIDTH_FACTOR = 1.4;

/** Returns the view's own crop box and ground line, and in a plan the markers of other views. */
export function buildViewGraphics({
  model,
  view,
  isPrinted = false,
}: ViewGraphicContext): ViewGraphic[] {
  const markers = [
    ...(isPlanView(view) ? buildMarkerGraphics(view, model) : []),
    ...(view.kind === 'plan' && !isPrinted ? buildCameraMarkers(view, model) : []),
  ];
  const ownGraphic = buildOwnGraphic(view, isPrinted);
  return ownGraphic.primitives.length > 0 ? [...markers, ownGraphic] : markers;
}

function buildOwnGraphic(view: View, isPrinted: boolean): ViewGraphic {
  const corners = view.cropBox && getBoundsCorners(view.cropBox);
  const cropLines = corners && !isPrinted ? [[...corners, corners[0]]] : [];
  const groundLines = clipGroundLine(view);
  const cropStroke = {
    colour: 'muted',
    width: getLineWidth('fine', view.scale),
    dashes: DASH_PATTERNS.dashed,
  } as const;
  const groundStroke = {
    colour: 'ink',
    width: GROUND_LINE_WIDTH_FACTOR * getLineWidth('cut', view.scale),
  } as const;
  return {
    recordId: view.id,
    // Cut walls and floors cover the ground line.
    paintOrder: PAINT_ORDER.visibleLine,
    primitives: [
      ...cropLines.map(points => createPolyline(points, cropStroke)),
      ...groundLines.map(points => createPolyline(points, groundStroke)),
    ],
    outline: { regions: [], polylines: [...cropLines, ...groundLines] },
    snapCandidates: [],
  };
}

function clipGroundLine(view: View): Point2[][] {
  if (!isSectionView(view) || view.groundLine.length < 2) {
    return [];
  }
  return view.cropBox
    ? clipPolyline(view.groundLine, [getBoundsCorners(view.cropBox)])
    : [view.groundLine];
}
