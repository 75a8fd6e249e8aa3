import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Editor } from '#features/editor/application';
import type { Material } from '#features/model/domain';
import { formatLength, getLengthSymbol } from '#shared/domain/units';
import { AppText, SegmentedControl, useIsPhoneWidth, useUnitFormat } from '#shared/ui';
import { drawMaterialCube, PREVIEW_CUBE_SIZE_MM } from '../domain';
import { useMaterialForm } from '../hooks/useMaterialForm';
import { Swatch } from './Swatch';
import { AppearanceTab } from './tabs/AppearanceTab';
import { GraphicsTab } from './tabs/GraphicsTab';
import { IdentityTab } from './tabs/IdentityTab';

const TABS = ['identity', 'graphics', 'appearance'] as const;
const PREVIEW_SIZES = { phone: 112, tablet: 168 };

interface MaterialDetailProps {
  editor: Editor;
  material: Material;
  users: readonly string[];
  actions: ReactNode;
}

export function MaterialDetail({
  editor,
  material,
  users,
  actions,
}: MaterialDetailProps): React.JSX.Element {
  const { t } = useTranslation('materials');
  const format = useUnitFormat();
  const form = useMaterialForm(editor, material.id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('identity');
  const previewSize = PREVIEW_SIZES[useIsPhoneWidth() ? 'phone' : 'tablet'];
  const preview = useMemo(() => drawMaterialCube(material, editor.model), [material, editor]);
  const cubeSize =
    `${formatLength(PREVIEW_CUBE_SIZE_MM, format)} ${getLengthSymbol(format)}`.trim();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="gap-4 px-5 pb-5"
    >
      <View className="flex-row gap-4">
        <View>
          <Swatch label={t('preview')} displayList={preview} size={previewSize} />
        </View>
        <View className="flex-1 justify-between gap-2">
          <View className="gap-0.5">
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {material.name}
            </AppText>
            <AppText variant="caption" tone="mutedForeground">
              {t('previewSize', { size: cubeSize })}
            </AppText>
          </View>
          <View className="flex-row flex-wrap gap-2">{actions}</View>
        </View>
      </View>
      <SegmentedControl
        label={material.name}
        choices={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <View key={material.id} className="gap-4">
        {tab === 'identity' && <IdentityTab material={material} users={users} form={form} />}
        {tab === 'graphics' && <GraphicsTab material={material} form={form} />}
        {tab === 'appearance' && (
          <AppearanceTab material={material} records={editor.model} form={form} />
        )}
      </View>
    </ScrollView>
  );
}
