import {
  createDocument,
  findRevisionId,
  RecordReader,
  serializeProjectSegments,
} from '#features/model/domain';
import type { Document, Project } from '#features/model/domain';
import { createFileError, type FileEntry, type FilePath } from '#shared/application/ports';
import { createProjectFileName } from '../domain';
import type { ProjectTaskContext } from './ProjectServices';

/** Includes the `revisionId`, also if another program moved it to the end of the header. */
const HEADER_PREFIX_BYTE_COUNT = 16_384;

/** The revision of a file that was last read or written. */
export interface FileRevision {
  readonly file: FileEntry;
  readonly revisionId: string;
  readonly modifiedAt: string;
}

interface SerializedRevision {
  readonly segments: readonly string[];
  readonly project: Project;
}

export function updateProjectRecord(document: Document, changes: Partial<Project>): Document {
  const record = { ...new RecordReader(document).getProject(), ...changes };
  return createDocument([{ table: 'project', record }], {
    ...document,
    project: document.project.clear(),
  });
}

/** Writes `document` to a new file that is named after the project. */
export async function createProjectFile(
  document: Document,
  directory: FilePath,
  context: ProjectTaskContext,
  revisionId = context.createId(),
): Promise<FileRevision> {
  const { segments, project } = await serializeRevision(document, revisionId, context);
  const existingFileNames = (await context.fileStore.list(directory)).map(({ name }) => name);
  const fileName = createProjectFileName(project.name, existingFileNames);
  const file = await context.fileStore.createFile(directory, fileName, segments);
  await context.recentProjects.recordUse(file, project, directory);
  return { file, revisionId, modifiedAt: project.modifiedAt };
}

/** Writes `document` as a project of its own, beside `originalPath` or in the documents directory. */
export async function createProjectCopy(
  document: Document,
  { name, originalPath }: { name: string; originalPath: FilePath },
  context: ProjectTaskContext,
): Promise<void> {
  const { fileStore, recentProjects, createProjectId, getCurrentTime } = context;
  const original = await recentProjects.findEntry(originalPath);
  await createProjectFile(
    updateProjectRecord(document, { id: createProjectId(), name, createdAt: getCurrentTime() }),
    original?.directory ?? fileStore.documentsDirectory,
    context,
  );
}

/** Refuses if the file no longer holds the revision `expected`. */
export async function replaceProjectFile(
  document: Document,
  expected: Pick<FileRevision, 'file' | 'revisionId'>,
  context: ProjectTaskContext,
  revisionId = context.createId(),
): Promise<FileRevision> {
  const { file } = expected;
  const { segments, project } = await serializeRevision(document, revisionId, context);
  await validateStoredRevision(expected, context);
  await context.fileStore.write(file.path, segments);
  await context.recentProjects.recordUse(file, project);
  return { file, revisionId, modifiedAt: project.modifiedAt };
}

export async function validateStoredRevision(
  { file, revisionId }: Pick<FileRevision, 'file' | 'revisionId'>,
  { fileStore }: ProjectTaskContext,
): Promise<void> {
  const prefix = await fileStore.readPrefix(file.path, HEADER_PREFIX_BYTE_COUNT);
  const storedRevisionId = findRevisionId(prefix);
  if (storedRevisionId !== revisionId) {
    throw createFileError(
      'fileChanged',
      `"${file.name}" has revisionId "${storedRevisionId}", expected "${revisionId}"`,
    );
  }
}

async function serializeRevision(
  source: Document,
  revisionId: string,
  context: ProjectTaskContext,
): Promise<SerializedRevision> {
  const document = updateProjectRecord(source, { modifiedAt: context.getCurrentTime() });
  const segments = await context.jobRunner.run(serializeProjectSegments({ document, revisionId }));
  return { segments, project: new RecordReader(document).getProject() };
}
