import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import { deleteRecords } from '#features/editor/application';
import type { ViewTemplate } from '#features/model/domain';
import { AppText, Button, Dialog, FieldRow, SectionLabel } from '#shared/ui';
import { updateViewTemplate } from '../../application';
import { RecordNameField } from '../fields/RecordNameField';
import { ToggleChips } from '../fields/ToggleChips';
import type { ViewDialogProps } from '../ViewDialogProps';
import { SETTING_KEYS, SettingField, SettingRow } from './SettingField';

export function ViewTemplateDialog({
  editor,
  viewId,
  template,
  onClose,
}: ViewDialogProps & { template: ViewTemplate }): React.JSX.Element {
  const { t } = useTranslation('phases');
  const { runCommand } = useCommandRunner(editor);

  function deleteTemplate(): void {
    onClose();
    runCommand(deleteRecords([template.id]));
  }

  return (
    <Dialog
      isWide
      title={t('template', { count: 1 })}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:actions.delete')} icon={Trash} onPress={deleteTemplate} />
          <Button label={t('common:actions.done')} variant="primary" onPress={onClose} />
        </>
      }
    >
      <AppText tone="mutedForeground">
        {t('templates.viewCount', { count: editor.model.listDependents(template.id).length })}
      </AppText>
      <FieldRow variant="dialog" label={t('common:name')}>
        <RecordNameField editor={editor} record={template} />
      </FieldRow>
      <SectionLabel>{t('templates.controls')}</SectionLabel>
      <ToggleChips
        choices={SETTING_KEYS.map(value => ({ value, label: t(`settings.${value}`) }))}
        values={template.controlledKeys}
        onChange={controlledKeys => runCommand(updateViewTemplate(template.id, { controlledKeys }))}
      />
      <View className="gap-2">
        {SETTING_KEYS.filter(key => template.controlledKeys.includes(key)).map(key => (
          <SettingRow key={key} settingKey={key}>
            <SettingField
              editor={editor}
              viewId={viewId}
              settingKey={key}
              settings={template}
              createUpdate={changes => updateViewTemplate(template.id, changes)}
            />
          </SettingRow>
        ))}
      </View>
    </Dialog>
  );
}
