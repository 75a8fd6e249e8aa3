import type { AnnotationOf } from '#features/model/domain';
import { convertToDegrees } from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { resolveReferences } from '../references/resolveReferences';
import { layOutAngle } from './angleDimension';
import { layOutChain } from './layOutChain';
import { layOutRadius } from './radiusDimension';

/** Returns the total length, the angle in degrees or the radius; null if nothing can be measured. */
export function measureDimension(
  { refs, measure, geometry: [position] }: AnnotationOf<'dimension'>,
  context: AnnotationContext,
): number | null {
  const references = resolveReferences(context, refs);
  switch (measure) {
    case 'aligned': {
      const stations = layOutChain(references, position)?.stations;
      return stations ? stations[stations.length - 1].distance - stations[0].distance : null;
    }
    case 'angle': {
      const angle = layOutAngle(references, position);
      return angle ? convertToDegrees(angle.sweepAngle) : null;
    }
    case 'radius':
      return layOutRadius(references, position)?.radius ?? null;
  }
}
