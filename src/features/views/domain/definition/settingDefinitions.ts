import type {
  DesignOption,
  Filter,
  Phase,
  RecordDefinition,
  ViewTemplate,
} from '#features/model/domain';
import { NAME_PARAMETER, validateUniqueName } from '../recordNames';

export const phaseDefinition: RecordDefinition<Phase> = {
  labelKey: 'phases:phase',
  parameters: [NAME_PARAMETER],
  validate: (phase, model) => validateUniqueName(phase, model.listRecords('phases')),
};

export const designOptionDefinition: RecordDefinition<DesignOption> = {
  labelKey: 'phases:option',
  parameters: [NAME_PARAMETER],
  validate: (option, model) =>
    validateUniqueName(
      option,
      model.listRecords('designOptions').filter(({ set }) => set === option.set),
    ),
};

export const filterDefinition: RecordDefinition<Filter> = {
  labelKey: 'phases:filter',
  parameters: [NAME_PARAMETER],
  validate: (filter, model) => validateUniqueName(filter, model.listRecords('filters')),
};

export const viewTemplateDefinition: RecordDefinition<ViewTemplate> = {
  labelKey: 'phases:template',
  parameters: [NAME_PARAMETER],
  validate: (template, model) => validateUniqueName(template, model.listRecords('viewTemplates')),
  updateFromDependencies: (template, { model, putRecord }) => {
    const filterIds = template.filterIds.filter(id => model.findRecord('filters', id));
    putRecord('viewTemplates', { ...template, filterIds });
  },
};
