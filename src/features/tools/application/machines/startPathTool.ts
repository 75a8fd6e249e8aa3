import type { Command } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { convertCurvesToPath, isSamePoint2, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import type { Curve, PathVertex } from '#shared/domain/geometry';
import type { Figure } from '../../domain';
import type { RunningTool, ToolEvent, ToolPresentation } from '../Tool';
import type { ToolHost } from '../ToolHost';
import type { PlacedFigure } from './figure/FigureContext';
import { getModeShape } from './figure/shapeModes';
import { startFigureTool } from './figure/startFigureTool';

/** The configuration of a tool that makes one element from a chain of lines and arcs. */
interface PathTool {
  readonly startPromptKey: string;
  /** Shown once the path has a leg. */
  readonly continuationPromptKey: string;
  createCommand(path: PathVertex[]): Command<unknown>;
  drawPath(path: PathVertex[]): Primitive[];
  /** True if the element is committed without waiting for Done. */
  isComplete(path: PathVertex[]): boolean;
}

/** Done, or a tap on the end of the path, commits it. A refused path stays, so that it can be corrected. */
export function startPathTool(host: ToolHost, tool: PathTool): RunningTool {
  let figures: readonly Figure[] = [];

  const getPath = (nextCurves: readonly Curve[] = []): PathVertex[] =>
    joinCurves(
      figures.flatMap(({ shape, points }) => shape.createCurves(points)).concat(nextCurves),
    );

  const figureTool = startFigureTool(host, {
    getShape: () => {
      const shape = getModeShape(host);
      const [, secondKey, ...otherKeys] = shape.promptKeys;
      return {
        ...shape,
        promptKeys: [
          tool.startPromptKey,
          figures.length > 0 ? tool.continuationPromptKey : secondKey,
          ...otherKeys,
        ],
      };
    },
    placeFigure: figure => placeFigure(figure, figures),
    drawPreview: curves => tool.drawPath(getPath(curves)),
    createPreviewCommand: curves => tool.createCommand(getPath(curves)),
  });

  function placeFigure(figure: Figure, previousFigures: readonly Figure[]): PlacedFigure {
    figures = [...previousFigures, figure];
    return {
      ...figure,
      isCurrent: () => figures.includes(figure),
      replaceWith: newFigure => placeFigure(newFigure, previousFigures),
    };
  }

  function discardPath(): void {
    figures = [];
    figureTool.sendEvent({ type: 'cancel' });
  }

  function sendEvent(event: ToolEvent): void {
    if (event.type === 'cancel') {
      discardPath();
      return;
    }
    if (event.type === 'undo' && !figureTool.getPresentation().canUndo) {
      figures = figures.slice(0, -1);
      figureTool.sendEvent({ type: 'modelChanged' });
      return;
    }
    const previousFigures = figures;
    figureTool.sendEvent(event);
    const shouldCommit =
      figures.length > 0 &&
      (event.type === 'complete' ||
        (event.type === 'up' && !figureTool.getPresentation().canCancel) ||
        (figures !== previousFigures && tool.isComplete(getPath())));
    if (shouldCommit && host.commitCommand(tool.createCommand(getPath()))) {
      discardPath();
    }
  }

  function getPresentation(): ToolPresentation {
    const presentation = figureTool.getPresentation();
    if (figures.length === 0) {
      return presentation;
    }
    const { overlay = [], previewCommand } = presentation;
    return {
      ...presentation,
      overlay: previewCommand ? overlay : tool.drawPath(getPath()).concat(overlay),
      previewCommand: previewCommand ?? tool.createCommand(getPath()),
      canCancel: true,
      canFinish: true,
      canUndo: true,
    };
  }

  return { sendEvent, getPresentation, hasUnfinishedSketch: () => figures.length > 0 };
}

/** A straight leg closes each gap, so that two parallel strokes make a U. */
function joinCurves(curves: readonly Curve[]): PathVertex[] {
  return convertCurvesToPath(
    curves.flatMap((curve, index) => {
      const gap = { start: curve.end, end: curves[index + 1]?.start ?? curve.end };
      return isSamePoint2(gap.start, gap.end, JOIN_TOLERANCE_MM) ? [curve] : [curve, gap];
    }),
  );
}
