import { getElementDefinition } from '#features/elements/domain';
import type { View } from '#features/model/domain';
import { listToolEntries, type EditorDriver } from '#features/tools/application';
import { getViewFrame } from '#features/views/domain';
import { ignoreRuleError } from '#shared/domain/errors';
import { convertToLocalPoint } from '#shared/domain/geometry';
import type { ModelSampler } from './ModelSampler';

/** Activates a random tool or action of `view`, which must be open, and sends it random input. */
export function sendToolInput(driver: EditorDriver, view: View, sampler: ModelSampler): void {
  const { session } = driver;
  const { random, editor } = sampler;
  const frame = getViewFrame(view, editor.model);
  const points = Array.from({ length: 5 }, (): [number, number] => {
    const { x, y } = convertToLocalPoint(frame, sampler.pickPoint());
    return [x, y];
  });
  const pickPoint = (): [number, number] => random.pickItem(points);
  const tapPoint = (): void => driver.tapPoints(pickPoint());

  function changeMode(): void {
    const { modeIds } = session.store.getState();
    if (modeIds.length > 0) {
      session.setMode(random.pickItem(modeIds));
    }
  }

  function changeOption(): void {
    const { draft } = session.store.getState();
    const parameters = draft ? getElementDefinition(draft.category).parameters : [];
    const option = random.pickItem(parameters.filter(({ isToolOption }) => isToolOption));
    if (draft && option && (option.isAvailable?.(draft, editor.model) ?? true)) {
      session.setDraftParameter(option.key, sampler.pickValue(option, draft));
    }
  }

  function typeValue(): void {
    const { values } = session.store.getState();
    if (values.length > 0) {
      session.openEntry(random.pickItem(values).key);
      session.setEntryText(String(sampler.pickNumber()));
      driver.pressKey(random.pickItem(['Enter', 'Enter', 'Tab']));
    }
  }

  const inputs = [
    () => driver.dragThrough([pickPoint(), pickPoint(), pickPoint()]),
    () => driver.sendPointer('hover', pickPoint()),
    () => session[random.pickItem(['undo', 'redo', 'cancelInput', 'finishTool'] as const)](),
    changeMode,
    changeOption,
    typeValue,
  ];
  const { table, record } = sampler.pickEntry();
  editor.setSelection(table === 'elements' ? [record.id] : []);
  session.activateTool(random.pickItem(listToolEntries(view.kind)).id);
  changeMode();
  for (let count = random.getInteger(2, 8); count > 0; count--) {
    ignoreRuleError(random.getBoolean(0.4) ? tapPoint : random.pickItem(inputs));
  }
  ignoreRuleError(() => driver.pressKey('Enter'));
}
