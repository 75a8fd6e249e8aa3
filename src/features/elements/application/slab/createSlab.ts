import type { Command, Id } from '#features/model/domain';
import type { Point2 } from '#shared/domain/geometry';
import { createSlabDraft, getEnclosedSlabBoundary, validateSketch, type Slab } from '../../domain';

type SlabFields = Pick<Slab, 'category' | 'levelId'> & Partial<Omit<Slab, 'category'>>;

export function createSlab(input: SlabFields & Pick<Slab, 'boundary'>): Command<Id> {
  return transaction => {
    // An empty sketch has no bounds, so it is refused before it reaches the spatial index.
    validateSketch(input.boundary);
    const draft = createSlabDraft(transaction.model, input.category, input.levelId);
    const id = transaction.createId();
    transaction.putRecord('elements', { ...draft, ...input, id });
    return id;
  };
}

/** Creates a floor or ceiling in the space around `point`. See `getEnclosedSlabBoundary`. */
export function createSlabInEnclosure({
  point,
  ...fields
}: SlabFields & { point: Point2 }): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const slab = { ...createSlabDraft(model, fields.category, fields.levelId), ...fields };
    const boundary = getEnclosedSlabBoundary(model, slab, point);
    return createSlab({ ...slab, boundary })(transaction);
  };
}
