import { createEditor, type Editor } from '#features/editor/application';
import { loadModel, loadProjectFile } from '#features/model/domain';
import { createTemplateDocument, RECORD_DEFINITIONS } from '#features/projects/domain';
import { completeJob } from '#shared/domain/job';
import { createTextContext } from '#shared/domain/text';
import type { UnitFormat } from '#shared/domain/units';
import { createI18n, NUMBER_SEPARATORS } from '#shared/i18n';

export const format: UnitFormat = { units: 'mm', ...NUMBER_SEPARATORS.en };
export const text = createTextContext({ translate: createI18n('en').t, format });

let idCount = 0;

/** The bare VM has no random source for nanoid. */
function createId(): string {
  return `id-${String(++idCount).padStart(9, '0')}`;
}

export function openEditor(projectText: string): Editor {
  return createEditor(
    completeJob(loadProjectFile(projectText, RECORD_DEFINITIONS)).model,
    createId,
  );
}

export function createEmptyEditor(): Editor {
  const document = createTemplateDocument(
    {
      templateId: 'metric',
      id: '00000000-0000-4000-8000-000000000000',
      name: 'Empty',
      units: 'mm',
      createdAt: new Date().toISOString(),
    },
    { createId, translate: text.translate },
  );
  return createEditor(completeJob(loadModel(document, RECORD_DEFINITIONS)), createId);
}
