import {
  furnishStorey,
  type FurnitureItem,
  type StoreyBuilder,
} from '#features/projects/application';
import { completeJob } from '#shared/domain/job';
import { translate } from '../createMetricEditor';

const SERVICE_ROOM_ITEMS: readonly FurnitureItem[] = [
  ['toilet', 7500, 14_000],
  ['washbasin', 8900, 12_500],
  ['sink', 11_880, 12_200],
  ['dishwasher', 11_880, 11_300],
  ['kitchenUnit', 11_880, 10_400, { width: 1200 }],
  ['refrigerator', 11_880, 9500],
  ['diningSet', 15_000, 9700, { width: 3200, depth: 1700 }],
  ['wallTelevision', 12_150, 9700],
  ['ceilingLight', 14_100, 9700],
  ['ceilingLight', 15_900, 9700],
];

const LOBBY_ITEMS: readonly FurnitureItem[] = [
  ['desk', 9000, 4500, { width: 2400, rotation: 180 }],
  ['chair', 9000, 4950, { rotation: 0 }],
  ['sofa', 21_000, 4800],
  ['coffeeTable', 21_000, 3500],
  ['armchair', 20_400, 2200, { rotation: 180 }],
  ['armchair', 21_600, 2200, { rotation: 180 }],
];

const WORKPLACE_ITEMS = [2300, 3700, 8300, 9700, 20_300, 21_700].flatMap((x): FurnitureItem[] => [
  ['desk', x, 2650],
  ['chair', x - 200, 2250, { rotation: 180 }],
  ['desk', x, 3350, { rotation: 180 }],
  ['chair', x + 200, 3750],
]);

export function buildFurniture(storey: StoreyBuilder, storeyIndex: number): void {
  const items = [...SERVICE_ROOM_ITEMS, ...(storeyIndex === 0 ? LOBBY_ITEMS : WORKPLACE_ITEMS)];
  completeJob(furnishStorey(storey, items, translate));
}
