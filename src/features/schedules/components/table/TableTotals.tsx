import { View } from 'react-native';
import { AppText } from '#shared/ui';
import type { ScheduleColumn } from '../../domain';
import type { TableLayout } from './layOutTable';

interface TableTotalsProps {
  columns: readonly ScheduleColumn[];
  layout: TableLayout;
}

export function TableTotals({ columns, layout }: TableTotalsProps): React.JSX.Element {
  return (
    <View className="h-11 flex-row items-center bg-muted pl-11">
      {columns.map(({ key, totalText, isNumeric }, index) => (
        <AppText
          key={key}
          variant="strong"
          numberOfLines={1}
          style={{ width: layout.columns[index].width }}
          className={`px-3 ${isNumeric ? 'text-right' : ''}`}
        >
          {totalText}
        </AppText>
      ))}
    </View>
  );
}
