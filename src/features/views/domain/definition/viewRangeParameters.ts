import type { NumberParameter, PlanView } from '#features/model/domain';
import { isPlanView } from '../viewQueries';

export const VIEW_RANGE_PARAMETERS: readonly NumberParameter<PlanView>[] = [
  {
    key: 'rangeTop',
    labelKey: 'views:parameters.rangeTop',
    group: 'extents',
    kind: 'length',
    isAvailable: isPlanView,
    getValue: view => view.viewRange.top,
    setValue: (draft, top) => {
      draft.viewRange.top = top;
    },
  },
  {
    key: 'rangeCut',
    labelKey: 'views:parameters.rangeCut',
    group: 'extents',
    kind: 'length',
    isAvailable: isPlanView,
    getValue: view => view.viewRange.cut,
    setValue: (draft, cut) => {
      const { top, bottom } = draft.viewRange;
      draft.viewRange = { top: Math.max(top, cut), cut, bottom: Math.min(bottom, cut) };
    },
  },
  {
    key: 'rangeBottom',
    labelKey: 'views:parameters.rangeBottom',
    group: 'extents',
    kind: 'length',
    isAvailable: view => view.kind === 'plan',
    getValue: view => view.viewRange.bottom,
    setValue: (draft, bottom) => {
      draft.viewRange.bottom = bottom;
    },
  },
];
