import { getElement } from '#features/model/domain';
import type { Opening, ParameterDescriptor, Recess, RecordReader } from '#features/model/domain';
import { getHostLayout } from '../hosted/getOpeningPlacement';
import { OPPOSITE_SIDES } from '../hosted/recess';

const SIDE_CHOICES = [
  { value: 'none', labelKey: 'walls:recess.none' },
  { value: 'exterior', labelKey: 'walls:locationLines.finishExt' },
  { value: 'interior', labelKey: 'walls:locationLines.finishInt' },
];

function getExteriorSide({ hostWallId }: Opening, records: RecordReader): Recess['side'] {
  return getElement(records, 'wall', hostWallId).flip ? 'right' : 'left';
}

export const RECESS_PARAMETERS: readonly ParameterDescriptor<Opening>[] = [
  {
    key: 'recessSide',
    labelKey: 'walls:recess.side',
    group: 'dimensions',
    kind: 'choice',
    listChoices: () => SIDE_CHOICES,
    getValue: (opening, model) => {
      if (!opening.recess) {
        return 'none';
      }
      return opening.recess.side === getExteriorSide(opening, model) ? 'exterior' : 'interior';
    },
    setValue: (draft, value, model) => {
      if (value === 'none') {
        delete draft.recess;
        return;
      }
      const exteriorSide = getExteriorSide(draft, model);
      draft.recess = {
        side: value === 'exterior' ? exteriorSide : OPPOSITE_SIDES[exteriorSide],
        depth: draft.recess?.depth ?? getHostLayout(draft, model).thickness / 2,
      };
    },
  },
  {
    key: 'recessDepth',
    labelKey: 'walls:recess.depth',
    group: 'dimensions',
    kind: 'length',
    isAvailable: ({ recess }) => recess !== undefined,
    getValue: ({ recess }) => recess?.depth ?? null,
    setValue: (draft, depth) => {
      if (draft.recess) {
        draft.recess.depth = depth;
      }
    },
  },
];
