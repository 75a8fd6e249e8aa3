import { listLevelChoices } from '#features/elements/domain';
import { detailLevelSchema, viewStyleSchema } from '#features/model/domain';
import type { ChoiceParameter, ParameterDescriptor, PlanView, View } from '#features/model/domain';
import { isDrawingView, isPlanView } from '../viewQueries';
import { formatScale, listScales } from '../viewScales';
import { findControllingTemplate } from './viewTemplates';

const NO_UNDERLAY = 'none';

const UNDERLAY_PARAMETER: ChoiceParameter<PlanView> = {
  key: 'underlayLevel',
  labelKey: 'views:parameters.underlayLevel',
  group: 'graphics',
  kind: 'choice',
  isAvailable: isPlanView,
  listChoices: (view, model) => [
    { value: NO_UNDERLAY, labelKey: 'common:none' },
    ...listLevelChoices(model).filter(
      ({ value }) => view.kind === 'ceilingPlan' || value !== view.levelId,
    ),
  ],
  getValue: view => view.underlayLevelId ?? NO_UNDERLAY,
  setValue: (draft, value) => {
    draft.underlayLevelId = value === NO_UNDERLAY ? null : value;
  },
};

export const GRAPHICS_PARAMETERS: readonly ParameterDescriptor<View>[] = [
  {
    key: 'scale',
    labelKey: 'views:parameters.scale',
    group: 'graphics',
    kind: 'choice',
    findControllerName: (view, model) => findControllingTemplate(model, view, 'scale')?.name,
    isAvailable: isDrawingView,
    listChoices: (view, model) => {
      const { units } = model.getProject();
      return listScales(units, view.scale).map(scale => ({
        value: String(scale),
        label: formatScale(scale, units),
      }));
    },
    getValue: view => String(view.scale),
    setValue: (draft, value) => {
      draft.scale = Number(value);
    },
  },
  {
    key: 'detailLevel',
    labelKey: 'views:parameters.detailLevel',
    group: 'graphics',
    kind: 'choice',
    findControllerName: (view, model) => findControllingTemplate(model, view, 'detailLevel')?.name,
    isAvailable: isDrawingView,
    listChoices: () =>
      detailLevelSchema.options.map(value => ({ value, labelKey: `views:detailLevels.${value}` })),
    getValue: view => view.detailLevel,
    setValue: (draft, value) => {
      draft.detailLevel = detailLevelSchema.parse(value);
    },
  },
  {
    key: 'style',
    labelKey: 'views:parameters.style',
    group: 'graphics',
    kind: 'choice',
    findControllerName: (view, model) => findControllingTemplate(model, view, 'style')?.name,
    listChoices: () =>
      viewStyleSchema.options.map(value => ({ value, labelKey: `views:styles.${value}` })),
    getValue: view => view.style,
    setValue: (draft, value) => {
      draft.style = viewStyleSchema.parse(value);
    },
  },
  UNDERLAY_PARAMETER,
];
