import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';

interface DialogActionsProps extends ComponentProps<typeof Button> {
  onCancel: () => void;
}

/** Cancel, followed by the button that the other props describe. */
export function DialogActions({ onCancel, ...buttonProps }: DialogActionsProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <>
      <Button label={t('actions.cancel')} onPress={onCancel} />
      <Button variant="primary" {...buttonProps} />
    </>
  );
}
