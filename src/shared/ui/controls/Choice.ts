import type { LucideIcon } from 'lucide-react-native';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: LucideIcon;
}
