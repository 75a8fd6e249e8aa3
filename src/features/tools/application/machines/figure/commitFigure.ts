import type { Command } from '#features/model/domain';
import type { Curve } from '#shared/domain/geometry';
import type { Figure } from '../../../domain';
import { isCommitCurrent } from '../../session/commits';
import type { Commit, ToolHost } from '../../ToolHost';
import type { PlacedFigure } from './FigureContext';

export type CurveCommandFactory = (curves: readonly Curve[]) => Command<unknown>;

/** Places `figure` in the model, as one undo step. */
export function commitFigure(
  host: ToolHost,
  figure: Figure,
  createCommand: CurveCommandFactory,
  replacedCommit?: Commit,
): PlacedFigure | undefined {
  const commit = host.commitCommand(
    createCommand(figure.shape.createCurves(figure.points)),
    replacedCommit,
  );
  return (
    commit && {
      ...figure,
      isCurrent: () => isCommitCurrent(host.editor.model, commit),
      replaceWith: newFigure => commitFigure(host, newFigure, createCommand, commit),
    }
  );
}

/** Returns a factory whose command runs `createCommand` for each curve. */
export function repeatForCurves(
  createCommand: (curve: Curve) => Command<unknown>,
): CurveCommandFactory {
  return curves => transaction => curves.forEach(curve => createCommand(curve)(transaction));
}
