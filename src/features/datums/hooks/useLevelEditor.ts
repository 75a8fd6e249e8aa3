import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import { deleteRecords, type Editor } from '#features/editor/application';
import { listLevels, type Id, type Level } from '#features/model/domain';
import { showToast, type MenuItem } from '#shared/ui';
import { createLevel, setStoreyHeight } from '../application';
import { listLevelsByOrder, reorderLevel } from '../domain';
import { useDatumRowFactory, type DatumRowModel } from './useDatumRowFactory';
import { useLevelCopyActions } from './useLevelCopyActions';

export interface LevelEditorModel {
  /** From the top of the building to its bottom, unless the user has reordered them. */
  readonly levelIds: readonly Id[];
  /** The level whose deletion awaits confirmation. */
  readonly levelToDelete: Level | undefined;
  createLevelRow(levelId: Id): DatumRowModel;
  addLevel(): void;
  deleteLevel(level: Level): void;
  closeConfirmation(): void;
}

export function useLevelEditor(editor: Editor): LevelEditorModel {
  const { t } = useTranslation('datums');
  const listCopyActions = useLevelCopyActions(editor);
  const { commitField, findRefusal, runCommand } = useCommandRunner(editor);
  const createRow = useDatumRowFactory(editor, 'elevation');
  const [levelToDelete, setLevelToDelete] = useState<Level>();
  useStore(editor.store, state => state.document.levels);
  const levels = listLevelsByOrder(editor.model);
  const levelsByElevation = listLevels(editor.model);

  function requestDeletion(level: Level): void {
    const refusal = findRefusal(deleteRecords([level.id]));
    if (refusal === undefined) {
      setLevelToDelete(level);
    } else {
      showToast(refusal, 'error');
    }
  }

  function listActions({ id: levelId }: Level, index: number): MenuItem[] {
    const reorderActions = [
      { label: t('editor.moveUp'), icon: ArrowUp, targetIndex: index + 1 },
      { label: t('editor.moveDown'), icon: ArrowDown, targetIndex: index - 1 },
    ]
      .filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < levels.length)
      .map(({ targetIndex, ...item }) => ({
        ...item,
        onPress: () => runCommand(reorderLevel({ levelId, index: targetIndex })),
      }));
    return [...listCopyActions(levelId), ...reorderActions];
  }

  function createLevelRow(levelId: Id): DatumRowModel {
    const index = levels.findIndex(({ id }) => id === levelId);
    const level = levels[index];
    const levelAbove = levelsByElevation.find(({ elevation }) => elevation > level.elevation);
    return createRow({
      datum: level,
      coordinate: level.elevation,
      spacing: levelAbove && levelAbove.elevation - level.elevation,
      commitSpacing: height => commitField(setStoreyHeight({ levelId: level.id, height })),
      actions: listActions(level, index),
      onDelete: () => requestDeletion(level),
    });
  }

  return {
    levelIds: levels.map(({ id }) => id).reverse(),
    createLevelRow,
    levelToDelete,
    addLevel: () => runCommand(createLevel({ translate: t })),
    deleteLevel: level => runCommand(deleteRecords([level.id])),
    closeConfirmation: () => setLevelToDelete(undefined),
  };
}
