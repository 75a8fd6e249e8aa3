import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { clampToCanvas, convertToPosition } from '../domain';
import { useCanvasFrame } from '../hooks/CanvasFrameContext';
import { useLayoutSize } from '../hooks/useLayoutSize';

const NO_OFFSET: Vector2 = { x: 0, y: 0 };

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view that has no background drawable.
  // The radius creates one, so a tap on the transparent part of a child does not reach the canvas.
  anchor: { position: 'absolute', left: 0, top: 0, borderRadius: 1 },
});

interface CanvasAnchorProps extends PropsWithChildren {
  /** In view coordinates. */
  point: Point2;
  /** In screen points, y down. */
  offset?: Vector2;
  /** False lets pointers through to the canvas. */
  isInteractive?: boolean;
}

/** Centres `children` on a point of the drawing, and keeps them inside the canvas. */
export function CanvasAnchor({
  point,
  offset = NO_OFFSET,
  isInteractive = true,
  children,
}: CanvasAnchorProps): React.JSX.Element {
  const { viewport, size, insets } = useCanvasFrame();
  const [boxSize, handleLayout] = useLayoutSize();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertToPosition(point, viewport.get(), size);
    const centre = clampToCanvas({ x: x + offset.x, y: y + offset.y }, boxSize, size, insets);
    return {
      transform: [
        { translateX: centre.x - boxSize.width / 2 },
        { translateY: centre.y - boxSize.height / 2 },
      ],
    };
  });
  return (
    <Animated.View
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.anchor, positionStyle]}
      onLayout={handleLayout}
    >
      {children}
    </Animated.View>
  );
}
