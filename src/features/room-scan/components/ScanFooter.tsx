import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** A status beside the buttons of a step, or above them where the dialog is narrow. */
export function ScanFooter({
  actions,
  children,
}: PropsWithChildren<{ actions: ReactNode }>): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-6 gap-y-3 px-5 py-4">
      {Boolean(children) && <View className="grow basis-64">{children}</View>}
      <View className="shrink flex-row flex-wrap justify-end gap-2">{actions}</View>
    </View>
  );
}
