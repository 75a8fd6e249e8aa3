import { Canvas, Group, Picture, type Transforms3d } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useThemeColours } from '#shared/ui';
import { convertToPosition } from '../domain';
import { useCanvasFrame } from '../hooks/CanvasFrameContext';
import type { CanvasPictures } from '../hooks/useCanvasPictures';
import type { MagnifierState } from '../hooks/useMagnifier';
import { Magnifier } from './Magnifier';

interface CanvasLayersProps extends CanvasPictures {
  magnifier: MagnifierState;
}

/** The overlay has its own surface, so a stylus move does not rasterise the drawing again. */
export const CanvasLayers = memo(({ drawing, overlay, magnifier }: CanvasLayersProps) => {
  const colours = useThemeColours();
  const frame = useCanvasFrame();
  const { viewport, size } = frame;
  const viewTransform = useDerivedValue<Transforms3d>(() => {
    const { x, y } = convertToPosition({ x: 0, y: 0 }, viewport.get(), size);
    const scale = 1 / viewport.get().mmPerPoint;
    return [{ translateX: x }, { translateY: y }, { scaleX: scale }, { scaleY: -scale }];
  });
  return (
    <>
      <Canvas colorSpace="srgb" pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Group transform={viewTransform}>
          <Picture picture={drawing} />
        </Group>
      </Canvas>
      <Canvas colorSpace="srgb" pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Group transform={viewTransform}>
          <Picture picture={overlay} />
        </Group>
        <Magnifier state={magnifier} frame={frame} colours={colours}>
          <Group transform={viewTransform}>
            <Picture picture={drawing} />
            <Picture picture={overlay} />
          </Group>
        </Magnifier>
      </Canvas>
    </>
  );
});
