import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTextContext } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import { getLayeredType, getTotalThickness, type Id } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import {
  applyScanOptions,
  createDefaultScanOptions,
  drawBuiltItems,
  drawDetectedItems,
  replaceDeletedChoices,
  setItemsIncluded,
} from '../domain';
import type { ScanOptions, ScanPlan } from '../domain';

interface ScanReviewViewModel {
  readonly options: ScanOptions;
  updateOptions(changes: Partial<ScanOptions>): void;
  setIncluded(ids: readonly string[], isIncluded: boolean): void;
  drawDetectedPlan(mmPerPoint: number): Primitive[];
  drawBuiltPlan(): Primitive[];
}

export function useScanReview(editor: Editor, plan: ScanPlan, levelId: Id): ScanReviewViewModel {
  const { model } = editor;
  const text = useTextContext();
  const [choices, setChoices] = useState(() => createDefaultScanOptions(model, levelId));
  const getOptions = (): ScanOptions => replaceDeletedChoices(model, choices);
  const options = useStore(editor.store, useShallow(getOptions));
  const wallThickness = useStore(editor.store, () =>
    getTotalThickness(getLayeredType(model, getOptions().wallTypeId)),
  );
  const { excludedIds } = options;

  function updateOptions(changes: Partial<ScanOptions>): void {
    setChoices(current => ({ ...current, ...changes }));
  }

  return {
    options,
    updateOptions,
    setIncluded: (ids, isIncluded) =>
      updateOptions({ excludedIds: setItemsIncluded(plan, excludedIds, ids, isIncluded) }),
    drawDetectedPlan: useCallback(
      mmPerPoint => drawDetectedItems(plan, excludedIds, text, mmPerPoint),
      [plan, excludedIds, text],
    ),
    drawBuiltPlan: useCallback(
      () => drawBuiltItems(applyScanOptions(plan, options), wallThickness),
      [plan, options, wallThickness],
    ),
  };
}
