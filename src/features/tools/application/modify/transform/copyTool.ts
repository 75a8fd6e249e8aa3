import { copyLevel } from '#features/datums/application';
import { copyRecords } from '#features/editor/application';
import type { Command, Id } from '#features/model/domain';
import { createTranslation, isSamePoint2, subtract2 } from '#shared/domain/geometry';
import type { Curve, Vector2 } from '#shared/domain/geometry';
import type { Shape } from '../../../domain';
import { commitFigure } from '../../machines/figure/commitFigure';
import { startFigureTool } from '../../machines/figure/startFigureTool';
import { listSelectedEntries } from '../../select/selectionQueries';
import type { RunningTool, ToolBehaviour } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import type { PendingEdit } from '../previewEdit';
import { requireSelection } from '../requireSelection';
import { createModelTranslation } from '../translationEdits';
import { createLineEditTool } from './createLineEditTool';
import { DISPLACEMENT_SHAPE } from './moveTool';

const REPEATED_SHAPE: Shape = { ...DISPLACEMENT_SHAPE, isChained: true };

export const COPY_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  modes: [{ id: 'levelOnly' }, { id: 'levelWithElements' }],
  hasModes: host => listSelectedEntries(host).some(({ table }) => table === 'levels'),
  start: requireSelection(startCopyTool),
};

/** Each further copy is measured from the one before it. */
function startCopyTool(host: ToolHost, ids: readonly Id[]): RunningTool {
  /** Each leads from a point of the originals to the same point of a copy. The latest is first. */
  const displacements: Curve[] = [];

  function getDisplacement({ start, end }: Curve): Curve {
    const previous = displacements.find(displacement => isSamePoint2(displacement.end, start));
    return { start: previous?.start ?? start, end };
  }

  function createEdit(line: Curve): PendingEdit {
    const { start, end } = getDisplacement(line);
    const offset = subtract2(end, start);
    return {
      command: copyWithOffset(host, ids, offset),
      ids,
      transforms: [createTranslation(offset)],
    };
  }

  return startFigureTool(host, {
    ...createLineEditTool(host, REPEATED_SHAPE, createEdit),
    placeFigure: figure =>
      commitFigure(host, figure, ([line]) => {
        const { command } = createEdit(line);
        displacements.unshift(getDisplacement(line));
        return command;
      }),
  });
}

function copyWithOffset(host: ToolHost, ids: readonly Id[], viewOffset: Vector2): Command {
  const transform = createModelTranslation(host, viewOffset);
  const levels = ids.flatMap(id => host.editor.model.findRecord('levels', id) ?? []);
  const otherIds = ids.filter(id => !levels.some(level => level.id === id));
  const shouldCopyElements = host.getModeId() === 'levelWithElements';
  const { translate } = host.getEnvironment().text;
  return transaction => {
    copyRecords(otherIds, transform)(transaction);
    for (const level of levels) {
      const elevation = level.elevation + transform.offsetZ;
      copyLevel({ levelId: level.id, elevation, shouldCopyElements, translate })(transaction);
    }
  };
}
