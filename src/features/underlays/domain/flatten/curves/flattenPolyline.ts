import {
  add2,
  addScaled2,
  dot2,
  getDirection2,
  getDistance2,
  getLeftNormal,
  scale2,
  transformPoints,
} from '#shared/domain/geometry';
import type { Point2, Ring, Vector2 } from '#shared/domain/geometry';
import { createPathFigure, type Figure } from '../Figure';
import type { PolylineShape, PolylineVertex } from '../SourceShape';
import { projectObjectPlane, type Transform3 } from '../transforms';
import { closePath, projectVertices, tessellateEdge } from './arcs';

/** A corner whose normals have a smaller dot product is too sharp for a mitre. */
const MINIMUM_MITRE_COSINE = -0.88;

/** One edge of a polyline, with the left normal at each of its points. */
interface Band {
  readonly points: readonly Point2[];
  readonly normals: Vector2[];
  readonly startWidth: number;
  readonly endWidth: number;
}

/** Returns the centre line, and a fill for each edge that has a width. */
export function flattenPolyline(polyline: PolylineShape, transform: Transform3): Figure[] {
  const plane = projectObjectPlane(transform, polyline.normal, polyline.elevation);
  const vertices = closePath(polyline.vertices, polyline.isClosed);
  const outlines = vertices.some(hasWidth) ? listOutlines(vertices, polyline.isClosed) : [];
  const fills = outlines.map((ring): Figure => ({
    kind: 'fill',
    rings: [transformPoints(plane, ring)],
  }));
  return [createPathFigure(projectVertices(plane, vertices)), ...fills];
}

function hasWidth({ startWidth, endWidth }: PolylineVertex | Band): boolean {
  return startWidth > 0 || endWidth > 0;
}

function listOutlines(vertices: readonly PolylineVertex[], isClosed: boolean): Ring[] {
  const bands = vertices
    .slice(1)
    .flatMap((end, index) =>
      getDistance2(vertices[index], end) > 0 ? [createBand(vertices[index], end)] : [],
    );
  closePath(bands, isClosed)
    .slice(1)
    .forEach((band, index) => mitreCorner(bands[index], band));
  return bands
    .filter(hasWidth)
    .map(band => [...offsetBand(band, 1), ...offsetBand(band, -1).reverse()]);
}

function createBand(start: PolylineVertex, end: Point2): Band {
  const { bulge = 0, startWidth, endWidth } = start;
  const points = tessellateEdge({ start, end, bulge });
  const direction = getDirection2(start, end);
  const normals = points.map((_, index) => {
    const angle = 4 * Math.atan(bulge) * (index / (points.length - 1) - 0.5);
    return addScaled2(
      scale2(getLeftNormal(direction), Math.cos(angle)),
      direction,
      -Math.sin(angle),
    );
  });
  return { points, normals, startWidth, endWidth };
}

function mitreCorner(previous: Band, next: Band): void {
  const lastIndex = previous.normals.length - 1;
  const cosine = dot2(previous.normals[lastIndex], next.normals[0]);
  if (previous.endWidth === next.startWidth && cosine > MINIMUM_MITRE_COSINE) {
    const mitre = scale2(add2(previous.normals[lastIndex], next.normals[0]), 1 / (1 + cosine));
    previous.normals[lastIndex] = mitre;
    next.normals[0] = mitre;
  }
}

function offsetBand({ points, normals, startWidth, endWidth }: Band, side: 1 | -1): Point2[] {
  return points.map((point, index) => {
    const width = startWidth + ((endWidth - startWidth) * index) / (points.length - 1);
    return addScaled2(point, normals[index], (side * width) / 2);
  });
}
