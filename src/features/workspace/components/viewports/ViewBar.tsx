import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Magnet from 'lucide-react-native/icons/magnet';
import Scan from 'lucide-react-native/icons/scan';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import { setParameter } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { translateChoices } from '#features/model/domain';
import { useSettings, useUpdateSettings } from '#features/settings';
import { AppText, FloatingCard, Icon, IconButton, Menu, useLayoutWidth } from '#shared/ui';
import { getActiveViewId } from '../../application';
import { listParameterRows, type ParameterRow } from '../../domain';
import { useLiveModel, useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { HiddenElementsButton } from './HiddenElementsButton';

const PARAMETER_MENUS_MINIMUM_WIDTH = 1280;
const PARAMETER_KEYS = ['scale', 'detailLevel', 'style', 'projection'];

/** The view's most used settings, floating beside the 3D inset in the wide layout. */
export function ViewBar(): React.JSX.Element {
  const { t } = useTranslation('tools');
  const { editor, tools } = useWorkspace();
  const model = useLiveModel();
  const view = model.getRecord('views', useWorkspaceState(getActiveViewId));
  const hasParameterMenus = useLayoutWidth() >= PARAMETER_MENUS_MINIMUM_WIDTH;
  const rows = listParameterRows(
    model,
    editor.definitions,
    [{ table: 'views', record: view }],
    ({ key }) => PARAMETER_KEYS.includes(key),
  );
  return (
    <FloatingCard
      role="toolbar"
      aria-label={t('groups.view')}
      className="absolute bottom-3 left-3 max-w-[64%] flex-row p-0.5"
    >
      {hasParameterMenus && (
        <View className="shrink flex-row pl-1">
          {rows.map(row => (
            <ParameterMenu key={row.parameter.key} row={row} viewId={view.id} />
          ))}
        </View>
      )}
      <ViewButtons />
      <IconButton
        label={t('names.viewSettings')}
        icon={SlidersHorizontal}
        onPress={() => tools.activateTool('viewSettings')}
      />
    </FloatingCard>
  );
}

export function ViewButtons(): React.JSX.Element {
  const { t } = useTranslation('tools');
  const { tools } = useWorkspace();
  const { snapping } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <HiddenElementsButton />
      <IconButton
        label={t('settings:snapping')}
        icon={Magnet}
        isSelected={snapping}
        onPress={() => updateSettings({ snapping: !snapping })}
      />
      <IconButton
        label={t('names.zoomToFit')}
        icon={Scan}
        onPress={() => tools.activateTool('zoomToFit')}
      />
    </>
  );
}

function ParameterMenu({ row, viewId }: { row: ParameterRow; viewId: Id }): React.JSX.Element {
  const { t } = useTranslation();
  const { runCommand } = useCommandRunner(useWorkspace().editor);
  const items = translateChoices(row.choices, t).map(({ value, label }) => ({
    label,
    isChecked: value === row.value,
    onPress: () => runCommand(setParameter([viewId], row.parameter.key, value)),
  }));
  const text = items.find(item => item.isChecked)?.label;
  return (
    <Menu
      items={items}
      width={200}
      renderTrigger={openMenu => (
        <Pressable
          role="combobox"
          aria-label={t(row.parameter.labelKey)}
          aria-valuetext={text}
          onPress={openMenu}
          className="min-h-11 flex-row items-center gap-1.5 px-2 active:opacity-60"
        >
          <AppText variant="label" numberOfLines={1} className="shrink">
            {text}
          </AppText>
          <Icon icon={ChevronDown} tone="mutedForeground" size={16} />
        </Pressable>
      )}
    />
  );
}
