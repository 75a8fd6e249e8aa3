import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): React.JSX.Element {
  return (
    <AppText role="heading" variant="overline" tone="mutedForeground">
      {children}
    </AppText>
  );
}
