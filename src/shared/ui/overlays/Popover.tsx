import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '#shared/domain/geometry';
import { FloatingCard } from '../layout';
import { Overlay } from './Overlay';

const MARGIN = 6;

interface PopoverProps {
  renderTrigger: (openPopover: () => void) => ReactNode;
  renderContent: (closePopover: () => void) => ReactNode;
  width?: number;
}

/** A scrolling card that opens below or above its trigger, wherever there is more space. */
export function Popover({
  renderTrigger,
  renderContent,
  width = 264,
}: PopoverProps): React.JSX.Element {
  const triggerRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const positionStyle = usePositionStyle(anchor, width);

  function openPopover(): void {
    setAnchor(undefined);
    setIsOpen(true);
    triggerRef.current?.measureInWindow((x, y, triggerWidth, height) =>
      setAnchor({ x, y, width: triggerWidth, height }),
    );
  }

  return (
    <View ref={triggerRef} collapsable={false} className="shrink">
      {renderTrigger(openPopover)}
      {isOpen && (
        <Overlay onClose={() => setIsOpen(false)}>
          <FloatingCard className="absolute" style={positionStyle}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-1.5">
              {renderContent(() => setIsOpen(false))}
            </ScrollView>
          </FloatingCard>
        </Overlay>
      )}
    </View>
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
