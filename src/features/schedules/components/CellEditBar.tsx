import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextContext } from '#features/canvas';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Category, Id } from '#features/model/domain';
import { ParameterInput } from '#features/views';
import { AppText, Button, IconButton } from '#shared/ui';
import { setCellValue } from '../application';
import { listCellChoices } from '../domain';
import type { ActiveCell, CellAddress } from '../hooks/useScheduleEditor';

export type TypePickerComponent = ComponentType<{
  editor: Editor;
  category: Category;
  typeId: Id;
  isCompact: boolean;
  onChange: (typeId: Id) => void;
}>;

interface CellEditBarProps {
  editor: Editor;
  cell: ActiveCell;
  TypePicker: TypePickerComponent;
  onActivateCell: (address: CellAddress | undefined) => void;
}

/** Edits the active cell above the table, where no keyboard can cover the field or its error. */
export function CellEditBar({
  editor,
  cell: { row, rowLabel, column, nextAddress },
  TypePicker,
  onActivateCell,
}: CellEditBarProps): React.ReactNode {
  const { t } = useTranslation('schedules');
  const { commitField, runCommand } = useCommandRunner(editor);
  const text = useTextContext();
  const { model } = editor;
  const { parameter } = row.cells[column.key];
  // The model is read directly, because the table follows an edit a few frames later.
  const element = model.findRecord('elements', row.elementId);
  if (!parameter || !element) {
    return null;
  }
  const value = parameter.getValue(element, model);

  return (
    <View className="min-h-[63px] flex-row items-center gap-2 border-b border-border bg-card px-3 py-2">
      <View className="max-w-[22%] pl-1">
        <AppText variant="caption" tone="mutedForeground" numberOfLines={1}>
          {rowLabel}
        </AppText>
        <AppText variant="label" numberOfLines={1}>
          {column.label}
        </AppText>
      </View>
      <View className="max-w-md flex-1">
        {parameter.kind === 'choice' && parameter.typeCategory ? (
          <TypePicker
            isCompact
            editor={editor}
            category={parameter.typeCategory}
            typeId={String(value)}
            onChange={typeId => runCommand(setCellValue(row, column.key, typeId))}
          />
        ) : (
          <ParameterInput
            key={`${row.key}/${column.key}`}
            autoFocus
            kind={parameter.kind}
            label={column.label}
            placeholder={column.label}
            value={value}
            choices={
              parameter.kind === 'choice'
                ? listCellChoices(parameter, { element, model, text })
                : []
            }
            onCommit={nextValue => commitField(setCellValue(row, column.key, nextValue))}
          />
        )}
      </View>
      <IconButton
        label={t('nextRow')}
        icon={ArrowDown}
        isDisabled={!nextAddress}
        onPress={() => onActivateCell(nextAddress)}
      />
      <Button
        label={t('common:actions.done')}
        variant="primary"
        onPress={() => onActivateCell(undefined)}
      />
    </View>
  );
}
