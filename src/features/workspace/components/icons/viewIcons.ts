import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import Layers from 'lucide-react-native/icons/layers';
import Video from 'lucide-react-native/icons/video';
import type { View } from '#features/model/domain';
import { CeilingIcon, ElevationIcon, SectionIcon } from './buildingIcons';

export const VIEW_ICONS: Record<View['kind'], LucideIcon> = {
  plan: Layers,
  ceilingPlan: CeilingIcon,
  section: SectionIcon,
  elevation: ElevationIcon,
  threeD: Box,
  camera: Video,
};
