import type { PropsWithChildren } from 'react';
import type { Editor } from '#features/editor/application';
import { BlockingTaskProvider } from '#shared/ui';
import { useLargeEditTask } from '../hooks/useLargeEditTask';

/** Blocks the input to `children` during a large edit, and shows its progress and Cancel. */
export function LargeEditProgress({
  editor,
  children,
}: PropsWithChildren<{ editor: Editor }>): React.JSX.Element {
  return <BlockingTaskProvider task={useLargeEditTask(editor)}>{children}</BlockingTaskProvider>;
}
