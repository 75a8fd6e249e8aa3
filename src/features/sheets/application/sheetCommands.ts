import type { Command, Id, RecordReader, Sheet, Transaction } from '#features/model/domain';
import { listSheets } from '#features/views/domain';
import { createSequentialName } from '#shared/domain/naming';
import { getSheetFormat, type SheetFormat } from '../domain';

const FIRST_SHEET_NUMBER = 'A-101';

export type SheetInput = SheetFormat & Pick<Sheet, 'number' | 'name' | 'titleFields'>;

/** A new sheet continues the set: it has the format and the fields of the last one. */
export function createSheetInput(
  records: RecordReader,
  { name, date }: { name: string; date: string },
): SheetInput {
  const lastSheet = listSheets(records).pop();
  const size = records.getProject().units === 'ft-in' ? 'ARCH D' : 'A1';
  const format: SheetFormat = lastSheet
    ? getSheetFormat(records, lastSheet)
    : { size, orientation: 'landscape', layout: 'corner' };
  return {
    ...format,
    number: createSheetNumber(records, lastSheet?.number ?? FIRST_SHEET_NUMBER),
    name,
    titleFields: { ...lastSheet?.titleFields, date },
  };
}

export function createSheet({ number, name, titleFields, ...format }: SheetInput): Command<Id> {
  return transaction => {
    const id = transaction.createId();
    transaction.putRecord('sheets', {
      ...createFormatFields(transaction, format),
      id,
      number: number.trim(),
      name: name.trim(),
      titleFields,
      placements: [],
    });
    return id;
  };
}

export function duplicateSheet(sheetId: Id): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const sheet = model.getRecord('sheets', sheetId);
    const id = createId();
    putRecord('sheets', { ...sheet, id, number: createSheetNumber(model, sheet.number) });
    return id;
  };
}

export function setSheetFormat(sheetId: Id, format: SheetFormat): Command {
  return transaction => {
    const sheet = transaction.model.getRecord('sheets', sheetId);
    transaction.putRecord('sheets', { ...sheet, ...createFormatFields(transaction, format) });
  };
}

/** Adds the title block to the project when it is first used. */
function createFormatFields(
  { putRecord }: Transaction,
  { size, orientation, layout }: SheetFormat,
): Pick<Sheet, 'size' | 'orientation' | 'titleBlockId'> {
  const titleBlockId = `title-block-${layout}`;
  putRecord('titleBlocks', { id: titleBlockId, layout });
  return { size, orientation, titleBlockId };
}

function createSheetNumber(records: RecordReader, firstNumber: string): string {
  const usedNumbers = records.listRecords('sheets').map(sheet => ({ name: sheet.number }));
  return createSequentialName(firstNumber, usedNumbers);
}
