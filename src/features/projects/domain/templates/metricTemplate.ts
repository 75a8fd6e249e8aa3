import type { ProjectTemplate } from './ProjectTemplate';
import { METRIC_DORMER_WALL, METRIC_ROOFS } from './roofConstructions';
import { METRIC_STRUCTURE_TYPES } from './structure/structureTypes';

/** Masonry and concrete construction for general buildings. */
export const METRIC_TEMPLATE: ProjectTemplate = {
  lengthUnit: { sizeMm: 1, nameSuffix: '' },
  location: { lat: 50.11, lon: 8.68 },
  riserRange: { minimum: 150, maximum: 190 },
  sillHeight: 900,
  drawingScale: 100,
  sitePlanScale: 200,
  levels: [
    { nameKey: 'numbered', elevation: 0, isStorey: true },
    { nameKey: 'numbered', elevation: 3000, isStorey: true },
  ],
  constructions: {
    wall: [
      {
        nameKey: 'brickCavityWall',
        layers: [
          ['brick', 115, 'finish'],
          ['mineralWool', 105, 'insulation'],
          ['block', 140, 'structure'],
        ],
      },
      {
        nameKey: 'insulatedConcreteWall',
        layers: [
          ['render', 15, 'finish'],
          ['rigidInsulation', 160, 'insulation'],
          ['concrete', 200, 'structure'],
          ['plaster', 15, 'finish'],
        ],
      },
      {
        nameKey: 'stoneFacedWall',
        layers: [
          ['stone', 80, 'finish'],
          ['mineralWool', 140, 'insulation'],
          ['concrete', 200, 'structure'],
        ],
      },
      {
        nameKey: 'blockPartition',
        layers: [
          ['plaster', 12.5, 'finish'],
          ['block', 115, 'structure'],
          ['plaster', 12.5, 'finish'],
        ],
      },
      {
        nameKey: 'metalStudPartition',
        layers: [
          ['plasterboard', 25, 'finish'],
          ['metalStud', 75, 'structure'],
          ['plasterboard', 25, 'finish'],
        ],
      },
      { nameKey: 'generic', layers: [['concrete', 100, 'structure']] },
      { nameKey: 'generic', layers: [['concrete', 200, 'structure']] },
      { nameKey: 'generic', layers: [['concrete', 300, 'structure']] },
      METRIC_DORMER_WALL,
    ],
    roof: METRIC_ROOFS,
    floor: [
      { nameKey: 'concreteSlab', layers: [['concrete', 200, 'structure']] },
      {
        nameKey: 'tiledFloor',
        layers: [
          ['ceramicTile', 15, 'finish'],
          ['screed', 55, 'finish'],
          ['mineralWool', 30, 'insulation'],
          ['concrete', 200, 'structure'],
        ],
      },
      {
        nameKey: 'oakFloor',
        layers: [
          ['oakFlooring', 20, 'finish'],
          ['screed', 50, 'finish'],
          ['mineralWool', 30, 'insulation'],
          ['concrete', 200, 'structure'],
        ],
      },
      {
        nameKey: 'groundSlab',
        layers: [
          ['oakFlooring', 15, 'finish'],
          ['screed', 50, 'finish'],
          ['rigidInsulation', 120, 'insulation'],
          ['membrane', 5, 'membrane'],
          ['concrete', 200, 'structure'],
        ],
      },
    ],
    ceiling: [
      { nameKey: 'acousticCeiling', layers: [['acousticTile', 20, 'finish']] },
      {
        nameKey: 'plasterboardCeiling',
        layers: [
          ['metalStud', 27, 'structure'],
          ['plasterboard', 12.5, 'finish'],
        ],
      },
    ],
  },
  structureTypes: METRIC_STRUCTURE_TYPES,
  fillings: [
    ['singleDoor', 900, 2100, 'oak'],
    ['singleDoor', 800, 2100, 'oak'],
    ['singleDoor', 1000, 2100, 'oak'],
    ['doubleDoor', 1800, 2100, 'oak'],
    ['glazedDoor', 1000, 2100, 'aluminium'],
    ['doubleGlazedDoor', 1800, 2400, 'aluminium'],
    ['doubleCasementWindow', 1200, 1200, 'aluminium'],
    ['doubleCasementWindow', 1800, 1500, 'aluminium'],
    ['casementWindow', 600, 1200, 'aluminium'],
    ['casementWindow', 900, 1500, 'aluminium'],
    ['fixedWindow', 2400, 1500, 'aluminium'],
    ['slidingDoor', 2400, 2100, 'aluminium'],
    ['garageDoor', 2500, 2125, 'steel'],
    ['slidingWindow', 1500, 1200, 'aluminium'],
    ['barredWindow', 1200, 1400, 'paintedTimber'],
  ],
};
