import type { PropsWithChildren } from 'react';
import { useWindowDimensions, type LayoutRectangle, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '#shared/domain/geometry';
import { FloatingCard } from '../layout';
import { useFontScale } from '../theme';
import { Overlay } from './Overlay';

const MARGIN = 6;

interface AnchoredCardProps extends PropsWithChildren {
  /** In window coordinates. The card is off screen while it is undefined. */
  anchor: LayoutRectangle | undefined;
  width?: number;
  onClose: () => void;
}

/** A card below or above `anchor`, wherever there is more space. */
export function AnchoredCard({
  anchor,
  width = 264,
  onClose,
  children,
}: AnchoredCardProps): React.JSX.Element {
  const positionStyle = usePositionStyle(anchor, width * useFontScale());
  return (
    <Overlay onClose={onClose}>
      <FloatingCard className="absolute" style={positionStyle}>
        {children}
      </FloatingCard>
    </Overlay>
  );
}

function usePositionStyle(anchor: LayoutRectangle | undefined, preferredWidth: number): ViewStyle {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!anchor) {
    return { left: windowSize.width };
  }
  const minimumLeft = insets.left + MARGIN;
  const maximumRight = windowSize.width - insets.right - MARGIN;
  const width = Math.min(Math.max(preferredWidth, anchor.width), maximumRight - minimumLeft);
  const left = clamp(anchor.x, minimumLeft, maximumRight - width);
  const top = anchor.y + anchor.height + MARGIN;
  const spaceBelow = windowSize.height - insets.bottom - MARGIN - top;
  const spaceAbove = anchor.y - insets.top - 2 * MARGIN;
  return spaceBelow >= spaceAbove
    ? { left, width, top, maxHeight: spaceBelow }
    : { left, width, bottom: windowSize.height - anchor.y + MARGIN, maxHeight: spaceAbove };
}
