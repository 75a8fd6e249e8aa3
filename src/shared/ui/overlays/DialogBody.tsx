import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { FlatList, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useIsTypingInShortWindow } from '../layout';

const INITIAL_ROW_COUNT = 20;

/** Rows after the content of a dialog, of which only those near the visible ones are rendered. */
export interface DialogRows {
  readonly keys: readonly string[];
  renderRow(key: string): React.JSX.Element;
}

/** The scrolling content of a dialog, above its actions. */
export function DialogBody({
  actions,
  rows,
  children,
}: PropsWithChildren<{ actions: ReactNode; rows?: DialogRows }>): React.JSX.Element {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const shouldScrollActions = useIsTypingInShortWindow();
  const actionRow = actions !== undefined && (
    <View className="flex-row flex-wrap justify-end gap-2">{actions}</View>
  );
  const paddingClass = `px-5 ${actionRow ? 'pb-3' : 'pb-5'}`;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  } satisfies ScrollViewProps;

  return (
    <>
      {rows ? (
        <FlatList
          {...scrollProps}
          data={rows.keys}
          keyExtractor={key => key}
          renderItem={({ item }) => rows.renderRow(item)}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={3}
          // On Android, clipping a row takes the focus from its field when the keyboard opens.
          removeClippedSubviews={false}
          ListHeaderComponent={<View className="gap-4">{children}</View>}
          ListFooterComponent={
            shouldScrollActions ? <View className="pt-4">{actionRow}</View> : null
          }
          contentContainerClassName={paddingClass}
        />
      ) : (
        <ScrollView {...scrollProps} contentContainerClassName={`gap-4 ${paddingClass}`}>
          {children}
          {shouldScrollActions && actionRow}
        </ScrollView>
      )}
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
