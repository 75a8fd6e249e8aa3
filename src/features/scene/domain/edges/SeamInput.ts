import type { ElementGeometry } from '#features/elements/domain';
import type { Vector3 } from '#shared/domain/geometry';

export interface SeamInput {
  /** Seams form only between solids of one group and one material. */
  readonly groupKey: string;
  readonly geometry: ElementGeometry;
  /** Present if `geometry` is the prototype of an instance, which has seams only with instances. */
  readonly offset?: Vector3;
}
