import { getPolygonNormal } from './getPolygonNormal';
import { getSignedArea, type Ring } from '../regions/region';
import { createSolid, type Face, type Solid } from './solid';

/** A horizontal, counterclockwise ring. */
export interface LoftRing {
  readonly ring: Ring;
  readonly z: number;
}

/**
 * Returns the closed solid whose surface passes through `rings`, starting at the bottom. Rings
 * that step inward and then down form a basin. Their edges must be pairwise parallel.
 */
export function loftRings(rings: readonly LoftRing[]): Solid {
  const vertices = rings.flatMap(({ ring, z }) => ring.map(({ x, y }) => ({ x, y, z })));
  const loops = rings.map(({ ring }, ringIndex) =>
    ring.map((_point, index) => ringIndex * ring.length + index),
  );
  const createFace = (faceLoops: number[][], isCurved = false): Face => ({
    loops: faceLoops,
    normal: getPolygonNormal(faceLoops[0].map(index => vertices[index])),
    isCurved,
  });

  function connectRings(fromIndex: number): Face[] {
    const [from, to] = rings.slice(fromIndex);
    const [fromLoop, toLoop] = loops.slice(fromIndex);
    if (from.z === to.z) {
      const rimLoops = [fromLoop, toLoop.slice().reverse()];
      const isInward = getSignedArea(to.ring) < getSignedArea(from.ring);
      return [createFace(isInward ? rimLoops : rimLoops.reverse())];
    }
    return fromLoop.map((_vertex, index) => {
      const next = (index + 1) % fromLoop.length;
      return createFace([[fromLoop[index], fromLoop[next], toLoop[next], toLoop[index]]], true);
    });
  }

  return createSolid(vertices, [
    createFace([loops[0].slice().reverse()], true),
    ...rings.slice(1).flatMap((_ring, index) => connectRings(index)),
    createFace([loops[loops.length - 1]], true),
  ]);
}
