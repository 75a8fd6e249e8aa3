import { ELEMENT_CATEGORIES, getElementDefinition } from '#features/elements/domain';
import {
  detailLevelSchema,
  viewStyleSchema,
  phaseFilterSchema,
  type Category,
  type RecordReader,
  type ViewSettingKey,
} from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import type { Choice } from '#shared/ui';
import type { ViewSettings } from '../../application';
import { formatScale, listScales } from '../../domain';

export function listOtherCategories(categories: readonly Category[]): Category[] {
  return ELEMENT_CATEGORIES.filter(category => !categories.includes(category));
}

export function listSettingChoices(
  key: Exclude<ViewSettingKey, 'filterIds' | 'hiddenCategories'>,
  settings: ViewSettings,
  records: RecordReader,
  translate: Translate,
): Choice<string | number>[] {
  const { units } = records.getProject();
  const translateValues = (values: readonly string[], prefix: string): Choice<string>[] =>
    values.map(value => ({ value, label: translate(`${prefix}.${value}`) }));
  switch (key) {
    case 'scale':
      return listScales(units, settings.scale).map(value => ({
        value,
        label: formatScale(value, units),
      }));
    case 'style':
      return translateValues(viewStyleSchema.options, 'views:styles');
    case 'detailLevel':
      return translateValues(detailLevelSchema.options, 'views:detailLevels');
    case 'phaseFilter':
      return phaseFilterSchema.options.map(value => ({
        value,
        label: translate(`phases:phaseFilters.${value}`),
      }));
  }
}

export function formatSetting(
  key: ViewSettingKey,
  settings: ViewSettings,
  records: RecordReader,
  translate: Translate,
): string {
  const formatNames = (names: string[]): string => names.join(', ') || translate('common:none');
  if (key === 'filterIds') {
    return formatNames(settings.filterIds.map(id => records.getRecord('filters', id).name));
  }
  if (key === 'hiddenCategories') {
    return settings.hiddenCategories.length === 0
      ? translate('phases:phaseFilters.all')
      : formatNames(
          listOtherCategories(settings.hiddenCategories).map(category =>
            translate(getElementDefinition(category).labelKey, { count: 2 }),
          ),
        );
  }
  const choices = listSettingChoices(key, settings, records, translate);
  return formatNames(choices.flatMap(({ value, label }) => (value === settings[key] ? label : [])));
}
