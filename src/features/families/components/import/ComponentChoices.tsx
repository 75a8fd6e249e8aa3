import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { ImportedFamily } from '#features/elements/domain';
import { createTaskQueue } from '#shared/application/jobs';
import { normalizeSearchText } from '#shared/domain/naming';
import { AppText, Button, TextField, useIsPhoneWidth } from '#shared/ui';
import type { ComponentPreview } from '../../hooks/useComponentImport';
import { CandidateCard } from './CandidateCard';

/** From a larger library, the user picks the few types that the project needs. */
const MAXIMUM_PRESELECTED_COUNT = 12;

interface ComponentChoicesProps {
  fileName: string;
  preview: ComponentPreview;
  onAdd: (families: readonly ImportedFamily[]) => void;
}

export function ComponentChoices({
  fileName,
  preview,
  onAdd,
}: ComponentChoicesProps): React.JSX.Element {
  const { t } = useTranslation('meshes');
  const { editor, candidates, omittedCount } = preview;
  const isLibrary = candidates.length > MAXIMUM_PRESELECTED_COUNT;
  const [selection, setSelection] = useState(isLibrary ? [] : candidates);
  const [query, setQuery] = useState('');
  const [taskQueue] = useState(createTaskQueue);
  const columnCount = Math.min(useIsPhoneWidth() ? 2 : 4, candidates.length);
  const searchText = normalizeSearchText(query.trim());
  const matches = candidates.filter(({ type }) =>
    normalizeSearchText(type.name).includes(searchText),
  );
  const unselectedMatches = matches.filter(candidate => !selection.includes(candidate));
  const isAllSelected = unselectedMatches.length === 0;
  return (
    <>
      <View className="gap-2 px-5 pb-2">
        <AppText tone="mutedForeground">{t('import.choose', { name: fileName })}</AppText>
        {omittedCount > 0 && (
          <AppText tone="error">{t('import.omitted', { size: omittedCount })}</AppText>
        )}
        {isLibrary && (
          <TextField
            label={t('common:actions.search')}
            placeholder={t('common:actions.search')}
            autoCapitalize="none"
            clearButtonMode="while-editing"
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        )}
      </View>
      <FlatList
        key={columnCount}
        numColumns={columnCount}
        data={matches}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText tone="mutedForeground" className="py-8 text-center">
            {t('import.noMatch')}
          </AppText>
        }
        extraData={selection}
        initialNumToRender={4}
        windowSize={3}
        keyExtractor={({ type }) => type.id}
        className="flex-1"
        contentContainerClassName="px-4 pb-4"
        renderItem={({ item }) => (
          <View className="p-1" style={{ width: `${100 / columnCount}%` }}>
            <CandidateCard
              editor={editor}
              type={item.type}
              taskQueue={taskQueue}
              isChecked={selection.includes(item)}
              onChange={isChecked =>
                setSelection(
                  isChecked ? [...selection, item] : selection.filter(other => other !== item),
                )
              }
            />
          </View>
        )}
      />
      <View className="flex-row flex-wrap justify-end gap-2 border-t border-border px-5 py-3">
        {matches.length > 1 && (
          <Button
            label={t(isAllSelected ? 'import.selectNone' : 'import.selectAll')}
            onPress={() => setSelection(isAllSelected ? [] : [...selection, ...unselectedMatches])}
          />
        )}
        <Button
          variant="primary"
          label={t('import.add', { size: selection.length })}
          isDisabled={selection.length === 0}
          onPress={() => onAdd(selection.map(({ source }) => source))}
        />
      </View>
    </>
  );
}
