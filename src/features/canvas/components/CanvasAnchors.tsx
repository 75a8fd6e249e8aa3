import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Point2 } from '#shared/domain/geometry';
import { convertToPosition, placeBoxes, type Size } from '../domain';
import { useCanvasFrame } from '../hooks/CanvasFrameContext';

const UNMEASURED_SIZE: Size = { width: 0, height: 0 };

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view that has no background drawable.
  // The radius creates one, so a tap on the transparent part of a child does not reach the canvas.
  anchor: { position: 'absolute', left: 0, top: 0, borderRadius: 1 },
});

interface Anchor {
  readonly key: string;
  /** In view coordinates. */
  readonly point: Point2;
  readonly content: ReactNode;
}

/** Centres each content on its point of the drawing, inside the canvas and clear of those before it. */
export function CanvasAnchors({ anchors }: { anchors: readonly Anchor[] }): ReactNode {
  const { viewport, size, insets } = useCanvasFrame();
  const [sizesByKey, setSizesByKey] = useState<Partial<Record<string, Size>>>({});
  // The worklet must not capture React elements.
  const boxes = anchors.map(({ key, point }) => ({
    point,
    size: sizesByKey[key] ?? UNMEASURED_SIZE,
  }));
  const corners = useDerivedValue(() => {
    const currentViewport = viewport.get();
    const preferredBoxes = boxes.map(box => ({
      centre: convertToPosition(box.point, currentViewport, size),
      size: box.size,
    }));
    return placeBoxes(preferredBoxes, size, insets).map(box => ({
      x: box.centre.x - box.size.width / 2,
      y: box.centre.y - box.size.height / 2,
    }));
  });
  return anchors.map(({ key, content }, index) => (
    <AnchorView
      key={key}
      corners={corners}
      index={index}
      onResize={boxSize => setSizesByKey(sizes => ({ ...sizes, [key]: boxSize }))}
    >
      {content}
    </AnchorView>
  ));
}

interface AnchorViewProps extends PropsWithChildren {
  corners: DerivedValue<Point2[]>;
  index: number;
  onResize: (size: Size) => void;
}

function AnchorView({ corners, index, onResize, children }: AnchorViewProps): React.JSX.Element {
  const positionStyle = useAnimatedStyle(() => {
    // `corners` gets the entry of a new anchor only after its first render.
    const corner: Point2 | undefined = corners.get()[index];
    return {
      opacity: corner ? 1 : 0,
      transform: [{ translateX: corner?.x ?? 0 }, { translateY: corner?.y ?? 0 }],
    };
  });
  return (
    <Animated.View
      style={[styles.anchor, positionStyle]}
      onLayout={({ nativeEvent: { layout } }) =>
        onResize({ width: layout.width, height: layout.height })
      }
    >
      {children}
    </Animated.View>
  );
}
