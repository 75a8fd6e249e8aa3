import type { WallShape } from './wallShape';

/** The layers of a wall in the order in which a joining wall meets them. */
export interface LayerProfile {
  /** Indices into the layers of the wall's layout. */
  readonly layerIndices: readonly number[];
  /** The offset of the near face, followed by that of the far side of each layer. */
  readonly offsets: readonly number[];
}

/** `side` is 1 to start at the left face and -1 to start at the right face. */
export function getLayerProfile({ wall, layout }: WallShape, side: 1 | -1): LayerProfile {
  const isFromExterior = side > 0 !== wall.flip;
  const layerCount = layout.layers.length;
  const layerIndices: number[] = [];
  const offsets = [side > 0 ? layout.leftOffset : layout.rightOffset];
  for (let step = 0; step < layerCount; step++) {
    const layerIndex = isFromExterior ? step : layerCount - 1 - step;
    const layer = layout.layers[layerIndex];
    layerIndices.push(layerIndex);
    offsets.push(side > 0 ? layer.rightOffset : layer.leftOffset);
  }
  return { layerIndices, offsets };
}
