import type { ExtrusionRoof, ParameterDescriptor } from '#features/model/domain';
import { createLengthFieldParameter } from '../../parameters';
import { getProfileAxis } from './extrusionGeometry';
import { getWorkPlaneFields, listWorkPlanes } from './workPlane';

export const EXTRUSION_PARAMETERS: readonly ParameterDescriptor<ExtrusionRoof>[] = [
  {
    key: 'workPlane',
    labelKey: 'roofs:parameters.workPlane',
    emptyLabelKey: 'walls:unconnected',
    group: 'constraints',
    kind: 'choice',
    listChoices: (roof, model) =>
      listWorkPlanes(model, getProfileAxis(roof)).map(({ id: value, name }) =>
        name ? { value, label: name } : { value, labelKey: 'tools:names.referencePlane' },
      ),
    getValue: roof => roof.workPlaneId,
    setValue: (draft, planeId, model) => {
      Object.assign(draft, getWorkPlaneFields(draft, model.getRecord('referencePlanes', planeId)));
    },
  },
  ...(['start', 'end'] as const).map(field => ({
    ...createLengthFieldParameter(field, 'dimensions'),
    labelKey: `roofs:parameters.${field}`,
    isToolOption: false,
  })),
];
