import { getLevelElevation } from '#features/model/domain';
import type { Camera, RecordReader, SectionView, View } from '#features/model/domain';
import {
  cross3,
  dot2,
  getDirection2,
  getLength3,
  normalize3,
  PARALLEL_TOLERANCE,
  scale3,
  subtract3,
  WORLD_FRAME,
  type Frame3,
} from '#shared/domain/geometry';

/** Returns the view's coordinate system: z points at the viewer and is 0 on the cut plane or eye. */
export function getViewFrame(view: View, records: RecordReader): Frame3 {
  switch (view.kind) {
    case 'plan':
    case 'ceilingPlan': {
      const z = getLevelElevation(records, view.levelId) + view.viewRange.cut;
      // A ceiling plan is reflected: it looks up but keeps x and y, so its frame is left-handed.
      const zAxis = { x: 0, y: 0, z: view.kind === 'plan' ? 1 : -1 };
      return { ...WORLD_FRAME, origin: { x: 0, y: 0, z }, zAxis };
    }
    case 'section':
    case 'elevation':
      return getSectionFrame(view);
    case 'threeD':
    case 'camera':
      return getCameraFrame(view.camera);
  }
}

/** View y is the elevation. View x does not change when the section line is lengthened. */
export function getSectionFrame({
  sectionLine: [start, end],
}: Pick<SectionView, 'sectionLine'>): Frame3 {
  const direction = getDirection2(start, end);
  const zAxis = { x: direction.y, y: -direction.x, z: 0 };
  return {
    origin: scale3(zAxis, dot2(zAxis, start)),
    xAxis: { ...direction, z: 0 },
    yAxis: WORLD_FRAME.zAxis,
    zAxis,
  };
}

export function getCameraFrame({ eye, target }: Pick<Camera, 'eye' | 'target'>): Frame3 {
  const zAxis = normalize3(subtract3(eye, target));
  const horizontalAxis = cross3(WORLD_FRAME.zAxis, zAxis);
  const isVertical = getLength3(horizontalAxis) < PARALLEL_TOLERANCE;
  const xAxis = isVertical ? WORLD_FRAME.xAxis : normalize3(horizontalAxis);
  return { origin: eye, xAxis, yAxis: cross3(zAxis, xAxis), zAxis };
}
