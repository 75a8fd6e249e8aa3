import { unwrapResult, type Editor } from '#features/editor/application';
import { listLevels } from '#features/model/domain';
import {
  describeCadReport,
  insertCadUnderlay,
  readCadDrawing,
} from '#features/underlays/application';
import { inProcessFileConverter } from '../../converter/inProcessFileConverter';
import { createEnglishText } from './englishText';

/**
 * Places a DXF or DWG file on the lowest level, in millimetres if it states no unit, and returns
 * the report in English.
 */
export async function placeCadFile(
  editor: Editor,
  bytes: Uint8Array,
  fileName: string,
): Promise<string[]> {
  const drawing = await readCadDrawing(inProcessFileConverter, bytes);
  const levelId = listLevels(editor.model)[0].id;
  const mmPerUnit = drawing.mmPerUnit ?? 1;
  unwrapResult(editor.runTransaction(insertCadUnderlay(drawing, { fileName, levelId, mmPerUnit })));
  return describeCadReport(drawing.report, createEnglishText('mm').text.translate);
}
