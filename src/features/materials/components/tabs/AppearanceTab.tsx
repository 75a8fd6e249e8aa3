import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextContext } from '#features/canvas';
import type { Material, RecordReader } from '#features/model/domain';
import { FieldRow, LengthField, Slider } from '#shared/ui';
import { findMaterialTexture } from '../../domain';
import type { MaterialForm } from '../../hooks/useMaterialForm';
import { ColourField } from '../pickers/ColourField';
import { TextureSection } from './TextureSection';

const PERCENT_RANGE = { minimum: 0, maximum: 100, step: 5 };
const ROTATION_RANGE = { minimum: -180, maximum: 180, step: 5 };

interface AppearanceTabProps {
  material: Material;
  records: RecordReader;
  form: MaterialForm;
}

export function AppearanceTab({ material, records, form }: AppearanceTabProps): React.JSX.Element {
  const { t } = useTranslation('materials');
  const text = useTextContext();
  const texture = findMaterialTexture(records, material);
  const roughnessPercent = Math.round(100 * material.roughness);
  const transparencyPercent = Math.round(100 * (1 - material.opacity));
  return (
    <>
      <TextureSection texture={texture} records={records} form={form} />
      {texture && (
        <FieldRow label={t('imageWidth')}>
          <LengthField
            label={t('imageWidth')}
            value={texture.widthMm * material.textureScale}
            onCommit={form.commitTextureWidth}
          />
        </FieldRow>
      )}
      <ColourField
        label={t('tint')}
        value={material.tint}
        onChange={tint => form.commitFields({ tint })}
      />
      <View>
        {texture && (
          <Slider
            {...ROTATION_RANGE}
            label={t('rotation')}
            value={material.textureRotation}
            valueText={text.formatAngle(material.textureRotation)}
            onSlideStart={form.startSlide}
            onChange={textureRotation => form.slideFields({ textureRotation })}
          />
        )}
        <Slider
          {...PERCENT_RANGE}
          label={t('roughness')}
          value={roughnessPercent}
          valueText={text.formatPercentage(roughnessPercent)}
          onSlideStart={form.startSlide}
          onChange={percent => form.slideFields({ roughness: percent / 100 })}
        />
        <Slider
          {...PERCENT_RANGE}
          label={t('transparency')}
          value={transparencyPercent}
          valueText={text.formatPercentage(transparencyPercent)}
          onSlideStart={form.startSlide}
          onChange={percent => form.slideFields({ opacity: (100 - percent) / 100 })}
        />
      </View>
    </>
  );
}
