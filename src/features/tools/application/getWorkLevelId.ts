import { listLevels, type Id, type RecordReader, type View } from '#features/model/domain';
import { getViewFrame } from '#features/views/domain';

/** Returns the level that new elements get in `view`: its own, or else the lowest. */
export function getWorkLevelId(view: View, records: RecordReader): Id {
  return 'levelId' in view ? view.levelId : listLevels(records)[0].id;
}

/** Returns the highest level under the cut of a plan. In a roof plan, that is the top of the building. */
export function getRoofLevelId(view: View, records: RecordReader): Id {
  const cutElevation = view.kind === 'plan' ? getViewFrame(view, records).origin.z : -Infinity;
  const level = listLevels(records)
    .filter(({ elevation }) => elevation < cutElevation)
    .pop();
  return level?.id ?? getWorkLevelId(view, records);
}
