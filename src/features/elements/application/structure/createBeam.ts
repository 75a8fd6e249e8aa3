import type { Beam, Command, Id } from '#features/model/domain';
import { createBeamDraft, createStructureError, listFreeSpans } from '../../domain';

export function createBeam(input: Pick<Beam, 'levelId' | 'baseLine'> & Partial<Beam>): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const id = createId();
    putRecord('elements', { ...createBeamDraft(model, input.levelId), ...input, id });
    return id;
  };
}

/** Creates a copy of `beam` between each two neighbouring columns on the grids that have none yet. */
export function createBeamsAtGrids(beam: Beam, gridIds: readonly Id[]): Command<Id[]> {
  return transaction => {
    const { model } = transaction;
    const spans = listFreeSpans(
      model,
      beam,
      gridIds.map(id => model.getRecord('grids', id)),
    );
    if (spans.length === 0) {
      throw createStructureError(
        'noFreeSpans',
        `${gridIds.length} grids have no free span between two columns`,
      );
    }
    return spans.map(({ start, end }) =>
      createBeam({ ...beam, baseLine: [start, end] })(transaction),
    );
  };
}
