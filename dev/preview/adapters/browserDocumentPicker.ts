import type { DocumentPicker } from '#shared/application/ports';
import { writeFile } from './browserFileStore';

function selectFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** A page cannot write to a picked file, so the preview works on a copy in its own storage. */
export const browserDocumentPicker: DocumentPicker = {
  pickFile: async () => {
    const file = await selectFile();
    if (!file) {
      return undefined;
    }
    const path = `${crypto.randomUUID()}/${file.name}`;
    await writeFile(path, file);
    return { path, name: file.name };
  },
  pickDirectory: async () => {
    // eslint-disable-next-line no-alert -- The prompt stands in for the system's directory picker.
    const name = window.prompt('Folder name', 'Projects');
    return name ? { path: encodeURIComponent(name), name } : undefined;
  },
};
