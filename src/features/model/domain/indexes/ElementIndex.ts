import { BoundsIndex, EMPTY_BOUNDS, type Bounds3 } from '#shared/domain/geometry';
import { collectInBatches, runInBatches, type Job } from '#shared/domain/job';
import { getSpatialDefinition, type DefinitionTable } from '../definition';
import { MissingRecordError, type RecordReader } from '../document';
import type { Category, Element, Id } from '../schema';

export interface ElementExtent {
  readonly category: Category;
  readonly bounds: Bounds3;
}

export function calculateElementExtent(
  element: Element,
  definitions: DefinitionTable,
  records: RecordReader,
): ElementExtent {
  const { category } = element;
  return {
    category,
    bounds: getSpatialDefinition(definitions, category).getBounds(element, records),
  };
}

/**
 * In the middle of an edit an element can refer to a record that is deleted or not yet restored.
 * It then has no extent, and is indexed again when that reference is resolved.
 */
export function findPendingExtent(
  element: Element,
  definitions: DefinitionTable,
  records: RecordReader,
): ElementExtent | undefined {
  try {
    return calculateElementExtent(element, definitions, records);
  } catch (error) {
    if (error instanceof MissingRecordError) {
      return undefined;
    }
    throw error;
  }
}

/** The spatial index of elements, with one tree for each category. */
export class ElementIndex {
  private readonly indexes = new Map<Category, BoundsIndex<Id>>();
  private readonly extents = new Map<Id, ElementExtent>();

  *createCopy(): Job<ElementIndex> {
    const copy = new ElementIndex();
    yield* runInBatches(yield* collectInBatches(this.extents.keys()), id =>
      copy.replaceExtent(id, this.extents.get(id)),
    );
    return copy;
  }

  /** Sets or removes the extent of `id`, and returns its previous extent. */
  replaceExtent(id: Id, extent: ElementExtent | undefined): ElementExtent | undefined {
    const previousExtent = this.extents.get(id);
    if (previousExtent) {
      this.indexes.get(previousExtent.category)?.delete(id);
      this.extents.delete(id);
    }
    if (extent) {
      const index = this.indexes.get(extent.category) ?? new BoundsIndex();
      index.set(id, extent.bounds);
      this.indexes.set(extent.category, index);
      this.extents.set(id, extent);
    }
    return previousExtent;
  }

  /** Empty if `id` is not indexed. */
  getBounds(id: Id): Bounds3 {
    return this.extents.get(id)?.bounds ?? EMPTY_BOUNDS;
  }

  /** Includes a category whose last element was deleted. */
  listCategories(): Category[] {
    return Array.from(this.indexes.keys());
  }

  search(bounds: Bounds3, categories: readonly Category[] = this.listCategories()): Id[] {
    const ids: Id[] = [];
    categories.forEach(category => this.indexes.get(category)?.search(bounds, ids));
    return ids;
  }
}
