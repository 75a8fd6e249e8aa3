import type { LengthUnit } from '#shared/domain/units';
import { IMPERIAL_TEMPLATE } from './imperialTemplate';
import { METRIC_TEMPLATE } from './metricTemplate';
import type { ProjectTemplate } from './ProjectTemplate';
import { RESIDENTIAL_TEMPLATE } from './residentialTemplate';

export const TEMPLATE_IDS = ['metric', 'imperial', 'residential'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** The sample house is a building in the metric template. */
export const TEMPLATE_CHOICES = [...TEMPLATE_IDS, 'sampleHouse'] as const;
export type TemplateChoice = (typeof TEMPLATE_CHOICES)[number];

export const PROJECT_TEMPLATES: Record<TemplateId, ProjectTemplate> = {
  metric: METRIC_TEMPLATE,
  imperial: IMPERIAL_TEMPLATE,
  residential: RESIDENTIAL_TEMPLATE,
};

/** Returns `preferredUnits` if they belong to the template's measurement system. */
export function selectTemplateUnits(
  templateId: TemplateChoice,
  preferredUnits: LengthUnit,
): LengthUnit {
  if (templateId === 'imperial') {
    return 'ft-in';
  }
  return preferredUnits === 'ft-in' ? 'mm' : preferredUnits;
}
