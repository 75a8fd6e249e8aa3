import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { runAfterOverlayCloses } from '#shared/ui';
import type { ProjectSession } from '../application';

type BlockingCause = 'unfinishedSketch' | 'failedSave';

interface BlockedNavigation {
  readonly cause: BlockingCause;
  readonly resume: () => void;
  readonly cancel: () => void;
}

/** Holds back navigation until the project is saved. Returns a value only if the user must decide. */
export function useSaveBeforeLeaving(
  session: ProjectSession,
  hasUnfinishedSketch: boolean,
): BlockedNavigation | undefined {
  const navigation = useNavigation();
  const isSaved = useStore(session.store, ({ status }) => status === 'saved');
  const { largeEdits } = session.editor;
  const isEditing = useStore(largeEdits.store, ({ progress }) => progress !== undefined);
  const [blocked, setBlocked] = useState<{ action: NavigationAction; cause: BlockingCause }>();
  const isClosing = useRef(false);

  async function closeSession(action: NavigationAction): Promise<void> {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    const isClosed = await session.close();
    isClosing.current = false;
    if (isClosed) {
      navigation.dispatch(action);
    } else {
      setBlocked({ action, cause: 'failedSave' });
    }
  }

  usePreventRemove(!isSaved || hasUnfinishedSketch || isEditing, ({ data: { action } }) => {
    // Pressing Back commits the focused field. If that edit is large, leaving would cancel it.
    if (largeEdits.isRunning) {
      return;
    }
    if (hasUnfinishedSketch) {
      setBlocked({ action, cause: 'unfinishedSketch' });
    } else {
      void closeSession(action);
    }
  });

  return (
    blocked && {
      cause: blocked.cause,
      resume: () => {
        setBlocked(undefined);
        runAfterOverlayCloses(() => closeSession(blocked.action));
      },
      cancel: () => setBlocked(undefined),
    }
  );
}
