import type { AnnotationKind, AnnotationOf } from '#features/model/domain';
import type { AnnotationDefinition } from './AnnotationDefinition';
import { detailLineDefinition } from './detail/detailLineDefinition';
import { filledRegionDefinition } from './detail/filledRegionDefinition';
import { dimensionDefinition } from './dimension/dimensionDefinition';
import { spotElevationDefinition } from './spot/spotElevationDefinition';
import { tagDefinition } from './tag/tagDefinition';
import { textDefinition } from './text/textDefinition';

export const ANNOTATION_DEFINITIONS: {
  readonly [Kind in AnnotationKind]: AnnotationDefinition<AnnotationOf<Kind>>;
} = {
  dimension: dimensionDefinition,
  tag: tagDefinition,
  text: textDefinition,
  spotElevation: spotElevationDefinition,
  detailLine: detailLineDefinition,
  filledRegion: filledRegionDefinition,
};
