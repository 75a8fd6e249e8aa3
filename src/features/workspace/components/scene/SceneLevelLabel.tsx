import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLevelCopyActions } from '#features/datums';
import type { Level } from '#features/model/domain';
import { formatLengthWithSymbol } from '#shared/domain/units';
import { AppText, FloatingCard, IconButton, Menu, useUnitFormat } from '#shared/ui';
import { useSelectedIds, useWorkspace } from '../../hooks/WorkspaceContext';

/** Selects a level in the 3D view, and then offers to copy it. Its parent renders on each orbit step. */
export const SceneLevelLabel = memo(function LevelLabel({ level }: { level: Level }) {
  const { t } = useTranslation('presentation');
  const { editor } = useWorkspace();
  const listCopyActions = useLevelCopyActions(editor);
  const isSelected = useSelectedIds().includes(level.id);
  const elevationText = formatLengthWithSymbol(level.elevation, useUnitFormat());
  return (
    <View className="h-11 flex-row items-center gap-1">
      <Pressable
        role="button"
        aria-label={`${level.name}, ${elevationText}`}
        aria-selected={isSelected}
        onPress={() => editor.setSelection([level.id])}
        className="h-11 justify-center active:opacity-60"
      >
        <View
          className={`flex-row gap-1.5 rounded-full border px-2.5 py-1 ${isSelected ? 'border-primary bg-accent' : 'border-border bg-card'}`}
        >
          <AppText variant="captionStrong">{level.name}</AppText>
          <AppText variant="caption" tone={isSelected ? 'accentForeground' : 'mutedForeground'}>
            {elevationText}
          </AppText>
        </View>
      </Pressable>
      {isSelected && (
        <FloatingCard>
          <Menu
            items={listCopyActions(level.id)}
            renderTrigger={openMenu => (
              <IconButton label={t('copyLevel')} icon={CopyPlus} onPress={openMenu} />
            )}
          />
        </FloatingCard>
      )}
    </View>
  );
});
