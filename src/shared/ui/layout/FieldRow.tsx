import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../content';
import { useIsPhoneWidth } from '../theme/layoutBreakpoints';

const LAYOUT_CLASS_NAMES = {
  panel: { row: 'flex-row items-center gap-2', label: 'flex-1', control: 'w-[54%]' },
  dialog: { row: 'flex-row items-center gap-3', label: 'w-36', control: 'flex-1' },
  stacked: { row: 'gap-1', label: '', control: '' },
};

interface FieldRowProps {
  label: string;
  /** A `dialog` row puts the label above the control on a phone. */
  variant?: 'panel' | 'dialog';
}

export function FieldRow({
  label,
  variant = 'panel',
  children,
}: PropsWithChildren<FieldRowProps>): React.JSX.Element {
  const isStacked = useIsPhoneWidth() && variant === 'dialog';
  const classNames = LAYOUT_CLASS_NAMES[isStacked ? 'stacked' : variant];
  return (
    <View className={classNames.row}>
      <AppText tone="mutedForeground" className={classNames.label}>
        {label}
      </AppText>
      <View className={classNames.control}>{children}</View>
    </View>
  );
}
