import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton } from '#shared/ui';

interface PagerProps {
  label: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: 1 | -1) => void;
}

export function Pager({ label, hasPrevious, hasNext, onStep }: PagerProps): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  return (
    <View className="flex-row items-center">
      <IconButton
        label={t('previousPage')}
        icon={ChevronLeft}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <AppText variant="captionStrong">{label}</AppText>
      <IconButton
        label={t('nextPage')}
        icon={ChevronRight}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
