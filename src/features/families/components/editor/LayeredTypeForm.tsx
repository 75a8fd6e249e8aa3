import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { LayeredType } from '#features/model/domain';
import { AppText, Button, Menu } from '#shared/ui';
import { addLayer } from '../../application';
import { useTypeDescriber } from '../../hooks/useTypeDescriber';
import { TypePicture } from '../pictures/TypePicture';
import { LayerHeader, LayerRow } from './LayerRow';
import { listMaterialChoices } from './listMaterialChoices';

interface LayeredTypeFormProps {
  editor: Editor;
  type: LayeredType;
}

export function LayeredTypeForm({ editor, type }: LayeredTypeFormProps): React.JSX.Element {
  const { t } = useTranslation('families');
  const { runCommand } = useCommandRunner(editor);
  const materialChoices = listMaterialChoices(editor.model);
  return (
    <>
      <SectionPreview editor={editor} type={type} />
      <View className="gap-2">
        <LayerHeader />
        {type.layers.map((_, index) => (
          <LayerRow
            key={index}
            editor={editor}
            type={type}
            index={index}
            materialChoices={materialChoices}
          />
        ))}
        <Menu
          items={materialChoices.map(choice => ({
            ...choice,
            onPress: () => runCommand(addLayer({ typeId: type.id, materialId: choice.value })),
          }))}
          renderTrigger={openMenu => (
            <Button label={t('layers.add')} icon={Plus} onPress={openMenu} />
          )}
        />
      </View>
    </>
  );
}

function SectionPreview({ editor, type }: LayeredTypeFormProps): React.JSX.Element {
  const { t } = useTranslation('families');
  const describeType = useTypeDescriber(editor.model);
  const isWall = type.category === 'wall';
  return (
    <View className="items-center rounded-card border border-border bg-background px-2 pb-3 pt-2">
      <View className="w-full max-w-sm">
        <TypePicture editor={editor} type={type} variant="editor" className="h-36" />
        {isWall && (
          <View className="flex-row justify-between px-2.5">
            <AppText variant="caption" tone="mutedForeground">
              {t('layers.exterior')}
            </AppText>
            <AppText variant="caption" tone="mutedForeground">
              {t('layers.interior')}
            </AppText>
          </View>
        )}
        <AppText variant="label" className="text-center">
          {describeType(type)}
        </AppText>
      </View>
    </View>
  );
}
