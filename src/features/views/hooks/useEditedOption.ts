import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import { listDesignOptions, type Id } from '#features/model/domain';
import { setEditedOption } from '../application';

interface EditedOptionControl {
  /** Undefined stands for the main model. */
  readonly value: Id | undefined;
  readonly choices: readonly { value: Id | undefined; label: string; description?: string }[];
  onChange(optionId: Id | undefined): void;
}

export function useEditedOption(editor: Editor, viewId: Id): EditedOptionControl {
  const { t } = useTranslation('phases');
  const { runCommand } = useCommandRunner(editor);
  useStore(editor.store, state => state.document.designOptions);
  return {
    value: useStore(editor.store, state => state.document.views.get(viewId)?.editedOptionId),
    choices: [
      { value: undefined, label: t('mainModel') },
      ...listDesignOptions(editor.model).map(({ id, name, set, primary }) => ({
        value: id,
        label: name,
        description: primary ? `${set} · ${t('options.primary')}` : set,
      })),
    ],
    onChange: optionId => {
      editor.setSelection([]);
      runCommand(setEditedOption(optionId));
    },
  };
}
