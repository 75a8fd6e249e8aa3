import { loadModel } from '#features/model/domain';
import type { FilePath } from '#shared/application/ports';
import { RECORD_DEFINITIONS } from '../domain';
import { createProjectSession } from './createProjectSession';
import { createStartingDocument, type StartingPoint } from './createStartingDocument';
import { createProjectFile } from './projectFiles';
import type { ProjectTaskContext } from './ProjectServices';
import type { ProjectSession } from './ProjectSession';

interface NewProject extends StartingPoint {
  readonly directory: FilePath;
}

export async function createProject(
  project: NewProject,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const { jobRunner, ...services } = context;
  const document = await jobRunner.run(createStartingDocument(project, services));
  const model = await jobRunner.run(loadModel(document, RECORD_DEFINITIONS));
  const revision = await createProjectFile(document, project.directory, context);
  return createProjectSession(model, revision, services);
}
