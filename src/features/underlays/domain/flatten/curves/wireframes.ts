import { groupBy } from '#shared/domain/collections';
import { add3, scale3, type Point3 } from '#shared/domain/geometry';
import type { FacesShape, GridShape, MultilineShape } from '../SourceShape';
import { closePath } from './arcs';

type Polyline3 = readonly Point3[];

/** Returns each visible edge once. */
export function listFaceEdges({ vertices, faces }: FacesShape): Polyline3[] {
  const edgesByKey = new Map<string, Polyline3>();
  for (const face of faces) {
    const numbers = face.filter(number => vertices[Math.abs(number) - 1] !== undefined);
    numbers.forEach((start, index) => {
      const end = Math.abs(numbers[(index + 1) % numbers.length]);
      if (start > 0 && start !== end) {
        const key = `${Math.min(start, end)} ${Math.max(start, end)}`;
        edgesByKey.set(key, [vertices[start - 1], vertices[end - 1]]);
      }
    });
  }
  return Array.from(edgesByKey.values());
}

export function listGridLines(grid: GridShape): Polyline3[] {
  const indices = grid.vertices.map((_, index) => index);

  function listLines(getLineIndex: (index: number) => number, isClosed: boolean): Polyline3[] {
    return Array.from(groupBy(indices, getLineIndex).values(), line =>
      closePath(line, isClosed).map(index => grid.vertices[index]),
    );
  }

  return [
    ...listLines(index => Math.floor(index / grid.columnCount), grid.hasClosedRows),
    ...listLines(index => index % grid.columnCount, grid.hasClosedColumns),
  ];
}

export function listParallelLines({ vertices, isClosed }: MultilineShape): Polyline3[] {
  return (vertices[0]?.offsets ?? []).map((_, lineIndex) =>
    closePath(vertices, isClosed).map(({ position, mitre, offsets }) =>
      add3(position, scale3(mitre, offsets[lineIndex])),
    ),
  );
}
