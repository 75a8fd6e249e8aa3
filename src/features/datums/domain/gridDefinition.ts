import { moveColumnsWithGrids, PINNED_PARAMETER } from '#features/elements/domain';
import { gridSchema, type Grid, type RecordDefinition } from '#features/model/domain';
import { NAME_PARAMETER, validateUniqueName } from '#features/views/domain';
import { add2, scale2 } from '#shared/domain/geometry';
import { datumLineDefinition, validateDatumLength } from './datumLineDefinition';
import { createGridName, getGridNormal, getGridPosition } from './gridLayout';

export const gridDefinition: RecordDefinition<Grid> = {
  ...datumLineDefinition,
  labelKey: 'datums:grid',
  parameters: [
    NAME_PARAMETER,
    {
      key: 'position',
      labelKey: 'datums:parameters.position',
      group: 'constraints',
      kind: 'length',
      getValue: getGridPosition,
      setValue: (draft, position) => {
        const offset = scale2(getGridNormal(draft), position - getGridPosition(draft));
        draft.start = add2(draft.start, offset);
        draft.end = add2(draft.end, offset);
      },
    },
    {
      key: 'bubbles',
      labelKey: 'datums:parameters.bubbles',
      group: 'graphics',
      kind: 'choice',
      listChoices: () =>
        gridSchema.shape.bubbles.options.map(value => ({
          value,
          labelKey: `datums:bubbles.${value}`,
        })),
      getValue: grid => grid.bubbles,
      setValue: (draft, value) => {
        draft.bubbles = gridSchema.shape.bubbles.parse(value);
      },
    },
    PINNED_PARAMETER,
  ],
  validate: (grid, model) => {
    validateDatumLength(grid);
    validateUniqueName(grid, model.listRecords('grids'));
  },
  updateSharedNeighbours: moveColumnsWithGrids,
  initializeCopy: (draft, { model }) => {
    draft.name = createGridName(model, draft);
  },
};
