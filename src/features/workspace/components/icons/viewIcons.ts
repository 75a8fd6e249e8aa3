import { Box, Layers, Video, type LucideIcon } from 'lucide-react-native';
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
