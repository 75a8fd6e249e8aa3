import type { IfcEntity, Material } from '#features/model/domain';
import type { AffineMatrix, MeshSolid } from '#shared/domain/geometry';
import type { PropertySet } from './propertySets';

/** A product or a product type that was read from a file, before it becomes a family. */
export interface ImportedComponent {
  readonly name: string;
  /** The class of its occurrences, such as `IfcFurniture`. */
  readonly className: string;
  readonly attributes?: Pick<IfcEntity, 'typeGuid' | 'description' | 'predefinedType'>;
  readonly propertySets?: readonly PropertySet[];
  readonly parts: readonly {
    readonly mesh: MeshSolid;
    /** Maps to millimetres with z up. The origin can be anywhere. */
    readonly matrix: AffineMatrix;
    readonly colour: Material['colour'];
    readonly opacity: number;
  }[];
}
