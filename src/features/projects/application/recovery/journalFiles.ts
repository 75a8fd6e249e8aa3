import type { Journal, JournalEntry } from '#features/model/domain';
import type { FilePath } from '#shared/application/ports';
import type { ProjectServices } from '../ProjectServices';

function getFileNamePrefix(projectId: string): string {
  return `journal-${projectId}-`;
}

export async function createJournalFile(
  projectId: string,
  text: string,
  { fileStore, getCurrentTime, createId }: ProjectServices,
): Promise<FilePath> {
  const name = `${getFileNamePrefix(projectId)}${Date.parse(getCurrentTime())}-${createId()}.jsonl`;
  return (await fileStore.createFile(fileStore.privateDirectory, name, text)).path;
}

/** Returns the journals of every file that holds this project, from the newest. */
export async function listJournalPaths(
  projectId: string,
  { fileStore }: ProjectServices,
): Promise<FilePath[]> {
  return (await fileStore.list(fileStore.privateDirectory))
    .filter(({ name }) => name.startsWith(getFileNamePrefix(projectId)) && name.endsWith('.jsonl'))
    .sort((a, b) => (a.name < b.name ? 1 : -1))
    .map(({ path }) => path);
}

/** The result starts with the marker of `revisionId`, and is empty if there is none. */
export function listEntriesSince({ entries }: Journal, revisionId: string): JournalEntry[] {
  const index = entries.findIndex(
    entry => 'revisionId' in entry && entry.revisionId === revisionId,
  );
  return index < 0 ? [] : entries.slice(index);
}

export function hasEdits(entries: readonly JournalEntry[]): boolean {
  return entries.some(entry => 'changes' in entry);
}
