import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { setParameter, type Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { BufferedTextField, MAXIMUM_NAME_LENGTH } from '#shared/ui';
import { NAME_PARAMETER } from '../../domain';

interface RecordNameFieldProps {
  editor: Editor;
  record: { id: Id; name: string };
}

export function RecordNameField({ editor, record }: RecordNameFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { commitField } = useCommandRunner(editor);
  return (
    <BufferedTextField
      label={t('name')}
      maxLength={MAXIMUM_NAME_LENGTH}
      value={record.name}
      onCommit={name => commitField(setParameter([record.id], NAME_PARAMETER.key, name))}
    />
  );
}
