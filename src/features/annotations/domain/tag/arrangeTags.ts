import type { Annotation, AnnotationOf } from '#features/model/domain';
import { getMinimumBy, sumBy } from '#shared/domain/collections';
import type { TextContext } from '#shared/domain/display-list';
import {
  add2,
  calculateBounds2,
  expandBounds2,
  getBoundsCorners,
  hasBoundsOverlap2,
  intersectBounds2,
  mergeBounds2,
  subtract2,
  type Bounds2,
} from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { listAnnotations } from '../annotationQueries';
import { drawFigureOrMarker } from '../graphics/drawFigureOrMarker';
import { listTagPositions } from './listTagPositions';
import { listTagObstacles } from './listTagObstacles';
import { findTagAnchor, findTaggedElement, getTagOffset, getTagPosition } from './tagAnchor';

type Tag = AnnotationOf<'tag'>;

/** Around each label, in paper mm. */
const LABEL_MARGIN = 0.15;
/** A covered label is unreadable, whereas a covered wall is only untidy. */
const LABEL_OVERLAP_WEIGHT = 20;

/** Moves each new tag to the nearest position at which it covers the least of labels and elements. */
export function arrangeTags(
  context: AnnotationContext,
  tags: readonly Tag[],
  text: TextContext,
): Tag[] {
  const { model, view } = context;
  const listLabelBounds = (annotation: Annotation): Bounds2[] =>
    (drawFigureOrMarker(annotation, context, text).figure?.labels ?? []).map(({ ring }) =>
      expandBounds2(calculateBounds2(ring), LABEL_MARGIN * view.scale),
    );
  const isRoomTag = ({ refs }: Tag): boolean =>
    model.getRecord('elements', refs[0].elementId).category === 'room';

  const otherLabels = listAnnotations(model, view.id).flatMap(listLabelBounds);
  // Room tags are last, because they have the most positions to choose from.
  return [...tags.filter(tag => !isRoomTag(tag)), ...tags.filter(isRoomTag)].map(tag => {
    const movedTag = moveTag(context, tag, listLabelBounds(tag), otherLabels);
    otherLabels.push(...listLabelBounds(movedTag));
    return movedTag;
  });
}

function moveTag(
  context: AnnotationContext,
  tag: Tag,
  ownLabels: readonly Bounds2[],
  otherLabels: readonly Bounds2[],
): Tag {
  const element = findTaggedElement(context, tag.refs[0].elementId);
  const anchor = element && findTagAnchor(context, element);
  if (!anchor || ownLabels.length === 0) {
    return tag;
  }
  const defaultPosition = getTagPosition(anchor, tag);
  const cornerOffsets = getBoundsCorners(ownLabels.reduce(mergeBounds2)).map(corner =>
    subtract2(corner, defaultPosition),
  );
  const candidates = listTagPositions(context, element, anchor, tag).map(position => ({
    position,
    bounds: calculateBounds2(cornerOffsets.map(offset => add2(position, offset))),
  }));
  const searchBounds = candidates.map(({ bounds }) => bounds).reduce(mergeBounds2);
  const nearLabels = otherLabels.filter(label => hasBoundsOverlap2(label, searchBounds));
  const obstacles = listTagObstacles(context, element, searchBounds);
  const { position } = getMinimumBy(
    candidates,
    ({ bounds }) =>
      LABEL_OVERLAP_WEIGHT * getCoveredArea(bounds, nearLabels) + getCoveredArea(bounds, obstacles),
  );
  return { ...tag, geometry: [getTagOffset(anchor, position)] };
}

/** Rounded, so that the first of equally good positions wins. */
function getCoveredArea(bounds: Bounds2, others: readonly Bounds2[]): number {
  return sumBy(others, other => {
    const overlap = intersectBounds2(bounds, other);
    return overlap ? Math.round((overlap.maxX - overlap.minX) * (overlap.maxY - overlap.minY)) : 0;
  });
}
