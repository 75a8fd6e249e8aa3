import type { Handle, Railing, RecordReader } from '#features/model/domain';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { listRailingSpans } from './listRailingSpans';
import { getSpanPoint } from './RailingSpan';

/** Returns a handle at each end of the handrail. Both set the height of the whole railing. */
export function getHeightHandles(railing: Railing, records: RecordReader): Handle<Railing>[] {
  const spans = listRailingSpans(railing, records);
  return [getSpanPoint(spans[0], 0), getSpanPoint(spans[spans.length - 1], 1)].map(
    (point, index) => ({
      key: `height:${index}`,
      kind: 'edge',
      position: { ...point, z: point.z + railing.height },
      direction: WORLD_FRAME.zAxis,
      moveTo: (draft, position) => {
        draft.height = position.z - point.z;
      },
    }),
  );
}
