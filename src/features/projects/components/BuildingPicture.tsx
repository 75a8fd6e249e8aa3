import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop, SvgXml } from 'react-native-svg';
import { Icon, useThemeColours } from '#shared/ui';

interface BuildingPictureProps {
  /** An empty string if there is no picture, and undefined while it loads. */
  svg: string | undefined;
}

/** Fills its parent with a drawing in front of a sky. */
export const BuildingPicture = memo(({ svg }: BuildingPictureProps) => {
  const { skyTop, skyBottom } = useThemeColours();
  const gradientId = useId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={skyTop} />
            <Stop offset="1" stopColor={skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {svg === '' && <Icon icon={DraftingCompass} tone="mutedForeground" size={36} />}
        {svg ? <SvgXml xml={svg} width="100%" height="100%" /> : null}
      </View>
    </View>
  );
});
