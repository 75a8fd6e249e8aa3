import type { Material } from '#features/model/domain';
import type { AffineMatrix, TriangleMesh } from '#shared/domain/geometry';

/** A product or a product type that was read from a file, before it becomes a family. */
export interface ImportedComponent {
  readonly name: string;
  /** The class of its occurrences, such as `IfcFurniture`. */
  readonly className: string;
  readonly parts: readonly {
    readonly triangles: TriangleMesh;
    /** Maps to millimetres with z up. The origin can be anywhere. */
    readonly matrix: AffineMatrix;
    readonly colour: Material['colour'];
    readonly opacity: number;
  }[];
}
