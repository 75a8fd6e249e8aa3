import type { EditableValue } from '../../../domain';
import { LastEdit } from '../../machines/stage/LastEdit';
import type { Stage, Transition } from '../../machines/stage/Stage';
import { startStageTool } from '../../machines/stage/startStageTool';
import type { RunningTool, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { choosePick, drawPickedLine, type LinePick } from '../linePicks';
import { findSceneCommand, previewEdit, type PendingEdit } from '../previewEdit';

export interface PairEdit extends PendingEdit {
  /** The values that correct the edit after it is committed. */
  listValues?(): EditableValue<PairEdit>[];
}

/** The configuration of a tool that takes a line of one record and then a line of another. */
export interface PairTool {
  readonly firstPromptKey: string;
  readonly secondPromptKey: string;
  /** True if one first pick serves any number of second picks. */
  readonly isFirstPickKept: boolean;
  listFirstPicks(host: ToolHost, pointer: ToolPointer): LinePick[];
  listSecondPicks(host: ToolHost, pointer: ToolPointer, first: LinePick): LinePick[];
  createEdit(first: LinePick, second: LinePick): PairEdit;
}

export function startPairTool(host: ToolHost, tool: PairTool): RunningTool {
  const lastEdit = new LastEdit<PairEdit>(host, {
    createCommand: edit => edit.command,
    listValues: edit => edit.listValues?.() ?? [],
  });

  function createStage(first?: LinePick): Stage {
    return {
      getPresentation: () => ({
        promptKey: first ? tool.secondPromptKey : tool.firstPromptKey,
        overlay: first && [drawPickedLine(first)],
        values: lastEdit.listValues(),
        canCancel: first !== undefined,
      }),
      findTransition: pointer => (first ? findSecondPick(first, pointer) : findFirstPick(pointer)),
      applyValue: event => {
        lastEdit.applyValue(event);
        return undefined;
      },
      cancel: () => createStage(),
    };
  }

  function findFirstPick(pointer: ToolPointer): Transition | undefined {
    const [first] = tool.listFirstPicks(host, pointer);
    return (
      first && {
        getPreview: () => ({ overlay: [drawPickedLine(first)] }),
        commit: () => createStage(first),
      }
    );
  }

  function findSecondPick(first: LinePick, pointer: ToolPointer): Transition | undefined {
    const second = choosePick(
      host,
      tool.listSecondPicks(host, pointer, first).filter(({ id }) => id !== first.id),
    );
    if (!second) {
      return undefined;
    }
    const edit = tool.createEdit(first, second);
    return {
      getPreview: () => ({
        overlay: [
          ...previewEdit(host, edit).overlay,
          drawPickedLine(first),
          drawPickedLine(second),
        ],
        previewCommand: findSceneCommand(host, edit),
      }),
      commit: () =>
        lastEdit.commitInput(edit) && !tool.isFirstPickKept ? createStage() : undefined,
    };
  }

  return startStageTool(createStage());
}
