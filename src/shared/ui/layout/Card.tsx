import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): React.JSX.Element {
  return <View className={`rounded-card border border-border bg-card ${className}`} {...props} />;
}
