import { useState } from 'react';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Schedule } from '#features/model/domain';
import { useProgressStore, type ProgressStore } from '#shared/ui';
import { updateSchedule, type ScheduleChanges } from '../application';
import type { ScheduleColumn, ScheduleRow, ScheduleTable } from '../domain';
import { useScheduleTable } from './useScheduleTable';

export interface CellAddress {
  readonly rowKey: string;
  readonly columnKey: string;
}

export interface ActiveCell {
  readonly row: ScheduleRow;
  readonly rowIndex: number;
  /** The text of the row's first cell, which may be scrolled out of view. */
  readonly rowLabel: string;
  readonly column: ScheduleColumn;
  /** The next editable cell of the column, if any. */
  readonly nextAddress: CellAddress | undefined;
}

interface ScheduleViewModel {
  readonly table: ScheduleTable | undefined;
  readonly progressStore: ProgressStore;
  /** The cell that is being edited. */
  readonly activeCell: ActiveCell | undefined;
  readonly activateCell: (address: CellAddress | undefined) => void;
  readonly changeSchedule: (changes: ScheduleChanges) => void;
  readonly toggleSort: (columnKey: string) => void;
}

function findActiveCell(
  { rows, columns }: ScheduleTable,
  { rowKey, columnKey }: CellAddress,
): ActiveCell | undefined {
  const isEditable = (row: ScheduleRow): boolean =>
    row.cells[columnKey].parameter?.setValue !== undefined;
  const column = columns.find(({ key }) => key === columnKey);
  const rowIndex = rows.findIndex(({ key }) => key === rowKey);
  if (!column || rowIndex < 0 || !isEditable(rows[rowIndex])) {
    return undefined;
  }
  const nextRow = rows.slice(rowIndex + 1).find(isEditable);
  return {
    column,
    rowIndex,
    row: rows[rowIndex],
    rowLabel: rows[rowIndex].cells[columns[0].key].text,
    nextAddress: nextRow && { rowKey: nextRow.key, columnKey },
  };
}

export function useScheduleEditor(editor: Editor, schedule: Schedule): ScheduleViewModel {
  const { runCommand } = useCommandRunner(editor);
  const progressStore = useProgressStore();
  const table = useScheduleTable(editor, schedule, progressStore.setState);
  const [address, activateCell] = useState<CellAddress>();

  function changeSchedule(changes: ScheduleChanges): void {
    activateCell(undefined);
    runCommand(updateSchedule(schedule.id, changes));
  }

  function toggleSort(param: string): void {
    const isDescending = schedule.sort?.param === param && !schedule.sort.isDescending;
    changeSchedule({ sort: { param, isDescending } });
  }

  return {
    table,
    progressStore,
    activeCell: table && address && findActiveCell(table, address),
    activateCell,
    changeSchedule,
    toggleSort,
  };
}
