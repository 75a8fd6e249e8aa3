import type { DocumentPicker, FileEntry } from '#shared/application/ports';
import { writeFile } from './browserFileStore';
import { selectFile } from './selectFile';

/** A page cannot write to a picked file, so the preview works on a copy in its own storage. */
export async function copyToStorage(file: File): Promise<FileEntry> {
  const path = `${crypto.randomUUID()}/${file.name}`;
  await writeFile(path, file);
  return { path, name: file.name };
}

export const browserDocumentPicker: DocumentPicker = {
  pickFile: async () => {
    const file = await selectFile();
    return file && copyToStorage(file);
  },
  pickDirectory: async () => {
    // eslint-disable-next-line no-alert -- The prompt stands in for the system's directory picker.
    const name = window.prompt('Folder name', 'Projects');
    return name ? { path: encodeURIComponent(name), name } : undefined;
  },
};
