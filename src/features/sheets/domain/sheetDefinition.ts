import { SHEET_TITLE_FIELDS } from '#features/model/domain';
import type {
  Id,
  ModelReader,
  RecordDefinition,
  RecordReader,
  Sheet,
  TextParameter,
} from '#features/model/domain';
import { NAME_PARAMETER, validateUniqueName } from '#features/views/domain';
import { createRuleErrorFactory } from '#shared/domain/errors';
import { createTitleParameter } from './titleBlock/titleParameters';

const createSheetError = createRuleErrorFactory<
  'emptyNumber' | 'duplicateNumber' | 'invalidPlacement'
>('sheets');

export const SHEET_PARAMETERS: readonly TextParameter<Sheet>[] = [
  {
    key: 'number',
    labelKey: 'sheets:fields.number',
    group: 'identity',
    kind: 'text',
    getValue: sheet => sheet.number,
    setValue: (draft, number) => {
      draft.number = number.trim();
    },
  },
  { ...NAME_PARAMETER, labelKey: 'sheets:fields.title' },
  ...SHEET_TITLE_FIELDS.map(createTitleParameter<Sheet>),
];

export const sheetDefinition: RecordDefinition<Sheet> = {
  labelKey: 'sheets:sheet',
  parameters: SHEET_PARAMETERS,
  validate: (sheet, model) => {
    validateNumber(sheet, model);
    validateUniqueName(sheet, []);
    if (new Set(sheet.placements.map(({ viewId }) => viewId)).size < sheet.placements.length) {
      throw createSheetError('invalidPlacement', `placements of "${sheet.id}" repeat a viewId`);
    }
  },
  updateFromDependencies: (sheet, { model, putRecord }) => {
    const placements = sheet.placements.filter(({ viewId }) => model.locateRecord(viewId));
    putRecord('sheets', { ...sheet, placements });
  },
};

export function formatSheetName({ number, name }: Sheet): string {
  return `${number} ${name}`;
}

export function isPlaced({ placements }: Sheet, viewId: Id): boolean {
  return placements.some(placement => placement.viewId === viewId);
}

/** Returns the name of a view or schedule. */
export function getContentName(records: RecordReader, id: Id): string {
  return (records.findRecord('views', id) ?? records.getRecord('schedules', id)).name;
}

function validateNumber({ id, number }: Sheet, model: ModelReader): void {
  if (number === '') {
    throw createSheetError('emptyNumber', `number of sheet "${id}" must not be empty`);
  }
  if (model.listRecords('sheets').some(sheet => sheet.number === number && sheet.id !== id)) {
    throw createSheetError('duplicateNumber', `number "${number}" is not unique`, { number });
  }
}
