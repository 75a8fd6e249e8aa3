import isEqual from 'fast-deep-equal';
import type { Id } from '#features/model/domain';
import type { ToolId, ToolModeId } from '../../domain';
import type { RunningTool, ToolStarter } from '../Tool';

/** What a tool was started on. */
export interface ToolTarget {
  readonly toolId: ToolId;
  readonly viewId: Id | undefined;
  readonly selectedIds: readonly Id[];
}

export interface StartedTool {
  readonly target: ToolTarget;
  readonly starter: ToolStarter;
  readonly tool: RunningTool;
  modeId: ToolModeId | undefined;
}

/** Keeps the tools that were left in the middle of a sketch, until the user returns to them. */
export class UnfinishedSketches {
  private readonly tools = new Set<StartedTool>();

  addTool(startedTool: StartedTool): void {
    this.tools.add(startedTool);
  }

  listTargets(): ToolTarget[] {
    return Array.from(this.tools, ({ target }) => target);
  }

  findTool(target: ToolTarget): StartedTool | undefined {
    return Array.from(this.tools).find(startedTool => isEqual(startedTool.target, target));
  }

  /** Removes and returns the tool, unless it belongs to a mode with another starter. */
  takeTool(target: ToolTarget, starter: ToolStarter): StartedTool | undefined {
    const startedTool = this.findTool(target);
    if (startedTool?.starter !== starter) {
      return undefined;
    }
    this.tools.delete(startedTool);
    return startedTool;
  }
}
