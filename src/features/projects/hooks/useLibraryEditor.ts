import { useState } from 'react';
import { useTextContext } from '#features/canvas';
import { createEditor, type Editor } from '#features/editor/application';
import { loadModel, type Project } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { createLibraryDocument, RECORD_DEFINITIONS } from '../domain';
import { useProjectsContext } from './ProjectsContext';

/** Returns an editor of the built-in families, which lasts as long as the caller is mounted. */
export function useLibraryEditor(project: Project): Editor {
  const { createId } = useProjectsContext().services;
  const { translate } = useTextContext();
  const [editor] = useState(() => {
    const document = createLibraryDocument(project, { createId, translate });
    return createEditor(completeJob(loadModel(document, RECORD_DEFINITIONS)), createId);
  });
  return editor;
}
