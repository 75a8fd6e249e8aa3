import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BufferedTextField,
  Icon,
  LengthField,
  MAXIMUM_NAME_LENGTH,
  RowMenu,
  SectionLabel,
  useFontScale,
  useIsPhoneWidth,
} from '#shared/ui';
import type { DatumRowModel } from '../hooks/useDatumRowFactory';

const COLUMN_WIDTH = 116;

interface DatumTableProps {
  rows: readonly DatumRowModel[];
  nameLabel: string;
  coordinateLabel: string;
  spacingLabel: string;
}

export function DatumTable({
  rows,
  nameLabel,
  coordinateLabel,
  spacingLabel,
}: DatumTableProps): React.JSX.Element {
  const hasSpacingColumn = !useIsPhoneWidth();
  const columnStyle = { width: COLUMN_WIDTH * useFontScale() };
  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2 pr-[52px]">
        <View className="flex-1">
          <SectionLabel>{nameLabel}</SectionLabel>
        </View>
        <View style={columnStyle}>
          <SectionLabel>{coordinateLabel}</SectionLabel>
        </View>
        {hasSpacingColumn && (
          <View style={columnStyle}>
            <SectionLabel>{spacingLabel}</SectionLabel>
          </View>
        )}
      </View>
      {rows.map(row => (
        <DatumRow
          key={row.id}
          row={row}
          coordinateLabel={coordinateLabel}
          spacingLabel={spacingLabel}
          hasSpacingColumn={hasSpacingColumn}
        />
      ))}
    </View>
  );
}

interface DatumRowProps {
  row: DatumRowModel;
  coordinateLabel: string;
  spacingLabel: string;
  hasSpacingColumn: boolean;
}

function DatumRow({
  row,
  coordinateLabel,
  spacingLabel,
  hasSpacingColumn,
}: DatumRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const columnStyle = { width: COLUMN_WIDTH * useFontScale() };
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <BufferedTextField
          label={`${row.name}: ${t('name')}`}
          maxLength={MAXIMUM_NAME_LENGTH}
          value={row.name}
          onCommit={row.commitName}
        />
      </View>
      {row.isPinned && (
        <View
          accessible
          role="img"
          aria-label={t('elements:parameters.pinned')}
          className="h-11 justify-center"
        >
          <Icon icon={Pin} tone="mutedForeground" size={16} />
        </View>
      )}
      <View style={columnStyle}>
        <LengthField
          label={`${row.name}: ${coordinateLabel}`}
          value={row.coordinate}
          onCommit={row.commitCoordinate}
        />
      </View>
      {hasSpacingColumn && (
        <View style={columnStyle}>
          {row.spacing !== undefined && (
            <LengthField
              label={`${row.name}: ${spacingLabel}`}
              value={row.spacing}
              onCommit={row.commitSpacing}
            />
          )}
        </View>
      )}
      <RowMenu rowName={row.name} items={row.actions} />
    </View>
  );
}
