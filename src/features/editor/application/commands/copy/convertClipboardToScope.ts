import { createElementBase, getElementDefinition } from '#features/elements/domain';
import {
  isElementInScope,
  type Element,
  type Id,
  type ModelReader,
  type RecordEntry,
} from '#features/model/domain';
import type { Clipboard } from './copyToClipboard';

/**
 * Gives the copied elements the phase and design option of new ones in `model`. What a copied host
 * has only in other scopes is left out, since an old window could overlap the door that replaced it.
 */
export function convertClipboardToScope(clipboard: Clipboard, model: ModelReader): Clipboard {
  const elements = new Map<Id | null | undefined, Element>(
    clipboard.entries.flatMap(({ table, record }) =>
      table === 'elements' ? [[record.id, record]] : [],
    ),
  );

  function isLeftOut(element: Element): boolean {
    const host = elements.get(getElementDefinition(element.category).getHostId?.(element));
    const original = model.findRecord('elements', element.id);
    return (
      host !== undefined &&
      (host.phaseDemolishedId !== element.phaseDemolishedId ||
        host.phaseCreatedId !== element.phaseCreatedId ||
        host.designOptionId !== element.designOptionId) &&
      !(original && isElementInScope(model, original))
    );
  }

  const entries = clipboard.entries.flatMap((entry): RecordEntry[] => {
    if (entry.table !== 'elements') {
      return [entry];
    }
    const { record } = entry;
    const { phaseCreatedId, phaseDemolishedId, designOptionId } = createElementBase(
      model,
      record.id,
      record.levelId,
    );
    return isLeftOut(record)
      ? []
      : [{ ...entry, record: { ...record, phaseCreatedId, phaseDemolishedId, designOptionId } }];
  });
  return { ...clipboard, entries };
}
