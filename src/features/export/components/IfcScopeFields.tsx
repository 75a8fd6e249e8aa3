import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, SectionLabel, Select } from '#shared/ui';
import type { IfcScopeModel } from '../hooks/useIfcScope';

export function IfcScopeFields({ ifc }: { ifc: IfcScopeModel }): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  const phaseLabel = t('phases:phase', { count: 1 });
  return (
    <>
      <View className="gap-2">
        <SectionLabel>{phaseLabel}</SectionLabel>
        <Select
          label={phaseLabel}
          choices={[
            ...ifc.phases.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('ifc.allPhases') },
          ]}
          value={ifc.scope.phaseId}
          onChange={ifc.setPhase}
        />
        <AppText variant="caption" tone="mutedForeground">
          {t(ifc.scope.phaseId ? 'ifc.phaseNote' : 'ifc.allPhasesNote')}
        </AppText>
      </View>
      {ifc.optionSets.map((options, setIndex) => (
        <View key={options[0].set} className="gap-2">
          <SectionLabel>{options[0].set}</SectionLabel>
          <Select
            label={options[0].set}
            choices={options.map(({ id, name }) => ({ value: id, label: name }))}
            value={ifc.scope.designOptionIds[setIndex]}
            onChange={optionId => ifc.setOption(setIndex, optionId)}
          />
        </View>
      ))}
    </>
  );
}
