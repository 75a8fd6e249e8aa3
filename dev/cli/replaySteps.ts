import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import type { Document } from '#features/model/domain';
import { driverStepsSchema, EditorDriver } from '#features/tools/application';
import { listSortedViews } from '#features/workspace/domain';
import { createMetricEditor } from '../samples/createMetricEditor';
import { createEnglishText } from './englishText';

/** Runs the JSON steps in `stepsText` on a new metric project. */
export function replaySteps(stepsText: string): Document {
  const steps = driverStepsSchema.safeParse(JSON.parse(stepsText.trim()));
  if (!steps.success) {
    throw new InvalidArgumentError(`STEPS is invalid: ${z.prettifyError(steps.error)}`);
  }
  const editor = createMetricEditor('Replay');
  const driver = new EditorDriver({
    editor,
    viewId: listSortedViews(editor.model)[0].id,
    ...createEnglishText('mm'),
  });
  steps.data.forEach(step => driver.runStep(step));
  return editor.store.getState().document;
}
