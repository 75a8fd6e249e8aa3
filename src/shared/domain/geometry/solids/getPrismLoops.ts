import type { Face } from './solid';

interface PrismLoops {
  /** One face for each edge of the rings, in their order. */
  readonly sides: readonly Face['loops'][];
  readonly top: Face['loops'];
  readonly bottom: Face['loops'];
}

/** Most solids are boxes and rectangular frames. Their own loops would be half of their memory. */
const BOX_LOOPS = createPrismLoops([4]);
const FRAME_LOOPS = createPrismLoops([4, 4]);

/** Each point of the rings has its bottom vertex at an even index and its top vertex after it. */
export function getPrismLoops(ringLengths: readonly number[]): PrismLoops {
  const sharedLoops = ringLengths.every(length => length === 4)
    ? [BOX_LOOPS, FRAME_LOOPS][ringLengths.length - 1]
    : undefined;
  return sharedLoops ?? createPrismLoops(ringLengths);
}

function createPrismLoops(ringLengths: readonly number[]): PrismLoops {
  const sides: Face['loops'][] = [];
  const bottomRings = ringLengths.map(length => {
    const ring = Array.from({ length }, (_value, index) => 2 * (sides.length + index));
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % length];
      sides.push([[start, end, end + 1, start + 1]]);
    });
    return ring;
  });
  return {
    sides,
    top: bottomRings.map(ring => ring.map(vertexIndex => vertexIndex + 1)),
    bottom: bottomRings.map(ring => ring.slice().reverse()),
  };
}
