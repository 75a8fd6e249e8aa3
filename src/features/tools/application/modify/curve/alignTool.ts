import { alignRecord } from '#features/editor/application';
import { getToleranceMm, isParallelLine } from '../../../domain';
import { isInViewPlane } from '../../select/selectionQueries';
import { listUnderlayLines } from '../../snapPointer';
import type { ToolBehaviour, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { listLinePicks, type LinePick } from '../linePicks';
import { createGapEdit } from './createGapEdit';
import { startPairTool } from './startPairTool';

export const ALIGN_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  start: host =>
    startPairTool(host, {
      firstPromptKey: 'tools:prompts.alignTarget',
      secondPromptKey: 'tools:prompts.alignSource',
      isFirstPickKept: false,
      listFirstPicks: listLinePicks,
      listSecondPicks: listMovableLines,
      createEdit: (target, source) =>
        createGapEdit(target, source, line =>
          alignRecord({ id: source.id, source: source.curve, target: line }),
        ),
    }),
};

/**
 * Records are in the order of picking, so a wall precedes the floor edge below it. The lines of each
 * that are parallel to `target` come first, so a tap near the end of a wall does not rotate it.
 */
function listMovableLines(host: ToolHost, pointer: ToolPointer, target: LinePick): LinePick[] {
  const ids = host.view
    .pickRecords(pointer.point, getToleranceMm('handle', pointer))
    .concat(
      listUnderlayLines(host, pointer)
        .slice(0, 1)
        .map(({ recordId }) => recordId),
    )
    .filter(id => isInViewPlane(host, id));
  const lines = listLinePicks(host, pointer);
  const parallelLines = lines.filter(line => isParallelLine(target.curve, line.curve));
  return ids.flatMap(id => [...parallelLines, ...lines].filter(line => line.id === id));
}
