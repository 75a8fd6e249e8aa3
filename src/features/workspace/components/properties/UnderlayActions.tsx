import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Underlay } from '#features/model/domain';
import type { ToolId, ToolModeId } from '#features/tools/domain';
import { Button } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { TOOL_ICONS } from '../icons/toolIcons';

/** The two things that a user does next with an underlay. */
export function UnderlayActions({ underlay }: { underlay: Underlay }): React.JSX.Element {
  const { t } = useTranslation('underlays');
  const { tools, store } = useWorkspace();

  function startTool(toolId: ToolId, modeId?: ToolModeId): void {
    store.setState({ dialog: undefined });
    tools.activateTool(toolId);
    if (modeId) {
      tools.setMode(modeId);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow">
        <Button
          label={t('traceWalls')}
          icon={TOOL_ICONS.wall}
          onPress={() => startTool('wall', underlay.kind === 'image' ? 'line' : 'trace')}
        />
      </View>
      <View className="grow">
        <Button
          label={t('tools:names.calibrate')}
          icon={TOOL_ICONS.calibrate}
          isDisabled={underlay.pinned}
          onPress={() => startTool('calibrate')}
        />
      </View>
    </View>
  );
}
