import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Command, Id, ViewSettingKey } from '#features/model/domain';
import { FieldRow, SectionLabel, SegmentedControl, Select } from '#shared/ui';
import type { ViewSettings } from '../../application';
import { CategoryChips } from '../fields/ToggleChips';
import { FilterList } from '../filters/FilterList';
import { listOtherCategories, listSettingChoices } from './settingChoices';

/** In the order of the dialogs. */
export const SETTING_KEYS: readonly ViewSettingKey[] = [
  'phaseFilter',
  'style',
  'detailLevel',
  'scale',
  'filterIds',
  'hiddenCategories',
];

interface SettingFieldProps {
  editor: Editor;
  viewId: Id;
  settingKey: ViewSettingKey;
  settings: ViewSettings;
  /** Returns the command that stores `changes` in the view or template. */
  createUpdate: (changes: Partial<ViewSettings>) => Command;
}

export function SettingField({
  editor,
  viewId,
  settingKey,
  settings,
  createUpdate,
}: SettingFieldProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  const { runCommand } = useCommandRunner(editor);
  if (settingKey === 'filterIds') {
    return (
      <FilterList
        editor={editor}
        viewId={viewId}
        filterIds={settings.filterIds}
        createUpdate={filterIds => createUpdate({ filterIds })}
      />
    );
  }
  if (settingKey === 'hiddenCategories') {
    return (
      <CategoryChips
        values={listOtherCategories(settings.hiddenCategories)}
        onChange={categories =>
          runCommand(createUpdate({ hiddenCategories: listOtherCategories(categories) }))
        }
      />
    );
  }
  const props = {
    label: t(`settings.${settingKey}`),
    choices: listSettingChoices(settingKey, settings, editor.model, t),
    value: settings[settingKey],
    onChange: (value: string | number) => runCommand(createUpdate({ [settingKey]: value })),
  };
  return settingKey === 'style' || settingKey === 'detailLevel' ? (
    <SegmentedControl {...props} />
  ) : (
    <Select {...props} />
  );
}

/** A list gets a heading above it, and a single value a label beside it. */
export function SettingRow({
  settingKey,
  children,
}: PropsWithChildren<{ settingKey: ViewSettingKey }>): React.JSX.Element {
  const { t } = useTranslation('phases');
  const label = t(`settings.${settingKey}`);
  return settingKey === 'filterIds' || settingKey === 'hiddenCategories' ? (
    <View className="gap-2 pt-3">
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  ) : (
    <FieldRow variant="dialog" label={label}>
      {children}
    </FieldRow>
  );
}
