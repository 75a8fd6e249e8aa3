import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLayoutSize } from '#features/canvas';
import { createTaskQueue } from '#shared/application/jobs';
import { groupBy } from '#shared/domain/collections';
import {
  AppText,
  Button,
  EmptyState,
  SectionLabel,
  useFontScale,
  useIsTypingInShortWindow,
} from '#shared/ui';
import type { ComponentLibraryModel } from '../../hooks/useComponentLibrary';
import { LibraryCard } from './LibraryCard';

const MINIMUM_CARD_WIDTH = 140;

interface LibraryGridProps {
  library: ComponentLibraryModel;
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
}

export function LibraryGrid({
  library,
  selectedKey,
  onSelect,
}: LibraryGridProps): React.JSX.Element {
  const { t } = useTranslation('components');
  const [{ width }, handleLayout] = useLayoutSize();
  const isEmpty = library.entries.length === 0;
  const [taskQueue] = useState(createTaskQueue);
  const isCompact = useIsTypingInShortWindow();
  const columnCount = Math.max(1, Math.floor(width / (MINIMUM_CARD_WIDTH * useFontScale())));
  // Rounded down, so that a rounding error in the layout cannot wrap the last card of a row.
  const cardWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View className="flex-1" onLayout={handleLayout}>
      <ScrollView
        key={library.group}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow gap-4 px-5 pb-5"
      >
        {isEmpty && isCompact && (
          <AppText tone="mutedForeground">{t('library.emptyTitle')}</AppText>
        )}
        {isEmpty && !isCompact && (
          <EmptyState
            icon={SearchX}
            title={t('library.emptyTitle')}
            description={t('library.emptyDescription')}
            actions={
              <Button label={t('library.showAll')} onPress={() => library.setGroup('all')} />
            }
          />
        )}
        {Array.from(
          groupBy(library.entries, entry => (isCompact ? 'all' : entry.group)),
          ([group, entries]) => (
            <View key={group} className="gap-1">
              {!isCompact && <SectionLabel>{t(`groups.${group}`)}</SectionLabel>}
              <View className="-mx-1 flex-row flex-wrap">
                {entries.map(entry => (
                  <View key={entry.key} className="p-1" style={{ width: cardWidth }}>
                    <LibraryCard
                      editor={library.getEditor(entry)}
                      entry={entry}
                      taskQueue={taskQueue}
                      isCompact={isCompact}
                      isSelected={entry.key === selectedKey}
                      onPress={() => onSelect(entry.key)}
                    />
                  </View>
                ))}
              </View>
            </View>
          ),
        )}
      </ScrollView>
    </View>
  );
}
