import { Pressable, View } from 'react-native';
import { AppText, type TextTone } from '../content';

interface SwitchRowProps {
  label: string;
  description?: string;
  tone?: TextTone;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  tone,
  isOn,
  onChange,
}: SwitchRowProps): React.JSX.Element {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-4 active:opacity-60"
    >
      <View className="flex-1 gap-0.5 py-1">
        <AppText tone={tone}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="mutedForeground">
            {description}
          </AppText>
        )}
      </View>
      <View
        className={`w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-primary' : 'items-start bg-muted-foreground/50'}`}
      >
        <View className="h-6 w-6 rounded-full bg-primary-foreground" />
      </View>
    </Pressable>
  );
}
