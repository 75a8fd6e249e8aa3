import type { LengthUnit } from '#shared/domain/units';
import { IMPERIAL_TEMPLATE } from './imperialTemplate';
import { METRIC_TEMPLATE } from './metricTemplate';
import type { ProjectTemplate } from './ProjectTemplate';
import { RESIDENTIAL_TEMPLATE } from './residentialTemplate';

export const TEMPLATE_IDS = ['metric', 'imperial', 'residential'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const PROJECT_TEMPLATES: Record<TemplateId, ProjectTemplate> = {
  metric: METRIC_TEMPLATE,
  imperial: IMPERIAL_TEMPLATE,
  residential: RESIDENTIAL_TEMPLATE,
};

/** Returns `preferredUnits` if they belong to the template's measurement system. */
export function selectTemplateUnits(
  templateId: TemplateId,
  preferredUnits: LengthUnit,
): LengthUnit {
  if (templateId === 'imperial') {
    return 'ft-in';
  }
  return preferredUnits === 'ft-in' ? 'mm' : preferredUnits;
}
