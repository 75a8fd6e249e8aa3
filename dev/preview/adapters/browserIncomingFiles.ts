import type { IncomingFiles } from '#shared/application/ports';
import { copyToStorage } from './browserDocumentPicker';

/** A file that is dropped on the page stands in for an attachment that another app passes. */
export const browserIncomingFiles: IncomingFiles = {
  subscribeToFiles: (onFile, onError) => {
    function allowDrop(event: DragEvent): void {
      event.preventDefault();
    }

    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) {
        copyToStorage(file).then(entry => onFile({ ...entry, isTemporary: true }), onError);
      }
    }

    window.addEventListener('dragover', allowDrop);
    window.addEventListener('drop', handleDrop);
    return () => {
      window.removeEventListener('dragover', allowDrop);
      window.removeEventListener('drop', handleDrop);
    };
  },
};
