import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggleIds } from '#features/tools/domain';
import { Button, Dialog, SwitchRow } from '#shared/ui';
import { groupRecordsByKind } from '../../domain';
import { useSelectedIds, useWorkspace } from '../../hooks/WorkspaceContext';

/** The groups are those of the initial selection, so one that is switched off can come back. */
export function SelectionFilterDialog({ onClose }: { onClose: () => void }): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor } = useWorkspace();
  const selectedIds = useSelectedIds();
  const [groups] = useState(() =>
    groupRecordsByKind(editor.model, editor.definitions, selectedIds),
  );
  return (
    <Dialog
      title={t('selectionBar.filter', { size: selectedIds.length })}
      onClose={onClose}
      actions={<Button variant="primary" label={t('common:actions.done')} onPress={onClose} />}
    >
      <View className="gap-1">
        {groups.map(({ labelKey, ids }) => (
          <View key={labelKey} className="flex-row items-center gap-2">
            <View className="flex-1">
              <SwitchRow
                label={`${t(labelKey, { count: ids.length })} (${ids.length})`}
                isOn={selectedIds.includes(ids[0])}
                onChange={() => editor.setSelection(toggleIds(selectedIds, ids))}
              />
            </View>
            <Button
              variant="link"
              label={t('selectionBar.only')}
              onPress={() => {
                editor.setSelection(ids);
                onClose();
              }}
            />
          </View>
        ))}
      </View>
    </Dialog>
  );
}
