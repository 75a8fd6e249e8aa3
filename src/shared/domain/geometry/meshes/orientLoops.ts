import { cross3, dot3, subtract3, type Point3 } from '../coordinates/point3';
import { EdgeTable } from './EdgeTable';
import { forEachEdge } from './Facet';

type Loop = readonly number[];

/**
 * Gives the faces of each connected surface one winding, outwards if it is closed. A loop that
 * needs no change keeps its identity, and so does every loop of a consistent open surface.
 */
export function orientLoops(loops: readonly Loop[], vertices: readonly Point3[]): Loop[] {
  const edges = new EdgeTable<number>(vertices.length);
  loops.forEach((loop, index) => edges.addLoop(loop, index));
  const isReversed: (boolean | undefined)[] = [];

  function orientSurface(firstIndex: number): void {
    const indices = [firstIndex];
    let isClosed = true;
    let volume = 0;
    const visitEdge = (index: number, start: number, end: number): void => {
      const parallelIndices = edges.listOwners(start, end).filter(other => other !== index);
      const neighbours = parallelIndices.concat(edges.listOwners(end, start));
      isClosed &&= neighbours.length === 1;
      if (neighbours.length === 1 && isReversed[neighbours[0]] === undefined) {
        isReversed[neighbours[0]] = isReversed[index] !== parallelIndices.length > 0;
        indices.push(neighbours[0]);
      }
    };
    isReversed[firstIndex] = false;
    for (const index of indices) {
      forEachEdge(loops[index], (start, end) => visitEdge(index, start, end));
      const coneVolume = getConeVolume(loops[index], vertices, vertices[loops[firstIndex][0]]);
      volume += isReversed[index] ? -coneVolume : coneVolume;
    }
    if (isClosed && volume < 0) {
      indices.forEach(index => {
        isReversed[index] = !isReversed[index];
      });
    }
  }

  return loops.map((loop, index) => {
    if (isReversed[index] === undefined) {
      orientSurface(index);
    }
    return isReversed[index] ? loop.slice().reverse() : loop;
  });
}

function getConeVolume(loop: Loop, vertices: readonly Point3[], apex: Point3): number {
  const vectors = loop.map(index => subtract3(vertices[index], apex));
  let determinantSum = 0;
  for (let index = 2; index < vectors.length; index++) {
    determinantSum += dot3(vectors[0], cross3(vectors[index - 1], vectors[index]));
  }
  return determinantSum / 6;
}
