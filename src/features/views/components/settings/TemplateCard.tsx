import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import { createRecordChoice, type Id } from '#features/model/domain';
import { Button, FieldRow, Select } from '#shared/ui';
import { assignViewTemplate, createViewTemplate } from '../../application';
import { findViewTemplate } from '../../domain';
import { ViewTemplateDialog } from './ViewTemplateDialog';

/** Assigns, creates, edits and detaches the template of a view. */
export function TemplateCard({
  editor,
  viewId,
}: {
  editor: Editor;
  viewId: Id;
}): React.JSX.Element {
  const { t } = useTranslation('phases');
  const { model } = editor;
  const { runCommand } = useCommandRunner(editor);
  const [isEditing, setIsEditing] = useState(false);
  const view = model.getRecord('views', viewId);
  const template = findViewTemplate(model, view);
  const label = t('template', { count: 1 });
  const choices = model
    .listRecords('viewTemplates')
    .map(createRecordChoice)
    .sort((a, b) => a.label.localeCompare(b.label));
  const assignTemplate = (templateId: Id | null): unknown =>
    runCommand(assignViewTemplate({ viewId, templateId }));

  return (
    <View className="gap-1 rounded-card border border-border bg-background px-3 pb-1 pt-3">
      <FieldRow variant="dialog" label={label}>
        <Select
          label={label}
          placeholder={t('common:none')}
          choices={choices}
          value={view.templateId}
          onChange={assignTemplate}
        />
      </FieldRow>
      <View className="flex-row flex-wrap justify-end">
        {template && (
          <>
            <Button variant="link" label={t('templates.edit')} onPress={() => setIsEditing(true)} />
            <Button
              variant="link"
              label={t('templates.detach')}
              onPress={() => assignTemplate(null)}
            />
          </>
        )}
        <Button
          variant="link"
          label={t('templates.create')}
          onPress={() =>
            runCommand(createViewTemplate({ viewId, name: view.name }), () => setIsEditing(true))
          }
        />
      </View>
      {isEditing && template && (
        <ViewTemplateDialog
          editor={editor}
          viewId={viewId}
          template={template}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}
