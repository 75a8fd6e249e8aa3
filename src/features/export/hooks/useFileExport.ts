import { Skia } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { createRasterizer, createTextureEmbeddingJob } from '#features/canvas';
import { startJob } from '#shared/application/jobs';
import type { AssetStore, ShareSheet } from '#shared/application/ports';
import type { DisplayList } from '#shared/domain/display-list';
import { createFileBaseName } from '#shared/domain/files';
import type { Job } from '#shared/domain/job';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import { MIME_TYPES, writePng, writeSvg, type ExportSettings } from '../domain';
import type { ExportDrawing } from './useExportDrawing';

interface ExportRequest {
  readonly drawing: ExportDrawing;
  readonly settings: ExportSettings;
  readonly delivery: keyof ShareSheet;
}

interface FileExport {
  /** From 0 to 1 during an export, and otherwise undefined. */
  readonly progress: number | undefined;
  readonly startExport: (request: ExportRequest) => void;
  readonly cancelExport: () => void;
}

function* writeTexturedSvg(embeddingJob: Job<DisplayList>, title: string): Job<string> {
  return yield* writeSvg(yield* embeddingJob, title);
}

async function createWriteJob(
  { drawing: { displayList, title }, settings }: ExportRequest,
  assetStore: AssetStore,
): Promise<Job<string | Uint8Array>> {
  if (settings.format === 'svg') {
    return writeTexturedSvg(await createTextureEmbeddingJob(Skia, assetStore, displayList), title);
  }
  const rasterizer = await createRasterizer(Skia, assetStore, displayList);
  return writePng(displayList, settings.dotsPerInch, rasterizer);
}

/** `onExported` is called once the user has shared or saved the file. */
export function useFileExport(onExported: (fileName: string) => void): FileExport {
  const { assetStore, shareSheet } = useServices();
  const showError = useErrorToast();
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportFile(request: ExportRequest, signal: AbortSignal): Promise<void> {
    const writeJob = await createWriteJob(request, assetStore);
    if (signal.aborted) {
      return;
    }
    const runningJob = startJob(writeJob, { onProgress: setProgress });
    signal.addEventListener('abort', runningJob.cancel);
    const outcome = await runningJob.outcome;
    if (outcome.isCancelled) {
      return;
    }
    const { format } = request.settings;
    const fileName = `${createFileBaseName(request.drawing.title)}.${format}`;
    const file = { fileName, mimeType: MIME_TYPES[format], content: outcome.value };
    if (await shareSheet[request.delivery](file)) {
      onExported(fileName);
    }
  }

  function startExport(request: ExportRequest): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    exportFile(request, signal)
      .finally(() => !signal.aborted && setProgress(undefined))
      .catch(showError);
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setProgress(undefined);
  }

  return { progress, startExport, cancelExport };
}
