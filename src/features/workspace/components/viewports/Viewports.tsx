import { useWindowDimensions, View } from 'react-native';
import { useWorkspaceState } from '../../hooks/WorkspaceContext';
import { DrawingViewport } from './DrawingViewport';
import { SceneViewport } from './SceneViewport';

export function Viewports(): React.JSX.Element {
  const { width, height } = useWindowDimensions();
  const sceneViewId = useWorkspaceState(state => state.sceneViewId);
  const isDrawingCovered = useWorkspaceState(state => state.layoutMode === 'scene');
  const isPageOpen = useWorkspaceState(state => state.pageId !== undefined);
  return (
    <View className={`flex-1 ${width > height ? 'flex-row' : ''}`}>
      <View
        aria-hidden={isDrawingCovered || isPageOpen}
        collapsable={false}
        className={isPageOpen ? 'hidden' : 'flex-1'}
      >
        <DrawingViewport />
      </View>
      {sceneViewId !== undefined && <SceneViewport viewId={sceneViewId} />}
    </View>
  );
}
