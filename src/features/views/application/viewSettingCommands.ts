import { viewSettingKeySchema, viewTemplateSchema } from '#features/model/domain';
import type {
  Command,
  Filter,
  Id,
  View,
  ViewSettingKey,
  ViewTemplate,
} from '#features/model/domain';
import type { HexColour } from '#shared/domain/display-list';
import { createUniqueName } from '#shared/domain/naming';
import { applyViewTemplate } from '../domain';

export type ViewSettings = Pick<View, ViewSettingKey>;

export function updateView(
  viewId: Id,
  changes: Partial<ViewSettings & Pick<View, 'phaseId' | 'designOptionIds'>>,
): Command {
  return ({ model, putRecord }) =>
    putRecord('views', { ...model.getRecord('views', viewId), ...changes });
}

/** Creates a template from the settings of a view, and assigns it to that view. */
export function createViewTemplate({ viewId, name }: { viewId: Id; name: string }): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const template = viewTemplateSchema.parse({
      ...model.getRecord('views', viewId),
      id: transaction.createId(),
      name: createUniqueName(name, model.listRecords('viewTemplates')),
      controlledKeys: viewSettingKeySchema.options,
    });
    transaction.putRecord('viewTemplates', template);
    assignViewTemplate({ viewId, templateId: template.id })(transaction);
    return template.id;
  };
}

/** Null detaches the view, which keeps the settings that it has. */
export function assignViewTemplate({
  viewId,
  templateId,
}: {
  viewId: Id;
  templateId: Id | null;
}): Command {
  return ({ model, putRecord }) => {
    const template = templateId === null ? undefined : model.getRecord('viewTemplates', templateId);
    putRecord('views', applyViewTemplate(model.getRecord('views', viewId), template));
  };
}

export function updateViewTemplate(templateId: Id, changes: Partial<ViewTemplate>): Command {
  return ({ model, putRecord }) =>
    putRecord('viewTemplates', { ...model.getRecord('viewTemplates', templateId), ...changes });
}

/** The new filter colours every wall. */
export function createFilter({ name, colour }: { name: string; colour: HexColour }): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const id = createId();
    putRecord('filters', {
      id,
      name: createUniqueName(name, model.listRecords('filters')),
      categories: ['wall'],
      rule: { param: 'length', op: 'greaterThan', value: 0 },
      overrides: { colour, hidden: false },
    });
    return id;
  };
}

/** Does nothing for a deleted filter, whose fields commit their pending text as they unmount. */
export function updateFilter(filterId: Id, changes: Partial<Filter>): Command {
  return ({ model, putRecord }) => {
    const filter = model.findRecord('filters', filterId);
    if (filter) {
      putRecord('filters', { ...filter, ...changes });
    }
  };
}
