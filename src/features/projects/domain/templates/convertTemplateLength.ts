import { roundLength } from '#shared/domain/geometry';
import type { ProjectTemplate } from './ProjectTemplate';

/** Converts `length` from the template's unit to mm. */
export function convertTemplateLength(template: ProjectTemplate, length: number): number {
  return roundLength(length * template.lengthUnit.sizeMm);
}
