import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DisplayListPicture } from '#features/canvas';
import { Pager } from '#features/sheets';
import { AppText, Icon, ProgressBar, useErrorTranslator } from '#shared/ui';
import type { ExportPage } from '../application';
import type { ExportDialogModel } from '../hooks/useExportDialog';

const PICTURE_PADDING = 8;

export function ExportPreview({ model }: { model: ExportDialogModel }): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  const getErrorMessage = useErrorTranslator();
  const { preview, scope } = model;
  const emptyMessage = t(scope.sheets.length > 0 ? 'noSheetChosen' : 'noSheets');
  return (
    <View className="h-80 overflow-hidden rounded-card border border-border">
      {preview.status === 'ready' && (
        <PagePreview key={preview.pages[0].recordId} pages={preview.pages} model={model} />
      )}
      {preview.status === 'drawing' && (
        <View className="flex-1 justify-center gap-3 px-10">
          <AppText tone="mutedForeground" className="text-center">
            {t('drawing')}
          </AppText>
          <ProgressBar label={t('drawing')} progress={preview.progress} />
        </View>
      )}
      {(preview.status === 'failed' || preview.status === 'empty') && (
        <View role="alert" className="flex-1 items-center justify-center gap-3 px-8">
          <Icon icon={ImageOff} tone="mutedForeground" size={28} />
          <AppText tone="mutedForeground" className="text-center">
            {preview.status === 'failed' ? getErrorMessage(preview.error) : emptyMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Steps through the pages of one sheet, and then to the next sheet. */
function PagePreview({
  pages,
  model,
}: {
  pages: readonly ExportPage[];
  model: ExportDialogModel;
}): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  const { previewIndex, setPreviewIndex } = model;
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex];
  const sheetCount = model.scope.ids.length;
  const hasPrevious = pageIndex > 0 || previewIndex > 0;
  const hasNext = pageIndex < pages.length - 1 || previewIndex < sheetCount - 1;
  const pageSize = t('pageSize', {
    width: Math.round(page.width),
    height: Math.round(page.height),
  });

  function changePage(step: number): void {
    if (pages[pageIndex + step]) {
      setPageIndex(pageIndex + step);
    } else {
      setPreviewIndex(previewIndex + step);
    }
  }

  return (
    <>
      <View className="flex-1">
        <DisplayListPicture
          isPrint
          label={t('preview', { viewName: page.name })}
          displayList={page.displayList}
          padding={PICTURE_PADDING}
        />
      </View>
      <View className="min-h-14 flex-row items-center border-t border-border pl-4 pr-1">
        <View className="flex-1">
          <AppText variant="label" numberOfLines={1}>
            {page.name}
          </AppText>
          <AppText variant="caption" tone="mutedForeground">
            {page.scaleLabel ? `${page.scaleLabel} · ${pageSize}` : pageSize}
          </AppText>
        </View>
        {(hasPrevious || hasNext) && (
          <Pager
            label={
              sheetCount > 1
                ? `${previewIndex + 1} / ${sheetCount}`
                : `${pageIndex + 1} / ${pages.length}`
            }
            hasPrevious={hasPrevious}
            hasNext={hasNext}
            onStep={changePage}
          />
        )}
      </View>
    </>
  );
}
