import { moveHandle, transformRecords } from '#features/editor/application';
import { createTranslation, WORLD_FRAME } from '#shared/domain/geometry';

export function transformInPlan(ids, plan) {
  return transformRecords(ids, { plan, offsetZ: 0 });
}

export function moveRecords(ids, [x, y]) {
  return transformInPlan(ids, createTranslation({ x, y }));
}

export function dragHandle(id, handleKey, [x, y, z = 0], viewFrame = WORLD_FRAME) {
  return moveHandle({ id, handleKey, position: { x, y, z }, viewFrame });
}

export function findRefusalCode(editor, command) {
  return editor.runTransaction(command).error?.code;
}
