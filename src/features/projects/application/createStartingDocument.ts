import { createEditor } from '#features/editor/application';
import { loadModel, type Document } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import type { LengthUnit } from '#shared/domain/units';
import { createTemplateDocument, RECORD_DEFINITIONS, type TemplateChoice } from '../domain';
import type { ProjectServices } from './ProjectServices';
import { buildSampleHouse } from './sample/buildSampleHouse';

export interface StartingPoint {
  readonly templateId: TemplateChoice;
  readonly name: string;
  readonly units: LengthUnit;
  readonly translate: Translate;
}

/** Returns the document of a new project: an empty template, or the sample house. */
export function* createStartingDocument(
  { templateId, name, units, translate }: StartingPoint,
  { createId, createProjectId, getCurrentTime }: ProjectServices,
): Job<Document> {
  const isSample = templateId === 'sampleHouse';
  const document = createTemplateDocument(
    {
      templateId: isSample ? 'metric' : templateId,
      name,
      units,
      id: createProjectId(),
      createdAt: getCurrentTime(),
    },
    { createId, translate },
  );
  if (!isSample) {
    return document;
  }
  const editor = createEditor(yield* loadModel(document, RECORD_DEFINITIONS), createId);
  yield* buildSampleHouse(editor, translate);
  return editor.store.getState().document;
}
