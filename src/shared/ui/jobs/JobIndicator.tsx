import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { roundProgress } from '#shared/domain/job';
import { AppText, ProgressBar } from '../content';
import { Button } from '../controls';
import { FloatingCard } from '../layout';
import { useThemeColours } from '../theme';
import type { ProgressStore } from './useProgressStore';

const CARD_DELAY_MS = 750;

interface JobIndicatorProps {
  label: string;
  progressStore: ProgressStore;
  onCancel?: () => void;
}

/** Shown while a job runs in the background: first as a spinner, then with its progress. */
export function JobIndicator({
  label,
  progressStore,
  onCancel,
}: JobIndicatorProps): React.JSX.Element {
  const { t } = useTranslation();
  const { mutedForeground } = useThemeColours();
  const [isCardShown, setIsCardShown] = useState(false);
  const progress = useStore(progressStore, value => (isCardShown ? roundProgress(value) : 0));

  useEffect(() => {
    const timer = setTimeout(() => setIsCardShown(true), CARD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isCardShown) {
    return <ActivityIndicator aria-label={label} color={mutedForeground} pointerEvents="none" />;
  }
  return (
    <FloatingCard className="w-72 max-w-full flex-row items-center gap-3 px-3 py-2">
      <View className="flex-1 gap-1.5 pb-1">
        <AppText variant="caption" tone="mutedForeground">
          {label}
        </AppText>
        <ProgressBar label={label} progress={progress} />
      </View>
      {onCancel && <Button label={t('actions.cancel')} onPress={onCancel} />}
    </FloatingCard>
  );
}
