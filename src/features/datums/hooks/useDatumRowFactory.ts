import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { setParameter, setPinned, type Editor } from '#features/editor/application';
import type { Grid, Id, Level } from '#features/model/domain';
import type { MenuItem } from '#shared/ui';

/** A level or grid. The `commit…` functions return the message of a refusal. */
export interface DatumRowModel {
  readonly id: Id;
  readonly name: string;
  /** The elevation of a level or the position of a grid, in mm. */
  readonly coordinate: number;
  /** The distance to the next level above, or to the previous parallel grid. */
  readonly spacing?: number;
  readonly isPinned: boolean;
  readonly actions: readonly MenuItem[];
  commitName(name: string): string | undefined;
  commitCoordinate(coordinate: number): string | undefined;
  commitSpacing(spacing: number): string | undefined;
}

interface DatumRowInput extends Pick<
  DatumRowModel,
  'coordinate' | 'spacing' | 'actions' | 'commitSpacing'
> {
  readonly datum: Level | Grid;
  readonly onDelete: () => void;
}

/** `coordinateKey` is the key of the parameter that `commitCoordinate` sets. */
export function useDatumRowFactory(
  editor: Editor,
  coordinateKey: 'elevation' | 'position',
): (input: DatumRowInput) => DatumRowModel {
  const { t } = useTranslation('datums');
  const { commitField, runCommand } = useCommandRunner(editor);
  return ({ datum: { id, name, pinned }, actions, onDelete, ...values }) => ({
    ...values,
    id,
    name,
    isPinned: pinned,
    actions: [
      ...actions,
      {
        label: pinned ? t('editor.unpin') : t('editor.pin'),
        icon: pinned ? PinOff : Pin,
        onPress: () => runCommand(setPinned([id], !pinned)),
      },
      { label: t('common:actions.delete'), icon: Trash2, isDestructive: true, onPress: onDelete },
    ],
    commitName: text => commitField(setParameter([id], 'name', text)),
    commitCoordinate: value => commitField(setParameter([id], coordinateKey, value)),
  });
}
