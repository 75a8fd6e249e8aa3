import type { Column, Command, Id } from '#features/model/domain';
import {
  createColumnDraft,
  createStructureError,
  isColumnPositionOccupied,
  listGridIntersections,
} from '../../domain';

type ColumnInput = Pick<Column, 'levelId' | 'point'> & Partial<Column>;

/** Refuses a position that has a column, since the second one would be invisible. */
export function createColumn(input: ColumnInput): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const column = { ...createColumnDraft(model, input.levelId), ...input, id: createId() };
    if (isColumnPositionOccupied(model, column)) {
      throw createStructureError(
        'columnAlreadyPlaced',
        `a column stands at (${column.point.x}, ${column.point.y})`,
      );
    }
    putRecord('elements', column);
    return column.id;
  };
}

/** Creates a column at each intersection of the grids that has none yet. */
export function createColumnsAtGrids({
  gridIds,
  ...fields
}: Omit<ColumnInput, 'point'> & { gridIds: readonly Id[] }): Command<Id[]> {
  return transaction => {
    const { model } = transaction;
    const draft = { ...createColumnDraft(model, fields.levelId), ...fields };
    const ids = listGridIntersections(gridIds.map(id => model.getRecord('grids', id))).flatMap(
      point =>
        isColumnPositionOccupied(model, { ...draft, point })
          ? []
          : createColumn({ ...draft, point })(transaction),
    );
    if (ids.length === 0) {
      throw createStructureError(
        'noGridIntersections',
        `${gridIds.length} grids have no free intersection`,
      );
    }
    return ids;
  };
}
