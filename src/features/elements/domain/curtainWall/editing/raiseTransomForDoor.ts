import type { CurtainWall, RecordReader } from '#features/model/domain';
import { getCurtainGrid } from '../getCurtainGrid';
import { moveGridLine } from './gridEdits';

export const DOOR_TRANSOM_HEIGHT_MM = 2200;
const STANDARD_DOOR_HEIGHT_MM = 2100;

/**
 * Raises the lowest horizontal line if equal rows have put it below the head of a door. Lines that
 * the user has edited stay, and so does a maximum row height.
 */
export function raiseTransomForDoor(draft: CurtainWall, records: RecordReader): void {
  const offsets = getCurtainGrid(draft, records).v;
  const { addedOffsets, removedOffsets } = draft.gridEdits.v;
  const isEdited = addedOffsets.length + removedOffsets.length > 0;
  const isTooLow = offsets.length > 2 && offsets[1] < STANDARD_DOOR_HEIGHT_MM;
  if (isTooLow && !isEdited && draft.gridV >= DOOR_TRANSOM_HEIGHT_MM) {
    moveGridLine(draft, { axis: 'v', lineIndex: 1 }, DOOR_TRANSOM_HEIGHT_MM, records);
  }
}
