import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { LayeredType } from '#features/model/domain';
import {
  AppText,
  LengthField,
  RowMenu,
  SectionLabel,
  Select,
  useFontScale,
  useIsPhoneWidth,
} from '#shared/ui';
import { useLayerEditor } from '../../hooks/useLayerEditor';
import type { MaterialChoice } from './listMaterialChoices';

const THICKNESS_WIDTH = 108;
const FUNCTION_WIDTH = 152;

export function LayerHeader(): React.JSX.Element {
  const { t } = useTranslation('families');
  const fontScale = useFontScale();
  const [material, thickness, layerFunction] = [
    t('layers.material'),
    t('elements:parameters.thickness'),
    t('layers.function'),
  ];
  return useIsPhoneWidth() ? (
    <View className="pl-7">
      <SectionLabel>{`${material} · ${thickness} · ${layerFunction}`}</SectionLabel>
    </View>
  ) : (
    <View className="flex-row gap-2 pl-7 pr-[52px]">
      <View className="flex-1">
        <SectionLabel>{material}</SectionLabel>
      </View>
      <View style={{ width: THICKNESS_WIDTH * fontScale }}>
        <SectionLabel>{thickness}</SectionLabel>
      </View>
      <View style={{ width: FUNCTION_WIDTH * fontScale }}>
        <SectionLabel>{layerFunction}</SectionLabel>
      </View>
    </View>
  );
}

interface LayerRowProps {
  editor: Editor;
  type: LayeredType;
  index: number;
  materialChoices: readonly MaterialChoice[];
}

export function LayerRow({
  editor,
  type,
  index,
  materialChoices,
}: LayerRowProps): React.JSX.Element {
  const { t } = useTranslation('families');
  const fontScale = useFontScale();
  const isStacked = useIsPhoneWidth();
  const { functionChoices, actions, commitThickness, setLayerFields } = useLayerEditor(
    editor,
    type,
    index,
  );
  const layer = type.layers[index];
  const rowName = t('layers.name', { number: index + 1 });
  return (
    <View className={`flex-row items-start gap-2 ${isStacked ? 'pb-2' : ''}`}>
      <AppText variant="label" tone="mutedForeground" className="min-w-5 py-[13px]">
        {index + 1}
      </AppText>
      <View className={`flex-1 ${isStacked ? 'gap-1.5' : 'flex-row gap-2'}`}>
        <View className={isStacked ? '' : 'flex-1'}>
          <Select
            label={`${rowName}: ${t('layers.material')}`}
            choices={materialChoices}
            value={layer.materialId}
            onChange={materialId => setLayerFields({ materialId })}
          />
        </View>
        <View className="flex-row flex-wrap gap-x-2 gap-y-1.5">
          <View className="grow" style={{ width: THICKNESS_WIDTH * fontScale }}>
            <LengthField
              label={`${rowName}: ${t('elements:parameters.thickness')}`}
              value={layer.thickness}
              onCommit={commitThickness}
            />
          </View>
          <View className="grow" style={{ width: FUNCTION_WIDTH * fontScale }}>
            <Select
              label={`${rowName}: ${t('layers.function')}`}
              choices={functionChoices}
              value={layer.function}
              onChange={value => setLayerFields({ function: value })}
            />
          </View>
        </View>
      </View>
      <RowMenu rowName={rowName} items={actions} />
    </View>
  );
}
