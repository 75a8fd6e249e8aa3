import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, ProgressBar } from '../content';
import { Button } from '../controls';
import { FloatingCard } from '../layout';
import { OverlayQueueContext } from './overlayQueue';

/** A task that ends sooner only blocks input. */
const CARD_DELAY_MS = 200;

export interface BlockingTask {
  readonly title: string;
  /** From 0 to 1. */
  readonly progress: number;
  cancel(): void;
}

const BlockingTaskContext = createContext<BlockingTask | undefined>(undefined);

/** While there is a `task`, covers `children` or the topmost of their overlays with its progress. */
export function BlockingTaskProvider({
  task,
  children,
}: PropsWithChildren<{ task: BlockingTask | undefined }>): React.JSX.Element {
  return (
    <BlockingTaskContext value={task}>
      {children}
      <BlockingTaskHost />
    </BlockingTaskContext>
  );
}

/** Each overlay has a host, because a modal of the task's own would wait for the open one to close. */
export function BlockingTaskHost(): React.JSX.Element | null {
  const task = useContext(BlockingTaskContext);
  const isTopmost = useStore(useContext(OverlayQueueContext), ({ ids }) => ids.length === 0);
  return task && isTopmost ? <TaskCover {...task} /> : null;
}

function TaskCover({ title, progress, cancel }: BlockingTask): React.JSX.Element {
  const { t } = useTranslation();
  const [isCardShown, setIsCardShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsCardShown(true);
      AccessibilityInfo.announceForAccessibility(title);
    }, CARD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <View
      aria-modal
      collapsable={false}
      pointerEvents={isCardShown ? 'auto' : 'box-only'}
      className={`absolute inset-0 items-center justify-center p-6 ${isCardShown ? 'bg-scrim/40' : 'bg-scrim/0'}`}
    >
      {isCardShown && (
        <FloatingCard className="w-full max-w-sm gap-4 p-5">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <ProgressBar label={title} progress={progress} />
          <View className="self-end">
            <Button label={t('actions.cancel')} onPress={cancel} />
          </View>
        </FloatingCard>
      )}
    </View>
  );
}
