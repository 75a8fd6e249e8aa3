import { COMPONENT_BUILDERS, type ComponentBuilderName } from '#features/elements/domain';
import type { Document, Project } from '#features/model/domain';
import { getUnitSystem } from '#shared/domain/units';
import { createTemplateDocument } from './createTemplateDocument';
import type { TemplateContext } from './TemplateContext';

/** Returns a document with every built-in family, in sizes that suit the units of `project`. */
export function createLibraryDocument(project: Project, context: TemplateContext): Document {
  const templateId = getUnitSystem(project.units);
  const componentNames = Object.keys(COMPONENT_BUILDERS) as ComponentBuilderName[];
  return createTemplateDocument({ ...project, templateId }, context, componentNames);
}
