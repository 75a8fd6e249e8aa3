import { useState } from 'react';
import { useCommandRunner } from '#features/editor';
import { listLevelChoices } from '#features/elements/domain';
import type { Command, Id } from '#features/model/domain';
import { getWorkLevelId } from '#features/tools/application';
import { createLevelPlan, isPlanView } from '#features/views/domain';
import type { Choice } from '#shared/ui';
import { showUnderlay } from './showUnderlay';
import { useWorkspace, useWorkspaceState } from './WorkspaceContext';

export interface UnderlayPlacement {
  readonly levelId: Id;
  readonly levelChoices: readonly Choice<Id>[];
  setLevelId(levelId: Id): void;
  /** Runs `insertUnderlay`, closes the dialog and shows the result. */
  placeUnderlay(insertUnderlay: Command<Id>, onPlaced?: () => void): void;
}

export function useUnderlayPlacement(): UnderlayPlacement {
  const workspace = useWorkspace();
  const { editor, store } = workspace;
  const { runCommand } = useCommandRunner(editor);
  const viewId = useWorkspaceState(state => state.drawingViewId);
  const [levelId, setLevelId] = useState(() =>
    getWorkLevelId(editor.model.getRecord('views', viewId), editor.model),
  );

  function placeUnderlay(insertUnderlay: Command<Id>, onPlaced?: () => void): void {
    const command: Command<Id> = transaction => {
      const plans = transaction.model.listRecords('views').filter(isPlanView);
      if (!plans.some(plan => plan.levelId === levelId)) {
        createLevelPlan({ levelId, kind: 'plan' })(transaction);
      }
      return insertUnderlay(transaction);
    };
    runCommand(command, underlayId => {
      store.setState({ dialog: undefined });
      showUnderlay(workspace, underlayId);
      onPlaced?.();
    });
  }

  return {
    levelId,
    levelChoices: listLevelChoices(editor.model),
    setLevelId,
    placeUnderlay,
  };
}
