import { buildAnnotationGraphics } from '#features/annotations/domain';
import type { Annotation } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import type { ToolHost } from '../../ToolHost';

/** In screen points. */
const MINIMUM_LINE_WIDTH = 1.25;

/** Draws annotations as they will look, in the accent colour and the units of an overlay. */
export function drawAnnotationPreview(
  host: ToolHost,
  annotations: readonly Annotation[],
): Primitive[] {
  const view = host.view.getView();
  const { text, mmPerPoint } = host.getEnvironment();
  const pointsPerPaperMm = view.scale / mmPerPoint;
  return annotations
    .flatMap(annotation =>
      buildAnnotationGraphics(annotation, { model: host.editor.model, view, text }),
    )
    .flatMap(graphic => graphic.primitives)
    .map((primitive): Primitive => {
      if (primitive.kind === 'text') {
        return { ...primitive, colour: 'accent', size: primitive.size * pointsPerPaperMm };
      }
      const { stroke, fill } = primitive;
      return {
        ...primitive,
        stroke: stroke && {
          colour: 'accent',
          width: Math.max(MINIMUM_LINE_WIDTH, stroke.width * pointsPerPaperMm),
        },
        fill: fill && { colour: fill.colour === 'paper' ? 'paper' : 'accent' },
      };
    });
}
