import type { Command, Id, ParameterValue } from '#features/model/domain';
import { updateType } from './typeCommands';

export function setTypeParameter({
  typeId,
  name,
  value,
}: {
  typeId: Id;
  name: string;
  value: ParameterValue;
}): Command {
  return updateType(typeId, draft => {
    if (draft.kind === 'family') {
      draft.params[name] = value;
    }
  });
}

export function setTypeMaterial({
  typeId,
  slot,
  materialId,
}: {
  typeId: Id;
  slot: string;
  materialId: Id;
}): Command {
  return updateType(typeId, draft => {
    if (draft.kind === 'family') {
      draft.materials = draft.materials.map(entry =>
        entry.slot === slot ? { slot, materialId } : entry,
      );
    }
  });
}
