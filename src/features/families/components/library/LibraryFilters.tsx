import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TextField, useIsTypingInShortWindow } from '#shared/ui';
import { LIBRARY_GROUPS } from '../../domain';
import type { ComponentLibraryModel, GroupFilter } from '../../hooks/useComponentLibrary';
import { ChoiceChips } from './ChoiceChips';

const GROUP_FILTERS: readonly GroupFilter[] = ['all', ...LIBRARY_GROUPS];

/** `children` are beside the search field, or below it where the width is limited. */
export function LibraryFilters({
  library,
  children,
}: PropsWithChildren<{ library: ComponentLibraryModel }>): React.JSX.Element {
  const { t } = useTranslation('components');
  const isSearchOnly = useIsTypingInShortWindow();
  return (
    <View className="gap-1.5 pb-2.5">
      <View className="flex-row flex-wrap gap-2 px-5">
        <View className="min-w-48 flex-1">
          <TextField
            label={t('library.search')}
            placeholder={t('library.search')}
            autoCapitalize="none"
            clearButtonMode="while-editing"
            returnKeyType="search"
            value={library.query}
            onChangeText={library.setQuery}
          />
        </View>
        {children}
      </View>
      {!isSearchOnly && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="px-5"
        >
          <ChoiceChips
            label={t('library.category')}
            choices={GROUP_FILTERS.map(value => ({ value, label: t(`groups.${value}`) }))}
            value={library.group}
            onChange={library.setGroup}
          />
        </ScrollView>
      )}
    </View>
  );
}
