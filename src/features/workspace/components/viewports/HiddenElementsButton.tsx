import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useHiddenCount } from '../../hooks/useHiddenCount';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { CountButton } from '../tool-bar/CountButton';

/** Tells that the drawing hides something, and shows it again. */
export function HiddenElementsButton(): React.ReactNode {
  const { t } = useTranslation('tools');
  const { tools } = useWorkspace();
  const count = useHiddenCount();
  return (
    count > 0 && (
      <CountButton
        label={`${t('names.showHidden')} (${count})`}
        icon={EyeOff}
        count={count}
        onPress={() => tools.activateTool('showHidden')}
      />
    )
  );
}
