import {
  isEntryPinned,
  type Category,
  type Id,
  type RecordEntry,
  type RecordReader,
} from '#features/model/domain';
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

const DIMENSION_TOOL_IDS = {
  aligned: 'dimension',
  angle: 'angleDimension',
  radius: 'radiusDimension',
} as const;

/** Outside a plan, these work on annotations only. */
const PLANAR_TOOL_IDS: readonly (ToolId | ActionId)[] = [
  'rotate',
  'mirror',
  'mirrorDrawn',
  'scale',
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
  { id: 'copy', isApplicable: hasMoreThanUnderlays },
  { id: 'rotate', isApplicable: hasRecords },
  { id: 'mirror', isApplicable: hasMoreThanUnderlays },
  { id: 'mirrorDrawn', isApplicable: hasMoreThanUnderlays },
  { id: 'array', isApplicable: hasMoreThanUnderlays },
  { id: 'scale', isApplicable: hasRecords },
  { id: 'calibrate', isApplicable: entries => entries.length === 1 && hasUnderlays(entries) },
  { id: 'createSimilar', isApplicable: entries => findCreationToolId(entries) !== undefined },
  {
    id: 'copyToClipboard',
    isApplicable: entries => entries.some(({ table }) => table !== 'levels' && table !== 'imports'),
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
  { id: 'hideElements', isApplicable: entries => hasElements(entries) || hasUnderlays(entries) },
  { id: 'hideCategories', isApplicable: hasElements },
  { id: 'delete', isApplicable: hasRecords },
];

export function listApplicableActionIds(
  entries: readonly RecordEntry[],
  isInPlan = true,
): (ToolId | ActionId)[] {
  const isPlanar = isInPlan || entries.some(({ table }) => table === 'annotations');
  return SELECTION_ACTIONS.filter(action => action.isApplicable(entries))
    .map(action => action.id)
    .filter(id => isPlanar || !PLANAR_TOOL_IDS.includes(id));
}

/**
 * Omits the annotations of other views, and the open view itself: the crop box and the ground line
 * select it, and only its handles may edit it.
 */
export function listEditableEntries(
  records: RecordReader,
  selectedIds: readonly Id[],
  openViewId: Id,
): RecordEntry[] {
  return selectedIds
    .filter(id => id !== openViewId)
    .flatMap(id => records.locateRecord(id) ?? [])
    .filter(entry => entry.table !== 'annotations' || entry.record.viewId === openViewId);
}

/** Returns the tool that creates records like the only one in `entries`. */
export function findCreationToolId(entries: readonly RecordEntry[]): ToolId | undefined {
  const [entry] = entries;
  if (entries.length === 1 && entry.table === 'annotations') {
    return entry.record.kind === 'dimension'
      ? DIMENSION_TOOL_IDS[entry.record.measure]
      : entry.record.kind;
  }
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

function hasUnderlays(entries: readonly RecordEntry[]): boolean {
  return entries.some(({ table }) => table === 'imports');
}

function hasMoreThanUnderlays(entries: readonly RecordEntry[]): boolean {
  return entries.some(({ table }) => table !== 'imports');
}
