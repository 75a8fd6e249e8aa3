import { MM_PER_INCH } from '#shared/domain/units';
import type { ProjectTemplate } from './ProjectTemplate';
import { IMPERIAL_DORMER_WALL, IMPERIAL_ROOFS } from './roofConstructions';
import { IMPERIAL_STRUCTURE_TYPES } from './structure/structureTypes';

/** North American stud framing and masonry, drawn at 1/8" and 1/20" to the foot. */
export const IMPERIAL_TEMPLATE: ProjectTemplate = {
  lengthUnit: { sizeMm: MM_PER_INCH, nameSuffix: '"' },
  location: { lat: 41.88, lon: -87.63 },
  riserRange: { minimum: 4, maximum: 7 },
  sillHeight: 36,
  drawingScale: 96,
  sitePlanScale: 240,
  levels: [
    { nameKey: 'numbered', elevation: 0, isStorey: true },
    { nameKey: 'numbered', elevation: 120, isStorey: true },
    { nameKey: 'roof', elevation: 240, isStorey: false },
  ],
  constructions: {
    wall: [
      {
        nameKey: 'sidingWall',
        layers: [
          ['siding', 0.75, 'finish'],
          ['rigidInsulation', 1, 'insulation'],
          ['plywood', 0.5, 'structure'],
          ['softwood', 5.5, 'structure'],
          ['plasterboard', 0.5, 'finish'],
        ],
      },
      {
        nameKey: 'brickVeneerWall',
        layers: [
          ['brick', 3.625, 'finish'],
          ['rigidInsulation', 3, 'insulation'],
          ['metalStud', 6, 'structure'],
          ['plasterboard', 0.625, 'finish'],
        ],
      },
      {
        nameKey: 'brickCavityWall',
        layers: [
          ['brick', 3.625, 'finish'],
          ['mineralWool', 4, 'insulation'],
          ['block', 7.625, 'structure'],
        ],
      },
      {
        nameKey: 'timberStudPartition',
        layers: [
          ['plasterboard', 0.5, 'finish'],
          ['softwood', 3.5, 'structure'],
          ['plasterboard', 0.5, 'finish'],
        ],
      },
      {
        nameKey: 'metalStudPartition',
        layers: [
          ['plasterboard', 0.625, 'finish'],
          ['metalStud', 3.625, 'structure'],
          ['plasterboard', 0.625, 'finish'],
        ],
      },
      { nameKey: 'generic', layers: [['concrete', 4, 'structure']] },
      { nameKey: 'generic', layers: [['concrete', 8, 'structure']] },
      { nameKey: 'generic', layers: [['concrete', 12, 'structure']] },
      IMPERIAL_DORMER_WALL,
    ],
    roof: IMPERIAL_ROOFS,
    floor: [
      {
        nameKey: 'joistFloor',
        layers: [
          ['oakFlooring', 0.75, 'finish'],
          ['plywood', 0.75, 'structure'],
          ['softwood', 9.25, 'structure'],
        ],
      },
      { nameKey: 'concreteSlab', layers: [['concrete', 6, 'structure']] },
      {
        nameKey: 'groundSlab',
        layers: [
          ['concrete', 4, 'structure'],
          ['rigidInsulation', 2, 'insulation'],
          ['gravel', 4, 'structure'],
        ],
      },
    ],
    ceiling: [
      { nameKey: 'acousticCeiling', layers: [['acousticPanel', 0.75, 'finish']] },
      {
        nameKey: 'plasterboardCeiling',
        layers: [
          ['metalStud', 0.875, 'structure'],
          ['plasterboard', 0.625, 'finish'],
        ],
      },
    ],
  },
  structureTypes: IMPERIAL_STRUCTURE_TYPES,
  fillings: [
    ['singleDoor', 36, 84, 'paintedTimber'],
    ['singleDoor', 32, 80, 'paintedTimber'],
    ['doubleDoor', 72, 84, 'paintedTimber'],
    ['glazedDoor', 36, 84, 'oak'],
    ['doubleGlazedDoor', 72, 84, 'aluminium'],
    ['casementWindow', 36, 48, 'paintedTimber'],
    ['casementWindow', 24, 36, 'paintedTimber'],
    ['doubleCasementWindow', 60, 48, 'paintedTimber'],
    ['fixedWindow', 72, 60, 'paintedTimber'],
    ['slidingDoor', 72, 80, 'aluminium'],
    ['garageDoor', 108, 84, 'paintedTimber'],
    ['slidingWindow', 60, 48, 'paintedTimber'],
    ['barredWindow', 48, 54, 'paintedTimber'],
  ],
};
