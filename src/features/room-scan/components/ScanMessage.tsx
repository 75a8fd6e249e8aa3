import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '#shared/ui';

interface ScanMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** Replaces the camera image. `children` are the buttons. */
export function ScanMessage({ children, ...message }: ScanMessageProps): React.JSX.Element {
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState {...message} actions={children} />
    </ScrollView>
  );
}
