import { View } from 'react-native';
import { useIsCompactLayout, useSafeAreaPadding } from '#shared/ui';
import { useBackButton } from '../hooks/useBackButton';
import { useKeyboardShortcuts } from '../hooks/useKeyboardShortcuts';
import { useToolState, useWorkspaceState } from '../hooks/WorkspaceContext';
import { BrowserPanel } from './browser/BrowserPanel';
import { WorkspaceDialogs } from './dialogs/WorkspaceDialogs';
import { OpenPage } from './pages/OpenPage';
import { SidePalette } from './palette/SidePalette';
import { PropertiesPanel } from './properties/PropertiesPanel';
import { ViewPanels } from './scene/ViewPanels';
import { BottomDock } from './tool-bar/BottomDock';
import { CompactToolOverlay } from './tool-bar/CompactToolOverlay';
import { DrawingHint } from './tool-bar/DrawingHint';
import { ElevationNotice } from './tool-bar/ElevationNotice';
import { FloatingToolBar } from './tool-bar/FloatingToolBar';
import { TopBar } from './top-bar/TopBar';
import { Keypad } from './values/Keypad';
import { ViewBar } from './viewports/ViewBar';
import { Viewports } from './viewports/Viewports';

/** `Viewports` has the same parents in both layouts, so rotating the device does not remount it. */
export function WorkspaceLayout(): React.JSX.Element {
  const isCompact = useIsCompactLayout();
  const isBrowserOpen = useWorkspaceState(state => state.isBrowserOpen);
  const isPageOpen = useWorkspaceState(state => state.pageId !== undefined);
  const isKeypadOpen = useToolState(state => state.entry !== null);
  const hasWideControls = !isPageOpen && !isCompact;
  const hasCompactControls = !isPageOpen && isCompact;
  useKeyboardShortcuts();
  useBackButton();

  return (
    <View className="flex-1 bg-card" style={useSafeAreaPadding()}>
      <TopBar />
      <View className="flex-1">
        <View className="flex-1 flex-row">
          {hasWideControls && <SidePalette />}
          <View className="flex-1">
            <Viewports />
            <DrawingHint />
            <ElevationNotice />
            {hasCompactControls && <CompactToolOverlay />}
            {hasWideControls && (
              <>
                <FloatingToolBar />
                {isKeypadOpen ? <Keypad /> : <ViewBar />}
              </>
            )}
            {isPageOpen ? <OpenPage /> : <ViewPanels />}
          </View>
          {hasWideControls && <PropertiesPanel />}
        </View>
        {hasCompactControls && <BottomDock />}
        {hasCompactControls && <Keypad />}
        {isBrowserOpen && <BrowserPanel />}
      </View>
      <WorkspaceDialogs />
    </View>
  );
}
