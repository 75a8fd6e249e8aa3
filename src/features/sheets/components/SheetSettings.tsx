import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import { setParameter, type Editor } from '#features/editor/application';
import type { Id, Sheet, TextParameter } from '#features/model/domain';
import { BufferedTextField, FieldRow, SectionLabel } from '#shared/ui';
import { setSheetFormat } from '../application';
import { getSheetFormat, PROJECT_TITLE_PARAMETERS, SHEET_PARAMETERS } from '../domain';
import { SheetFormatFields } from './SheetFormatFields';

interface SheetSettingsProps {
  editor: Editor;
  sheet: Sheet;
  /** Gives each text the whole width. */
  isNarrow: boolean;
}

export function SheetSettings({ editor, sheet, isNarrow }: SheetSettingsProps): React.JSX.Element {
  const { t } = useTranslation('sheets');
  const { commitField, runCommand } = useCommandRunner(editor);
  const format = getSheetFormat(editor.model, sheet);

  function renderFields<Target extends { id: Id }>(
    record: Target,
    parameters: readonly TextParameter<Target>[],
  ): React.JSX.Element[] {
    return parameters.map(parameter => (
      <FieldRow
        key={parameter.key}
        variant={isNarrow ? 'stacked' : 'dialog'}
        label={t(parameter.labelKey)}
      >
        <BufferedTextField
          label={t(parameter.labelKey)}
          value={parameter.getValue(record, editor.model) ?? ''}
          onCommit={text => commitField(setParameter([record.id], parameter.key, text))}
        />
      </FieldRow>
    ));
  }

  return (
    <View className="gap-5 px-2 pt-2">
      <SheetFormatFields
        format={format}
        onChange={changes => runCommand(setSheetFormat(sheet.id, { ...format, ...changes }))}
      />
      <View className="gap-2">{renderFields(sheet, SHEET_PARAMETERS)}</View>
      <View className="gap-2">
        <SectionLabel>{t('projectFields')}</SectionLabel>
        {renderFields(editor.model.getProject(), PROJECT_TITLE_PARAMETERS)}
      </View>
    </View>
  );
}
