import { useTranslation } from 'react-i18next';
import { unwrapResult } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { useLibraryEditor } from '#features/projects';
import { RoomScanDialog } from '#features/room-scan';
import {
  createPlacementEntry,
  describeScanReports,
  proposePlacement,
} from '#features/room-scan/application';
import type { ScanOptions, ScanPlan } from '#features/room-scan/domain';
import { getWorkLevelId } from '#features/tools/application';
import { createLevelPlan } from '#features/views/application';
import { useServices } from '#shared/services';
import { runAfterOverlayCloses, showToast } from '#shared/ui';
import { openView } from '../../application';
import { listSortedViews } from '../../domain';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';

export function ScanDialog({ onClose }: { onClose: () => void }): React.JSX.Element | undefined {
  const { t } = useTranslation('roomScan');
  const { depthScanner } = useServices();
  const { editor, store, tools, canvasRef } = useWorkspace();
  const { model } = editor;
  const library = useLibraryEditor(model.getProject()).model;
  const viewId = useWorkspaceState(state => state.drawingViewId);
  const currentView = model.getRecord('views', viewId);

  function providePlanId(levelId: Id): Id {
    const plan = [currentView, ...listSortedViews(model)].find(
      view => view.kind === 'plan' && view.levelId === levelId,
    );
    return (
      plan?.id ?? unwrapResult(editor.runTransaction(createLevelPlan({ levelId, kind: 'plan' })))
    );
  }

  function startPlacing(plan: ScanPlan, options: ScanOptions): void {
    const scan = { plan, options, library };
    const planId = providePlanId(options.levelId);
    const { pose, viewBounds } = proposePlacement(model, scan);
    const entry = createPlacementEntry({
      scan,
      initialPose: pose,
      onPlaced: reports => showToast([t('placed'), ...describeScanReports(reports, t)].join(' ')),
    });
    onClose();
    canvasRef.current?.zoomToBounds(planId, viewBounds);
    openView(store, model, planId);
    // The tools receive the view when it has rendered.
    runAfterOverlayCloses(() => tools.activateEntry(entry));
  }

  return (
    depthScanner && (
      <RoomScanDialog
        scanner={depthScanner}
        editor={editor}
        levelId={getWorkLevelId(currentView, model)}
        onPlace={startPlacing}
        onClose={onClose}
      />
    )
  );
}
