import { transformPoints, type Point2 } from '#shared/domain/geometry';
import type { Figure } from '../Figure';
import type { HatchShape } from '../SourceShape';
import { projectObjectPlane, type Transform3 } from '../transforms';
import { createHatchRings } from './createHatchRings';
import { createPatternSegments } from './createPatternSegments';

const MAXIMUM_PATTERN_SEGMENT_COUNT = 20_000;

/** A pattern that is too dense, or that the file does not define, becomes one pattern fill. */
export function flattenHatch(hatch: HatchShape, transform: Transform3): Figure[] {
  const plane = projectObjectPlane(transform, hatch.normal, hatch.elevation);
  const projectPolyline = (points: readonly Point2[]): Point2[] => transformPoints(plane, points);
  const rings = createHatchRings(hatch);
  const hasPattern = !hatch.isSolid && hatch.patternLines.length > 0 && rings.length > 0;
  const segments = hasPattern
    ? createPatternSegments(hatch.patternLines, rings, MAXIMUM_PATTERN_SEGMENT_COUNT)
    : undefined;
  return segments
    ? segments.map(points => ({ kind: 'path', vertices: projectPolyline(points), isPattern: true }))
    : [{ kind: 'fill', rings: rings.map(projectPolyline), isPattern: !hatch.isSolid }];
}
