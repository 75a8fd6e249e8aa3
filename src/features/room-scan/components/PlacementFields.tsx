import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Editor } from '#features/editor/application';
import { listLevelChoices, listPhaseChoices } from '#features/elements/domain';
import { TypePicker } from '#features/families';
import { AppText, FieldRow, SectionLabel, Select, SwitchRow } from '#shared/ui';
import type { ScanOptions } from '../domain';

interface PlacementFieldsProps {
  editor: Editor;
  options: ScanOptions;
  onChange: (changes: Partial<ScanOptions>) => void;
}

export function PlacementFields({
  editor,
  options,
  onChange,
}: PlacementFieldsProps): React.JSX.Element {
  const { t } = useTranslation('roomScan');
  const levelLabel = t('elements:parameters.level');
  const phaseLabel = t('phases:phase', { count: 1 });
  return (
    <View className="gap-3">
      <FieldRow label={levelLabel}>
        <Select
          label={levelLabel}
          choices={listLevelChoices(editor.model)}
          value={options.levelId}
          onChange={levelId => onChange({ levelId })}
        />
      </FieldRow>
      <FieldRow label={phaseLabel}>
        <Select
          label={phaseLabel}
          choices={listPhaseChoices(editor.model)}
          value={options.phaseId}
          onChange={phaseId => onChange({ phaseId })}
        />
      </FieldRow>
      <SwitchRow
        label={t('square')}
        description={t('squareHint')}
        isOn={options.shouldSquare}
        onChange={shouldSquare => onChange({ shouldSquare })}
      />
      <View className="gap-2 pt-1">
        <SectionLabel>{t('wallType')}</SectionLabel>
        <TypePicker
          editor={editor}
          category="wall"
          typeId={options.wallTypeId}
          onChange={wallTypeId => onChange({ wallTypeId })}
        />
        <AppText variant="caption" tone="mutedForeground">
          {t('wallTypeHint')}
        </AppText>
      </View>
    </View>
  );
}
