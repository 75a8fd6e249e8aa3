import type { ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { usePointerGestures, useStableCallback } from '#features/canvas';
import type { NavigationStep, PointerKind } from '#features/canvas/domain';
import type { Editor } from '#features/editor/application';
import type { SceneSession } from '../application';

const NAVIGATING_KINDS: PointerKind[] = ['stylus', 'finger', 'mouse'];

/** One pointer drags, or taps to select; two fingers, the wheel and the middle button pan and zoom. */
export function useSceneGestures(
  editor: Editor,
  session: SceneSession | undefined,
  isTogglingSelection: boolean,
): ComposedGesture {
  const applyStep = useStableCallback((step: NavigationStep) => session?.navigator.applyStep(step));
  // A cancelled gesture has no end, so the next one must not continue it.
  const startGesture = useStableCallback(() => {
    session?.navigator.endGesture();
    session?.recorder.completeScheduledStore();
  });
  const endGesture = useStableCallback(() => {
    session?.navigator.endGesture();
    session?.recorder.scheduleStore();
  });

  return usePointerGestures({
    navigatingKinds: NAVIGATING_KINDS,
    onGestureStart: () => {
      'worklet';
      scheduleOnRN(startGesture);
    },
    onNavigate: step => {
      'worklet';
      scheduleOnRN(applyStep, step);
    },
    onNavigationEnd: () => {
      'worklet';
      scheduleOnRN(endGesture);
    },
    onTap: ({ position }) =>
      session?.selectElementAt(position, { isToggling: isTogglingSelection }),
    onUndo: editor.undo,
    onRedo: editor.redo,
  });
}
