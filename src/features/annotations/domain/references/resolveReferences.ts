import type { AnnotationReference, Reference } from '#features/model/domain';
import {
  CURVE_END_NAMES,
  getClosestCurvePoint,
  isSamePoint2,
  type Curve,
  type Point2,
} from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { listViewReferences } from './listViewReferences';

/** Separates the feature of a line from the name of one of its ends, as in `baseLine@start`. */
const END_SEPARATOR = '@';

/** A reference with its line in view coordinates. The line of a point has no length. */
export type ResolvedReference = AnnotationReference & Reference;

/** Omits the references that the view does not show. */
export function resolveReferences(
  context: AnnotationContext,
  references: readonly AnnotationReference[],
): ResolvedReference[] {
  return references.flatMap(({ elementId, feature }) => {
    const [lineFeature] = feature.split(END_SEPARATOR);
    const line = listViewReferences(context, elementId).find(
      candidate => candidate.feature === lineFeature,
    );
    const candidates = line
      ? [{ ...line, elementId }, ...listEndReferences({ ...line, elementId })]
      : [];
    return candidates.filter(candidate => candidate.feature === feature);
  });
}

export function listEndReferences(line: ResolvedReference): ResolvedReference[] {
  return CURVE_END_NAMES.map(end => ({
    ...line,
    feature: line.feature + END_SEPARATOR + end,
    curve: { start: line.curve[end], end: line.curve[end] },
  }));
}

/** Returns the fields that an annotation stores. */
export function getStoredReference({
  elementId,
  feature,
}: AnnotationReference): AnnotationReference {
  return { elementId, feature };
}

export function isPointCurve({ start, end }: Curve): boolean {
  return isSamePoint2(start, end);
}

export function getClosestReferencePoint({ curve }: Reference, point: Point2): Point2 {
  return isPointCurve(curve) ? curve.start : getClosestCurvePoint(curve, point);
}
