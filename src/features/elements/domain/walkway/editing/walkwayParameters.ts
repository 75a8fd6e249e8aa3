import { WALKWAY_LOCATION_LINES } from '#features/model/domain';
import type { ParameterDescriptor, Walkway } from '#features/model/domain';
import { COMMENTS_PARAMETER, createLengthFieldParameter, PINNED_PARAMETER } from '../../parameters';
import { EXTENT_PARAMETERS } from '../../verticalExtent';
import { OPENING_PARAMETERS } from './openingParameters';
import { RAILINGS_OPTION } from './railingsOption';

export const WALKWAY_PARAMETERS: readonly ParameterDescriptor<Walkway>[] = [
  ...EXTENT_PARAMETERS,
  {
    key: 'pathLocationLine',
    labelKey: 'walls:parameters.locationLine',
    group: 'constraints',
    kind: 'choice',
    isToolOption: true,
    listChoices: () =>
      WALKWAY_LOCATION_LINES.map(value => ({ value, labelKey: `stairs:sides.${value}` })),
    getValue: walkway => walkway.locationLine,
    setValue: (draft, locationLine: Walkway['locationLine']) => {
      draft.locationLine = locationLine;
    },
  },
  RAILINGS_OPTION,
  ...OPENING_PARAMETERS,
  PINNED_PARAMETER,
  createLengthFieldParameter('width', 'dimensions'),
  COMMENTS_PARAMETER,
];
