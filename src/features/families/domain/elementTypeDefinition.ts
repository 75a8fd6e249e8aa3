import {
  MAXIMUM_GLAZING_BAR_COUNT,
  FAMILY_BEHAVIOURS,
  validateLengthRange,
} from '#features/elements/domain';
import { getTotalThickness } from '#features/model/domain';
import type {
  ElementType,
  FamilyType,
  LayeredType,
  RecordDefinition,
} from '#features/model/domain';
import { NAME_PARAMETER, validateUniqueName } from '#features/views/domain';
import { createFamilyError } from './familyErrors';

/** Catches a value in millimetres that was typed into a project in metres. */
const MAXIMUM_THICKNESS_MM = 5000;

/** The ranges of the door and window parameters, in mm. */
const LENGTH_RANGES = {
  width: { minimum: 200, maximum: 20_000 },
  height: { minimum: 200, maximum: 20_000 },
  sillHeight: { minimum: 0, maximum: 20_000 },
  frameWidth: { minimum: 10, maximum: 300 },
  frameDepth: { minimum: 10, maximum: 1000 },
};

export const elementTypeDefinition: RecordDefinition<ElementType> = {
  labelKey: 'families:type',
  parameters: [NAME_PARAMETER],
  validate: (type, model) => {
    validateUniqueName(
      type,
      model.listRecords('elementTypes').filter(({ category }) => category === type.category),
    );
    if (type.kind === 'layered') {
      validateLayers(type);
    } else {
      (FAMILY_BEHAVIOURS[type.category]?.validateType ?? validateFillingType)(type, model);
    }
  },
};

function validateLayers({ id, layers }: LayeredType): void {
  if (layers.length === 0) {
    throw createFamilyError('typeWithoutLayers', `layers of type "${id}" must not be empty`);
  }
  for (const { thickness } of layers) {
    if (thickness <= 0) {
      throw createFamilyError(
        'layerWithoutThickness',
        `layer thickness must be greater than 0, received ${thickness}`,
      );
    }
  }
  const totalThickness = getTotalThickness({ layers });
  if (totalThickness > MAXIMUM_THICKNESS_MM) {
    throw createFamilyError(
      'typeTooThick',
      `totalThickness must be at most ${MAXIMUM_THICKNESS_MM}, received ${totalThickness}`,
      { maximum: { lengthMm: MAXIMUM_THICKNESS_MM } },
    );
  }
}

function validateFillingType({ params }: FamilyType): void {
  for (const [name, range] of Object.entries(LENGTH_RANGES)) {
    const value = params[name];
    if (typeof value === 'number') {
      validateLengthRange(name, value, range);
    }
  }
  for (const name of ['verticalBarCount', 'horizontalBarCount']) {
    const count = Number(params[name] ?? 0);
    if (!Number.isInteger(count) || count < 0 || count > MAXIMUM_GLAZING_BAR_COUNT) {
      throw createFamilyError(
        'countOutOfRange',
        `${name} must be an integer from 0 to ${MAXIMUM_GLAZING_BAR_COUNT}, received ${count}`,
        { maximum: MAXIMUM_GLAZING_BAR_COUNT },
      );
    }
  }
}
