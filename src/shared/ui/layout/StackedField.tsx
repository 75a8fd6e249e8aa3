import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../content';

interface StackedFieldProps extends PropsWithChildren {
  label: string;
  className?: string;
}

/** A control below its label. */
export function StackedField({
  label,
  className = '',
  children,
}: StackedFieldProps): React.JSX.Element {
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="label">{label}</AppText>
      {children}
    </View>
  );
}
