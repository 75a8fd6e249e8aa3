import type { Command } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import type { RuleError } from '#shared/domain/errors';
import type { Point2 } from '#shared/domain/geometry';
import type { EditableValue, SketchEdges, ToolModeId } from '../../../domain';
import type { ToolPointer } from '../../Tool';

/** What a sketch would become if the user finished it now. */
export interface SketchResult {
  /** Throws the refusal of a sketch that is not valid. */
  readonly command: Command<unknown>;
  /** The points to mark after that refusal. Empty for a valid sketch. */
  readonly faultPoints: readonly Point2[];
  readonly overlay?: readonly Primitive[];
}

/** A mode that edits the edges with one contact, instead of drawing a figure. */
export interface EdgeEditor {
  readonly promptKey: string;
  /** Replaces `promptKey` while the sketch has no edges. */
  readonly emptyPromptKey?: string;
  /** Returns undefined where the pointer has no effect. */
  applyPointer(edges: SketchEdges, pointer: ToolPointer): SketchEdges | undefined;
}

/** The configuration of a tool that creates or edits something by sketching lines and arcs. */
export interface SketchTool {
  readonly initialEdges?: SketchEdges;
  readonly editors: Partial<Record<ToolModeId, EdgeEditor>>;
  /** Replaces the prompt between two figures. */
  readonly finishPromptKey?: string;
  getResult(edges: SketchEdges): SketchResult;
  listValues?(edges: SketchEdges): EditableValue<SketchEdges>[];
  onCommit?(): void;
}

export function createRefusedResult(
  error: RuleError,
  faultPoints: readonly Point2[],
): SketchResult {
  return {
    faultPoints,
    command: () => {
      throw error;
    },
  };
}
