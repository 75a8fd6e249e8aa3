import type { Ceiling } from '#features/model/domain';
import { createSlabDefinition } from '../slab/createSlabDefinition';

export const ceilingDefinition = createSlabDefinition<Ceiling>('elements:categories.ceiling');
