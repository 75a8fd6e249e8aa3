import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type LayoutRectangle } from 'react-native';
import { AnchoredCard } from './AnchoredCard';

interface PopoverProps {
  renderTrigger: (openPopover: () => void) => ReactNode;
  renderContent: (closePopover: () => void) => ReactNode;
  width?: number;
}

export function Popover({ renderTrigger, renderContent, width }: PopoverProps): React.JSX.Element {
  const triggerRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const closePopover = (): void => setIsOpen(false);

  function openPopover(): void {
    // This uncovers the card, and commits the focused field before an action runs.
    Keyboard.dismiss();
    setAnchor(undefined);
    setIsOpen(true);
    triggerRef.current?.measureInWindow((x, y, triggerWidth, height) =>
      setAnchor({ x, y, width: triggerWidth, height }),
    );
  }

  return (
    <View ref={triggerRef} collapsable={false} className="min-w-11 shrink">
      {renderTrigger(openPopover)}
      {isOpen && (
        <AnchoredCard anchor={anchor} width={width} onClose={closePopover}>
          {renderContent(closePopover)}
        </AnchoredCard>
      )}
    </View>
  );
}
