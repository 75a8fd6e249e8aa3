import memoizeOne from 'memoize-one';
import { createAnnotations } from '#features/annotations/application';
import { convertCurvesToPath } from '#shared/domain/geometry';
import type { SketchEdges } from '../../../domain';
import { commitFigure } from '../../machines/figure/commitFigure';
import { getModeShape, SHAPE_MODES } from '../../machines/figure/shapeModes';
import { startFigureTool } from '../../machines/figure/startFigureTool';
import { createEdgeEditors, SKETCH_MODES } from '../../machines/sketch/edgeEditors';
import { getLoopResult } from '../../machines/sketch/getLoopResult';
import { startSketchTool } from '../../machines/sketch/startSketchTool';
import type { ToolBehaviour } from '../../Tool';

export const DETAIL_LINE_TOOL: ToolBehaviour = {
  annotationKind: 'detailLine',
  modes: SHAPE_MODES,
  start: host =>
    startFigureTool(host, {
      getShape: () => getModeShape(host),
      placeFigure: figure =>
        commitFigure(host, figure, curves =>
          createAnnotations(
            curves.map(curve => ({
              ...host.getAnnotationDraft('detailLine'),
              geometry: convertCurvesToPath([curve]),
            })),
          ),
        ),
    }),
};

export const FILLED_REGION_TOOL: ToolBehaviour = {
  annotationKind: 'filledRegion',
  modes: SKETCH_MODES.filter(({ id }) => id !== 'pickWalls'),
  start: host =>
    startSketchTool(host, {
      editors: createEdgeEditors(host),
      getResult: memoizeOne((edges: SketchEdges) =>
        // The command reads the draft when it runs, since the style can change after the last edge.
        getLoopResult(
          edges,
          boundary => transaction =>
            createAnnotations([{ ...host.getAnnotationDraft('filledRegion'), boundary }])(
              transaction,
            ),
        ),
      ),
    }),
};
