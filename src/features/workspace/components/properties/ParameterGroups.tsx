import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ANNOTATION_STYLE_PARAMETER } from '#features/annotations/domain';
import { PARAMETER_GROUPS } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { SectionLabel, useThemeColours } from '#shared/ui';
import type { PropertiesViewModel } from '../../hooks/useProperties';
import { useParameterRows } from '../../hooks/useSubjectValues';
import { ParameterField } from './ParameterField';

export function ParameterGroups({ properties }: { properties: PropertiesViewModel }): ReactNode {
  const { t } = useTranslation('model');
  const { mutedForeground } = useThemeColours();
  const rows = useParameterRows(properties.subject);
  if (!rows) {
    return (
      <ActivityIndicator aria-label={t('workspace:properties.title')} color={mutedForeground} />
    );
  }
  const rowsByGroup = groupBy(
    rows.filter(row => row.parameter.key !== ANNOTATION_STYLE_PARAMETER.key),
    row => row.parameter.group,
  );
  return PARAMETER_GROUPS.filter(group => rowsByGroup.has(group)).map(group => (
    <View key={group} className="gap-1">
      <View className="pb-1">
        <SectionLabel>{t(`parameterGroups.${group}`)}</SectionLabel>
      </View>
      {rowsByGroup.get(group)?.map(row => (
        <ParameterField
          key={row.parameter.key}
          row={row}
          onCommit={value => properties.setValue(row.parameter.key, value)}
        />
      ))}
    </View>
  ));
}
