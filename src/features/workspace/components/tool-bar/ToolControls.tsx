import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, SegmentedControl, useIsPhoneWidth } from '#shared/ui';
import { useToolState, useWorkspace } from '../../hooks/WorkspaceContext';
import { MODE_ICONS } from '../icons/toolIcons';

function ToolModeControl(): React.JSX.Element | null {
  const { t } = useTranslation('workspace');
  const { tools } = useWorkspace();
  const modeIds = useToolState(state => state.modeIds);
  const modeId = useToolState(state => state.modeId);
  return (
    modeId && (
      <SegmentedControl
        label={t('toolModes')}
        choices={modeIds.map(value => ({
          value,
          label: t(`tools:modes.${value}`),
          icon: MODE_ICONS[value],
        }))}
        value={modeId}
        onChange={tools.setMode}
      />
    )
  );
}

/** The modes of the active tool, Cancel and Done, for a parent that lays them out in a row. */
export function ToolControls(): React.JSX.Element {
  const { t } = useTranslation();
  const { tools } = useWorkspace();
  const canFinish = useToolState(state => state.canFinish);
  const isPhone = useIsPhoneWidth();
  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <ToolModeControl />
      </ScrollView>
      <Button variant="ghost" label={t('actions.cancel')} onPress={tools.cancel} />
      <Button
        variant="primary"
        label={t('actions.done')}
        icon={isPhone ? undefined : Check}
        onPress={canFinish ? tools.finish : () => tools.activateTool('select')}
      />
    </>
  );
}
