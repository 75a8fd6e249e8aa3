import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { Sheet } from '#features/model/domain';
import { findSheetReference } from '#features/views/domain';
import { SegmentedControl, useFontScale, useKeyboardHeight } from '#shared/ui';
import { isPlaced } from '../domain';
import { ContentRow, type ContentHandlers, type SheetContent } from './ContentRow';
import { SheetSettings } from './SheetSettings';

const WIDTH = 312;
const INITIAL_ROW_COUNT = 24;
const TABS = ['contents', 'settings'];

interface SheetPanelProps {
  editor: Editor;
  sheet: Sheet;
  contents: readonly SheetContent[];
  handlers: ContentHandlers;
  /** False puts the panel below the sheet. */
  isBeside: boolean;
}

export function SheetPanel({
  editor,
  sheet,
  contents,
  handlers,
  isBeside,
}: SheetPanelProps): React.JSX.Element {
  const { t } = useTranslation('sheets');
  const [tab, setTab] = useState(TABS[0]);
  const width = WIDTH * useFontScale();
  return (
    <View
      role="region"
      aria-label={t('panel')}
      className={`border-border bg-card ${isBeside ? 'border-l' : 'border-t'}`}
      style={{ paddingBottom: useKeyboardHeight() }}
    >
      <View className={isBeside ? 'flex-1' : 'h-64'} style={isBeside && { width }}>
        <View className="px-4 pb-1 pt-3">
          <SegmentedControl
            label={t('panel')}
            choices={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
        {tab === 'settings' ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-2 pb-6">
            <SheetSettings editor={editor} sheet={sheet} isNarrow={isBeside} />
          </ScrollView>
        ) : (
          <FlatList
            data={contents}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="px-2 pb-6"
            renderItem={({ item }) => (
              <ContentRow
                content={item}
                isPlaced={isPlaced(sheet, item.id)}
                sheetNumber={findSheetReference(editor.model, item.id)?.sheetNumber}
                handlers={handlers}
              />
            )}
          />
        )}
      </View>
    </View>
  );
}
