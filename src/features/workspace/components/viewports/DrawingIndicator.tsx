import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ViewDrawingState } from '#features/drawing';
import { AppText, Button, FloatingCard, JobIndicator } from '#shared/ui';

export function DrawingIndicator({ drawing }: { drawing: ViewDrawingState }): React.JSX.Element {
  const { t } = useTranslation('workspace');
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 top-28 items-start">
      {drawing.isCancelled ? (
        <FloatingCard className="max-w-full flex-row items-center gap-3 px-3 py-2">
          <AppText role="alert" variant="label" className="shrink">
            {t('drawingCancelled')}
          </AppText>
          <Button label={t('resumeDrawing')} onPress={drawing.resumeDrawing} />
        </FloatingCard>
      ) : (
        <JobIndicator
          label={t('drawing')}
          progressStore={drawing.progressStore}
          onCancel={drawing.cancelDrawing}
        />
      )}
    </View>
  );
}
