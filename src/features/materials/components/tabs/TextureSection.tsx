import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BUNDLED_TEXTURES, createBundledTextureRecord } from '#features/elements/domain';
import type { RecordReader, Texture } from '#features/model/domain';
import { AppText, Button, IconButton } from '#shared/ui';
import { drawTextureSwatch } from '../../domain';
import type { MaterialForm } from '../../hooks/useMaterialForm';
import { FormSection } from '../FormSection';
import { TextureLibraryDialog } from '../pickers/TextureLibraryDialog';
import { Swatch } from '../Swatch';

const SWATCH_SIZE = 42;

interface TextureSectionProps {
  texture: Texture | undefined;
  records: RecordReader;
  form: MaterialForm;
}

export function TextureSection({ texture, records, form }: TextureSectionProps): React.JSX.Element {
  const { t } = useTranslation('materials');
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const swatch = useMemo(() => texture && drawTextureSwatch(texture, records), [texture, records]);
  const bundledName = BUNDLED_TEXTURES.find(
    ({ name }) => createBundledTextureRecord(name).id === texture?.id,
  )?.name;
  return (
    <FormSection title={t('texture')}>
      <View className="min-h-11 flex-row items-center gap-3">
        {swatch ? (
          <>
            <Swatch displayList={swatch} size={SWATCH_SIZE} />
            <AppText variant="label" className="flex-1">
              {bundledName ? t(`textures:names.${bundledName}`) : t('ownImage')}
            </AppText>
            <IconButton
              label={t('removeTexture')}
              icon={X}
              tone="mutedForeground"
              onPress={() => form.setTexture(null)}
            />
          </>
        ) : (
          <AppText tone="mutedForeground" className="flex-1">
            {t('noTexture')}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('textureLibrary')}
          icon={LayoutGrid}
          onPress={() => setIsLibraryOpen(true)}
        />
        <Button
          label={t('chooseImage')}
          icon={ImagePlus}
          isDisabled={form.isLoadingImage}
          onPress={form.pickImage}
        />
      </View>
      {isLibraryOpen && (
        <TextureLibraryDialog
          records={records}
          selectedName={bundledName}
          onSelect={form.setTexture}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
    </FormSection>
  );
}
