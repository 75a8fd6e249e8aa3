import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useScreenColourResolver } from '#features/canvas';
import type { Underlay } from '#features/model/domain';
import { normalizeSearchText } from '#shared/domain/naming';
import { AppText, Button, Icon, SectionLabel, TextField } from '#shared/ui';
import { convertToPaperColour } from '../domain';

/** The list is inside the scroll view of the properties, where it cannot be virtualised. */
const ROWS_PER_PAGE = 40;
const MINIMUM_SEARCHABLE_COUNT = 9;

interface LayerListProps {
  layers: Underlay['layers'];
  onChange: (layerIndices: readonly number[], isVisible: boolean) => void;
}

/** Show all and Hide all apply to the layers that match the search. */
export function LayerList({ layers, onChange }: LayerListProps): React.JSX.Element {
  const { t } = useTranslation('underlays');
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const indices = searchLayers(layers, searchText);
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <SectionLabel>{t('layers.title')}</SectionLabel>
        <AppText variant="caption" tone="mutedForeground">
          {`${layers.filter(layer => layer.visible).length} / ${layers.length}`}
        </AppText>
      </View>
      {layers.length >= MINIMUM_SEARCHABLE_COUNT && (
        <TextField
          label={t('layers.search')}
          placeholder={t('layers.search')}
          autoCapitalize="none"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {indices.length === 0 ? (
        <AppText tone="mutedForeground">{t('layers.noMatch')}</AppText>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <View className="grow">
            <Button label={t('layers.showAll')} onPress={() => onChange(indices, true)} />
          </View>
          <View className="grow">
            <Button label={t('layers.hideAll')} onPress={() => onChange(indices, false)} />
          </View>
        </View>
      )}
      <View>
        {indices.slice(0, rowCount).map(index => (
          <LayerRow
            key={index}
            layer={layers[index]}
            onPress={() => onChange([index], !layers[index].visible)}
          />
        ))}
      </View>
      {indices.length > rowCount && (
        <Button
          variant="link"
          label={t('layers.more', { total: indices.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </View>
  );
}

/** Returns the indices of the matching layers, sorted by name. */
function searchLayers(layers: Underlay['layers'], searchText: string): number[] {
  const query = normalizeSearchText(searchText.trim());
  return layers
    .map(({ name }, index) => ({ index, text: normalizeSearchText(name) }))
    .filter(({ text }) => text.includes(query))
    .sort((a, b) => (a.text < b.text ? -1 : 1))
    .map(({ index }) => index);
}

function LayerRow({
  layer: { name, visible, colour = 'ink' },
  onPress,
}: {
  layer: Underlay['layers'][number];
  onPress: () => void;
}): React.JSX.Element {
  const resolveColour = useScreenColourResolver();
  const tone = visible ? 'foreground' : 'mutedForeground';
  return (
    <Pressable
      role="switch"
      aria-label={name}
      aria-checked={visible}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 pr-1 active:opacity-60"
    >
      <View
        className={`h-3.5 w-3.5 rounded-full ${visible ? '' : 'opacity-30'}`}
        style={{ backgroundColor: resolveColour(convertToPaperColour(colour), 'line') }}
      />
      <AppText tone={tone} numberOfLines={2} className="flex-1">
        {name}
      </AppText>
      <Icon icon={visible ? Eye : EyeOff} tone={visible ? 'link' : tone} size={18} />
    </Pressable>
  );
}
