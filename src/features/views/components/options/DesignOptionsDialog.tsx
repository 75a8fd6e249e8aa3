import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { listDesignOptions } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { AppText, Button, Dialog, FieldRow, Select } from '#shared/ui';
import { createOptionSet } from '../../application';
import { useEditedModel } from '../../hooks/useEditedModel';
import { useEditedOption } from '../../hooks/useEditedOption';
import type { ViewDialogProps } from '../ViewDialogProps';
import { OptionSetCard } from './OptionSetCard';

export function DesignOptionsDialog({
  editor,
  viewId,
  onClose,
}: ViewDialogProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  const options = listDesignOptions(useEditedModel(editor));
  const editedOption = useEditedOption(editor, viewId);
  const { runCommand } = useCommandRunner(editor);
  const defaultNames = { set: t('options.defaultSet'), name: t('options.defaultName') };
  return (
    <Dialog
      title={t('option', { count: 2 })}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('options.addSet')}
            icon={Plus}
            onPress={() => runCommand(createOptionSet(defaultNames))}
          />
          <Button label={t('common:actions.done')} variant="primary" onPress={onClose} />
        </>
      }
    >
      {options.length > 0 && (
        <FieldRow variant="dialog" label={t('options.edited')}>
          <Select label={t('options.edited')} {...editedOption} />
        </FieldRow>
      )}
      <AppText tone="mutedForeground">{t('options.description')}</AppText>
      {Array.from(
        groupBy(options, option => option.set),
        ([set, members]) => (
          <OptionSetCard key={set} editor={editor} set={set} options={members} />
        ),
      )}
    </Dialog>
  );
}
