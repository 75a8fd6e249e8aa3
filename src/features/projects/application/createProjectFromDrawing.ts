import { createEditor } from '#features/editor/application';
import { listLevels, loadModel } from '#features/model/domain';
import { insertCadUnderlay } from '#features/underlays/application';
import type { CadDrawing } from '#features/underlays/domain';
import type { FilePath } from '#shared/application/ports';
import { RECORD_DEFINITIONS } from '../domain';
import { createProjectFromDocument } from './createProject';
import { createStartingDocument, type StartingPoint } from './createStartingDocument';
import type { ProjectTaskContext } from './ProjectServices';
import type { ProjectSession } from './ProjectSession';

interface DrawingProject extends Omit<StartingPoint, 'templateId'> {
  readonly drawing: CadDrawing;
  readonly fileName: string;
  readonly mmPerUnit: number;
  readonly directory: FilePath;
}

/** Creates a project from the empty template, with the drawing as an underlay of its lowest level. */
export async function createProjectFromDrawing(
  { drawing, fileName, mmPerUnit, ...project }: DrawingProject,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const { jobRunner, createId } = context;
  const templateId = project.units === 'ft-in' ? 'imperial' : 'metric';
  const template = await jobRunner.run(createStartingDocument({ ...project, templateId }, context));
  const editor = createEditor(
    await jobRunner.run(loadModel(template, RECORD_DEFINITIONS)),
    createId,
  );
  const levelId = listLevels(editor.model)[0].id;
  const result = editor.runTransaction(
    insertCadUnderlay(drawing, { fileName, levelId, mmPerUnit }),
  );
  if (!result.isSuccess) {
    throw result.error;
  }
  return createProjectFromDocument(editor.store.getState().document, project, context);
}
