import { View } from 'react-native';
import { useSelectedIds, useToolState } from '../../hooks/WorkspaceContext';
import { BottomPalette } from '../palette/BottomPalette';
import { LayoutModeControl } from '../top-bar/LayoutModeControl';
import { ViewButtons } from '../viewports/ViewBar';
import { SelectionControls } from './SelectionControls';
import { ToolControls } from './ToolControls';

/** The controls of the compact layout. Its height is constant, so the canvas never shifts. */
export function BottomDock(): React.JSX.Element {
  return (
    <View className="gap-1.5 border-t border-border bg-card p-2">
      <View className="h-11 flex-row items-center gap-1">
        <ContextControls />
      </View>
      <BottomPalette />
    </View>
  );
}

function ContextControls(): React.JSX.Element {
  const isSelecting = useToolState(state => state.toolId === 'select');
  const hasSelection = useSelectedIds().length > 0;
  if (!isSelecting) {
    return <ToolControls />;
  }
  return hasSelection ? (
    <SelectionControls />
  ) : (
    <>
      <LayoutModeControl />
      <View className="grow" />
      <ViewButtons />
    </>
  );
}
