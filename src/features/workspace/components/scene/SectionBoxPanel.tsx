import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Id } from '#features/model/domain';
import { updateCameraView } from '#features/views/application';
import { Button } from '#shared/ui';
import { fitSectionBoxToSelection } from '../../application';
import { useSelectedIds, useWorkspace } from '../../hooks/WorkspaceContext';
import { ViewPanelCard } from './ViewPanelCard';

export function SectionBoxPanel({ viewId }: { viewId: Id }): React.JSX.Element {
  const { t } = useTranslation('presentation');
  const { editor } = useWorkspace();
  const hasSelection = useSelectedIds().length > 0;
  return (
    <ViewPanelCard title={t('tools:names.sectionBox')} caption={t('sectionBox.prompt')}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={hasSelection ? t('sectionBox.fitSelection') : t('sectionBox.fitModel')}
          onPress={() => fitSectionBoxToSelection(editor, viewId)}
        />
        <Button
          label={t('sectionBox.remove')}
          onPress={() => editor.runTransaction(updateCameraView(viewId, { sectionBox: null }))}
        />
      </View>
    </ViewPanelCard>
  );
}
