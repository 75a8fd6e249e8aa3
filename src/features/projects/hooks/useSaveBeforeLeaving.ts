import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { runAfterOverlayCloses } from '#shared/ui';
import type { ProjectSession } from '../application';

interface BlockedNavigation {
  readonly resume: () => void;
  readonly cancel: () => void;
}

/** Holds back navigation until the project is saved. Returns a value only after a failed save. */
export function useSaveBeforeLeaving(session: ProjectSession): BlockedNavigation | undefined {
  const navigation = useNavigation();
  const isSaved = useStore(session.store, ({ status }) => status === 'saved');
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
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
      setBlockedAction(action);
    }
  }

  usePreventRemove(!isSaved, ({ data }) => closeSession(data.action));

  return (
    blockedAction && {
      resume: () => {
        setBlockedAction(undefined);
        runAfterOverlayCloses(() => closeSession(blockedAction));
      },
      cancel: () => setBlockedAction(undefined),
    }
  );
}
