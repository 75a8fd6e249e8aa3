import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useThemeColours } from '../theme';

export function LintelMark(): React.JSX.Element {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-control bg-primary">
      <Svg width={24} height={24} viewBox="0 0 24 24">
        <Path
          d="M3 5h18v4H3zM6 9v11M18 9v11"
          fill="none"
          stroke={useThemeColours().primaryForeground}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
