import { getElement } from '#features/model/domain';
import type { Command, ExtrusionRoof, FootprintRoof, Id, Roof } from '#features/model/domain';
import {
  createExtrusionRoofDraft,
  createFootprintRoofDraft,
  getFormSlopes,
  isTopRaised,
  listWallsUnderRoof,
  validateSketch,
} from '../../domain';

/** Without `slopes` and `overhangs`, the edges get those of `form`, `slope` and `overhang`. */
export function createFootprintRoof(
  input: Pick<FootprintRoof, 'levelId' | 'boundary'> & Partial<FootprintRoof>,
): Command<Id> {
  return transaction => {
    validateSketch(input.boundary);
    const roof = { ...createFootprintRoofDraft(transaction.model, input.levelId), ...input };
    return insertRoof({
      ...roof,
      slopes: input.slopes ?? getFormSlopes(roof),
      overhangs: input.overhangs ?? roof.boundary.map(loop => loop.map(() => roof.overhang)),
    })(transaction);
  };
}

export function createExtrusionRoof(
  input: Pick<ExtrusionRoof, 'levelId' | 'profile'> & Partial<ExtrusionRoof>,
): Command<Id> {
  return transaction =>
    insertRoof({ ...createExtrusionRoofDraft(transaction.model, input.levelId), ...input })(
      transaction,
    );
}

/** The walls under a new roof attach their tops to it. */
function insertRoof(draft: Roof): Command<Id> {
  return transaction => {
    const id = transaction.createId();
    transaction.putRecord('elements', { ...draft, id });
    attachWallsToRoof(id)(transaction);
    return id;
  };
}

/** Exterior walls rise to the roof, while partitions are only cut by it. */
export function attachWallsToRoof(roofId: Id): Command {
  return ({ model, updateRecord }) => {
    for (const { wall, isPartition } of listWallsUnderRoof(
      model,
      getElement(model, 'roof', roofId),
    )) {
      updateRecord('elements', wall, draft => {
        draft.attachedTopIds = [...(wall.attachedTopIds ?? []), roofId];
        if (isPartition && !isTopRaised(wall)) {
          draft.isHeightLimited = true;
        } else {
          delete draft.isHeightLimited;
        }
      });
    }
  };
}
