import { findSketchFault } from '#features/elements/domain';
import type { Command } from '#features/model/domain';
import type { PathVertex } from '#shared/domain/geometry';
import { connectCurves, createToolError, type SketchEdges } from '../../../domain';
import { createRefusedResult, type SketchResult } from './SketchTool';

/** Returns the result of a sketch that must consist of closed loops that do not cross. */
export function getLoopResult(
  edges: SketchEdges,
  createCommand: (loops: PathVertex[][]) => Command<unknown>,
): SketchResult {
  const { loops, unconnectedEnds } = connectCurves(edges);
  if (unconnectedEnds.length > 0) {
    const message = `sketch has ${unconnectedEnds.length} unconnected ends`;
    return createRefusedResult(createToolError('sketchNotClosed', message), unconnectedEnds);
  }
  const faultPoint = findSketchFault(loops)?.point;
  return { command: createCommand(loops), faultPoints: faultPoint ? [faultPoint] : [] };
}
