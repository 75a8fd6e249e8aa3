import { useTranslation } from 'react-i18next';
import { Button, Dialog, ProgressBar } from '#shared/ui';
import type { TaskProgress } from '../hooks/useProjectTask';

export function TaskProgressDialog({ title, progress, cancel }: TaskProgress): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={cancel}
      actions={<Button label={t('actions.cancel')} onPress={cancel} />}
    >
      <ProgressBar label={title} progress={progress} />
    </Dialog>
  );
}
