import type { Editor } from '#features/editor/application';
import type { View } from '#features/model/domain';
import { SceneBuilder } from '#features/scene/application';
import { EditorDriver } from '#features/tools/application';
import { completeJob } from '#shared/domain/job';
import { createEnglishText } from '../cli/englishText';
import { COMMAND_FACTORIES } from './commands';
import { checkPages, checkReopenedModel, checkUndo, checkViews } from './invariants';
import { ModelSampler } from './ModelSampler';
import { Random } from './Random';
import { sendToolInput } from './sendToolInput';

const STEPS_PER_CHECK = 20;

/** These have a variant for every parameter, handle and layer. */
const FREQUENT_COMMAND_NAMES = ['setParameter', 'moveHandle', 'editType'];

/** Throws at the first fault. A run is reproducible if `editor` creates the same ids each time. */
export function runRandomSequence(editor: Editor, seed: number, stepCount: number): void {
  const random = new Random(seed);
  const { text, format } = createEnglishText('mm');
  const sampler = new ModelSampler(editor, random, text);
  const viewId = pickDrawing(sampler).id;
  const driver = new EditorDriver({ editor, text, format, viewId, mmPerPoint: 20 });

  for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) {
    if (random.getBoolean(0.15)) {
      editor[random.pickItem(['undo', 'undo', 'redo'] as const)]();
    } else if (random.getBoolean(0.3)) {
      const view = pickDrawing(sampler);
      driver.openView(view.id);
      sendToolInput(driver, view, sampler);
    } else {
      runCommand(sampler);
    }
    if (stepNumber % STEPS_PER_CHECK === 0) {
      checkReopenedModel(editor);
    }
  }
  checkViews(editor, text);
  checkPages(editor, text);
  buildScene(editor);
}

function pickDrawing({ editor, random }: ModelSampler): View {
  const views = editor.model.listRecords('views').filter(view => !('camera' in view));
  const plans = views.filter(view => view.kind === 'plan');
  return random.pickItem(plans.length > 0 && random.getBoolean(0.6) ? plans : views);
}

function runCommand(sampler: ModelSampler): void {
  const { editor, random } = sampler;
  const names = random.getBoolean(0.3) ? FREQUENT_COMMAND_NAMES : Object.keys(COMMAND_FACTORIES);
  const command = COMMAND_FACTORIES[random.pickItem(names)](sampler.pickEntry(), sampler);
  const before = editor.store.getState().document;
  if (command && editor.runTransaction(command).isSuccess && random.getBoolean(0.2)) {
    checkUndo(editor, before);
  }
}

function buildScene(editor: Editor): void {
  const view = editor.model.listRecords('views').find(candidate => 'camera' in candidate);
  if (view) {
    completeJob(new SceneBuilder(editor, view.id).buildUpdate());
  }
}
