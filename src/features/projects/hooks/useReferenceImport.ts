import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '#features/editor/application';
import type { IfcImportReport } from '#features/model/domain';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import { addIfcReference } from '../application';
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
  const showError = useErrorToast();
  const [addedReference, setAddedReference] = useState<ReferenceImport['addedReference']>();

  async function importPickedFile(): Promise<void> {
    const file = await documentPicker.pickFile().catch(showError);
    if (!file) {
      return;
    }
    const report = await runTask(t('references.importing', { name: file.name }), context =>
      addIfcReference(file, editor, fileConverter, context),
    );
    if (report) {
      setAddedReference({ fileName: file.name, report });
    }
  }

  return { addedReference, taskProgress, importPickedFile };
}
