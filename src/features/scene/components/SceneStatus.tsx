import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { roundProgress } from '#shared/domain/job';
import { AppText, Button, ProgressBar, useThemeColours } from '#shared/ui';
import type { SceneStore } from '../application';

interface SceneStatusProps {
  readonly store: SceneStore;
  readonly elementCount: number | undefined;
  readonly hasFailed: boolean;
  readonly onRetry: () => void;
}

/** Covers the 3D view while it is loading, empty or has failed. */
export function SceneStatus({
  store,
  elementCount,
  hasFailed,
  onRetry,
}: SceneStatusProps): React.JSX.Element | null {
  const { t } = useTranslation('scene');
  const emptyKey = useStore(store, ({ picture }) =>
    picture?.view.sectionBox ? 'emptyBox' : 'empty',
  );
  const isStylePending = useStore(store, ({ picture }) => picture?.isStylePending);
  if (elementCount && !hasFailed && !isStylePending) {
    return null;
  }
  const isLoading = (elementCount === undefined || isStylePending) && !hasFailed;
  return (
    <View
      pointerEvents={hasFailed ? 'auto' : 'none'}
      className="absolute inset-0 items-center justify-center gap-2 p-3"
    >
      {isLoading ? (
        <LoadingProgress store={store} />
      ) : (
        <AppText variant="caption" tone="mutedForeground" className="pt-7 text-center">
          {hasFailed ? t('failure') : t(emptyKey)}
        </AppText>
      )}
      {hasFailed && <Button label={t('retry')} onPress={onRetry} />}
    </View>
  );
}

function LoadingProgress({ store }: { store: SceneStore }): React.JSX.Element {
  const { t } = useTranslation('scene');
  const { mutedForeground } = useThemeColours();
  const progress = useStore(store, state => roundProgress(state.progress ?? 0));
  return (
    <View className="w-1/2 max-w-56 gap-3">
      <ActivityIndicator aria-hidden color={mutedForeground} />
      <ProgressBar label={t('loading')} progress={progress} />
    </View>
  );
}
