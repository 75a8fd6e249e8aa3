import { useEffect, useLayoutEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { DrawingCanvas, useTextContext } from '#features/canvas';
import type { PointerInput } from '#features/canvas/domain';
import { useViewDrawing } from '#features/drawing';
import { useSettings } from '#features/settings';
import { getToleranceMm } from '#features/tools/domain';
import { isPlanView } from '#features/views/domain';
import type { Point2 } from '#shared/domain/geometry';
import { useIsCompactLayout, useIsShortWindow } from '#shared/ui';
import { getPlanContentBounds } from '../../domain';
import { useSavedViewports } from '../../hooks/useSavedViewports';
import { useStylusDetection } from '../../hooks/useStylusDetection';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { CanvasValues } from '../values/ValueButtons';
import { DrawingIndicator } from './DrawingIndicator';

/** The space that the floating bars take. */
const WIDE_INSETS = { top: 76, bottom: 68 };
const COMPACT_INSETS = { top: 56, bottom: 56 };
const SHORT_INSETS = { right: 56 };

export function DrawingViewport(): React.JSX.Element {
  const { editor, tools, store, canvasRef } = useWorkspace();
  const viewId = useWorkspaceState(state => state.drawingViewId);
  const drawing = useViewDrawing({
    model: editor.model,
    viewId,
    text: useTextContext(),
  });
  const { context, displayList } = drawing;
  const { stylusOnly } = useSettings();
  const isCompact = useIsCompactLayout();
  const compactInsets = useIsShortWindow() ? SHORT_INSETS : COMPACT_INSETS;
  const handleStylusContact = useStylusDetection();
  const savedViewports = useSavedViewports();
  const isPlan = isPlanView(context.getView());
  const fittedBounds = useMemo(
    () => (isPlan && displayList ? getPlanContentBounds(displayList) : undefined),
    [isPlan, displayList],
  );

  useLayoutEffect(() => tools.setView(context), [tools, context]);
  useEffect(() => tools.refreshOverlay(), [tools, displayList]);

  function handlePointerInput(input: PointerInput): void {
    if (input.phase === 'down') {
      // The blur commits a field's pending text before the tool reads it.
      Keyboard.dismiss();
    }
    tools.handlePointer(input);
  }

  function openSelectionMenu({
    point,
    mmPerPoint,
    windowPosition,
  }: {
    point: Point2;
    mmPerPoint: number;
    windowPosition: Point2;
  }): void {
    tools.activateTool('select');
    const pickedIds = context.pickRecords(
      point,
      getToleranceMm('pick', { kind: 'mouse', mmPerPoint }),
    );
    const { selectedIds } = editor.store.getState();
    if (pickedIds.length > 0 && !selectedIds.includes(pickedIds[0])) {
      editor.setSelection(pickedIds.slice(0, 1));
    }
    store.setState({ dialog: { type: 'selectionMenu', position: windowPosition } });
  }

  return (
    <DrawingCanvas
      ref={canvasRef}
      viewKey={viewId}
      savedViewports={savedViewports}
      displayList={displayList}
      fittedBounds={fittedBounds}
      overlayStore={tools.store}
      isStylusOnly={stylusOnly}
      insets={isCompact ? compactInsets : WIDE_INSETS}
      onPointerInput={handlePointerInput}
      onZoomChange={mmPerPoint => tools.setEnvironment({ mmPerPoint })}
      onUndo={tools.undo}
      onRedo={tools.redo}
      onStylusContact={handleStylusContact}
      onSecondaryClick={openSelectionMenu}
    >
      <CanvasValues />
      {drawing.isDrawing && <DrawingIndicator key={viewId} drawing={drawing} />}
    </DrawingCanvas>
  );
}
