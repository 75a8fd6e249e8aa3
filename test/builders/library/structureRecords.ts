import { createFamilyType, createParametricFamily } from '#features/elements/domain';

const CONCRETE = { body: 'concrete' };
const STEEL = { body: 'steel' };
const I_SECTION = { width: 200, depth: 200, webThickness: 10, flangeThickness: 15 };

/** Each row is `[id, category, builderName, lengths, materialIdsBySlot]`. */
const ROWS = [
  ['column-300', 'column', 'rectangular', { width: 300, depth: 300 }, CONCRETE],
  ['column-600', 'column', 'rectangular', { width: 600, depth: 300 }, CONCRETE],
  ['beam-300x500', 'beam', 'rectangular', { width: 300, depth: 500 }, CONCRETE],
  ...['column', 'beam'].flatMap(category => [
    [`${category}-round`, category, 'round', { diameter: 400 }, CONCRETE],
    [`${category}-i`, category, 'iSection', I_SECTION, STEEL],
    [
      `${category}-hollow`,
      category,
      'hollowRectangular',
      { width: 200, depth: 100, wallThickness: 10 },
      STEEL,
    ],
    [`${category}-pipe`, category, 'hollowRound', { diameter: 200, wallThickness: 10 }, STEEL],
  ]),
  ['footing-pad', 'footing', 'padFooting', { width: 1200, length: 1000, thickness: 400 }, CONCRETE],
  ['footing-strip', 'footing', 'stripFooting', { width: 600, thickness: 300 }, CONCRETE],
  ['rebar-10', 'rebar', 'round', { diameter: 10 }, STEEL],
  ['rebar-20', 'rebar', 'round', { diameter: 20 }, STEEL],
  ['mullion-50', 'mullion', 'rectangular', { width: 50, depth: 150 }, STEEL],
  ['mullion-80', 'mullion', 'rectangular', { width: 80, depth: 200 }, STEEL],
  ['panel-clear', 'curtainPanel', 'glassPanel', { thickness: 20 }, { glass: 'glass' }],
  ['panel-solid', 'curtainPanel', 'solidPanel', { thickness: 60 }, { body: 'timber' }],
  [
    'panel-door',
    'curtainPanel',
    'doorPanel',
    { thickness: 60, frameWidth: 80 },
    { frame: 'paint', glass: 'glass', hardware: 'paint' },
  ],
  ['panel-empty', 'curtainPanel', 'emptyPanel', {}, {}],
];

export const STRUCTURE_TEST_FAMILIES = ROWS.map(([id, category, builderName, defaultLengths]) =>
  createParametricFamily({ id: `${id}-family`, name: id, category, builderName, defaultLengths }),
);

export const STRUCTURE_TEST_TYPES = ROWS.map(([id, , , , materialIdsBySlot], index) =>
  createFamilyType({ id, name: id, family: STRUCTURE_TEST_FAMILIES[index], materialIdsBySlot }),
);
