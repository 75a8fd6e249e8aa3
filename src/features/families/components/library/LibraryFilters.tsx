import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TextField } from '#shared/ui';
import { LIBRARY_GROUPS } from '../../domain';
import type { ComponentLibraryModel, GroupFilter } from '../../hooks/useComponentLibrary';
import { ChoiceChips } from './ChoiceChips';

const GROUP_FILTERS: readonly GroupFilter[] = ['all', ...LIBRARY_GROUPS];

export function LibraryFilters({ library }: { library: ComponentLibraryModel }): React.JSX.Element {
  const { t } = useTranslation('components');
  return (
    <View className="gap-1.5 pb-2.5">
      <View className="px-5">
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
    </View>
  );
}
