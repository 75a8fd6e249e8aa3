import memoizeOne from 'memoize-one';
import {
  createExtrusionRoofDraft,
  createRoofError,
  findProfileFault,
} from '#features/elements/domain';
import type { ExtrusionRoof } from '#features/model/domain';
import { isSamePoint2, JOIN_TOLERANCE_MM, type Frame3 } from '#shared/domain/geometry';
import { connectCurves, type SketchEdges } from '../../../domain';
import { createEdgeEditors } from '../../machines/sketch/edgeEditors';
import { createRefusedResult, type SketchResult } from '../../machines/sketch/SketchTool';
import { startSketchTool } from '../../machines/sketch/startSketchTool';
import type { ToolBehaviour } from '../../Tool';
import { createRoofFromProfile } from './createRoofFromProfile';

export const EXTRUSION_ROOF_TOOL: ToolBehaviour = {
  createDraft: createExtrusionRoofDraft,
  modes: [{ id: 'line' }, { id: 'arc' }, { id: 'moveEdge' }, { id: 'eraseEdge' }],
  start: host => {
    const getResult = memoizeOne((edges: SketchEdges, draft: ExtrusionRoof) =>
      getProfileResult(edges, draft, host.view.getFrame()),
    );
    return startSketchTool(host, {
      editors: createEdgeEditors(host),
      finishPromptKey: 'tools:prompts.finishProfile',
      getResult: edges => getResult(edges, host.getDraft('roof') as ExtrusionRoof),
    });
  },
};

function getProfileResult(edges: SketchEdges, draft: ExtrusionRoof, frame: Frame3): SketchResult {
  const { unconnectedEnds } = connectCurves(edges);
  // A line between the two ends of one open path closes it, and the loop starts with that line.
  const [start, end] = unconnectedEnds;
  const hasTwoEnds = unconnectedEnds.length === 2 && !isSamePoint2(start, end, JOIN_TOLERANCE_MM);
  const loops = hasTwoEnds ? connectCurves([{ start, end }, ...edges]).loops : [];
  if (loops.length !== 1) {
    const error = createRoofError(
      'profileInvalid',
      `profile has ${unconnectedEnds.length} unconnected ends`,
    );
    return createRefusedResult(
      error,
      unconnectedEnds.length > 0 ? unconnectedEnds : [edges[0].start],
    );
  }
  const [[last, ...others]] = loops;
  const profile = [...others, last];
  const faultPoint = findProfileFault(profile);
  return {
    command: createRoofFromProfile(draft, profile, frame),
    faultPoints: faultPoint ? [faultPoint] : [],
  };
}
