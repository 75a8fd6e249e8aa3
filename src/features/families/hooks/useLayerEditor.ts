import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import { layerFunctionSchema } from '#features/model/domain';
import type { Layer, LayeredType, LayerFunction } from '#features/model/domain';
import type { Choice, MenuItem } from '#shared/ui';
import { moveLayer, removeLayer, updateLayer } from '../application';

interface LayerEditorModel {
  readonly functionChoices: readonly Choice<LayerFunction>[];
  readonly actions: readonly MenuItem[];
  commitThickness(thickness: number): string | undefined;
  setLayerFields(fields: Partial<Layer>): void;
}

export function useLayerEditor(editor: Editor, type: LayeredType, index: number): LayerEditorModel {
  const { t } = useTranslation('families');
  const { commitField, runCommand } = useCommandRunner(editor);
  const address = { typeId: type.id, index };
  const moveUp = {
    label: t('layers.moveUp'),
    icon: ArrowUp,
    onPress: () => runCommand(moveLayer({ ...address, targetIndex: index - 1 })),
  };
  const moveDown = {
    label: t('layers.moveDown'),
    icon: ArrowDown,
    onPress: () => runCommand(moveLayer({ ...address, targetIndex: index + 1 })),
  };
  return {
    functionChoices: layerFunctionSchema.options.map(value => ({
      value,
      label: t(`functions.${value}`),
    })),
    actions: [
      ...(index > 0 ? [moveUp] : []),
      ...(index < type.layers.length - 1 ? [moveDown] : []),
      {
        label: t('layers.remove'),
        icon: Trash2,
        isDestructive: true,
        onPress: () => runCommand(removeLayer(address)),
      },
    ],
    commitThickness: thickness => commitField(updateLayer({ ...address, thickness })),
    setLayerFields: fields => runCommand(updateLayer({ ...address, ...fields })),
  };
}
