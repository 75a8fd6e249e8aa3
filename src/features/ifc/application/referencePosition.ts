import type { Command, Element, Id, ModelReader } from '#features/model/domain';
import {
  expandBounds3,
  getBoundsCentre2,
  hasBoundsOverlap2,
  isEmptyBounds,
  subtract2,
  type Vector3,
} from '#shared/domain/geometry';

/** A reference that is further from every element of the project is probably outside its views. */
const MAXIMUM_REFERENCE_DISTANCE_MM = 20_000;

function findImportId(element: Element): Id | undefined {
  return element.category === 'mesh' ? element.importId : undefined;
}

/**
 * Returns the move that centres a distant reference on the project, and that aligns their undersides
 * if it is far above or below. Undefined if it is near, or if the project has no elements.
 */
export function findReferenceShift(model: ModelReader, importId: Id): Vector3 | undefined {
  const elements = model.listRecords('elements');
  const [reference, project] = [importId, undefined].map(id =>
    model.measureElements(elements.filter(element => findImportId(element) === id)),
  );
  if (isEmptyBounds(reference) || isEmptyBounds(project)) {
    return undefined;
  }
  const reach = expandBounds3(project, MAXIMUM_REFERENCE_DISTANCE_MM);
  const isNearInPlan = hasBoundsOverlap2(reference, reach);
  const isNearInHeight = reference.minZ <= reach.maxZ && reference.maxZ >= reach.minZ;
  if (isNearInPlan && isNearInHeight) {
    return undefined;
  }
  const { x, y } = isNearInPlan
    ? { x: 0, y: 0 }
    : subtract2(getBoundsCentre2(project), getBoundsCentre2(reference));
  const z = isNearInHeight ? 0 : project.minZ - reference.minZ;
  return { x: Math.round(x), y: Math.round(y), z: Math.round(z) };
}

/** Leaves the reference unpinned, because its exact position is still to be set. */
export function shiftReference(importId: Id, { x, y, z }: Vector3): Command {
  return ({ model, putRecord }) => {
    const record = model.getRecord('imports', importId);
    putRecord('imports', {
      ...record,
      pinned: false,
      origin: { x: record.origin.x + x, y: record.origin.y + y },
      heightOffset: (record.heightOffset ?? 0) + z,
    });
  };
}
