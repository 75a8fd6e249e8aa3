import { alignRecord } from '#features/editor/application';
import { getToleranceMm } from '../../../domain';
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

/** In the order of picking, so a wall precedes the floor edge below it, and an underlay is left out. */
function listMovableLines(host: ToolHost, pointer: ToolPointer): LinePick[] {
  const ids = host.view.pickRecords(pointer.point, getToleranceMm('handle', pointer));
  const lines = listLinePicks(host, pointer);
  return ids.flatMap(id => lines.filter(line => line.id === id));
}
