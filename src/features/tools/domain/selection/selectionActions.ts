import type { Category, Id, RecordEntry, RecordReader } from '#features/model/domain';
import { findSketchedElement } from '../sketch';
import type { ActionId, ToolId } from '../toolIds';

const CATEGORY_TOOL_IDS: readonly (Category & ToolId)[] = [
  'wall',
  'door',
  'window',
  'opening',
  'room',
  'roomSeparator',
  'floor',
  'ceiling',
  'roof',
  'dormer',
  'roofWindow',
  'curtainWall',
  'column',
  'beam',
  'footing',
  'rebar',
  'component',
  'stair',
  'ramp',
  'railing',
  'propertyLine',
];

interface SelectionAction {
  readonly id: ToolId | ActionId;
  isApplicable(entries: readonly RecordEntry[]): boolean;
}

/** The tools and actions that work on the selection, in the order of its menu. */
const SELECTION_ACTIONS: readonly SelectionAction[] = [
  { id: 'roofEdges', isApplicable: entries => findSketchedElement(entries)?.category === 'roof' },
  { id: 'editSketch', isApplicable: entries => findSketchedElement(entries) !== undefined },
  { id: 'move', isApplicable: hasRecords },
  { id: 'copy', isApplicable: hasRecords },
  { id: 'rotate', isApplicable: hasRecords },
  { id: 'mirror', isApplicable: hasRecords },
  { id: 'mirrorDrawn', isApplicable: hasRecords },
  { id: 'array', isApplicable: hasRecords },
  { id: 'scale', isApplicable: hasRecords },
  { id: 'createSimilar', isApplicable: entries => findCreationToolId(entries) !== undefined },
  {
    id: 'copyToClipboard',
    isApplicable: entries => entries.some(({ table }) => table !== 'levels'),
  },
  { id: 'copyToLevels', isApplicable: hasElements },
  {
    id: 'pin',
    isApplicable: entries => entries.some(({ record }) => 'pinned' in record && !record.pinned),
  },
  { id: 'unpin', isApplicable: entries => entries.some(isEntryPinned) },
  {
    id: 'sectionBox',
    isApplicable: entries =>
      entries.some(({ table }) => table === 'elements' || table === 'levels'),
  },
  { id: 'hideElements', isApplicable: hasElements },
  { id: 'hideCategories', isApplicable: hasElements },
  { id: 'delete', isApplicable: hasRecords },
];

export function listApplicableActionIds(entries: readonly RecordEntry[]): (ToolId | ActionId)[] {
  return SELECTION_ACTIONS.filter(action => action.isApplicable(entries)).map(action => action.id);
}

/** The crop box and the ground line select the open view, which only its handles may edit. */
export function listEditableEntries(
  records: RecordReader,
  selectedIds: readonly Id[],
  openViewId: Id,
): RecordEntry[] {
  return selectedIds.filter(id => id !== openViewId).flatMap(id => records.locateRecord(id) ?? []);
}

export function isEntryPinned({ record }: RecordEntry): boolean {
  return 'pinned' in record && record.pinned;
}

/** Returns the tool that creates elements like the only one in `entries`. */
export function findCreationToolId(entries: readonly RecordEntry[]): ToolId | undefined {
  const [entry] = entries;
  if (entries.length !== 1 || entry.table !== 'elements') {
    return undefined;
  }
  const { record } = entry;
  return record.category === 'roof' && record.shape === 'extrusion'
    ? 'extrusionRoof'
    : CATEGORY_TOOL_IDS.find(id => id === record.category);
}

function hasRecords(entries: readonly RecordEntry[]): boolean {
  return entries.length > 0;
}

function hasElements(entries: readonly RecordEntry[]): boolean {
  return entries.some(({ table }) => table === 'elements');
}
