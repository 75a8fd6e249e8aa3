import { getElementGeometry } from '#features/elements/domain';
import type { Id, ModelReader } from '#features/model/domain';

/** The scene leaves out an element whose geometry fails. Drawings show a marker in its place. */
export function canBuildGeometry(model: ModelReader, id: Id): boolean {
  try {
    getElementGeometry(model, id);
    return true;
  } catch {
    return false;
  }
}
