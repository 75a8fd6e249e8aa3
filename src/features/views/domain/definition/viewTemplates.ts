import isEqual from 'fast-deep-equal';
import type { RecordReader, View, ViewSettingKey, ViewTemplate } from '#features/model/domain';
import { createViewError } from '../viewErrors';

export function findViewTemplate(records: RecordReader, view: View): ViewTemplate | undefined {
  return view.templateId === null
    ? undefined
    : records.findRecord('viewTemplates', view.templateId);
}

/** Returns the view's template if it controls the setting `key`. */
export function findControllingTemplate(
  records: RecordReader,
  view: View,
  key: ViewSettingKey,
): ViewTemplate | undefined {
  const template = findViewTemplate(records, view);
  return template?.controlledKeys.includes(key) ? template : undefined;
}

/** A view holds a copy of each controlled setting, so that its readers need not know of templates. */
export function applyViewTemplate<Target extends View>(
  view: Target,
  template: ViewTemplate | undefined,
): Target {
  const entries = template?.controlledKeys.map(key => [key, template[key]]) ?? [];
  return { ...view, ...Object.fromEntries(entries), templateId: template?.id ?? null };
}

export function validateControlledSettings(view: View, records: RecordReader): void {
  const template = findViewTemplate(records, view);
  const key = template?.controlledKeys.find(name => !isEqual(view[name], template[name]));
  if (template && key) {
    const message = `${key} of view "${view.id}" is controlled by template "${template.id}"`;
    throw createViewError('controlledByTemplate', message, { name: template.name });
  }
}
