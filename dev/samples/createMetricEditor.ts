import { v4 as createUuid } from 'uuid';
import { createEditor, type Editor } from '#features/editor/application';
import { loadModel } from '#features/model/domain';
import {
  createTemplateDocument,
  RECORD_DEFINITIONS,
  type TemplateId,
} from '#features/projects/domain';
import { createRecordId } from '#shared/application/ids';
import { completeJob } from '#shared/domain/job';
import { createI18n } from '#shared/i18n';

export const translate = createI18n('en').t;

export function createMetricEditor(name: string, createId?: () => string): Editor {
  return createTemplateEditor('metric', name, createId);
}

/** Returns the editor of a new English project. */
export function createTemplateEditor(
  templateId: TemplateId,
  name: string,
  createId = createRecordId,
): Editor {
  const document = createTemplateDocument(
    {
      templateId,
      id: createUuid(),
      name,
      units: 'mm',
      createdAt: new Date().toISOString(),
    },
    { createId, translate },
  );
  return createEditor(completeJob(loadModel(document, RECORD_DEFINITIONS)), createId);
}
