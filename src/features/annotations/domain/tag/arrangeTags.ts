import { mapEditItems, processEditItems } from '#features/model/domain';
import type { Annotation, AnnotationOf } from '#features/model/domain';
import { getMinimumBy, sumBy } from '#shared/domain/collections';
import type { TextContext } from '#shared/domain/display-list';
import {
  add2,
  BoundsIndex,
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  getBoundsCorners,
  intersectBounds2,
  mergeBounds2,
  subtract2,
  type Bounds2,
} from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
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

/** Finding the position of a tag takes about as long as writing this many records. */
export const RECORDS_PER_TAG = 5;

/** Moves each new tag to the nearest position at which it covers the least of labels and elements. */
export function* arrangeTags(
  context: AnnotationContext,
  tags: readonly Tag[],
  text: TextContext,
): Job<Tag[]> {
  const { model, view } = context;
  const listLabelBounds = (annotation: Annotation): Bounds2[] =>
    (drawFigureOrMarker(annotation, context, text).figure?.labels ?? []).map(({ ring }) =>
      expandBounds2(calculateBounds2(ring), LABEL_MARGIN * view.scale),
    );
  const isRoomTag = ({ refs }: Tag): boolean =>
    model.getRecord('elements', refs[0].elementId).category === 'room';

  const otherLabels = new BoundsIndex<Bounds2>();
  const indexLabels = (annotation: Annotation): void =>
    listLabelBounds(annotation).forEach(label =>
      otherLabels.set(label, extrudeBounds(label, 0, 0)),
    );
  const arrangeTag = (tag: Tag): Tag => {
    const movedTag = moveTag(context, tag, listLabelBounds(tag), otherLabels);
    indexLabels(movedTag);
    return movedTag;
  };

  const annotations = listAnnotations(model, view.id);
  yield* scaleProgress(processEditItems(annotations, indexLabels), 0, 0.1);
  // Room tags are last, because they have the most positions to choose from.
  const sortedTags = [...tags.filter(tag => !isRoomTag(tag)), ...tags.filter(isRoomTag)];
  return yield* scaleProgress(mapEditItems(sortedTags, arrangeTag, RECORDS_PER_TAG), 0.1, 1);
}

function moveTag(
  context: AnnotationContext,
  tag: Tag,
  ownLabels: readonly Bounds2[],
  otherLabels: BoundsIndex<Bounds2>,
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
  const nearLabels = otherLabels.search(extrudeBounds(searchBounds, 0, 0));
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
