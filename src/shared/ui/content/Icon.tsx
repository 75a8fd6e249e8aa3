import type { LucideIcon } from 'lucide-react-native';
import { useThemeColours, type ColourToken } from '../theme';

interface IconProps {
  icon: LucideIcon;
  tone?: ColourToken;
  size?: number;
}

export function Icon({
  icon: Glyph,
  tone = 'foreground',
  size = 20,
}: IconProps): React.JSX.Element {
  return <Glyph aria-hidden color={useThemeColours()[tone]} size={size} strokeWidth={1.75} />;
}
