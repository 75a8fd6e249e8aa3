import {
  getSketchArea,
  getSketchHandles,
  getSketchRegions,
  validateSketch,
} from '#features/elements/domain';
import type { AnnotationOf } from '#features/model/domain';
import { ANNOTATION_BEHAVIOUR, createHandleGetter } from '../annotationBehaviour';
import type { AnnotationDefinition } from '../AnnotationDefinition';
import { COMMON_PARAMETERS } from '../annotationParameters';
import { drawRegionFill } from './drawRegionFill';

type FilledRegion = AnnotationOf<'filledRegion'>;

export const filledRegionDefinition: AnnotationDefinition<FilledRegion> = {
  ...ANNOTATION_BEHAVIOUR,
  labelKey: 'annotations:kinds.filledRegion',
  parameters: [
    ...COMMON_PARAMETERS,
    {
      key: 'area',
      labelKey: 'elements:parameters.area',
      group: 'dimensions',
      kind: 'area',
      getValue: region => getSketchArea(region.boundary),
    },
  ],
  validate: region => validateSketch(region.boundary),
  getPinnedPoints: region => region.boundary.flat(),
  getHandles: createHandleGetter<FilledRegion>((region, { model }) =>
    getSketchHandles(region, 0).map(({ key, kind, position, direction, moveTo }) => ({
      key,
      kind,
      point: position,
      axis: direction,
      moveTo: (draft, point) => moveTo(draft, { ...point, z: 0 }, model),
    })),
  ),
  drawFigure: (region, context) => drawRegionFill(getSketchRegions(region.boundary), context),
};
