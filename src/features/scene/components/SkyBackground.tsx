import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useThemeColours } from '#shared/ui';
import type { SceneStore } from '../application';
import { calculateSky, getGroundKind } from '../domain';

/** The sky above a landscape, and otherwise a neutral gradient that follows the theme. */
export function SkyBackground({ store }: { store: SceneStore }): React.JSX.Element {
  const { skyTop, skyBottom } = useThemeColours();
  const gradientId = useId();
  const sky = useStore(
    store,
    useShallow(({ picture }) =>
      picture && getGroundKind(picture.view) === 'landscape'
        ? calculateSky(picture.camera, picture.sunDirection)
        : { upperColour: skyTop, upperY: 0, horizonColour: skyBottom, horizonY: 0.8 },
    ),
  );
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={sky.upperY} x2={0} y2={sky.horizonY}>
          <Stop offset="0" stopColor={sky.upperColour} />
          <Stop offset="1" stopColor={sky.horizonColour} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
