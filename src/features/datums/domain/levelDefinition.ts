import { PINNED_PARAMETER } from '#features/elements/domain';
import type { Handle, Level, ModelReader, RecordDefinition } from '#features/model/domain';
import {
  calculateModelBounds,
  getSectionRange,
  isFrameOfView,
  isSectionView,
  NAME_PARAMETER,
  validateUniqueName,
} from '#features/views/domain';
import { convertToWorldPoint, type Frame3 } from '#shared/domain/geometry';
import { createSequentialName } from '#shared/domain/naming';
import { completeNewLevel } from './completeNewLevel';

export const levelDefinition: RecordDefinition<Level> = {
  labelKey: 'datums:level',
  parameters: [
    NAME_PARAMETER,
    {
      key: 'elevation',
      labelKey: 'datums:parameters.elevation',
      group: 'constraints',
      kind: 'length',
      getValue: level => level.elevation,
      setValue: (draft, elevation) => {
        draft.elevation = elevation;
      },
    },
    PINNED_PARAMETER,
  ],
  validate: (level, model) => validateUniqueName(level, model.listRecords('levels')),
  getPinnedPoints: level => [{ x: 0, y: 0, z: level.elevation }],
  getHandles: getLevelHandles,
  transform: (draft, { offsetZ }) => {
    draft.elevation += offsetZ;
  },
  initializeCopy: (draft, { model }) => {
    draft.name = createSequentialName(draft.name, model.listRecords('levels'));
  },
  completeCopy: completeNewLevel,
};

/** A level has one handle, in the middle of its line in a section or elevation. */
function getLevelHandles(level: Level, model: ModelReader, frame: Frame3): Handle<Level>[] {
  const view = model
    .listRecords('views')
    .filter(isSectionView)
    .find(candidate => isFrameOfView(frame, candidate, model));
  if (!view) {
    return [];
  }
  const { minX, maxX } =
    view.cropBox ??
    (view.kind === 'section'
      ? getSectionRange(view.sectionLine)
      : calculateModelBounds(model, frame));
  return [
    {
      key: 'elevation',
      kind: 'edge',
      position: convertToWorldPoint(frame, { x: (minX + maxX) / 2, y: level.elevation, z: 0 }),
      direction: frame.yAxis,
      moveTo: (draft, position) => {
        draft.elevation = position.z;
      },
    },
  ];
}
