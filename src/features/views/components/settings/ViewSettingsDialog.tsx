import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { ViewSettingKey } from '#features/model/domain';
import { Button, Dialog } from '#shared/ui';
import { updateView } from '../../application';
import { findControllingTemplate, isDrawingView } from '../../domain';
import { useEditedModel } from '../../hooks/useEditedModel';
import { ControlledValue } from '../ControlledValue';
import { ScopeFields } from '../ScopeFields';
import type { ViewDialogProps } from '../ViewDialogProps';
import { formatSetting } from './settingChoices';
import { SETTING_KEYS, SettingField, SettingRow } from './SettingField';
import { TemplateCard } from './TemplateCard';

const DRAWING_ONLY_KEYS: readonly ViewSettingKey[] = ['detailLevel', 'scale'];

export function ViewSettingsDialog({
  editor,
  viewId,
  onClose,
}: ViewDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const model = useEditedModel(editor);
  const { runCommand } = useCommandRunner(editor);
  const view = model.getRecord('views', viewId);
  const keys = SETTING_KEYS.filter(key => isDrawingView(view) || !DRAWING_ONLY_KEYS.includes(key));
  return (
    <Dialog
      isWide
      title={`${t('tools:names.viewSettings')}: ${view.name}`}
      onClose={onClose}
      actions={<Button label={t('actions.done')} variant="primary" onPress={onClose} />}
    >
      <TemplateCard editor={editor} viewId={viewId} />
      <View className="gap-2">
        <ScopeFields
          records={model}
          scope={view}
          onChange={changes => runCommand(updateView(viewId, changes))}
        />
        {keys.map(key => {
          const template = findControllingTemplate(model, view, key);
          return (
            <SettingRow key={key} settingKey={key}>
              {template ? (
                <ControlledValue
                  text={formatSetting(key, view, model, t)}
                  controllerName={template.name}
                />
              ) : (
                <SettingField
                  editor={editor}
                  viewId={viewId}
                  settingKey={key}
                  settings={view}
                  createUpdate={changes => updateView(viewId, changes)}
                />
              )}
            </SettingRow>
          );
        })}
      </View>
    </Dialog>
  );
}
