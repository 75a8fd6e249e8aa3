import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schedule } from '#features/model/domain';
import { AppText, Icon } from '#shared/ui';
import type { ScheduleColumn } from '../../domain';
import type { TableLayout } from './layOutTable';

interface TableHeaderProps {
  columns: readonly ScheduleColumn[];
  layout: TableLayout;
  sort: Schedule['sort'];
  onToggleSort: (columnKey: string) => void;
}

export function TableHeader({
  columns,
  layout,
  sort,
  onToggleSort,
}: TableHeaderProps): React.JSX.Element {
  const { t } = useTranslation('schedules');

  return (
    <View className="flex-row border-b border-border bg-muted pl-11">
      {columns.map(({ key, label, heading, isNumeric }, index) => (
        <Pressable
          key={key}
          role="button"
          aria-label={t('sortBy', { label })}
          aria-selected={sort?.param === key}
          onPress={() => onToggleSort(key)}
          style={{ width: layout.columns[index].width }}
          className={`h-11 items-center gap-1 px-3 active:opacity-60 ${isNumeric ? 'flex-row-reverse' : 'flex-row'}`}
        >
          <AppText variant="label" numberOfLines={1} className="shrink">
            {heading}
          </AppText>
          {sort?.param === key && (
            <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} tone="link" size={16} />
          )}
        </Pressable>
      ))}
    </View>
  );
}
