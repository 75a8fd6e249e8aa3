import type { Editor } from '#features/editor/application';
import { createHouse } from './createHouse';
import { createTower, TOWER_STOREY_COUNT } from './createTower';
import { createOffice } from './office/createOffice';

export const SAMPLE_FACTORIES: Record<string, () => Editor> = {
  house: createHouse,
  office: createOffice,
  tower: createTower,
  tower10: () => createTower(10 * TOWER_STOREY_COUNT),
};
