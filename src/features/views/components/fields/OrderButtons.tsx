import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#shared/ui';

interface OrderButtonsProps {
  name: string;
  index: number;
  count: number;
  onSwap: (otherIndex: number) => void;
}

export function OrderButtons({ name, index, count, onSwap }: OrderButtonsProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  return (
    <>
      <IconButton
        label={t('moveUp', { name })}
        icon={ChevronUp}
        tone="mutedForeground"
        isDisabled={index === 0}
        onPress={() => onSwap(index - 1)}
      />
      <IconButton
        label={t('moveDown', { name })}
        icon={ChevronDown}
        tone="mutedForeground"
        isDisabled={index === count - 1}
        onPress={() => onSwap(index + 1)}
      />
    </>
  );
}
