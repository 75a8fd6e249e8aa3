import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import { createPathIcon } from './createPathIcon';

export const ANNOTATION_ICONS = {
  dimension: createPathIcon('Dimension', 'M2 12h20M5 6v13M19 6v13M3 14l4-4M17 14l4-4M10 8h4'),
  strokeDimension: createPathIcon('StrokeDimension', 'M2 12h20M5 4v16M8.5 4v16M15.5 4v16M19 4v16'),
  facadeDimension: createPathIcon(
    'FacadeDimension',
    'M3 5h18M3 3v4M21 3v4M3 11.5h18M3 10v3M9 10v3M15 10v3M21 10v3M3 21v-4h6M15 17h6v4',
  ),
  angleDimension: createPathIcon('AngleDimension', 'M21 20H3L15 4M15 20a12 12 0 0 0-4.8-9.6'),
  radiusDimension: createPathIcon(
    'RadiusDimension',
    'M4 4a16 16 0 0 1 16 16M4 20 15 9M10.5 9.5 15 9l-.5 4.5',
  ),
  spotElevation: createPathIcon('SpotElevation', 'M3 19h18M8 19l-4-7h8zM8 12V6M8 6h12M15 10h5'),
  tag: Tag,
  tagAll: Tags,
  text: createPathIcon('TextNote', 'M12 5h9M12 9h9M12 13h6M9 5H8L3.5 20M2.5 15.5l1 4.5 3.5-3'),
  detailLine: createPathIcon('DetailLine', 'M3 15 15 3M9 21l2.5-2.5M14 16l2-2M18.5 11.5 21 9'),
  filledRegion: createPathIcon('FilledRegion', 'M4 4h16v16H4zM4 12l8-8M4 20 20 4M12 20l8-8'),
};
