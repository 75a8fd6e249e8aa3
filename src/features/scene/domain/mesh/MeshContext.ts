import type { CameraView, ModelReader } from '#features/model/domain';
import type { Point3 } from '#shared/domain/geometry';

export interface MeshContext {
  readonly model: ModelReader;
  readonly view: CameraView;
  /** The model point at the origin of scene coordinates. */
  readonly origin: Point3;
}
