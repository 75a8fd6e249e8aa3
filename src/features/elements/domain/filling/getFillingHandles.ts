import type { Handle, ModelReader, RecordReader } from '#features/model/domain';
import { isPlanFrame, type Frame3, type Point3 } from '#shared/domain/geometry';
import { getHostedHandles } from '../hosted/getHostedHandles';
import { convertToPlanPoint, getFillingLayout, type Filling } from './getFillingLayout';

/** From the wall's faces. It separates the handles for a finger at the zoom of a whole house. */
const HANDLE_DISTANCE_MM = 750;

export function getFillingHandles<Target extends Filling>(
  filling: Target,
  model: ModelReader,
  viewFrame: Frame3,
): Handle<Target>[] {
  const flipHandles = isPlanFrame(viewFrame) ? getFlipHandles(filling, model) : [];
  return [...getHostedHandles(filling, model, viewFrame), ...flipHandles];
}

function getFlipHandles<Target extends Filling>(
  filling: Target,
  records: RecordReader,
): Handle<Target>[] {
  const layout = getFillingLayout(filling, records);
  const { frame, shape } = layout;
  const getPosition = (sideSign: number): Point3 => ({
    ...convertToPlanPoint(layout, 0, sideSign * (shape.wallThickness / 2 + HANDLE_DISTANCE_MM)),
    z: frame.origin.z,
  });
  if (shape.style.leafCount === 0) {
    return [];
  }
  const handles: Handle<Target>[] = [
    {
      key: 'flipHand',
      kind: 'flip',
      position: getPosition(1),
      direction: frame.xAxis,
      moveTo: draft => {
        draft.isHandFlipped = !filling.isHandFlipped;
      },
    },
    {
      key: 'flipFacing',
      kind: 'flip',
      position: getPosition(-1),
      direction: frame.zAxis,
      moveTo: draft => {
        draft.isFacingFlipped = !filling.isFacingFlipped;
      },
    },
  ];
  return shape.style.operation === 'overhead'
    ? handles.filter(({ key }) => key !== 'flipHand')
    : handles;
}
