import type { AnnotationStyle } from '#features/model/domain';
import {
  createDisplayGroup,
  createPolyline,
  PAINT_ORDER,
  type DisplayList,
} from '#shared/domain/display-list';
import { getBoundsCorners, mergeBounds2 } from '#shared/domain/geometry';
import type { AnnotationFigure } from '../AnnotationDefinition';
import { drawChain } from '../dimension/drawChain';
import type { Station } from '../dimension/layOutChain';
import { drawRegionFill } from '../detail/drawRegionFill';
import { getStyleStroke } from '../graphics/strokes';
import { drawSpotSymbol } from '../spot/drawSpotSymbol';
import { createFramedLabel } from '../tag/createFramedLabel';
import { drawText } from '../text/drawText';

const SCALE = 100;

/** All samples cover at least this area, so that their sizes can be compared. */
const BOUNDS = { minX: -800, minY: -450, maxX: 800, maxY: 450 };

/** Returns a small example of an annotation in `style`. */
export function drawStyleSample(style: AnnotationStyle): DisplayList {
  const { fill, lines, labels, marks = [] } = drawSampleFigure(style);
  const primitives = [
    ...(fill?.primitives ?? []),
    ...lines,
    ...labels.flatMap(label => label.primitives),
    ...marks,
  ];
  const group = createDisplayGroup(PAINT_ORDER.annotation, primitives, SCALE);
  return { scale: SCALE, bounds: mergeBounds2(BOUNDS, group.bounds), groups: [group] };
}

function createStation(x: number): Station {
  const source = { x, y: -600 };
  return {
    distance: x,
    point: { x, y: 0 },
    reference: { elementId: '', feature: '', kind: 'end', curve: { start: source, end: source } },
  };
}

function drawSampleFigure(style: AnnotationStyle): AnnotationFigure {
  const paper = { style, scale: SCALE };
  const origin = { x: 0, y: 0 };
  switch (style.kind) {
    case 'dimension':
      return drawChain(
        { origin, direction: { x: 1, y: 0 }, stations: [-600, 600].map(createStation) },
        String,
        paper,
      );
    case 'tag':
      return {
        lines: [],
        labels: [createFramedLabel({ text: '12', position: origin }, 'hexagon', paper)],
      };
    case 'text':
      return drawText(
        {
          text: 'Aa',
          geometry: [
            { x: 0, y: 300 },
            { x: -700, y: -350 },
          ],
          rotation: 0,
          alignment: 'left',
        },
        paper,
      );
    case 'spotElevation':
      return drawSpotSymbol(
        { point: { x: -500, y: -150 }, labelOffset: origin, text: '+300', isInPlan: false },
        paper,
      );
    case 'detailLine':
      return {
        lines: [
          createPolyline(
            [BOUNDS.minX, BOUNDS.maxX].map(x => ({ x, y: 0 })),
            getStyleStroke(style),
          ),
        ],
        labels: [],
      };
    case 'filledRegion':
      return drawRegionFill([[getBoundsCorners(BOUNDS)]], paper);
  }
}
