import { transformPoint, WORLD_FRAME, type Ring } from '#shared/domain/geometry';
import type { CadReport, CadSkipReason } from '../cad';
import { getBlockPlacement, listCopyOffsets } from './blockPlacement';
import type { BlockTable } from './BlockTable';
import type { SourceEntity } from './CadSource';
import { clipFigure } from './clipFigure';
import { countVertices, type Figure } from './Figure';
import { flattenShape } from './flattenShape';
import { checkPrimitiveCount, checkVertexCount } from './limits';
import {
  createPrimitive,
  isValidFigure,
  isValidVertex,
  type FlatPrimitive,
} from './output/FlatPrimitive';
import type { InsertShape } from './SourceShape';
import type { Appearance, StyleTable } from './StyleTable';
import {
  composeTransforms,
  createPlacement,
  projectTransform,
  type Transform3,
} from './transforms';

/** What an entity inherits from the block references around it. */
interface Scope {
  readonly transform: Transform3;
  readonly appearance?: Appearance;
  /** In plan coordinates. */
  readonly clipBoundaries: readonly Ring[];
}

type EntityScope = Required<Scope> & { readonly entityType: string };

const ROOT_SCOPE: Scope = { transform: WORLD_FRAME, clipBoundaries: [] };

/** Expands block references, and collects the primitives and what could not be drawn. */
export class EntityFlattener {
  readonly primitives: FlatPrimitive[] = [];
  private readonly skippedRows = new Map<string, CadReport['skipped'][number]>();
  private readonly externalReferences = new Set<string>();
  private vertexCount = 0;

  constructor(
    private readonly blocks: BlockTable,
    private readonly styles: StyleTable,
  ) {}

  addEntities(entities: readonly SourceEntity[], scope = ROOT_SCOPE): void {
    entities.forEach(entity => this.addEntity(entity, scope));
  }

  getOmissions(): Pick<CadReport, 'skipped' | 'externalReferences'> {
    return {
      skipped: Array.from(this.skippedRows.values()).sort((a, b) => b.count - a.count),
      externalReferences: Array.from(this.externalReferences),
    };
  }

  private addEntity(entity: SourceEntity, parent: Scope): void {
    const { transform, clipBoundaries } = parent;
    const appearance = this.styles.resolveAppearance(entity, parent.appearance);
    const scope = { transform, clipBoundaries, appearance, entityType: entity.type };
    for (const shape of entity.shapes) {
      if (shape.kind === 'skipped') {
        this.countSkipped(entity.type, shape.reason);
      } else if (shape.kind === 'insert') {
        this.addInsert(shape, scope);
        this.addAttributes(entity.attributes ?? [], shape, scope);
      } else {
        this.addFigures(flattenShape(shape, transform), scope);
      }
    }
  }

  private addInsert(insert: InsertShape, scope: EntityScope): void {
    const block = this.blocks.findBlock(insert.blockName);
    if (!block) {
      this.countSkipped(scope.entityType, 'missingBlock');
    } else if (block.isExternal && block.entities.length === 0) {
      this.externalReferences.add(block.name);
    } else {
      const placement = getBlockPlacement(insert, block);
      for (const offset of listCopyOffsets(insert)) {
        const transform = composeTransforms(scope.transform, createPlacement(offset), placement);
        const plane = projectTransform(transform);
        const boundary = insert.clipBoundary?.map(point => transformPoint(plane, point));
        const clipBoundaries = boundary?.every(isValidVertex)
          ? [...scope.clipBoundaries, boundary]
          : scope.clipBoundaries;
        this.addEntities(block.entities, { ...scope, transform, clipBoundaries });
      }
    }
  }

  private addAttributes(
    attributes: readonly SourceEntity[],
    insert: InsertShape,
    scope: EntityScope,
  ): void {
    for (const offset of listCopyOffsets(insert)) {
      const transform = composeTransforms(scope.transform, createPlacement(offset));
      this.addEntities(attributes, { ...scope, transform });
    }
  }

  private addFigures(allFigures: readonly Figure[], scope: EntityScope): void {
    allFigures.forEach(figure => (this.vertexCount += countVertices(figure)));
    checkVertexCount(this.vertexCount);
    let figures = allFigures.filter(isValidFigure);
    if (figures.length < allFigures.length) {
      this.countSkipped(scope.entityType, 'invalid');
    }
    for (const boundary of scope.clipBoundaries) {
      figures = figures.flatMap(figure => clipFigure(figure, boundary));
    }
    for (const figure of figures) {
      const { colour, isPattern } = figure;
      const appearance = colour ? { ...scope.appearance, colour } : scope.appearance;
      this.primitives.push(createPrimitive(figure, this.styles.getStyle(appearance, isPattern)));
    }
    checkPrimitiveCount(this.primitives.length);
  }

  countSkipped(entityType: string, reason: CadSkipReason): void {
    const key = `${reason} ${entityType}`;
    const count = (this.skippedRows.get(key)?.count ?? 0) + 1;
    this.skippedRows.set(key, { entityType, reason, count });
  }
}
