import { useStore } from 'zustand';
import type { Editor } from '#features/editor/application';
import type { ModelReader } from '#features/model/domain';

/** Returns the model, and renders the caller again after every edit. */
export function useEditedModel(editor: Editor): ModelReader {
  useStore(editor.store, state => state.document);
  return editor.model;
}
