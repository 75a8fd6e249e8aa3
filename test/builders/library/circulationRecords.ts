import { CIRCULATION_BUILDER_NAMES, createCirculationType } from '#features/elements/domain';

const MATERIAL_IDS = {
  structure: 'concrete',
  treads: 'timber',
  stringers: 'steel',
  handrail: 'timber',
  posts: 'steel',
  glass: 'glass',
};

/** The id of each type is its `builderName`. */
const PAIRS = CIRCULATION_BUILDER_NAMES.map(builderName =>
  createCirculationType({
    id: builderName,
    familyId: `family-${builderName}`,
    name: builderName,
    builderName,
    lengthStep: 1,
    materialIds: MATERIAL_IDS,
  }),
);

export const CIRCULATION_TEST_FAMILIES = PAIRS.map(pair => pair.family);
export const CIRCULATION_TEST_TYPES = PAIRS.map(pair => pair.type);
