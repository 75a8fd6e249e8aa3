import type { ViewProps } from 'react-native';
import { parseHexColour } from '#shared/domain/display-list';
import { useThemeColours } from '../theme';
import { Card } from './Card';

const SHADOW_OPACITY = 0.12;

/** A card over the canvas or a screen. Only these have a shadow. */
export function FloatingCard({ style, ...props }: ViewProps): React.JSX.Element {
  const channels = parseHexColour(useThemeColours().scrim).join(', ');
  const boxShadow = `0 4px 16px rgba(${channels}, ${SHADOW_OPACITY})`;
  return <Card style={[{ boxShadow }, style]} {...props} />;
}
