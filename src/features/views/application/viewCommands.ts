import { replaceReferencedIds, setParameter } from '#features/editor/application';
import type { Command, Id } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { NAME_PARAMETER } from '../domain';

/** Copies the view with its annotations. */
export function duplicateView({ viewId }: { viewId: Id }): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const view = model.getRecord('views', viewId);
    const id = createId();
    putRecord('views', {
      ...view,
      id,
      name: createUniqueName(view.name, model.listRecords('views')),
    });
    const annotations = model
      .listDependents(viewId)
      .flatMap(entry => (entry.table === 'annotations' ? entry.record : []));
    const copyIds = annotations.map(() => createId());
    const newIds = new Map(
      annotations.map((annotation, index) => [annotation.id, copyIds[index]]),
    ).set(viewId, id);
    annotations.forEach((annotation, index) =>
      putRecord('annotations', { ...replaceReferencedIds(annotation, newIds), id: copyIds[index] }),
    );
    return id;
  };
}

export function renameView({ viewId, name }: { viewId: Id; name: string }): Command {
  return setParameter([viewId], NAME_PARAMETER.key, name);
}
