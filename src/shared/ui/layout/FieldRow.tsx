import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../content';
import { useFontScale, useIsPhoneWidth, useIsSingleColumn } from '../theme';

const LAYOUT_CLASS_NAMES = {
  panel: { row: 'flex-row items-center gap-2', label: 'flex-1', control: 'w-[53%]' },
  dialog: { row: 'flex-row items-center gap-3', label: '', control: 'flex-1' },
  stacked: { row: 'gap-1', label: '', control: '' },
};
const DIALOG_LABEL_WIDTH = 144;

interface FieldRowProps {
  label: string;
  /** `stacked` puts the label above the control, as the others do where they lack the width. */
  variant?: keyof typeof LAYOUT_CLASS_NAMES;
  className?: string;
}

export function FieldRow({
  label,
  variant = 'panel',
  className = '',
  children,
}: PropsWithChildren<FieldRowProps>): React.JSX.Element {
  const isPhone = useIsPhoneWidth();
  const isSingleColumn = useIsSingleColumn();
  const labelWidth = DIALOG_LABEL_WIDTH * useFontScale();
  const layout = isSingleColumn || (isPhone && variant === 'dialog') ? 'stacked' : variant;
  const classNames = LAYOUT_CLASS_NAMES[layout];
  return (
    <View className={`${classNames.row} ${className}`}>
      <AppText
        tone="mutedForeground"
        className={classNames.label}
        style={layout === 'dialog' && { width: labelWidth }}
      >
        {label}
      </AppText>
      <View className={classNames.control}>{children}</View>
    </View>
  );
}
