import { setParameter } from '#features/editor/application';
import type { Command, Id } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { NAME_PARAMETER } from '../domain';

export function duplicateView({ viewId }: { viewId: Id }): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const view = model.getRecord('views', viewId);
    const id = createId();
    putRecord('views', {
      ...view,
      id,
      name: createUniqueName(view.name, model.listRecords('views')),
    });
    return id;
  };
}

export function renameView({ viewId, name }: { viewId: Id; name: string }): Command {
  return setParameter([viewId], NAME_PARAMETER.key, name);
}
