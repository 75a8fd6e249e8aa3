import { getWallLayout, LABEL_LINE_PITCH } from '#features/elements/domain';
import { getElement, type AnnotationOf } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  addScaled2,
  clamp,
  getCurvePoint,
  getLeftNormal,
  getLoopCurves,
  getVectorAngle,
  getDistance2,
  intersectCurves,
  isPointInBounds2,
  isPointInRing,
  projectOntoCurve,
  type Point2,
} from '#shared/domain/geometry';
import type { DrawingContext } from '../AnnotationContext';
import type { AnnotationFigure } from '../AnnotationDefinition';
import { createLabel, getReadingDirection, type Label } from '../graphics/createLabel';
import { drawLeader } from '../graphics/strokes';
import { createFramedLabel, MARK_SHAPES } from './createFramedLabel';
import { createRoomLabels } from './createRoomLabels';
import {
  findTagAnchor,
  findTaggedElement,
  getTagPosition,
  type TagAnchor,
  type TaggedElement,
} from './tagAnchor';

export function drawTag(
  tag: AnnotationOf<'tag'>,
  context: DrawingContext,
): AnnotationFigure | undefined {
  const { cropBox } = context.view;
  const element = findTaggedElement(context, tag.refs[0].elementId);
  const anchor = element && findTagAnchor(context, element);
  if (!anchor) {
    return undefined;
  }
  const position = getTagPosition(anchor, tag);
  const tip = getLeaderTip(element, anchor, position, context);
  if (cropBox && !isPointInBounds2(tip, cropBox)) {
    return undefined;
  }
  const labels = createLabels(tag, element, anchor, context);
  const leaderEnd = tag.hasLeader ? findLeaderEnd(tip, position, labels) : undefined;
  return { lines: leaderEnd ? drawLeader([tip, leaderEnd], context) : [], labels };
}

function createLabels(
  tag: AnnotationOf<'tag'>,
  element: TaggedElement,
  anchor: TagAnchor,
  context: DrawingContext,
): Label[] {
  const { model, text, style, scale } = context;
  const direction =
    element.category === 'wall' ? getReadingDirection(anchor.direction) : { x: 1, y: 0 };
  const placeLine = (offsetEm: number): { position: Point2; rotation: number } => ({
    position: addScaled2(
      getTagPosition(anchor, tag),
      getLeftNormal(direction),
      offsetEm * style.textSize * scale,
    ),
    rotation: getVectorAngle(direction),
  });
  const createSizeLabels = (...lengths: number[]): Label[] =>
    tag.hasSize
      ? [
          createLabel(
            {
              ...placeLine(-LABEL_LINE_PITCH),
              text: lengths.map(length => text.formatLength(length)).join(' × '),
            },
            context,
          ),
        ]
      : [];

  switch (element.category) {
    case 'room':
      return createRoomLabels(element, getTagPosition(anchor, tag), context);
    case 'wall': {
      const { name } = model.getRecord('elementTypes', element.typeId);
      return [
        createFramedLabel({ ...placeLine(0), text: name }, 'rectangle', context),
        ...createSizeLabels(getWallLayout(element, model).thickness),
      ];
    }
    default:
      return [
        createFramedLabel(
          { ...placeLine(0), text: element.mark },
          MARK_SHAPES[element.category],
          context,
        ),
        ...createSizeLabels(element.width, element.height),
      ];
  }
}

/** In plan, a leader ends on the face of the wall that is nearer to the tag. */
function getLeaderTip(
  element: TaggedElement,
  anchor: TagAnchor,
  position: Point2,
  { model, view }: DrawingContext,
): Point2 {
  if (element.category === 'room' || !isPlanView(view)) {
    return anchor.origin;
  }
  const isWall = element.category === 'wall';
  const layout = getWallLayout(
    isWall ? element : getElement(model, 'wall', element.hostWallId),
    model,
  );
  const { distanceAlong, leftOffset } = projectOntoCurve(layout.curve, position);
  return getCurvePoint(
    layout.curve,
    isWall ? clamp(distanceAlong, 0, layout.length) : element.offsetAlong,
    clamp(leftOffset, layout.rightOffset, layout.leftOffset),
  );
}

/** Returns where the line from `tip` to `position` first meets a label, unless one covers `tip`. */
function findLeaderEnd(
  tip: Point2,
  position: Point2,
  labels: readonly Label[],
): Point2 | undefined {
  if (labels.some(({ ring }) => isPointInRing(tip, ring))) {
    return undefined;
  }
  const crossings = labels
    .flatMap(({ ring }) => getLoopCurves(ring))
    .flatMap(edge => intersectCurves({ start: tip, end: position }, edge));
  return findMinimumBy(crossings, crossing => getDistance2(crossing, tip));
}
