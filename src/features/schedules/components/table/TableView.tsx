import { useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import type { Id, Schedule } from '#features/model/domain';
import { useFontScale, useIsShortWindow } from '#shared/ui';
import type { ScheduleRow, ScheduleTable } from '../../domain';
import type { ActiveCell, CellAddress } from '../../hooks/useScheduleEditor';
import { layOutTable, ROW_HEIGHT } from './layOutTable';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';
import { TableTotals } from './TableTotals';

const INITIAL_ROW_COUNT = 24;
/** The rendered rows, in viewport heights. */
const WINDOW_SIZE = 5;
const SCROLL_INTERVAL_MS = 16;

interface TableViewProps {
  schedule: Schedule;
  table: ScheduleTable;
  activeCell: ActiveCell | undefined;
  onActivateCell: (address: CellAddress) => void;
  onToggleSort: (columnKey: string) => void;
  onShowElement: (elementId: Id) => void;
}

/** Returns the scroll offset nearest to `offset` at which `start` to `start + size` is visible. */
function getScrollIntoViewOffset(
  offset: number,
  start: number,
  size: number,
  viewportSize: number,
): number {
  return Math.min(start, Math.max(offset, start + size - viewportSize));
}

export function TableView({
  schedule,
  table,
  activeCell,
  onToggleSort,
  ...rowProps
}: TableViewProps): React.JSX.Element {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  const [listHeight, setListHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const listRef = useRef<FlatList<ScheduleRow>>(null);
  const offsetRef = useRef({ x: 0, y: 0 });
  const layout = layOutTable(table.columns, width, useFontScale());
  // Above the keyboard of a phone in landscape there is room for one row.
  const hasOnlyRows = useIsShortWindow() && activeCell !== undefined;
  const rowIndex = activeCell?.rowIndex;
  const { x = 0, width: cellWidth = 0 } =
    layout.columns.find(({ key }) => key === activeCell?.column.key) ?? {};

  useEffect(() => {
    if (rowIndex !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: getScrollIntoViewOffset(offsetRef.current.x, x, cellWidth, width),
      });
      listRef.current?.scrollToOffset({
        offset: getScrollIntoViewOffset(
          offsetRef.current.y,
          rowIndex * ROW_HEIGHT,
          ROW_HEIGHT,
          listHeight,
        ),
      });
    }
  }, [rowIndex, x, cellWidth, width, listHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_INTERVAL_MS}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onScroll={event => {
        offsetRef.current.x = event.nativeEvent.contentOffset.x;
      }}
      className="flex-1"
    >
      <View style={{ width: layout.width }}>
        {!hasOnlyRows && (
          <TableHeader
            columns={table.columns}
            layout={layout}
            sort={schedule.sort}
            onToggleSort={onToggleSort}
          />
        )}
        <FlatList
          ref={listRef}
          data={table.rows}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={WINDOW_SIZE}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_INTERVAL_MS}
          getItemLayout={(_rows, index) => ({
            index,
            length: ROW_HEIGHT,
            offset: index * ROW_HEIGHT,
          })}
          onLayout={event => setListHeight(event.nativeEvent.layout.height)}
          onScroll={event => {
            offsetRef.current.y = event.nativeEvent.contentOffset.y;
          }}
          renderItem={({ item, index }) => (
            <TableRow
              {...rowProps}
              row={item}
              columns={layout.columns}
              activeColumnKey={index === rowIndex ? activeCell?.column.key : undefined}
            />
          )}
          className="grow-0"
        />
        {schedule.hasTotals && !hasOnlyRows && (
          <TableTotals columns={table.columns} layout={layout} />
        )}
      </View>
    </ScrollView>
  );
}
