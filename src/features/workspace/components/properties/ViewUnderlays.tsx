import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { View as ViewRecord } from '#features/model/domain';
import { isOnViewLevel, listUnderlays } from '#features/underlays/domain';
import { AppText, Icon, SectionLabel } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { IMPORT_ICONS } from '../icons/importIcons';

/** Leads from the properties of a plan to those of its underlays, also pinned and hidden ones. */
export function ViewUnderlays({ view }: { view: ViewRecord }): React.JSX.Element | null {
  const { t } = useTranslation('underlays');
  const { editor, tools } = useWorkspace();
  const underlays = listUnderlays(editor.model).filter(underlay => isOnViewLevel(underlay, view));
  if (underlays.length === 0) {
    return null;
  }
  return (
    <View className="gap-2">
      <SectionLabel>{t('name', { count: underlays.length })}</SectionLabel>
      {underlays.map(({ id, kind, fileName }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={fileName}
          onPress={() => {
            tools.activateTool('select');
            editor.setSelection([id]);
          }}
          className="min-h-11 flex-row items-center gap-3 rounded-control border border-border pl-3 pr-2 active:opacity-60"
        >
          <Icon icon={IMPORT_ICONS[kind]} tone="mutedForeground" size={18} />
          <AppText variant="label" numberOfLines={1} className="flex-1">
            {fileName}
          </AppText>
          <Icon icon={ChevronRight} tone="mutedForeground" size={16} />
        </Pressable>
      ))}
    </View>
  );
}
