import { cross3, dot3, getLength3, subtract3 } from '#shared/domain/geometry';
import type { Face, Point3 } from '#shared/domain/geometry';

type Loops = Face['loops'];

const MAXIMUM_SPIKE_WIDTH_MM = 0.1;

/** True if the path turns back on itself at `tip`. */
function isSpike(previous: Point3, tip: Point3, next: Point3): boolean {
  const a = subtract3(previous, tip);
  const b = subtract3(next, tip);
  return (
    dot3(a, b) > 0 &&
    getLength3(cross3(a, b)) < MAXIMUM_SPIKE_WIDTH_MM * Math.max(getLength3(a), getLength3(b))
  );
}

/**
 * An imported face can include a sliver of its neighbour, as a spike that other readers take for a
 * self-intersection. Returns the face without spikes, and a triangle for each to keep the shell closed.
 */
export function separateSpikes(loops: Loops, vertices: readonly Point3[]): Loops[] {
  const triangles: Loops[] = [];
  const remainingLoops = loops.map(loop => {
    const remaining = loop.slice();
    let index = 0;
    while (index < remaining.length && remaining.length > 3) {
      const previous = remaining[(index + remaining.length - 1) % remaining.length];
      const tip = remaining[index];
      const next = remaining[(index + 1) % remaining.length];
      if (isSpike(vertices[previous], vertices[tip], vertices[next])) {
        triangles.push([[previous, tip, next]]);
        remaining.splice(index, 1);
        // Either neighbour can now be a tip.
        index = 0;
      } else {
        index++;
      }
    }
    return remaining;
  });
  return [remainingLoops, ...triangles];
}
