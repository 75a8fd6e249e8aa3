import { getElementDefinition } from '#features/elements/domain';
import { CATEGORY_PARAMETER, SCHEDULE_PARAMETERS, type ScheduleItem } from './scheduleParameters';

/** A cell takes the first available parameter of its key, so these fill only what a mesh lacks. */
const UNMEASURED_PARAMETERS: ScheduleItem = Object.values(SCHEDULE_PARAMETERS)
  .flat()
  .filter(({ kind }) => kind === 'length' || kind === 'area')
  .map(({ key, labelKey, group, kind }) => ({
    key,
    labelKey,
    group,
    kind: kind === 'area' ? 'area' : 'length',
    emptyLabelKey: 'meshes:notMeasured',
    getValue: () => null,
  }));

/** The row of a mesh in the schedule of the category that it represents. */
export const MESH_ITEM: ScheduleItem = [
  {
    key: 'type',
    labelKey: 'elements:parameters.type',
    group: 'identity',
    kind: 'text',
    getValue: ({ ifc }) => ifc?.typeName ?? ifc?.name ?? null,
  },
  CATEGORY_PARAMETER,
  ...getElementDefinition('mesh').parameters,
  ...UNMEASURED_PARAMETERS,
];
