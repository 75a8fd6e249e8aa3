import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import type { Id, Material, RecordReader } from '#features/model/domain';
import { AppText, EmptyState } from '#shared/ui';
import { drawAppearanceSwatch } from '../domain';
import { Swatch } from './Swatch';

const SWATCH_SIZE = 40;

interface MaterialRowProps {
  material: Material;
  records: RecordReader;
  isSelected: boolean;
  onSelect: (materialId: Id) => void;
}

const MaterialRow = memo(({ material, records, isSelected, onSelect }: MaterialRowProps) => {
  const swatch = useMemo(() => drawAppearanceSwatch(material, records), [material, records]);
  return (
    <Pressable
      role="button"
      aria-label={material.name}
      aria-selected={isSelected}
      onPress={() => onSelect(material.id)}
      className={`flex-row items-center gap-3 rounded-control p-2 active:opacity-60 ${isSelected ? 'bg-accent' : ''}`}
    >
      <Swatch displayList={swatch} size={SWATCH_SIZE} />
      <View className="flex-1">
        <AppText
          variant="label"
          tone={isSelected ? 'accentForeground' : 'foreground'}
          numberOfLines={2}
        >
          {material.name}
        </AppText>
        {material.class !== '' && (
          <AppText
            variant="caption"
            tone={isSelected ? 'accentForeground' : 'mutedForeground'}
            numberOfLines={1}
          >
            {material.class}
          </AppText>
        )}
      </View>
    </Pressable>
  );
});

interface MaterialListProps extends Pick<MaterialRowProps, 'records' | 'onSelect'> {
  materials: readonly Material[];
  selectedId: Id | undefined;
}

export function MaterialList({
  materials,
  selectedId,
  ...rowProps
}: MaterialListProps): React.JSX.Element {
  const { t } = useTranslation('materials');
  if (materials.length === 0) {
    return <EmptyState icon={SearchX} title={t('noMatches')} description={t('noMatchesHint')} />;
  }
  return (
    <FlatList
      data={materials}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-3 pb-3"
      renderItem={({ item }) => (
        <MaterialRow {...rowProps} material={item} isSelected={item.id === selectedId} />
      )}
    />
  );
}
