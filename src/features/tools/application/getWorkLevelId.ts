import { listLevels, type Id, type RecordReader, type View } from '#features/model/domain';

/** Returns the level that new elements get in `view`: its own, or else the lowest. */
export function getWorkLevelId(view: View, records: RecordReader): Id {
  return 'levelId' in view ? view.levelId : listLevels(records)[0].id;
}
