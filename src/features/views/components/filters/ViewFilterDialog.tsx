import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextContext } from '#features/canvas';
import { useCommandRunner } from '#features/editor';
import { deleteRecords } from '#features/editor/application';
import type { Category, Filter } from '#features/model/domain';
import { Button, Dialog, FieldRow, SectionLabel, SwitchRow } from '#shared/ui';
import { updateFilter } from '../../application';
import { createFilterRule, listFilterFields } from '../../domain';
import { RecordNameField } from '../fields/RecordNameField';
import { CategoryChips } from '../fields/ToggleChips';
import { FilterRuleEditor } from '../FilterRuleEditor';
import type { ViewDialogProps } from '../ViewDialogProps';
import { ColourChoices } from './ColourChoices';
import { MatchCount } from './MatchCount';

export function ViewFilterDialog({
  editor,
  viewId,
  filter,
  onClose,
}: ViewDialogProps & { filter: Filter }): React.JSX.Element {
  const { t } = useTranslation('phases');
  const { translate } = useTextContext();
  const { runCommand } = useCommandRunner(editor);
  const { overrides } = filter;
  const changeFilter = (changes: Partial<Filter>): unknown =>
    runCommand(updateFilter(filter.id, changes));

  function changeCategories(categories: Category[]): void {
    const fields = listFilterFields(editor.model, categories, translate);
    const shouldKeepRule =
      fields.length === 0 || fields.some(({ key }) => key === filter.rule.param);
    changeFilter({ categories, rule: shouldKeepRule ? filter.rule : createFilterRule(fields[0]) });
  }

  return (
    <Dialog
      isWide
      title={t('filter', { count: 1 })}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('common:actions.delete')}
            icon={Trash}
            onPress={() => runCommand(deleteRecords([filter.id]))}
          />
          <Button label={t('common:actions.done')} variant="primary" onPress={onClose} />
        </>
      }
    >
      <FieldRow variant="dialog" label={t('common:name')}>
        <RecordNameField editor={editor} record={filter} />
      </FieldRow>
      <SectionLabel>{t('filters.categories')}</SectionLabel>
      <CategoryChips values={filter.categories} onChange={changeCategories} />
      <View className="flex-row items-center justify-between">
        <SectionLabel>{t('filters.rule')}</SectionLabel>
        <MatchCount editor={editor} viewId={viewId} filter={filter} />
      </View>
      <FilterRuleEditor
        key={filter.rule.param}
        rule={filter.rule}
        fields={listFilterFields(editor.model, filter.categories, translate)}
        onChange={rule => changeFilter({ rule })}
      />
      <SectionLabel>{t('filters.effect')}</SectionLabel>
      <ColourChoices
        value={overrides.hidden ? null : overrides.colour}
        onChange={colour => changeFilter({ overrides: { colour, hidden: false } })}
      />
      <SwitchRow
        label={t('filters.hide')}
        isOn={overrides.hidden}
        onChange={hidden => changeFilter({ overrides: { ...overrides, hidden } })}
      />
    </Dialog>
  );
}
