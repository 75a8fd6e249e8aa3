import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '#shared/ui';

interface ControlledValueProps {
  text: string;
  controllerName: string;
}

/** A value that a view template dictates. */
export function ControlledValue({ text, controllerName }: ControlledValueProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  return (
    <View
      accessible
      aria-label={`${text}. ${t('templates.controlledBy', { name: controllerName })}`}
      className="min-h-11 flex-row items-center gap-2 rounded-control bg-muted px-3 py-2"
    >
      <AppText variant="label" tone="mutedForeground" className="flex-1">
        {text}
      </AppText>
      <Icon icon={Lock} tone="mutedForeground" size={16} />
    </View>
  );
}
