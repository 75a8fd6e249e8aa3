import { PROJECT_TITLE_FIELDS, type Project, type TextParameter } from '#features/model/domain';

interface TitledRecord {
  titleFields?: Partial<Record<string, string>>;
}

export function createTitleParameter<Target extends TitledRecord>(
  field: string,
): TextParameter<Target> {
  return {
    key: field,
    labelKey: `sheets:fields.${field}`,
    group: 'general',
    kind: 'text',
    getValue: record => record.titleFields?.[field] ?? '',
    setValue: (draft: TitledRecord, value) => {
      draft.titleFields = { ...draft.titleFields, [field]: value.trim() };
    },
  };
}

/** The fields that the title blocks of all sheets share. */
export const PROJECT_TITLE_PARAMETERS: readonly TextParameter<Project>[] = PROJECT_TITLE_FIELDS.map(
  createTitleParameter<Project>,
);
