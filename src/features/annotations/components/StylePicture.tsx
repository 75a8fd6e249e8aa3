import { useMemo } from 'react';
import { DisplayListPicture } from '#features/canvas';
import type { AnnotationStyle } from '#features/model/domain';
import { drawStyleSample } from '../domain';

const SIZES = { thumbnail: { width: 64, height: 36 }, preview: { width: 200, height: 112 } };

interface StylePictureProps {
  annotationStyle: AnnotationStyle;
  variant?: keyof typeof SIZES;
}

export function StylePicture({
  annotationStyle,
  variant = 'thumbnail',
}: StylePictureProps): React.JSX.Element {
  const displayList = useMemo(() => drawStyleSample(annotationStyle), [annotationStyle]);
  return <DisplayListPicture displayList={displayList} {...SIZES[variant]} />;
}
