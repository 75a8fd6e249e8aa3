import { createCamera } from '#features/views/application';
import { SINGLE_LINE_SHAPE, type Figure, type Shape } from '../../domain';
import { getWorkLevelId } from '../getWorkLevelId';
import type { PlacedFigure } from '../machines/figure/FigureContext';
import { startFigureTool } from '../machines/figure/startFigureTool';
import { isCommitCurrent } from '../session/commits';
import type { ToolBehaviour } from '../Tool';
import type { Commit, ToolHost } from '../ToolHost';

const LINE_OF_SIGHT_SHAPE: Shape = {
  ...SINGLE_LINE_SHAPE,
  promptKeys: ['presentation:prompts.eye', 'presentation:prompts.target'],
};

export const CAMERA_TOOL: ToolBehaviour = {
  start: host =>
    startFigureTool(host, {
      getShape: () => LINE_OF_SIGHT_SHAPE,
      placeFigure: figure => placeCamera(host, figure),
    }),
};

/** Unlike `commitFigure`, it needs the id of the new record, to show what the camera sees. */
function placeCamera(
  host: ToolHost,
  figure: Figure,
  replacedCommit?: Commit,
): PlacedFigure | undefined {
  const { model } = host.editor;
  const [eye, target] = figure.points;
  const levelId = getWorkLevelId(host.view.getView(), model);
  const { translate } = host.getEnvironment().text;
  const commit = host.commitCommand(
    createCamera({ levelId, eye, target, translate }),
    replacedCommit,
  );
  if (!commit?.result) {
    return undefined;
  }
  host.sendRequest({ type: 'showCamera', viewId: commit.result.value });
  return {
    ...figure,
    isCurrent: () => isCommitCurrent(model, commit),
    replaceWith: newFigure => placeCamera(host, newFigure, commit),
  };
}
