import { z } from 'zod';
import type { Project } from '#features/model/domain';
import { createTaskQueue } from '#shared/application/jobs';
import type { FileEntry, FilePath, KeyValueStore } from '#shared/application/ports';
import { recentProjectSchema, type RecentProject } from '../domain';

const STORAGE_KEY = 'recentProjects';

/** The list of recent projects, from the one that was used last. */
export class RecentProjectStore {
  private readonly enqueue = createTaskQueue();

  constructor(private readonly keyValueStore: KeyValueStore) {}

  listEntries(): Promise<RecentProject[]> {
    return this.enqueue(() => this.readEntries());
  }

  async findEntry(path: FilePath): Promise<RecentProject | undefined> {
    return (await this.listEntries()).find(entry => entry.path === path);
  }

  /** Never rejects: a project that was opened or saved must not be reported as failed. */
  async recordUse(
    file: FileEntry,
    { name, modifiedAt }: Project,
    directory?: FilePath,
  ): Promise<void> {
    await this.editEntries(entries => {
      const previousEntry = entries.find(({ path }) => path === file.path);
      const entry = {
        thumbnailPath: null,
        thumbnailModifiedAt: null,
        ...previousEntry,
        path: file.path,
        fileName: file.name,
        directory: directory ?? previousEntry?.directory ?? null,
        name,
        modifiedAt,
      };
      return [entry, ...entries.filter(other => other !== previousEntry)];
    }).catch(() => undefined);
  }

  updateEntry(path: FilePath, changes: Partial<RecentProject>): Promise<void> {
    return this.editEntries(entries =>
      entries.map(entry => (entry.path === path ? { ...entry, ...changes } : entry)),
    );
  }

  removeEntry(path: FilePath): Promise<void> {
    return this.editEntries(entries => entries.filter(entry => entry.path !== path));
  }

  private editEntries(edit: (entries: RecentProject[]) => RecentProject[]): Promise<void> {
    return this.enqueue(async () => {
      const entries = edit(await this.readEntries());
      await this.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(entries));
    });
  }

  /** A damaged list must not keep the app from starting, so it counts as empty. */
  private async readEntries(): Promise<RecentProject[]> {
    const text = await this.keyValueStore.getItem(STORAGE_KEY);
    try {
      return z.array(recentProjectSchema).parse(JSON.parse(text ?? '[]'));
    } catch {
      return [];
    }
  }
}
