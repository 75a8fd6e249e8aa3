import type { Job } from '#shared/domain/job';
import { furnishStorey, importComponentFamilies, type FurnitureItem } from './furnishStorey';
import { GROUND_ELEVATION, type SampleHouse } from './SampleHouse';

const GROUND_FLOOR_ITEMS: Record<string, readonly FurnitureItem[]> = {
  livingRoom: [
    ['sofa', 200, 1800],
    ['coffeeTable', 1750, 1800, { rotation: 90 }],
    ['armchair', 1750, 3850, { rotation: 0 }],
    ['sideboard', 4700, 1100, { width: 1500 }],
    ['television', 4500, 1100, { rotation: 270 }],
    ['ceilingLight', 2450, 2000],
  ],
  kitchen: [
    ['sink', 2400, 8200],
    ['kitchenUnit', 990, 8200, { width: 1620 }],
    ['dishwasher', 3300, 8200],
    ['kitchenUnit', 4165, 8200, { width: 1130 }],
    ['kitchenUnit', 4700, 7320],
    ['stove', 4700, 6720],
    ['kitchenUnit', 4700, 6120],
    ['refrigerator', 4700, 5520],
    ['wallCabinet', 780, 8200],
    ['wallCabinet', 4130, 8200],
    ['diningSet', 1900, 5550],
    ['pendantLight', 1900, 5550],
  ],
  study: [
    ['desk', 9600, 200],
    ['chair', 9750, 900, { rotation: 0 }],
    ['bookcase', 10_200, 3200, { width: 2400 }],
    ['armchair', 8000, 900, { rotation: 135 }],
    ['ceilingLight', 8700, 1700],
  ],
  serviceRooms: [
    ['wardrobe', 9000, 5000, { width: 1100, depth: 450 }],
    ['toilet', 10_150, 5000],
    ['washbasin', 11_200, 3400],
    ['washer', 7600, 8200],
    ['kitchenUnit', 8435, 8200, { width: 1130 }],
    ['sink', 9600, 8200],
    ['wardrobe', 10_000, 5200],
  ],
  garden: [
    ['roundTable', 1300, -1500, { width: 800, depth: 800 }],
    ['chair', 750, -1500, { rotation: 90 }],
    ['chair', 1850, -1500, { rotation: 270 }],
    ['tree', -3000, 11_000, { heightOffset: GROUND_ELEVATION }],
    ['smallTree', 14_200, 11_100, { heightOffset: GROUND_ELEVATION }],
  ],
};

/** Tall items stand near the ridge, since the roof comes down low at the eaves. */
const UPPER_FLOOR_ITEMS: Record<string, readonly FurnitureItem[]> = {
  mainSuite: [
    ['doubleBed', 4700, 1730],
    ['bedsideTable', 4700, 700],
    ['bedsideTable', 4700, 2760],
    ['armchair', 900, 1400, { rotation: 135 }],
    ['shower', 200, 6350, { width: 800, height: 1950 }],
    ['washbasin', 2300, 6050],
    ['toilet', 2300, 6700],
    ['wardrobe', 4700, 5610, { width: 1500 }],
  ],
  bathroom: [
    ['bath', 6000, 200, { width: 1600 }],
    ['toilet', 4900, 1950],
    ['washbasin', 7100, 1950],
  ],
  bedroom: [
    ['singleBed', 7300, 1550],
    ['desk', 11_800, 1500],
    ['chair', 11_100, 1700, { rotation: 90 }],
    ['wardrobe', 9800, 3950],
  ],
  guestRoom: [
    ['doubleBed', 7300, 6670],
    ['bedsideTable', 7300, 5640],
    ['bedsideTable', 7300, 7700],
    ['wardrobe', 9800, 4150],
  ],
};

export function* buildFurniture({
  editor,
  translate,
  groundFloor,
  upperFloor,
}: SampleHouse): Job<void> {
  importComponentFamilies(editor, translate);
  yield;
  yield* furnishStorey(groundFloor, Object.values(GROUND_FLOOR_ITEMS).flat(), translate);
  yield* furnishStorey(upperFloor, Object.values(UPPER_FLOOR_ITEMS).flat(), translate);
}
