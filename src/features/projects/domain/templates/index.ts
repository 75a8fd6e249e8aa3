export { createTemplateDocument } from './createTemplateDocument';
export { SOUTH_EAST_CAMERA } from './createTemplateViews';
export { selectTemplateUnits, TEMPLATE_IDS, type TemplateId } from './projectTemplates';
export { TEMPLATE_CHOICES, type TemplateChoice } from './projectTemplates';
export { createLibraryDocument } from './createLibraryDocument';
