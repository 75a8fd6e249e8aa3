import { z } from 'zod';
import type { KeyValueStore } from '#shared/application/ports';

const STORAGE_KEY = 'fileGrants';

const grantSchema = z.object({
  uri: z.string(),
  isDirectory: z.boolean(),
  /** Only on iOS. Android keeps the permission for `uri` itself. */
  bookmark: z.string().optional(),
});

/** Access to a file or directory that the user picked. */
export type Grant = z.infer<typeof grantSchema>;

type GrantsById = Record<string, Grant>;

export class GrantStore {
  private grants: Promise<GrantsById> | undefined;

  constructor(private readonly keyValueStore: KeyValueStore) {}

  getGrants(): Promise<GrantsById> {
    this.grants ??= this.loadGrants();
    return this.grants;
  }

  async saveGrant(id: string, grant: Grant): Promise<void> {
    const grants = await this.getGrants();
    grants[id] = grant;
    await this.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(grants));
  }

  private async loadGrants(): Promise<GrantsById> {
    const json = await this.keyValueStore.getItem(STORAGE_KEY);
    try {
      return z.record(z.string(), grantSchema).parse(JSON.parse(json ?? '{}'));
    } catch {
      // The user restores a lost grant by picking the file again.
      return {};
    }
  }
}
