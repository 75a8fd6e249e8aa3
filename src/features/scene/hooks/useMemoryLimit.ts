import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Editor } from '#features/editor/application';
import { useServices } from '#shared/services';
import { isModelTooLargeForTextures } from '../domain';

export interface MemoryLimit {
  /** Why the realistic style is unavailable; undefined if it is available. */
  readonly cause: 'warning' | 'modelSize' | undefined;
  clearWarning(): void;
}

export function useMemoryLimit(editor: Editor): MemoryLimit {
  const { deviceInfo } = useServices();
  const [totalMemoryBytes] = useState(() => deviceInfo.getTotalMemoryBytes());
  const [warning, setWarning] = useState<'warning'>();
  const isModelTooLarge = useStore(editor.store, ({ document }) =>
    isModelTooLargeForTextures(document.elements.size, totalMemoryBytes),
  );

  useEffect(() => deviceInfo.subscribeToMemoryWarning(() => setWarning('warning')), [deviceInfo]);

  return {
    cause: isModelTooLarge ? 'modelSize' : warning,
    clearWarning: () => setWarning(undefined),
  };
}
