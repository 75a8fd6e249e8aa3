import type { RecordChange } from './Document';

/** False for an edited material or texture, whose users keep their bounds and stay valid. */
export function canReshapeDependents({ table, before, after }: RecordChange): boolean {
  return !before || !after || (table !== 'materials' && table !== 'textures');
}
