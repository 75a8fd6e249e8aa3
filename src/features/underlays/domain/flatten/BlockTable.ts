import { createCadFileError } from '../cad';
import { countCopies } from './blockPlacement';
import type { SourceBlock, SourceEntity } from './CadSource';
import { checkNestingDepth, checkPrimitiveCount } from './limits';
import type { InsertShape } from './SourceShape';

interface ExpandedSize {
  readonly shapeCount: number;
  readonly nestingDepth: number;
}

const SINGLE_SHAPE: ExpandedSize = { shapeCount: 1, nestingDepth: 0 };

export class BlockTable {
  private readonly blocksByName: Map<string, SourceBlock>;
  private readonly sizesByBlock = new Map<SourceBlock, ExpandedSize>();

  constructor(blocks: readonly SourceBlock[]) {
    this.blocksByName = new Map(blocks.map(block => [block.name.toUpperCase(), block]));
  }

  findBlock(name: string): SourceBlock | undefined {
    return this.blocksByName.get(name.toUpperCase());
  }

  /** Refuses cycles, deep nesting and too many shapes, in one visit of each block definition. */
  checkExpansion(entities: readonly SourceEntity[]): void {
    checkPrimitiveCount(this.measureEntities(entities, []).shapeCount);
  }

  private measureEntities(
    entities: readonly SourceEntity[],
    ancestors: readonly SourceBlock[],
  ): ExpandedSize {
    let shapeCount = 0;
    let nestingDepth = 0;
    for (const shape of entities.flatMap(entity => entity.shapes)) {
      const size = shape.kind === 'insert' ? this.measureInsert(shape, ancestors) : SINGLE_SHAPE;
      shapeCount += size.shapeCount;
      nestingDepth = Math.max(nestingDepth, size.nestingDepth);
    }
    checkNestingDepth(ancestors.length + nestingDepth);
    return { shapeCount, nestingDepth };
  }

  private measureInsert(insert: InsertShape, ancestors: readonly SourceBlock[]): ExpandedSize {
    const block = this.findBlock(insert.blockName);
    if (!block) {
      return { shapeCount: countCopies(insert), nestingDepth: 0 };
    }
    if (ancestors.includes(block)) {
      const { name } = block;
      throw createCadFileError('circularBlock', `block "${name}" contains itself`, { name });
    }
    checkNestingDepth(ancestors.length + 1);
    const size =
      this.sizesByBlock.get(block) ?? this.measureEntities(block.entities, [...ancestors, block]);
    this.sizesByBlock.set(block, size);
    // A copy of an empty block also takes time.
    return {
      shapeCount: countCopies(insert) * Math.max(1, size.shapeCount),
      nestingDepth: size.nestingDepth + 1,
    };
  }
}
