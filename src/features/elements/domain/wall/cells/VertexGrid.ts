import type { Point2, Point3 } from '#shared/domain/geometry';

/** Indexes every point in plan at every elevation. A point's vertices are consecutive, upward. */
export class VertexGrid {
  readonly vertexCount: number;

  constructor(
    readonly points: readonly Point2[],
    private readonly elevations: readonly number[],
  ) {
    this.vertexCount = points.length * elevations.length;
  }

  getIndex(pointIndex: number, elevation: number): number {
    return pointIndex * this.elevations.length + this.elevations.indexOf(elevation);
  }

  getVertex(index: number): Point3 {
    const { x, y } = this.points[Math.floor(index / this.elevations.length)];
    return { x, y, z: this.elevations[index % this.elevations.length] };
  }
}
