import { nanoid } from 'nanoid';
import { unwrapResult, type Editor } from '#features/editor/application';
import { listLevels, RecordReader } from '#features/model/domain';
import { createLibraryDocument } from '#features/projects/domain';
import { describeScanReports, placeScan } from '#features/room-scan/application';
import {
  createDefaultScanOptions,
  createScanPlan,
  IDENTITY_POSE,
  parseRoomPlanJson,
} from '#features/room-scan/domain';
import { createEnglishText } from './englishText';

/** Places a RoomPlan file at the origin of the lowest level, and returns the report in English. */
export function placeScanFile(editor: Editor, bytes: Uint8Array): string[] {
  const { model } = editor;
  const { text } = createEnglishText('mm');
  const { translate } = text;
  const scan = {
    plan: createScanPlan(parseRoomPlanJson(new TextDecoder().decode(bytes))),
    options: createDefaultScanOptions(model, listLevels(model)[0].id),
    library: new RecordReader(
      createLibraryDocument(model.getProject(), { createId: nanoid, translate }),
    ),
  };
  const reports = unwrapResult(editor.runTransaction(placeScan(scan, IDENTITY_POSE, text)));
  return describeScanReports(reports, translate);
}
