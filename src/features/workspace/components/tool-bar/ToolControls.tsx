import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, useIsPhoneWidth, useIsSingleColumn } from '#shared/ui';
import { useToolState, useWorkspace } from '../../hooks/WorkspaceContext';
import { ToolModeControl } from './ToolModeControl';

/** The modes of the active tool, Cancel and Done, for a parent that lays them out in a row. */
export function ToolControls(): React.JSX.Element {
  const { t } = useTranslation();
  const { tools } = useWorkspace();
  const toolId = useToolState(state => state.toolId);
  const modeId = useToolState(state => state.modeId);
  const canFinish = useToolState(state => state.canFinish);
  const isPhone = useIsPhoneWidth();
  const isSingleColumn = useIsSingleColumn();
  const cancelProps = { label: t('actions.cancel'), onPress: tools.cancelInput };
  return (
    <>
      <View className="shrink grow flex-row">
        {modeId && <ToolModeControl key={toolId} modeId={modeId} />}
      </View>
      {isSingleColumn ? (
        <IconButton {...cancelProps} icon={X} />
      ) : (
        <Button {...cancelProps} variant="ghost" />
      )}
      <Button
        variant="primary"
        label={t('actions.done')}
        icon={isPhone ? undefined : Check}
        onPress={canFinish ? tools.finishTool : () => tools.activateTool('select')}
      />
    </>
  );
}
