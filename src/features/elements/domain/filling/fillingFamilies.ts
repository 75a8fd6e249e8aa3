import { createModelError } from '#features/model/domain';
import type { ComponentFamily, FamilyType, Id } from '#features/model/domain';
import { createFamilyType, type FamilyTypeFields } from '../family/familyRecords';

export type MaterialSlot = 'frame' | 'leaf' | 'glass' | 'hardware';

/** What a `builderName` selects. A filling is a door or a window. */
export interface FillingStyle {
  readonly category: 'door' | 'window';
  /** The number of door leaves or opening sashes. */
  readonly leafCount: number;
  /** Absent for hinged leaves. */
  readonly operation?: 'sliding' | 'overhead';
  readonly slots: readonly MaterialSlot[];
  /** True for an imported family without a plan symbol, whose meshes a plan cuts. */
  readonly isCutInPlan?: boolean;
}

const FILLING_STYLES = {
  singleDoor: { category: 'door', leafCount: 1, slots: ['frame', 'leaf', 'hardware'] },
  doubleDoor: { category: 'door', leafCount: 2, slots: ['frame', 'leaf', 'hardware'] },
  glazedDoor: { category: 'door', leafCount: 1, slots: ['frame', 'leaf', 'glass', 'hardware'] },
  doubleGlazedDoor: {
    category: 'door',
    leafCount: 2,
    slots: ['frame', 'leaf', 'glass', 'hardware'],
  },
  slidingDoor: {
    category: 'door',
    leafCount: 2,
    operation: 'sliding',
    slots: ['frame', 'leaf', 'glass', 'hardware'],
  },
  garageDoor: { category: 'door', leafCount: 1, operation: 'overhead', slots: ['frame', 'leaf'] },
  fixedWindow: { category: 'window', leafCount: 0, slots: ['frame', 'glass'] },
  casementWindow: { category: 'window', leafCount: 1, slots: ['frame', 'glass', 'hardware'] },
  doubleCasementWindow: { category: 'window', leafCount: 2, slots: ['frame', 'glass', 'hardware'] },
  slidingWindow: {
    category: 'window',
    leafCount: 2,
    operation: 'sliding',
    slots: ['frame', 'glass', 'hardware'],
  },
  barredWindow: { category: 'window', leafCount: 2, slots: ['frame', 'glass', 'hardware'] },
} satisfies Record<string, FillingStyle>;

type FillingBuilderName = keyof typeof FILLING_STYLES;

export const FILLING_BUILDER_NAMES = Object.keys(FILLING_STYLES) as FillingBuilderName[];

const DEFAULT_LENGTHS = {
  door: { width: 900, height: 2100, frameWidth: 40, frameDepth: 150 },
  window: { width: 1200, height: 1200, sillHeight: 900, frameWidth: 50, frameDepth: 90 },
};

/** In each pane. Every window has these parameters. */
const NO_BARS = { verticalBarCount: 0, horizontalBarCount: 0 };
const BARRED_WINDOW_BARS = { verticalBarCount: 1, horizontalBarCount: 2 };

function createParameters(
  kind: 'length' | 'integer',
  defaults: Record<string, number>,
): ComponentFamily['parameters'] {
  return Object.entries(defaults).map(([name, value]) => ({ name, kind, default: value }));
}

export function createFillingFamily(fields: {
  readonly id: Id;
  readonly name: string;
  readonly builderName: FillingBuilderName;
}): ComponentFamily {
  const { category } = FILLING_STYLES[fields.builderName];
  const barCounts = fields.builderName === 'barredWindow' ? BARRED_WINDOW_BARS : NO_BARS;
  return {
    ...fields,
    category,
    parameters: [
      ...createParameters('length', DEFAULT_LENGTHS[category]),
      ...createParameters('integer', category === 'window' ? barCounts : {}),
    ],
    geometrySource: 'parametric',
    ifcBlob: null,
  };
}

interface FillingTypeFields extends Omit<FamilyTypeFields, 'materialIdsBySlot'> {
  /** The type keeps the slots that its family uses. */
  readonly materialIds: Readonly<Record<MaterialSlot, Id>>;
}

export function createFillingType({ materialIds, ...fields }: FillingTypeFields): FamilyType {
  const { slots } = getFillingStyle(fields.family);
  const materialIdsBySlot = Object.fromEntries(slots.map(slot => [slot, materialIds[slot]]));
  return createFamilyType({ ...fields, materialIdsBySlot });
}

export function getFillingStyle(family: ComponentFamily): FillingStyle {
  const { id, builderName } = family;
  if (family.hostFit && builderName === null) {
    const category = family.category === 'door' ? 'door' : 'window';
    return { category, leafCount: 1, slots: [], isCutInPlan: true };
  }
  const knownName = FILLING_BUILDER_NAMES.find(name => name === builderName);
  if (!knownName) {
    throw createModelError(
      'newerVersion',
      `family "${id}" has unknown builderName "${builderName}"`,
    );
  }
  return FILLING_STYLES[knownName];
}
