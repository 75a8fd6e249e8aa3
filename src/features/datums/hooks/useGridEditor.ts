import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import { deleteRecords, type Editor } from '#features/editor/application';
import { appendGrid, copyGrid, setGridSpacing } from '../application';
import { getGridPosition, isVerticalLine, listGrids } from '../domain';
import { useDatumRowFactory, type DatumRowModel } from './useDatumRowFactory';

interface GridEditorModel {
  readonly rows: readonly DatumRowModel[];
  addGrid(): void;
}

/** Edits the vertical or the horizontal grids. */
export function useGridEditor(editor: Editor, isVertical: boolean): GridEditorModel {
  const { t } = useTranslation('datums');
  const { commitField, runCommand } = useCommandRunner(editor);
  const createRow = useDatumRowFactory(editor, 'position');
  useStore(editor.store, state => state.document.grids);
  const grids = listGrids(editor.model).filter(grid => isVerticalLine(grid) === isVertical);
  const positions = grids.map(getGridPosition);

  return {
    rows: grids.map((grid, index) =>
      createRow({
        datum: grid,
        coordinate: positions[index],
        spacing: index > 0 ? Math.abs(positions[index] - positions[index - 1]) : undefined,
        commitSpacing: spacing => commitField(setGridSpacing({ gridId: grid.id, spacing })),
        actions: [
          { label: t('editor.copy'), icon: Copy, onPress: () => runCommand(copyGrid(grid.id)) },
        ],
        onDelete: () => runCommand(deleteRecords([grid.id])),
      }),
    ),
    addGrid: () => runCommand(appendGrid({ isVertical })),
  };
}
