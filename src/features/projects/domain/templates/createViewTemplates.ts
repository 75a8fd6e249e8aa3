import type { ViewTemplate } from '#features/model/domain';
import type { TemplateContext } from './TemplateContext';

type Settings = Pick<ViewTemplate, 'style' | 'detailLevel' | 'phaseFilter' | 'hiddenCategories'>;

const VIEW_TEMPLATE_SETTINGS: Record<string, Settings> = {
  presentation: {
    style: 'realistic',
    detailLevel: 'coarse',
    phaseFilter: 'complete',
    hiddenCategories: ['rebar', 'roomSeparator'],
  },
  workingDrawing: {
    style: 'hidden',
    detailLevel: 'fine',
    phaseFilter: 'previousAndNew',
    hiddenCategories: [],
  },
  demolitionPlan: {
    style: 'hidden',
    detailLevel: 'medium',
    phaseFilter: 'previousAndDemolished',
    hiddenCategories: [],
  },
};

/** They leave the scale and the filters to each view. */
export function createViewTemplates(
  scale: number,
  { createId, translate }: TemplateContext,
): ViewTemplate[] {
  return Object.entries(VIEW_TEMPLATE_SETTINGS).map(([nameKey, settings]) => ({
    ...settings,
    id: createId(),
    name: translate(`phases:templates.names.${nameKey}`),
    scale,
    filterIds: [],
    controlledKeys: ['style', 'detailLevel', 'phaseFilter', 'hiddenCategories'],
  }));
}
