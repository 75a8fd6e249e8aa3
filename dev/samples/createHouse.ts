import type { Editor } from '#features/editor/application';
import { buildSampleHouse } from '#features/projects/application';
import { completeJob } from '#shared/domain/job';
import { createMetricEditor, translate } from './createMetricEditor';

export function createHouse(): Editor {
  const editor = createMetricEditor('Sample house');
  completeJob(buildSampleHouse(editor, translate));
  return editor;
}
