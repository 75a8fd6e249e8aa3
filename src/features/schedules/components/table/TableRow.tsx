import isEqual from 'fast-deep-equal';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Id } from '#features/model/domain';
import { AppText, IconButton } from '#shared/ui';
import type { ScheduleCell, ScheduleRow } from '../../domain';
import type { CellAddress } from '../../hooks/useScheduleEditor';
import { ROW_HEIGHT, type ColumnLayout } from './layOutTable';

interface TableCellProps {
  cell: ScheduleCell;
  column: ColumnLayout;
  isActive: boolean;
  onPress: () => void;
}

function TableCell({ cell, column, isActive, onPress }: TableCellProps): React.JSX.Element {
  const isEditable = cell.parameter?.setValue !== undefined;
  const label = `${column.label} ${cell.text}`.trim();
  const cellClass = 'justify-center border-l border-border px-3';
  const style = { width: column.width };
  const textClass = column.isNumeric ? 'text-right' : '';

  return isEditable ? (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={style}
      className={`${cellClass} active:opacity-60 ${isActive ? 'bg-accent' : ''}`}
    >
      <AppText
        tone={isActive ? 'accentForeground' : 'foreground'}
        numberOfLines={1}
        className={textClass}
      >
        {cell.text}
      </AppText>
    </Pressable>
  ) : (
    <View style={style} className={`${cellClass} bg-background`}>
      <AppText aria-label={label} tone="mutedForeground" numberOfLines={1} className={textClass}>
        {cell.text}
      </AppText>
    </View>
  );
}

interface TableRowProps {
  row: ScheduleRow;
  columns: readonly ColumnLayout[];
  activeColumnKey: string | undefined;
  onActivateCell: (address: CellAddress) => void;
  onShowElement: (elementId: Id) => void;
}

function TableRowContent({
  row,
  columns,
  activeColumnKey,
  onActivateCell,
  onShowElement,
}: TableRowProps): React.JSX.Element {
  const { t } = useTranslation('schedules');

  return (
    <View className="flex-row border-b border-border bg-card" style={{ height: ROW_HEIGHT }}>
      <IconButton
        label={t('showInPlan')}
        icon={LocateFixed}
        tone="mutedForeground"
        onPress={() => onShowElement(row.elementId)}
      />
      {columns.map(column => (
        <TableCell
          key={column.key}
          cell={row.cells[column.key]}
          column={column}
          isActive={column.key === activeColumnKey}
          onPress={() => onActivateCell({ rowKey: row.key, columnKey: column.key })}
        />
      ))}
    </View>
  );
}

/** Compared by value, since each table has a new `columns` array. */
export const TableRow = memo(TableRowContent, isEqual);
