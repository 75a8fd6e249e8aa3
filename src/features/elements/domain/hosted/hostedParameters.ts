import type { HostedElement, ParameterDescriptor } from '#features/model/domain';
import { createLengthFieldParameter, LEVEL_PARAMETER, PINNED_PARAMETER } from '../parameters';

export const HOSTED_PARAMETERS: readonly ParameterDescriptor<HostedElement>[] = [
  // The level is that of the host.
  { ...LEVEL_PARAMETER, setValue: undefined },
  { ...createLengthFieldParameter('offsetAlong', 'constraints'), isToolOption: false },
  createLengthFieldParameter('sillHeight', 'constraints'),
  {
    key: 'headHeight',
    labelKey: 'elements:parameters.headHeight',
    group: 'constraints',
    kind: 'length',
    getValue: element => element.sillHeight + element.height,
    setValue: (draft, headHeight) => {
      draft.sillHeight = headHeight - draft.height;
    },
  },
  PINNED_PARAMETER,
  createLengthFieldParameter('width', 'dimensions'),
  createLengthFieldParameter('height', 'dimensions'),
];
