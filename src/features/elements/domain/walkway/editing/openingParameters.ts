import type { ParameterDescriptor, Walkway } from '#features/model/domain';
import { getDefaultSizes } from '../../circulation/getDefaultSizes';
import { createBooleanFieldParameter } from '../../parameters';

export const OPENING_PARAMETERS: readonly ParameterDescriptor<Walkway>[] = [
  { ...createBooleanFieldParameter('hasOpening'), isToolOption: true },
  {
    key: 'isOpeningShortened',
    labelKey: 'stairs:parameters.isOpeningShortened',
    group: 'constraints',
    kind: 'boolean',
    isToolOption: true,
    isAvailable: walkway => walkway.hasOpening,
    getValue: walkway => walkway.headroom !== undefined,
    setValue: (draft, isShortened, model) => {
      if (isShortened) {
        draft.headroom ??= getDefaultSizes(model).headroom;
      } else {
        delete draft.headroom;
      }
    },
  },
  {
    key: 'headroom',
    labelKey: 'stairs:parameters.headroom',
    group: 'constraints',
    kind: 'length',
    isToolOption: true,
    isAvailable: walkway => walkway.hasOpening && walkway.headroom !== undefined,
    getValue: walkway => walkway.headroom ?? null,
    setValue: (draft, headroom) => {
      draft.headroom = headroom;
    },
  },
];
