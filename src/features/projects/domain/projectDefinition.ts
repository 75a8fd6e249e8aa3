import type {
  NumberParameter,
  ParameterGroup,
  Project,
  RecordDefinition,
} from '#features/model/domain';
import { PROJECT_TITLE_PARAMETERS } from '#features/sheets/domain';
import { NAME_PARAMETER, validateUniqueName } from '#features/views/domain';
import { createRuleErrorFactory } from '#shared/domain/errors';
import { LENGTH_UNITS } from '#shared/domain/units';

const createSettingsError = createRuleErrorFactory<'coordinateOutOfRange' | 'riserRangeInvalid'>(
  'projectSettings',
);

/** The project settings dialog shows these parameters. */
export const projectDefinition: RecordDefinition<Project> = {
  labelKey: 'projectSettings:title',
  parameters: [
    { ...NAME_PARAMETER, group: 'general' },
    {
      key: 'units',
      labelKey: 'projects:picker.units',
      group: 'general',
      kind: 'choice',
      listChoices: () => LENGTH_UNITS.map(value => ({ value, labelKey: `common:units.${value}` })),
      getValue: project => project.units,
      setValue: (draft, units: Project['units']) => {
        draft.units = units;
      },
    },
    ...PROJECT_TITLE_PARAMETERS,
    createCoordinateParameter('lat', 90),
    createCoordinateParameter('lon', 180),
    {
      ...describeParameter('northAngle', 'location'),
      kind: 'angle',
      getValue: project => project.northAngle,
      setValue: (draft, degrees) => {
        draft.northAngle = degrees % 360;
      },
    },
    createRiserLimitParameter('minimum'),
    createRiserLimitParameter('maximum'),
  ],
  validate: project => {
    const { minimum, maximum } = project.riserRange;
    validateUniqueName(project, []);
    if (minimum <= 0 || minimum > maximum) {
      throw createSettingsError(
        'riserRangeInvalid',
        `riserRange must be positive and ascending, received ${minimum} to ${maximum}`,
      );
    }
  },
};

function describeParameter(
  key: string,
  group: ParameterGroup,
): Pick<NumberParameter<Project>, 'key' | 'labelKey' | 'group'> {
  return { key, labelKey: `projectSettings:parameters.${key}`, group };
}

function createCoordinateParameter(
  field: keyof Project['location'],
  limit: number,
): NumberParameter<Project> {
  return {
    ...describeParameter(field, 'location'),
    kind: 'angle',
    getValue: project => project.location[field],
    setValue: (draft, degrees) => {
      if (Math.abs(degrees) > limit) {
        throw createSettingsError(
          'coordinateOutOfRange',
          `${field} must be from ${-limit} to ${limit}, received ${degrees}`,
          { limit },
        );
      }
      draft.location[field] = degrees;
    },
  };
}

function createRiserLimitParameter(field: keyof Project['riserRange']): NumberParameter<Project> {
  return {
    ...describeParameter(`${field}Riser`, 'stairs'),
    kind: 'length',
    getValue: project => project.riserRange[field],
    setValue: (draft, length) => {
      draft.riserRange[field] = length;
    },
  };
}
