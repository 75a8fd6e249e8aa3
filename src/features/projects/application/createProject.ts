import { loadModel } from '#features/model/domain';
import type { FilePath } from '#shared/application/ports';
import type { Translate } from '#shared/domain/display-list';
import type { LengthUnit } from '#shared/domain/units';
import { createTemplateDocument, RECORD_DEFINITIONS, type TemplateId } from '../domain';
import { createProjectSession } from './createProjectSession';
import { createProjectFile } from './projectFiles';
import type { ProjectTaskContext } from './ProjectServices';
import type { ProjectSession } from './ProjectSession';

interface NewProject {
  readonly templateId: TemplateId;
  readonly name: string;
  readonly units: LengthUnit;
  readonly directory: FilePath;
  readonly translate: Translate;
}

export async function createProject(
  { directory, translate, ...fields }: NewProject,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const { jobRunner, ...services } = context;
  const document = createTemplateDocument(
    { ...fields, id: services.createProjectId(), createdAt: services.getCurrentTime() },
    { createId: services.createId, translate },
  );
  const model = await jobRunner.run(loadModel(document, RECORD_DEFINITIONS));
  const revision = await createProjectFile(document, directory, context);
  return createProjectSession(model, revision, services);
}
