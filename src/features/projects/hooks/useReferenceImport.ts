import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import { addReference } from '#features/ifc/application';
import type { IfcImportReport } from '#features/model/domain';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import { readIfcAsReference } from '../application';
import { useProjectTask, type TaskProgress } from './useProjectTask';

interface ReferenceImport {
  readonly addedReference: { fileName: string; report: IfcImportReport } | undefined;
  readonly taskProgress: TaskProgress | undefined;
  importPickedFile(): void;
}

export function useReferenceImport(editor: Editor): ReferenceImport {
  const { t } = useTranslation('ifcFiles');
  const { documentPicker, fileConverter } = useServices();
  const { taskProgress, runTask } = useProjectTask();
  const { runCommand } = useCommandRunner(editor);
  const showError = useErrorToast();
  const [addedReference, setAddedReference] = useState<ReferenceImport['addedReference']>();

  async function importPickedFile(): Promise<void> {
    const file = await documentPicker.pickFile().catch(showError);
    if (!file) {
      return;
    }
    const reference = await runTask(t('references.importing', { name: file.name }), context =>
      readIfcAsReference(file, editor.store.getState().document, fileConverter, context),
    );
    if (reference && runCommand(addReference(reference.entries)).isSuccess) {
      setAddedReference({ fileName: file.name, report: reference.report });
    }
  }

  return { addedReference, taskProgress, importPickedFile };
}
