import { useRef, useState } from 'react';
import { roundProgress } from '#shared/domain/job';
import { runAfterOverlayCloses, useErrorToast } from '#shared/ui';
import { JobRunner, type ProjectTaskContext } from '../application';
import { useProjectsContext } from './ProjectsContext';

/** A task that ends sooner shows no dialog. */
const PROGRESS_DELAY_MS = 200;

export interface TaskProgress {
  readonly title: string;
  readonly progress: number;
  cancel(): void;
}

export interface ProjectTask {
  readonly taskProgress: TaskProgress | undefined;
  /** Resolves to undefined if `task` fails or is cancelled, or if another one is running. */
  runTask<Result>(
    title: string,
    task: (context: ProjectTaskContext) => Promise<Result>,
  ): Promise<Result | undefined>;
}

/** Runs one use case at a time, with progress and cancellation, and shows its error. */
export function useProjectTask(): ProjectTask {
  const { services } = useProjectsContext();
  const showError = useErrorToast();
  const activeRunner = useRef<JobRunner>(undefined);
  const [visibleTitle, setVisibleTitle] = useState<string>();
  const [progress, setProgress] = useState(0);

  function endTask(): void {
    activeRunner.current?.cancel();
    activeRunner.current = undefined;
    setVisibleTitle(undefined);
    setProgress(0);
  }

  const runTask: ProjectTask['runTask'] = async (title, task) => {
    if (activeRunner.current) {
      return undefined;
    }
    const jobRunner = new JobRunner({ onProgress: value => setProgress(roundProgress(value)) });
    const isActive = (): boolean => activeRunner.current === jobRunner;
    const timer = setTimeout(() => setVisibleTitle(title), PROGRESS_DELAY_MS);
    activeRunner.current = jobRunner;
    try {
      const result = await task({ ...services, jobRunner });
      return isActive() ? result : undefined;
    } catch (error) {
      if (isActive()) {
        // The dialog has its own toast host, which would take the message with it.
        runAfterOverlayCloses(() => showError(error));
      }
      return undefined;
    } finally {
      clearTimeout(timer);
      if (isActive()) {
        endTask();
      }
    }
  };

  return {
    taskProgress:
      visibleTitle === undefined ? undefined : { title: visibleTitle, progress, cancel: endTask },
    runTask,
  };
}
