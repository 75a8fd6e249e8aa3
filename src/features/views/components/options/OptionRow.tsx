import Copy from 'lucide-react-native/icons/copy';
import MoveRight from 'lucide-react-native/icons/move-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { DesignOption } from '#features/model/domain';
import { AppText, Badge, ConfirmDialog, RowMenu, type MenuItem } from '#shared/ui';
import {
  copyToOption,
  deleteDesignOption,
  listOptionElementIds,
  moveToOption,
  setPrimaryOption,
} from '../../application';
import { RecordNameField } from '../fields/RecordNameField';

export function OptionRow({
  editor,
  option,
}: {
  editor: Editor;
  option: DesignOption;
}): React.JSX.Element {
  const { t } = useTranslation('phases');
  const { runCommand } = useCommandRunner(editor);
  const selectedIds = useStore(editor.store, state => state.selectedIds);
  const [isConfirming, setIsConfirming] = useState(false);
  const elementCount = listOptionElementIds(editor.model, option.id).length;
  const deleteOption = (): unknown => runCommand(deleteDesignOption(option.id));

  const primaryItem: MenuItem = {
    label: t('options.makePrimary'),
    icon: Star,
    onPress: () => runCommand(setPrimaryOption(option.id)),
  };
  const selectionItems: MenuItem[] = [
    {
      label: t('options.moveSelection'),
      icon: MoveRight,
      onPress: () => runCommand(moveToOption(selectedIds, option.id)),
    },
    {
      label: t('options.copySelection'),
      description: t('options.copyDescription'),
      icon: Copy,
      onPress: () => runCommand(copyToOption(selectedIds, option.id)),
    },
  ];
  const items: MenuItem[] = [
    ...(option.primary ? [] : [primaryItem]),
    ...(selectedIds.length > 0 ? selectionItems : []),
    {
      label: t('common:actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: elementCount > 0 ? () => setIsConfirming(true) : deleteOption,
    },
  ];

  return (
    <View className="flex-row">
      <View className="flex-1 gap-1">
        <RecordNameField editor={editor} record={option} />
        <View className="flex-row items-center gap-2">
          {option.primary && <Badge variant="accent" label={t('options.primary')} />}
          <AppText variant="caption" tone="mutedForeground">
            {t('elementCount', { count: elementCount })}
          </AppText>
        </View>
      </View>
      <RowMenu rowName={option.name} items={items} />
      {isConfirming && (
        <ConfirmDialog
          title={option.name}
          message={t('options.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={deleteOption}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
