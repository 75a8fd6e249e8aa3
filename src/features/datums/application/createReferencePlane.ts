import type { Command, Id } from '#features/model/domain';
import type { Point2 } from '#shared/domain/geometry';

/** Creates the unnamed vertical plane through a line in plan. */
export function createReferencePlane({ start, end }: { start: Point2; end: Point2 }): Command<Id> {
  return ({ createId, putRecord }) => {
    const id = createId();
    putRecord('referencePlanes', {
      id,
      name: '',
      start: { ...start, z: 0 },
      end: { ...end, z: 0 },
      pinned: false,
    });
    return id;
  };
}
