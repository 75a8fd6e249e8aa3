export * from './createTemplateDocument';
export { selectTemplateUnits, TEMPLATE_IDS, type TemplateId } from './projectTemplates';
