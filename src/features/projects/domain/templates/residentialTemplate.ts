import type { ProjectTemplate } from './ProjectTemplate';
import { METRIC_DORMER_WALL, METRIC_ROOFS } from './roofConstructions';
import { METRIC_STRUCTURE_TYPES } from './structure/structureTypes';

/** A two-storey house with finished walls and floors. */
export const RESIDENTIAL_TEMPLATE: ProjectTemplate = {
  lengthUnit: { sizeMm: 1, nameSuffix: '' },
  location: { lat: 51.51, lon: -0.13 },
  riserRange: { minimum: 150, maximum: 190 },
  sillHeight: 900,
  drawingScale: 50,
  sitePlanScale: 200,
  levels: [
    { nameKey: 'foundation', elevation: -900, isStorey: false },
    { nameKey: 'groundFloor', elevation: 0, isStorey: true },
    { nameKey: 'firstFloor', elevation: 2800, isStorey: true },
    { nameKey: 'roof', elevation: 5600, isStorey: false },
  ],
  constructions: {
    wall: [
      {
        nameKey: 'brickCavityWall',
        layers: [
          ['brick', 102.5, 'finish'],
          ['mineralWool', 150, 'insulation'],
          ['block', 100, 'structure'],
          ['plaster', 12.5, 'finish'],
        ],
      },
      {
        nameKey: 'timberFrameWall',
        layers: [
          ['larchCladding', 22, 'finish'],
          ['mineralWool', 100, 'insulation'],
          ['plywood', 15, 'structure'],
          ['softwood', 140, 'structure'],
          ['plasterboard', 15, 'finish'],
        ],
      },
      {
        nameKey: 'clayBlockWall',
        layers: [
          ['render', 20, 'finish'],
          ['clayBlock', 365, 'structure'],
          ['plaster', 15, 'finish'],
        ],
      },
      {
        nameKey: 'partyWall',
        layers: [
          ['plaster', 12.5, 'finish'],
          ['block', 100, 'structure'],
          ['mineralWool', 75, 'insulation'],
          ['block', 100, 'structure'],
          ['plaster', 12.5, 'finish'],
        ],
      },
      {
        nameKey: 'foundationWall',
        layers: [
          ['rigidInsulation', 100, 'insulation'],
          ['membrane', 5, 'membrane'],
          ['concrete', 250, 'structure'],
        ],
      },
      {
        nameKey: 'blockPartition',
        layers: [
          ['plaster', 12.5, 'finish'],
          ['block', 100, 'structure'],
          ['plaster', 12.5, 'finish'],
        ],
      },
      {
        nameKey: 'timberStudPartition',
        layers: [
          ['plasterboard', 12.5, 'finish'],
          ['softwood', 75, 'structure'],
          ['plasterboard', 12.5, 'finish'],
        ],
      },
      METRIC_DORMER_WALL,
    ],
    roof: METRIC_ROOFS,
    floor: [
      {
        nameKey: 'joistFloor',
        layers: [
          ['oakFlooring', 20, 'finish'],
          ['plywood', 22, 'structure'],
          ['softwood', 195, 'structure'],
          ['plasterboard', 15, 'finish'],
        ],
      },
      {
        nameKey: 'groundSlab',
        layers: [
          ['oakFlooring', 20, 'finish'],
          ['screed', 65, 'finish'],
          ['rigidInsulation', 120, 'insulation'],
          ['membrane', 5, 'membrane'],
          ['concrete', 150, 'structure'],
        ],
      },
      {
        nameKey: 'tiledFloor',
        layers: [
          ['ceramicTile', 15, 'finish'],
          ['screed', 55, 'finish'],
          ['concrete', 180, 'structure'],
        ],
      },
    ],
    ceiling: [
      {
        nameKey: 'plasterboardCeiling',
        layers: [
          ['softwood', 38, 'structure'],
          ['plasterboard', 12.5, 'finish'],
        ],
      },
      {
        nameKey: 'boardedCeiling',
        layers: [
          ['softwood', 38, 'structure'],
          ['larchCladding', 18, 'finish'],
        ],
      },
    ],
  },
  structureTypes: METRIC_STRUCTURE_TYPES,
  fillings: [
    ['singleDoor', 850, 2050, 'paintedTimber'],
    ['singleDoor', 750, 2050, 'paintedTimber'],
    ['singleDoor', 1000, 2100, 'oak'],
    ['doubleDoor', 1500, 2050, 'paintedTimber'],
    ['glazedDoor', 900, 2100, 'oak'],
    ['doubleGlazedDoor', 1800, 2100, 'paintedTimber'],
    ['doubleCasementWindow', 1200, 1200, 'paintedTimber'],
    ['doubleCasementWindow', 1800, 1200, 'paintedTimber'],
    ['casementWindow', 600, 900, 'paintedTimber'],
    ['fixedWindow', 2400, 1200, 'paintedTimber'],
    ['slidingDoor', 2400, 2100, 'paintedTimber'],
    ['garageDoor', 2500, 2125, 'paintedTimber'],
    ['slidingWindow', 1500, 1200, 'paintedTimber'],
    ['barredWindow', 1200, 1200, 'paintedTimber'],
  ],
};
