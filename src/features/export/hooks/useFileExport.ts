import { Skia } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { createRasterizer, createTextureEmbeddingJob } from '#features/canvas';
import { startJob } from '#shared/application/jobs';
import type { ShareSheet } from '#shared/application/ports';
import { roundProgress } from '#shared/domain/job';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import {
  createExportFile,
  createIfcFile,
  type ExportRequest,
  type ExportResult,
  type IfcExportRequest,
} from '../application';
import type { StageRunner } from '../domain';

type FileRequest = ExportRequest | IfcExportRequest;

interface FileExport {
  /** From 0 to 1 during an export, and otherwise undefined. */
  readonly progress: number | undefined;
  readonly startExport: (request: FileRequest, delivery: keyof ShareSheet) => void;
  readonly cancelExport: () => void;
}

function createJobRunner(signal: AbortSignal, onProgress: (progress: number) => void): StageRunner {
  return async job => {
    const runningJob = startJob(job, { onProgress });
    signal.addEventListener('abort', runningJob.cancel);
    if (signal.aborted) {
      runningJob.cancel();
    }
    const outcome = await runningJob.outcome;
    if (outcome.isCancelled) {
      throw new Error('signal was aborted');
    }
    return outcome.value;
  };
}

/** `onExported` is called once the user has shared or saved the file. */
export function useFileExport(onExported: (file: ExportResult) => void): FileExport {
  const { assetStore, fileConverter, shareSheet } = useServices();
  const showError = useErrorToast();
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function createFile(request: FileRequest, signal: AbortSignal): Promise<ExportResult> {
    const onProgress = (value: number): void => setProgress(roundProgress(value));
    const runJob = createJobRunner(signal, onProgress);
    if ('scope' in request) {
      return createIfcFile(request, { fileConverter, runJob, signal, onProgress });
    }
    return createExportFile(request, {
      assetStore,
      runJob,
      createRasterizer: displayList => createRasterizer(Skia, assetStore, displayList),
      createTextureEmbeddingJob: displayList =>
        createTextureEmbeddingJob(Skia, assetStore, displayList),
    });
  }

  async function exportFile(
    request: FileRequest,
    delivery: keyof ShareSheet,
    signal: AbortSignal,
  ): Promise<void> {
    const file = await createFile(request, signal);
    if (!signal.aborted && (await shareSheet[delivery](file))) {
      onExported(file);
    }
  }

  function startExport(request: FileRequest, delivery: keyof ShareSheet): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    exportFile(request, delivery, signal)
      .finally(() => !signal.aborted && setProgress(undefined))
      .catch((error: unknown) => !signal.aborted && showError(error));
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setProgress(undefined);
  }

  return { progress, startExport, cancelExport };
}
