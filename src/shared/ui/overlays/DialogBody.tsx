import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardHeight } from '../layout';
import { useIsShortWindow } from '../theme';

/** The scrolling content of a dialog, above its actions. */
export function DialogBody({
  actions,
  children,
}: PropsWithChildren<{ actions: ReactNode }>): React.JSX.Element {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  // Above the keyboard of a phone in landscape, fixed actions would leave no height for the field.
  const shouldScrollActions = useIsShortWindow() && isKeyboardOpen;
  const actionRow = actions !== undefined && (
    <View className="flex-row flex-wrap justify-end gap-2">{actions}</View>
  );

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerClassName={`gap-4 px-5 ${actionRow ? 'pb-3' : 'pb-5'}`}
      >
        {children}
        {shouldScrollActions && actionRow}
      </ScrollView>
      {actionRow && !shouldScrollActions && (
        <View
          className={`border-t px-5 pb-4 pt-3 ${isOverflowing ? 'border-border' : 'border-card'}`}
        >
          {actionRow}
        </View>
      )}
    </>
  );
}
