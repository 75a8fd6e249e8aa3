import type { Opening, ParameterDescriptor } from '#features/model/domain';

const DRAWN_SHAPE_NAMES = ['rectangular', 'round', 'arched'];

function getShapeName({ shape }: Opening): string {
  return Array.isArray(shape) ? 'imported' : (shape ?? 'rectangular');
}

export const SHAPE_PARAMETER: ParameterDescriptor<Opening> = {
  key: 'openingShape',
  labelKey: 'walls:openingShape.label',
  group: 'dimensions',
  kind: 'choice',
  isToolOption: true,
  listChoices: opening =>
    Array.from(new Set([...DRAWN_SHAPE_NAMES, getShapeName(opening)]), value => ({
      value,
      labelKey: `walls:openingShape.${value}`,
    })),
  getValue: getShapeName,
  setValue: (draft, value) => {
    if (value === 'round' || value === 'arched') {
      draft.shape = value;
    } else if (value === 'rectangular') {
      delete draft.shape;
    }
  },
};
