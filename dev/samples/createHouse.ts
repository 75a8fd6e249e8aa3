import type { Editor } from '#features/editor/application';
import { buildSampleHouse } from '#features/projects/application';
import { completeJob } from '#shared/domain/job';
import { createMetricEditor, translate } from './createMetricEditor';

export function createHouse(createId?: () => string): Editor {
  const editor = createMetricEditor('Sample house', createId);
  completeJob(buildSampleHouse(editor, translate));
  return editor;
}
