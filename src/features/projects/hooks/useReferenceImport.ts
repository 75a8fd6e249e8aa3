import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '#features/editor/application';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import { addIfcReference, type AddedReference } from '../application';
import { useProjectTask, type TaskProgress } from './useProjectTask';

interface ReferenceImport {
  readonly addedReference: AddedReference | undefined;
  readonly taskProgress: TaskProgress | undefined;
  importPickedFile(): void;
}

export function useReferenceImport(editor: Editor): ReferenceImport {
  const { t } = useTranslation('ifcFiles');
  const { documentPicker, fileConverter } = useServices();
  const { taskProgress, runTask } = useProjectTask();
  const showError = useErrorToast();
  const [addedReference, setAddedReference] = useState<AddedReference>();

  async function importPickedFile(): Promise<void> {
    const file = await documentPicker.pickFile().catch(showError);
    if (!file) {
      return;
    }
    const reference = await runTask(t('references.importing', { name: file.name }), context =>
      addIfcReference(file, editor, fileConverter, context),
    );
    setAddedReference(reference);
  }

  return { addedReference, taskProgress, importPickedFile };
}
