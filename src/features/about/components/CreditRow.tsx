import { View } from 'react-native';
import { AppText, Badge } from '#shared/ui';

interface CreditRowProps {
  title: string;
  detail: string;
  licence: string;
}

export function CreditRow({ title, detail, licence }: CreditRowProps): React.JSX.Element {
  return (
    <View className="gap-1 border-b border-border pb-3 pt-1">
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <AppText variant="label" className="max-w-full">
          {title}
        </AppText>
        <Badge label={licence} />
      </View>
      <AppText variant="caption" tone="mutedForeground">
        {detail}
      </AppText>
    </View>
  );
}
