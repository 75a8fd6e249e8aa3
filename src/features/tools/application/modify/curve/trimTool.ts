import { trimToBoundary, trimToCorner } from '#features/editor/application';
import type { ToolBehaviour } from '../../Tool';
import { listCurvePicks, listLinePicks } from '../linePicks';
import { createReshapeEdit } from '../previewEdit';
import { createGapEdit } from './createGapEdit';
import { startPairTool, type PairTool } from './startPairTool';

const CORNER_TRIM: PairTool = {
  firstPromptKey: 'tools:prompts.trimFirst',
  secondPromptKey: 'tools:prompts.trimSecond',
  isFirstPickKept: false,
  listFirstPicks: listCurvePicks,
  listSecondPicks: listCurvePicks,
  createEdit: (first, second) =>
    createReshapeEdit([first.id, second.id], trimToCorner(first, second)),
};

const BOUNDARY_TRIM: PairTool = {
  firstPromptKey: 'tools:prompts.boundary',
  secondPromptKey: 'tools:prompts.trimToBoundary',
  isFirstPickKept: true,
  listFirstPicks: listLinePicks,
  listSecondPicks: listCurvePicks,
  createEdit: (boundary, pick) => createGapEdit(boundary, pick, line => trimToBoundary(pick, line)),
};

export const TRIM_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  modes: [{ id: 'corner' }, { id: 'boundary', start: host => startPairTool(host, BOUNDARY_TRIM) }],
  start: host => startPairTool(host, CORNER_TRIM),
};
