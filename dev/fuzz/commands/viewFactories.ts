import * as schemas from '#features/model/domain';
import * as views from '#features/views/application';
import { listFilterFields } from '#features/views/domain';
import { translate } from '../../samples/createMetricEditor';
import type { ModelSampler } from '../ModelSampler';
import type { CommandFactory, OptionalCommand } from './CommandFactory';

function pickViewSettings(sampler: ModelSampler): Partial<views.ViewSettings> {
  const { random } = sampler;
  return random.pickItem([
    { style: random.pickItem(schemas.viewStyleSchema.options) },
    { scale: sampler.pickScale() },
    { detailLevel: random.pickItem(schemas.detailLevelSchema.options) },
    { phaseFilter: random.pickItem(schemas.phaseFilterSchema.options) },
    { hiddenCategories: [sampler.pickCategory()] },
    { filterIds: sampler.pickOptionalIds('filters') },
  ]);
}

const editView: CommandFactory = ({ record }, sampler) => {
  const { random } = sampler;
  const viewId = sampler.pickId('views');
  return random.pickItem<OptionalCommand>([
    views.duplicateView({ viewId }),
    views.renameView({ viewId, name: sampler.pickText() }),
    views.hideElements({ viewId, elementIds: [record.id] }),
    views.hideCategories({ viewId, categories: [sampler.pickCategory()] }),
    views.unhideAll(viewId),
    views.updateView(viewId, pickViewSettings(sampler)),
    views.updateView(viewId, { phaseId: sampler.pickId('phases') }),
    views.updateView(viewId, { designOptionIds: sampler.pickOptionalIds('designOptions') }),
    views.setSun(viewId, { minuteOfDay: random.getInteger(0, 1439) }),
  ]);
};

const editCamera: CommandFactory = ({ record }, sampler) => {
  const { editor, random } = sampler;
  const view = random.pickItem(editor.model.listRecords('views').filter(item => 'camera' in item));
  return (
    view &&
    random.pickItem<OptionalCommand>([
      views.saveAsCamera(view.id, translate),
      views.fitSectionBox(view.id, random.getBoolean() ? [record.id] : []),
      views.updateCameraView(view.id, { camera: { ...view.camera, eye: sampler.pickPoint() } }),
    ])
  );
};

const editViewTemplate: CommandFactory = (_entry, sampler) => {
  const viewId = sampler.pickId('views');
  const template = sampler.pickRecord('viewTemplates');
  return sampler.random.pickItem<OptionalCommand>([
    views.createViewTemplate({ viewId, name: sampler.pickText() }),
    views.assignViewTemplate({ viewId, templateId: template?.id ?? null }),
    template && views.updateViewTemplate(template.id, pickViewSettings(sampler)),
  ]);
};

const editFilter: CommandFactory = (_entry, sampler) => {
  const { editor, random } = sampler;
  const filter = sampler.pickRecord('filters');
  if (!filter || random.getBoolean(0.1)) {
    return views.createFilter({ name: sampler.pickText(), colour: '#C0392B' });
  }
  const categories = [sampler.pickCategory()];
  const rule = sampler.pickRule(listFilterFields(editor.model, categories, translate));
  return random.pickItem<OptionalCommand>([
    rule && views.updateFilter(filter.id, { categories, rule }),
    views.updateFilter(filter.id, { overrides: { colour: null, hidden: random.getBoolean() } }),
    views.updateView(sampler.pickId('views'), { filterIds: [filter.id] }),
  ]);
};

const editPhases: CommandFactory = ({ table, record }, sampler) => {
  const [phaseId, targetId] = [sampler.pickId('phases'), sampler.pickId('phases')];
  return sampler.random.pickItem<OptionalCommand>([
    views.createPhase(sampler.pickText()),
    views.swapPhases(phaseId, targetId),
    phaseId !== targetId && views.mergePhase({ phaseId, targetId }),
    table === 'elements' && views.toggleDemolition({ elementId: record.id, phaseId }),
  ]);
};

const editDesignOptions: CommandFactory = ({ record }, sampler) => {
  const name = sampler.pickText();
  const option = sampler.pickRecord('designOptions');
  if (!option || sampler.random.getBoolean(0.1)) {
    return views.createOptionSet({ set: sampler.pickText(), name });
  }
  const { id, set } = option;
  return sampler.random.pickItem<OptionalCommand>([
    views.createDesignOption({ set, name }),
    views.renameOptionSet({ set, name }),
    views.setPrimaryOption(id),
    views.deleteDesignOption(id),
    views.acceptPrimaryOption(set),
    views.moveToOption([record.id], id),
    views.moveToOption([record.id], null),
    views.copyToOption([record.id], id),
    views.setEditedOption(id),
    views.setEditedOption(undefined),
  ]);
};

export const VIEW_FACTORIES: Record<string, CommandFactory> = {
  editView,
  editCamera,
  editViewTemplate,
  editFilter,
  editPhases,
  editDesignOptions,
};
