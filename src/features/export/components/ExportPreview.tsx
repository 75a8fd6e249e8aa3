import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DisplayListPicture } from '#features/canvas';
import { AppText, Icon, ProgressBar, useErrorTranslator } from '#shared/ui';
import type { ExportDrawing, ExportDrawingState } from '../hooks/useExportDrawing';

const PICTURE_PADDING = 12;

function DrawingPreview({ view, displayList, page }: ExportDrawing): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  const pageSize = t('pageSize', {
    width: Math.round(page.width),
    height: Math.round(page.height),
  });
  return (
    <>
      <View className="flex-1">
        <DisplayListPicture
          isPrint
          label={t('preview', { viewName: view.name })}
          displayList={displayList}
          padding={PICTURE_PADDING}
        />
      </View>
      <View className="flex-row items-center gap-3 border-t border-border px-4 py-2.5">
        <AppText variant="label" numberOfLines={1} className="flex-1">
          {view.name}
        </AppText>
        <AppText variant="caption" tone="mutedForeground">
          {'camera' in view ? pageSize : `1:${view.scale} · ${pageSize}`}
        </AppText>
      </View>
    </>
  );
}

export function ExportPreview({ state }: { state: ExportDrawingState }): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  const getErrorMessage = useErrorTranslator();
  return (
    <View className="h-72 overflow-hidden rounded-card border border-border">
      {state.status === 'ready' && <DrawingPreview {...state.drawing} />}
      {state.status === 'drawing' && (
        <View className="flex-1 justify-center gap-3 px-10">
          <AppText tone="mutedForeground" className="text-center">
            {t('drawing')}
          </AppText>
          <ProgressBar label={t('drawing')} progress={state.progress} />
        </View>
      )}
      {state.status === 'failed' && (
        <View role="alert" className="flex-1 items-center justify-center gap-3 px-8">
          <Icon icon={ImageOff} tone="mutedForeground" size={28} />
          <AppText tone="mutedForeground" className="text-center">
            {getErrorMessage(state.error)}
          </AppText>
        </View>
      )}
    </View>
  );
}
