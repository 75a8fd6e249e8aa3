import { getFamilyType } from '#features/model/domain';
import type { ComponentFamily, FamilyType, Id, RecordReader } from '#features/model/domain';
import { roundLength, roundToStep } from '#shared/domain/geometry';
import {
  createFamilyType,
  createParametricFamily,
  getBuilderName,
  getSlotMaterialId,
  getTypeNumber,
} from '../family';

/** In mm. */
export const CIRCULATION_LENGTH_RANGES = {
  slabThickness: { minimum: 50, maximum: 500 },
  treadThickness: { minimum: 5, maximum: 100 },
  nosing: { minimum: 0, maximum: 100 },
  stringerWidth: { minimum: 5, maximum: 100 },
  stringerDepth: { minimum: 50, maximum: 500 },
  handrailSize: { minimum: 20, maximum: 100 },
  postSize: { minimum: 10, maximum: 150 },
  postSpacing: { minimum: 400, maximum: 10_000 },
  balusterSize: { minimum: 5, maximum: 50 },
  balusterSpacing: { minimum: 60, maximum: 1000 },
  glassThickness: { minimum: 4, maximum: 50 },
};

export type CirculationLengths = Readonly<Record<keyof typeof CIRCULATION_LENGTH_RANGES, number>>;

export type CirculationSlot = 'structure' | 'treads' | 'stringers' | 'handrail' | 'posts' | 'glass';

interface CirculationStyle {
  readonly category: 'stair' | 'ramp' | 'railing';
  readonly defaultLengths: Partial<CirculationLengths>;
  readonly slots: readonly CirculationSlot[];
}

const RAILING_LENGTHS = { handrailSize: 50, postSize: 30, postSpacing: 1200 };

/** What each `builderName` selects. */
export const CIRCULATION_STYLES = {
  monolithicStair: {
    category: 'stair',
    defaultLengths: { slabThickness: 150 },
    slots: ['structure'],
  },
  openTreadStair: {
    category: 'stair',
    defaultLengths: { treadThickness: 40, nosing: 25, stringerWidth: 60, stringerDepth: 140 },
    slots: ['treads', 'stringers'],
  },
  solidRamp: { category: 'ramp', defaultLengths: {}, slots: ['structure'] },
  slabRamp: { category: 'ramp', defaultLengths: { slabThickness: 150 }, slots: ['structure'] },
  balusterRailing: {
    category: 'railing',
    defaultLengths: { ...RAILING_LENGTHS, balusterSize: 16, balusterSpacing: 115 },
    slots: ['handrail', 'posts'],
  },
  glassRailing: {
    category: 'railing',
    defaultLengths: { ...RAILING_LENGTHS, glassThickness: 12 },
    slots: ['handrail', 'posts', 'glass'],
  },
  postRailing: {
    category: 'railing',
    defaultLengths: RAILING_LENGTHS,
    slots: ['handrail', 'posts'],
  },
} satisfies Record<string, CirculationStyle>;

export type CirculationBuilderName = keyof typeof CIRCULATION_STYLES;

export const CIRCULATION_BUILDER_NAMES = Object.keys(
  CIRCULATION_STYLES,
) as CirculationBuilderName[];

/** The values of a stair, ramp or railing type. Only those of its style are present. */
export interface CirculationType {
  readonly builderName: CirculationBuilderName;
  readonly lengths: CirculationLengths;
  readonly materialIds: Readonly<Record<CirculationSlot, Id>>;
}

interface CirculationTypeFields extends Omit<CirculationType, 'lengths'> {
  readonly id: Id;
  readonly familyId: Id;
  readonly name: string;
  /** The default lengths are rounded to a multiple of this, in mm. */
  readonly lengthStep: number;
}

/** Returns a family together with its first type. */
export function createCirculationType(fields: CirculationTypeFields): {
  family: ComponentFamily;
  type: FamilyType;
} {
  const { id, familyId, name, builderName, lengthStep, materialIds } = fields;
  const { category, defaultLengths, slots }: CirculationStyle = CIRCULATION_STYLES[builderName];
  const roundedLengths = Object.entries(defaultLengths).map(([lengthName, length]) => [
    lengthName,
    roundLength(roundToStep(length, lengthStep)),
  ]);
  const family = createParametricFamily({
    id: familyId,
    name,
    category,
    builderName,
    defaultLengths: Object.fromEntries(roundedLengths),
  });
  const materialIdsBySlot = Object.fromEntries(slots.map(slot => [slot, materialIds[slot]]));
  return { family, type: createFamilyType({ id, name, family, materialIdsBySlot }) };
}

export function readCirculationType(records: RecordReader, typeId: Id): CirculationType {
  return resolveCirculationType(getFamilyType(records, typeId), records);
}

/** `type` need not be in `records`, but its family must be. */
export function resolveCirculationType(type: FamilyType, records: RecordReader): CirculationType {
  const builderName = getBuilderName(type, records, CIRCULATION_STYLES);
  const { defaultLengths, slots } = CIRCULATION_STYLES[builderName];
  const lengths = Object.keys(defaultLengths).map(name => [
    name,
    getTypeNumber(type, records, name),
  ]);
  const materialIds = slots.map(slot => [slot, getSlotMaterialId(type, slot)]);
  return {
    builderName,
    lengths: Object.fromEntries(lengths),
    materialIds: Object.fromEntries(materialIds),
  };
}
