import type { AnnotationOf } from '#features/model/domain';
import {
  addScaled2,
  convertToRadians,
  createUnitVector,
  getDistance2,
  getLeftNormal,
} from '#shared/domain/geometry';
import type { PaperStyle } from '../AnnotationContext';
import type { AnnotationFigure } from '../AnnotationDefinition';
import { createLabel, measureLabel } from '../graphics/createLabel';
import { drawLeader } from '../graphics/strokes';

/** The part of a leader that is parallel to the text, in paper mm. */
const SHOULDER_LENGTH = 3;

/** Each leader leaves the first line at the side that is nearer to its tip. */
export function drawText(
  {
    text,
    geometry: [position, ...tips],
    rotation: degrees,
    alignment,
  }: Pick<AnnotationOf<'text'>, 'text' | 'geometry' | 'rotation' | 'alignment'>,
  paper: PaperStyle,
): AnnotationFigure {
  const rotation = convertToRadians(degrees);
  const label = createLabel(
    { text, position, rotation, alignment, verticalAlignment: 'top' },
    paper,
  );
  const [, , topRight, topLeft] = label.ring;
  const direction = createUnitVector(rotation);
  const lineHeight = measureLabel('X', paper).height;
  const lines = tips.flatMap(tip => {
    const isOnLeft = getDistance2(tip, topLeft) <= getDistance2(tip, topRight);
    const end = addScaled2(
      isOnLeft ? topLeft : topRight,
      getLeftNormal(direction),
      -lineHeight / 2,
    );
    const elbow = addScaled2(
      end,
      direction,
      (isOnLeft ? -SHOULDER_LENGTH : SHOULDER_LENGTH) * paper.scale,
    );
    return drawLeader([tip, elbow, end], paper);
  });
  return { lines, labels: [label] };
}
