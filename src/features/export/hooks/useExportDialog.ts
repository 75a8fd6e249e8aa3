import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Size } from '#features/canvas/domain';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { useSaveSheetThumbnails, useSheetDrawer } from '#features/sheets';
import type { ShareSheet } from '#shared/application/ports';
import { runAfterOverlayCloses, showToast, useErrorTranslator } from '#shared/ui';
import {
  DEFAULT_EXPORT_SETTINGS,
  EXPORT_FORMATS,
  findPixelSizeError,
  formatElementList,
  getPixelSize,
  selectDefaultResolution,
} from '../domain';
import type { ExportFormat, ExportSettings } from '../domain';
import { useExportPreview, type PreviewState } from './useExportPreview';
import { useExportScope, type ExportScope } from './useExportScope';
import { useFileExport } from './useFileExport';
import { useIfcScope, type IfcScopeModel } from './useIfcScope';

type DialogFormat = ExportFormat | 'ifc';

export interface ExportDialogModel {
  readonly scope: ExportScope;
  readonly preview: PreviewState;
  /** In `scope.ids`. */
  readonly previewIndex: number;
  readonly formats: readonly DialogFormat[];
  /** `ifc` applies to IFC, and `scope`, `preview` and `settings` to the other formats. */
  readonly format: DialogFormat;
  readonly ifc: IfcScopeModel;
  readonly settings: ExportSettings;
  /** Defined for PNG, once the page is drawn. */
  readonly pixelSize: Size | undefined;
  readonly sizeErrorMessage: string | undefined;
  readonly canExport: boolean;
  readonly exportProgress: number | undefined;
  readonly setPreviewIndex: (index: number) => void;
  readonly setFormat: (format: DialogFormat) => void;
  readonly updateSettings: (changes: Partial<ExportSettings>) => void;
  readonly exportFile: (delivery: keyof ShareSheet) => void;
  readonly cancelExport: () => void;
}

/** `viewId` is that of the open view, schedule or sheet. */
export function useExportDialog(
  editor: Editor,
  viewId: Id,
  onClose: () => void,
): ExportDialogModel {
  const { t } = useTranslation('fileExport');
  const getErrorMessage = useErrorTranslator();
  const saveSheetThumbnails = useSaveSheetThumbnails();
  const drawer = useSheetDrawer(editor);
  const scope = useExportScope(editor.model, viewId);
  const { ids } = scope;
  const table = ids.length > 0 ? editor.model.locateRecord(ids[0])?.table : undefined;

  const [isIfc, setIsIfc] = useState(false);
  const ifc = useIfcScope(editor.model, viewId, isIfc);

  const [previewId, setPreviewId] = useState(viewId);
  const previewIndex = Math.max(0, ids.indexOf(previewId));
  const preview = useExportPreview(drawer, isIfc ? undefined : ids[previewIndex]);

  const formats = EXPORT_FORMATS.filter(format => format !== 'csv' || table === 'schedules');
  const [chosenSettings, setSettings] = useState<Partial<ExportSettings>>({});
  const page = preview.status === 'ready' ? preview.pages[0] : undefined;
  const settings: ExportSettings = {
    format:
      formats.find(format => format === chosenSettings.format) ?? DEFAULT_EXPORT_SETTINGS.format,
    dotsPerInch: chosenSettings.dotsPerInch ?? selectDefaultResolution(page),
  };
  const pixelSize =
    page && settings.format === 'png' ? getPixelSize(page, settings.dotsPerInch) : undefined;
  const sizeError = pixelSize && findPixelSizeError(pixelSize);

  function reportExport(fileName: string, omittedIds: readonly Id[]): void {
    if (omittedIds.length === 0) {
      showToast(t('exported', { fileName }));
      return;
    }
    const elements = formatElementList(editor.model, omittedIds, t);
    editor.setSelection(omittedIds);
    showToast(t('exportedWithout', { fileName, elements, count: omittedIds.length }), 'error');
  }

  const { progress, startExport, cancelExport } = useFileExport(
    ({ fileName, content, pageRecordIds, omittedIds = [] }) => {
      if (table === 'sheets' && pageRecordIds && typeof content !== 'string') {
        saveSheetThumbnails({ sheetIds: pageRecordIds, pdf: content });
      }
      onClose();
      runAfterOverlayCloses(() => reportExport(fileName, omittedIds));
    },
  );

  return {
    scope,
    preview,
    previewIndex,
    formats: [...formats, 'ifc'],
    format: isIfc ? 'ifc' : settings.format,
    ifc,
    settings,
    pixelSize,
    sizeErrorMessage: sizeError && getErrorMessage(sizeError),
    canExport: isIfc
      ? Boolean(ifc.counts?.length)
      : preview.status === 'ready' && sizeError === undefined,
    exportProgress: progress,
    setPreviewIndex: index => setPreviewId(ids[index]),
    setFormat: format => {
      setIsIfc(format === 'ifc');
      if (format !== 'ifc') {
        setSettings({ ...chosenSettings, format });
      }
    },
    updateSettings: changes => setSettings({ ...chosenSettings, ...changes }),
    exportFile: delivery =>
      startExport(
        isIfc
          ? { model: editor.model, scope: ifc.scope }
          : { drawer, ids, settings: { ...chosenSettings, format: settings.format } },
        delivery,
      ),
    cancelExport,
  };
}
