import type { ToolModeId } from '../../domain';
import type { ToolMode } from '../Tool';

/** Remembers the user's choice among the modes of a tool. */
export class ModeSelection {
  modeId?: ToolModeId;
  /** The modes with an `isAvailable` that the user has left. They are no longer the default. */
  private readonly deselectedIds = new Set<ToolModeId>();

  /** Returns the chosen mode if it is one of `modes`, and otherwise their default. */
  findMode(modes: readonly ToolMode[]): ToolMode | undefined {
    return (
      modes.find(mode => mode.id === this.modeId) ??
      modes.find(mode => !this.deselectedIds.has(mode.id))
    );
  }

  selectMode(modeId: ToolModeId, previousMode: ToolMode | undefined): void {
    if (previousMode?.isAvailable) {
      this.deselectedIds.add(previousMode.id);
    }
    this.deselectedIds.delete(modeId);
    this.modeId = modeId;
  }
}
