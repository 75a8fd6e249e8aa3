import type { ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { usePointerGestures, useStableCallback } from '#features/canvas';
import type { NavigationStep, PointerKind } from '#features/canvas/domain';
import type { Editor } from '#features/editor/application';
import type { SceneSession } from '../application';

const NAVIGATING_KINDS: PointerKind[] = ['stylus', 'finger', 'mouse'];

/** One pointer orbits or taps to select; two fingers, the wheel and the middle button pan and zoom. */
export function useSceneGestures(
  editor: Editor,
  session: SceneSession | undefined,
  onNavigationEnd: () => void,
): ComposedGesture {
  const applyStep = useStableCallback((step: NavigationStep) => {
    if (step.source === 'drag') {
      session?.camera.orbit(step.translation);
    } else {
      session?.camera.panAndZoom(step);
    }
  });

  return usePointerGestures({
    navigatingKinds: NAVIGATING_KINDS,
    onNavigate: step => {
      'worklet';
      scheduleOnRN(applyStep, step);
    },
    onNavigationEnd: () => {
      'worklet';
      scheduleOnRN(onNavigationEnd);
    },
    onTap: ({ position }) => session?.selectElementAt(position),
    onUndo: editor.undo,
    onRedo: editor.redo,
  });
}
