import { Circle, Group, Path, type Transforms3d } from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { ThemeColours } from '#shared/ui';
import type { CanvasFrame } from '../hooks/CanvasFrameContext';
import type { MagnifierState } from '../hooks/useMagnifier';
import { getMagnifierCentre, MAGNIFIER_RADIUS as RADIUS } from '../domain';

const MAGNIFICATION = 1.75;
const CROSSHAIR_PATH = 'M-7 0H7M0 -7V7';
const LENS_CLIP = {
  rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
  rx: RADIUS,
  ry: RADIUS,
};

// React contexts do not reach the children of a Skia canvas, so these are props.
interface MagnifierProps extends PropsWithChildren {
  state: MagnifierState;
  frame: CanvasFrame;
  colours: ThemeColours;
}

/** Shows the part of `children` that the finger covers. `children` draw in screen points. */
export function Magnifier({
  state: { fingerPosition, visibility },
  frame: { size, insets },
  colours,
  children,
}: MagnifierProps): React.JSX.Element {
  const lensTransform = useDerivedValue<Transforms3d>(() => {
    const { x, y } = getMagnifierCentre(fingerPosition.get(), size, insets);
    return [{ translateX: x }, { translateY: y }, { scale: visibility.get() }];
  });
  const contentTransform = useDerivedValue<Transforms3d>(() => {
    const { x, y } = fingerPosition.get();
    return [{ scale: MAGNIFICATION }, { translateX: -x }, { translateY: -y }];
  });
  return (
    <Group transform={lensTransform}>
      <Circle cx={0} cy={0} r={RADIUS} color={colours.paper} />
      <Group clip={LENS_CLIP}>
        <Group transform={contentTransform}>{children}</Group>
      </Group>
      <Group style="stroke" color={colours.mutedForeground}>
        <Path path={CROSSHAIR_PATH} strokeWidth={1} />
        <Circle cx={0} cy={0} r={RADIUS} strokeWidth={1.5} />
      </Group>
    </Group>
  );
}
