import { useCallback } from 'react';
import { useTextContext } from '#features/canvas';
import { completeJob, type Job } from '#shared/domain/job';
import type { RuleError } from '#shared/domain/errors';
import { useJobResult } from '#shared/ui';
import { readParameterRows, readWarnings, type ParameterRow } from '../domain';
import type { PropertiesSubject } from './useProperties';
import { useWorkspace } from './WorkspaceContext';

/** The values of more records are read in time slices, and not during the render. */
const MAXIMUM_SMALL_SUBJECT_SIZE = 30;

/** Undefined until the rows of a large subject are read. Mount the caller again for another subject. */
export function useParameterRows(subject: PropertiesSubject): ParameterRow[] | undefined {
  const { definitions } = useWorkspace().editor;
  const createJob = useCallback(
    () =>
      readParameterRows(
        subject.model,
        definitions,
        subject.entries,
        parameter => !subject.isDraft || parameter.isToolOption === true,
      ),
    [subject, definitions],
  );
  return useSubjectJob(subject, createJob);
}

/** Mount the caller again for another subject. */
export function useWarnings(subject: PropertiesSubject): RuleError[] {
  const { editor } = useWorkspace();
  const text = useTextContext();
  const createJob = useCallback(
    () => readWarnings(editor, subject.entries, subject.isDraft ? undefined : text),
    [editor, subject, text],
  );
  return useSubjectJob(subject, createJob) ?? [];
}

function useSubjectJob<Result>(
  { entries }: PropertiesSubject,
  createJob: () => Job<Result>,
): Result | undefined {
  const isLarge = entries.length > MAXIMUM_SMALL_SUBJECT_SIZE;
  const slicedResult = useJobResult(isLarge ? createJob : undefined);
  return isLarge ? slicedResult : completeJob(createJob());
}
