import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { unwrapResult, type Editor } from '#features/editor/application';
import type { ImportedFamily } from '#features/elements/domain';
import { readIfcComponents } from '#features/ifc/application';
import type { FamilyType } from '#features/model/domain';
import { startJob } from '#shared/application/jobs';
import type { FileEntry } from '#shared/application/ports';
import { useServices } from '#shared/services';
import { addImportedFamilies, createScratchEditor } from '../application';

export interface ComponentPreview {
  /** Holds the candidates, so that they can be drawn before the project has them. */
  readonly editor: Editor;
  readonly candidates: readonly { readonly source: ImportedFamily; readonly type: FamilyType }[];
  readonly omittedCount: number;
}

interface ComponentImportModel {
  readonly progress: number;
  readonly preview: ComponentPreview | undefined;
  readonly error: Error | null;
}

/** Reads the components of `file` without changing the project. Unmounting cancels it. */
export function useComponentImport(
  { store, definitions }: Editor,
  file: FileEntry,
): ComponentImportModel {
  const { fileConverter, fileStore } = useServices();
  const [progress, onProgress] = useState(0);

  async function loadPreview(signal: AbortSignal): Promise<ComponentPreview | undefined> {
    const bytes = await fileStore.readBytes(file.path);
    const { families, omittedCount } = await readIfcComponents(fileConverter, bytes, {
      signal,
      onProgress,
    });
    const { document } = store.getState();
    const job = startJob(createScratchEditor({ document, definitions }, 'preview'));
    signal.addEventListener('abort', job.cancel);
    const outcome = await job.outcome;
    if (outcome.isCancelled) {
      return undefined;
    }
    const editor = outcome.value;
    const types = unwrapResult(editor.runTransaction(addImportedFamilies(families)));
    const candidates = families.map((source, index) => ({ source, type: types[index] }));
    return { editor, candidates, omittedCount };
  }

  const { data: preview, error } = useQuery({
    queryKey: ['componentImport', file.path],
    queryFn: ({ signal }) => loadPreview(signal),
    gcTime: 0,
    structuralSharing: false,
  });
  return { progress, preview, error };
}
