import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Size } from '#features/canvas/domain';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import type { ShareSheet } from '#shared/application/ports';
import { runAfterOverlayCloses, showToast, useErrorTranslator } from '#shared/ui';
import {
  DEFAULT_EXPORT_SETTINGS,
  findPixelSizeError,
  getPixelSize,
  type ExportSettings,
} from '../domain';
import { useExportDrawing, type ExportDrawingState } from './useExportDrawing';
import { useFileExport } from './useFileExport';

export interface ExportDialogModel {
  readonly drawingState: ExportDrawingState;
  readonly settings: ExportSettings;
  /** Defined for PNG, once the view is drawn. */
  readonly pixelSize: Size | undefined;
  readonly sizeErrorMessage: string | undefined;
  readonly canExport: boolean;
  readonly exportProgress: number | undefined;
  readonly updateSettings: (changes: Partial<ExportSettings>) => void;
  readonly exportFile: (delivery: keyof ShareSheet) => void;
  readonly cancelExport: () => void;
}

export function useExportDialog(
  editor: Editor,
  viewId: Id,
  onClose: () => void,
): ExportDialogModel {
  const { t } = useTranslation('fileExport');
  const getErrorMessage = useErrorTranslator();
  const [settings, setSettings] = useState(DEFAULT_EXPORT_SETTINGS);
  const drawingState = useExportDrawing(editor, viewId);
  const { progress, startExport, cancelExport } = useFileExport(fileName => {
    onClose();
    runAfterOverlayCloses(() => showToast(t('exported', { fileName })));
  });

  const drawing = drawingState.status === 'ready' ? drawingState.drawing : undefined;
  const pixelSize =
    drawing && settings.format === 'png'
      ? getPixelSize(drawing.page, settings.dotsPerInch)
      : undefined;
  const sizeError = pixelSize && findPixelSizeError(pixelSize);

  return {
    drawingState,
    settings,
    pixelSize,
    sizeErrorMessage: sizeError && getErrorMessage(sizeError),
    canExport: drawing !== undefined && sizeError === undefined,
    exportProgress: progress,
    updateSettings: changes => setSettings({ ...settings, ...changes }),
    exportFile: delivery => drawing && startExport({ drawing, settings, delivery }),
    cancelExport,
  };
}
