import type { Floor } from '#features/model/domain';
import { createSlabDefinition } from '../slab/createSlabDefinition';

export const floorDefinition = createSlabDefinition<Floor>('elements:categories.floor');
