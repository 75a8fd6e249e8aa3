import type { Editor } from '#features/editor/application';
import { createHouse } from './createHouse';
import { createTower } from './createTower';
import { createOffice } from './office/createOffice';

export const SAMPLE_FACTORIES: Record<string, () => Editor> = {
  house: createHouse,
  office: createOffice,
  tower: createTower,
};
