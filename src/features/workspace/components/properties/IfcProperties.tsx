import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { readPropertySets, type PropertySet } from '#features/elements/domain';
import type { IfcData, ParameterValue } from '#features/model/domain';
import { AppText, Icon, SectionLabel } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';

const MAXIMUM_FRACTION_DIGITS = 4;

/** The identity and property sets of an imported element, as its source file gave them. */
export function IfcProperties({ ifc }: { ifc: IfcData }): React.JSX.Element {
  const { t } = useTranslation('meshes');
  const { editor } = useWorkspace();
  const { name, typeName, className, guid } = ifc;
  return (
    <View>
      <View className="pb-1">
        <SectionLabel>{t('properties.title')}</SectionLabel>
      </View>
      {Object.entries({
        'elements:parameters.name': name,
        'elements:parameters.type': typeName,
        'properties.className': className,
        'properties.guid': guid,
      }).map(([key, value]) =>
        value ? <PropertyRow key={key} label={t(key)} value={value} /> : null,
      )}
      <View className="pt-2">
        {readPropertySets(editor.model, ifc).map((set, index) => (
          <PropertySetSection key={index} set={set} />
        ))}
      </View>
    </View>
  );
}

function PropertySetSection({ set }: { set: PropertySet }): React.JSX.Element {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        aria-label={set.name}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <AppText variant="label" className="min-w-0 flex-1">
          {set.name}
        </AppText>
        <AppText variant="caption" tone="mutedForeground">
          {set.properties.length}
        </AppText>
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} tone="mutedForeground" size={16} />
      </Pressable>
      {isExpanded &&
        set.properties.map(([name, value], index) => (
          <PropertyRow key={index} label={name} value={value} />
        ))}
    </View>
  );
}

function PropertyRow({
  label,
  value,
}: {
  label: string;
  value: ParameterValue;
}): React.JSX.Element {
  const { t, i18n } = useTranslation('filters');

  function formatValue(): string {
    if (typeof value === 'boolean') {
      return t(value ? 'yes' : 'no');
    }
    return typeof value === 'number'
      ? value.toLocaleString(i18n.language, {
          maximumFractionDigits: MAXIMUM_FRACTION_DIGITS,
          useGrouping: false,
        })
      : value;
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 py-1.5">
      <AppText tone="mutedForeground" className="max-w-full">
        {label}
      </AppText>
      <AppText selectable className="max-w-full grow text-right">
        {formatValue()}
      </AppText>
    </View>
  );
}
