import type { ViewProps } from 'react-native';
import { Card } from './Card';

const SHADOW_STYLE = { boxShadow: '0 4px 16px rgba(2, 6, 23, 0.12)' };

/** A card over the canvas or a screen. Only these have a shadow. */
export function FloatingCard({ style, ...props }: ViewProps): React.JSX.Element {
  return <Card style={[SHADOW_STYLE, style]} {...props} />;
}
