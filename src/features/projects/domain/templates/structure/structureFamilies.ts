import type { Category } from '#features/model/domain';
import type { MaterialKey } from '../createTemplateMaterials';

interface StructureFamily {
  readonly category: Category;
  readonly builderName: string;
  readonly lengthNames: readonly string[];
  /** Gives the name of a type its size. The default lists the first two lengths. */
  formatSize?(lengths: readonly string[]): string;
}

const formatDiameter = ([diameter]: readonly string[]): string => `Ø${diameter}`;

const RECTANGULAR = { builderName: 'rectangular', lengthNames: ['width', 'depth'] };
const ROUND = { builderName: 'round', lengthNames: ['diameter'], formatSize: formatDiameter };
const I_SECTION = {
  builderName: 'iSection',
  lengthNames: ['width', 'depth', 'webThickness', 'flangeThickness'],
};
const HOLLOW = {
  builderName: 'hollowRectangular',
  lengthNames: ['width', 'depth', 'wallThickness'],
};
const PIPE = {
  builderName: 'hollowRound',
  lengthNames: ['diameter', 'wallThickness'],
  formatSize: formatDiameter,
};
const PANEL = {
  category: 'curtainPanel',
  lengthNames: ['thickness'],
  formatSize: () => '',
} as const;

/** The name of each is at `templates:families.<key>`. */
const FAMILIES = {
  rectangularColumn: { ...RECTANGULAR, category: 'column' },
  roundColumn: { ...ROUND, category: 'column' },
  iColumn: { ...I_SECTION, category: 'column' },
  hollowColumn: { ...HOLLOW, category: 'column' },
  pipeColumn: { ...PIPE, category: 'column' },
  rectangularBeam: { ...RECTANGULAR, category: 'beam' },
  roundBeam: { ...ROUND, category: 'beam' },
  iBeam: { ...I_SECTION, category: 'beam' },
  hollowBeam: { ...HOLLOW, category: 'beam' },
  pipeBeam: { ...PIPE, category: 'beam' },
  padFooting: {
    category: 'footing',
    builderName: 'padFooting',
    lengthNames: ['width', 'length', 'thickness'],
  },
  stripFooting: {
    category: 'footing',
    builderName: 'stripFooting',
    lengthNames: ['width', 'thickness'],
  },
  bar: { ...ROUND, category: 'rebar' },
  mullion: { ...RECTANGULAR, category: 'mullion' },
  glassPanel: { ...PANEL, builderName: 'glassPanel' },
  solidPanel: { ...PANEL, builderName: 'solidPanel' },
  doorPanel: { ...PANEL, builderName: 'doorPanel', lengthNames: ['thickness', 'frameWidth'] },
  emptyPanel: { ...PANEL, builderName: 'emptyPanel', lengthNames: [] },
} satisfies Record<string, StructureFamily>;

export const STRUCTURE_FAMILIES: Record<keyof typeof FAMILIES, StructureFamily> = FAMILIES;

export type TemplateStructureType = readonly [
  familyKey: keyof typeof FAMILIES,
  lengths: readonly number[],
  materialsBySlot: Readonly<Record<string, MaterialKey>>,
  /** A standard designation replaces the whole name, and a key only that of the family. */
  name?: { readonly designation?: string; readonly key?: string },
];
