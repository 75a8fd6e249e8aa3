import type { FamilyType, RecordReader } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';

/** What the type picker and the type editor know of the family types of one category. */
export interface FamilyBehaviour {
  /** A picture in mm. `records` has only the materials and the families. */
  drawType(type: FamilyType, records: RecordReader): Primitive[];
  /** The lengths that summarise the type, such as its width and height. */
  listTypeSizes(type: FamilyType, records: RecordReader): number[];
  /** Throws a `RuleError` if the values do not describe a valid shape. */
  validateType?(type: FamilyType, records: RecordReader): void;
}
