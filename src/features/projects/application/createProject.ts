import { loadStoredDocument, type Document } from '#features/model/domain';
import type { FilePath } from '#shared/application/ports';
import { RECORD_DEFINITIONS } from '../domain';
import { createProjectSession } from './createProjectSession';
import { createStartingDocument, type StartingPoint } from './createStartingDocument';
import { createProjectFile, updateProjectRecord } from './projectFiles';
import type { ProjectTaskContext } from './ProjectServices';
import type { ProjectSession } from './ProjectSession';

interface NewProject extends StartingPoint {
  readonly directory: FilePath;
}

export async function createProject(
  project: NewProject,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const document = await context.jobRunner.run(createStartingDocument(project, context));
  return createProjectFromDocument(document, project, context);
}

export async function createProjectFromDocument(
  source: Document,
  { name, directory }: Pick<NewProject, 'name' | 'directory'>,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const { jobRunner, ...services } = context;
  const document = updateProjectRecord(source, { name });
  const model = await jobRunner.run(loadStoredDocument(document, RECORD_DEFINITIONS));
  const revision = await createProjectFile(document, directory, context);
  return createProjectSession(model, revision, services);
}
