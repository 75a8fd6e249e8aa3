import type { Editor } from '#features/editor/application';
import { createHouse } from './createHouse';
import { createTower } from './createTower';

export const SAMPLE_FACTORIES: Record<string, () => Editor> = {
  house: createHouse,
  tower: createTower,
};
