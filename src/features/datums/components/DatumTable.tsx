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

const COLUMN_WIDTH = 144;
/** A wider column would leave the name too little of a phone's width. */
const MAXIMUM_PHONE_COLUMN_WIDTH = 140;

interface DatumHeaderProps {
  nameLabel: string;
  coordinateLabel: string;
  spacingLabel: string;
}

export function DatumTable({
  rows,
  ...labels
}: DatumHeaderProps & { rows: readonly DatumRowModel[] }): React.JSX.Element {
  return (
    <View className="gap-2">
      <DatumHeader {...labels} />
      {rows.map(row => (
        <DatumRow key={row.id} row={row} {...labels} />
      ))}
    </View>
  );
}

export function DatumHeader({
  nameLabel,
  coordinateLabel,
  spacingLabel,
}: DatumHeaderProps): React.JSX.Element {
  const hasSpacingColumn = !useIsPhoneWidth();
  const columnStyle = { width: useColumnWidth() };
  return (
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
  );
}

interface DatumRowProps {
  row: DatumRowModel;
  coordinateLabel: string;
  spacingLabel: string;
}

export function DatumRow({ row, coordinateLabel, spacingLabel }: DatumRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const hasSpacingColumn = !useIsPhoneWidth();
  const columnStyle = { width: useColumnWidth() };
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

function useColumnWidth(): number {
  const width = COLUMN_WIDTH * useFontScale();
  return useIsPhoneWidth() ? Math.min(width, MAXIMUM_PHONE_COLUMN_WIDTH) : width;
}
