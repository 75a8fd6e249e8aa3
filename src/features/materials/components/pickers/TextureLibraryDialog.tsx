import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BUNDLED_TEXTURES, createBundledTextureRecord } from '#features/elements/domain';
import type { RecordReader, Texture } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { Dialog } from '#shared/ui';
import { drawTextureSwatch } from '../../domain';
import { FormSection } from '../FormSection';
import { SwatchGrid } from './SwatchGrid';

interface TextureLibraryDialogProps {
  records: RecordReader;
  selectedName: string | undefined;
  onSelect: (texture: Texture) => void;
  onClose: () => void;
}

export function TextureLibraryDialog({
  records,
  selectedName,
  onSelect,
  onClose,
}: TextureLibraryDialogProps): React.JSX.Element {
  const { t } = useTranslation('textures');
  const sections = useMemo(
    () =>
      Array.from(
        groupBy(BUNDLED_TEXTURES, texture => texture.group),
        ([group, textures]) => ({
          title: t(`groups.${group}`),
          choices: textures.map(({ name }) => ({
            value: name,
            label: t(`names.${name}`),
            displayList: drawTextureSwatch(createBundledTextureRecord(name), records),
          })),
        }),
      ),
    [records, t],
  );

  function selectTexture(name: string): void {
    onSelect(createBundledTextureRecord(name));
    onClose();
  }

  return (
    <Dialog isWide title={t('materials:textureLibrary')} onClose={onClose}>
      {sections.map(({ title, choices }) => (
        <FormSection key={title} title={title}>
          <SwatchGrid
            label={title}
            choices={choices}
            value={selectedName}
            onChange={selectTexture}
          />
        </FormSection>
      ))}
    </Dialog>
  );
}
