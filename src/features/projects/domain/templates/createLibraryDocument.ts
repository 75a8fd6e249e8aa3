import { COMPONENT_BUILDERS, type ComponentBuilderName } from '#features/elements/domain';
import type { Document, Project } from '#features/model/domain';
import { createTemplateDocument } from './createTemplateDocument';
import type { TemplateContext } from './TemplateContext';

/** Returns a document with every built-in family, in sizes that suit the units of `project`. */
export function createLibraryDocument(project: Project, context: TemplateContext): Document {
  const templateId = project.units === 'ft-in' ? 'imperial' : 'metric';
  const componentNames = Object.keys(COMPONENT_BUILDERS) as ComponentBuilderName[];
  return createTemplateDocument({ ...project, templateId }, context, componentNames);
}
