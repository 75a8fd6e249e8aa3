import type { TemplateConstruction } from './ProjectTemplate';

export const METRIC_ROOFS: readonly TemplateConstruction[] = [
  {
    nameKey: 'tiledRoof',
    layers: [
      ['roofTile', 50, 'finish'],
      ['plywood', 20, 'structure'],
      ['mineralWool', 165, 'insulation'],
      ['plasterboard', 15, 'finish'],
    ],
  },
  {
    nameKey: 'metalRoof',
    layers: [
      ['zinc', 10, 'finish'],
      ['plywood', 20, 'structure'],
      ['rigidInsulation', 120, 'insulation'],
      ['softwood', 40, 'structure'],
    ],
  },
  {
    nameKey: 'flatRoof',
    layers: [
      ['gravel', 50, 'finish'],
      ['membrane', 10, 'membrane'],
      ['rigidInsulation', 160, 'insulation'],
      ['concrete', 200, 'structure'],
    ],
  },
  { nameKey: 'genericRoof', layers: [['concrete', 200, 'structure']] },
];

export const METRIC_DORMER_WALL: TemplateConstruction = {
  nameKey: 'dormerWall',
  layers: [
    ['larchCladding', 20, 'finish'],
    ['mineralWool', 115, 'insulation'],
    ['plywood', 15, 'structure'],
  ],
};

export const IMPERIAL_ROOFS: readonly TemplateConstruction[] = [
  {
    nameKey: 'tiledRoof',
    layers: [
      ['roofTile', 1.5, 'finish'],
      ['plywood', 0.625, 'structure'],
      ['mineralWool', 7.25, 'insulation'],
      ['plasterboard', 0.625, 'finish'],
    ],
  },
  {
    nameKey: 'metalRoof',
    layers: [
      ['zinc', 0.375, 'finish'],
      ['plywood', 0.625, 'structure'],
      ['rigidInsulation', 5, 'insulation'],
      ['softwood', 1.5, 'structure'],
    ],
  },
  {
    nameKey: 'flatRoof',
    layers: [
      ['gravel', 2, 'finish'],
      ['membrane', 0.25, 'membrane'],
      ['rigidInsulation', 6, 'insulation'],
      ['concrete', 8, 'structure'],
    ],
  },
  { nameKey: 'genericRoof', layers: [['concrete', 8, 'structure']] },
];

export const IMPERIAL_DORMER_WALL: TemplateConstruction = {
  nameKey: 'dormerWall',
  layers: [
    ['siding', 0.75, 'finish'],
    ['plywood', 0.5, 'structure'],
    ['mineralWool', 3.5, 'insulation'],
    ['plasterboard', 0.5, 'finish'],
  ],
};
