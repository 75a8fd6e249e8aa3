import type { TemplateStructureType } from './structureFamilies';

const CONCRETE = { body: 'concrete' } as const;
const STEEL = { body: 'steel' } as const;
const TIMBER = { body: 'softwood' } as const;
const ALUMINIUM = { body: 'aluminium' } as const;
const REBAR = { body: 'reinforcingSteel' } as const;
const GLASS = { glass: 'glass' } as const;
const GLAZED_DOOR = { frame: 'aluminium', glass: 'glass', hardware: 'steel' } as const;

/** The steel sections are those of EN 10365 and EN 10210, without their fillets. */
export const METRIC_STRUCTURE_TYPES: readonly TemplateStructureType[] = [
  ['rectangularColumn', [300, 300], CONCRETE, { key: 'concreteColumn' }],
  ['rectangularColumn', [400, 400], CONCRETE, { key: 'concreteColumn' }],
  ['rectangularColumn', [600, 300], CONCRETE, { key: 'concreteColumn' }],
  ['rectangularColumn', [140, 140], TIMBER, { key: 'timberPost' }],
  ['roundColumn', [400], CONCRETE],
  ['iColumn', [200, 200, 9, 15], STEEL, { designation: 'HEB 200' }],
  ['hollowColumn', [150, 150, 8], STEEL],
  ['pipeColumn', [273, 10], STEEL],
  ['rectangularBeam', [300, 500], CONCRETE, { key: 'concreteBeam' }],
  ['rectangularBeam', [300, 300], CONCRETE, { key: 'concreteBeam' }],
  ['rectangularBeam', [120, 240], TIMBER, { key: 'timberBeam' }],
  ['roundBeam', [200], TIMBER],
  ['iBeam', [150, 300, 7.1, 10.7], STEEL, { designation: 'IPE 300' }],
  ['hollowBeam', [100, 200, 8], STEEL],
  ['pipeBeam', [273, 10], STEEL],
  ['padFooting', [1200, 1200, 400], CONCRETE],
  ['padFooting', [1800, 1800, 500], CONCRETE],
  ['stripFooting', [600, 300], CONCRETE],
  ['stripFooting', [900, 500], CONCRETE],
  ...[12, 8, 10, 16, 20, 25, 32].map((diameter): TemplateStructureType => [
    'bar',
    [diameter],
    REBAR,
  ]),
  ['mullion', [50, 150], ALUMINIUM],
  ['mullion', [50, 100], ALUMINIUM],
  ['mullion', [80, 200], ALUMINIUM],
  ['glassPanel', [24], GLASS],
  ['solidPanel', [60], { body: 'zinc' }],
  ['doorPanel', [60, 80], GLAZED_DOOR],
  ['emptyPanel', [], {}],
];

/** The steel sections are those of AISC, and the bars those of ASTM A615. */
export const IMPERIAL_STRUCTURE_TYPES: readonly TemplateStructureType[] = [
  ['rectangularColumn', [12, 12], CONCRETE, { key: 'concreteColumn' }],
  ['rectangularColumn', [18, 18], CONCRETE, { key: 'concreteColumn' }],
  ['rectangularColumn', [5.5, 5.5], TIMBER, { key: 'timberPost' }],
  ['roundColumn', [16], CONCRETE],
  ['iColumn', [8, 8, 0.285, 0.435], STEEL, { designation: 'W8×31' }],
  ['hollowColumn', [6, 6, 0.375], STEEL],
  ['pipeColumn', [10, 0.375], STEEL],
  ['rectangularBeam', [12, 20], CONCRETE, { key: 'concreteBeam' }],
  ['rectangularBeam', [3.5, 9.25], TIMBER, { key: 'timberBeam' }],
  ['roundBeam', [8], TIMBER],
  ['iBeam', [6.49, 12.2, 0.23, 0.38], STEEL, { designation: 'W12×26' }],
  ['hollowBeam', [4, 8, 0.25], STEEL],
  ['pipeBeam', [10, 0.375], STEEL],
  ['padFooting', [48, 48, 16], CONCRETE],
  ['padFooting', [72, 72, 20], CONCRETE],
  ['stripFooting', [24, 12], CONCRETE],
  ['stripFooting', [36, 16], CONCRETE],
  ...[4, 3, 5, 6, 7, 8].map((eighths): TemplateStructureType => [
    'bar',
    [eighths / 8],
    REBAR,
    { designation: `#${eighths}` },
  ]),
  ['mullion', [2.5, 6], ALUMINIUM],
  ['mullion', [2, 4.5], ALUMINIUM],
  ['mullion', [3, 8], ALUMINIUM],
  ['glassPanel', [1], GLASS],
  ['solidPanel', [2.5], { body: 'zinc' }],
  ['doorPanel', [1.75, 3.5], GLAZED_DOOR],
  ['emptyPanel', [], {}],
];
