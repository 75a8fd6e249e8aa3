import type { PolylineVertex, SourceShape } from '#features/underlays/domain/flatten';
import type { Point3, Vector3 } from '#shared/domain/geometry';
import { hasFlag } from './hasFlag';

export const POLYLINE_FLAGS = { closed: 1, spatial: 8, mesh: 16, closedRows: 32, polyface: 64 };

const VERTEX_FLAGS = { fitted: 8, splineFrame: 16 };

/** A POLYLINE entity, which is a planar or spatial polyline, a polygon mesh or a polyface mesh. */
export interface PolylineData {
  readonly flags: number;
  readonly normal: Vector3;
  readonly elevation: number;
  readonly vertices: readonly (PolylineVertex & Point3 & { readonly flags: number })[];
  readonly faces: readonly (readonly number[])[];
  readonly columnCount: number;
  readonly smoothColumnCount: number;
}

export function convertPolyline(polyline: PolylineData): SourceShape {
  const { flags, normal, elevation, faces } = polyline;
  const isClosed = hasFlag(flags, POLYLINE_FLAGS.closed);
  // A smoothed polyline stores its control points beside the vertices that it shows.
  const vertices = polyline.vertices.filter(
    vertex => !hasFlag(vertex.flags, VERTEX_FLAGS.splineFrame),
  );
  if (hasFlag(flags, POLYLINE_FLAGS.polyface)) {
    return { kind: 'faces', vertices, faces };
  }
  if (hasFlag(flags, POLYLINE_FLAGS.mesh)) {
    const isSmooth = vertices.some(vertex => hasFlag(vertex.flags, VERTEX_FLAGS.fitted));
    return {
      kind: 'grid',
      vertices,
      columnCount: isSmooth ? polyline.smoothColumnCount : polyline.columnCount,
      hasClosedRows: hasFlag(flags, POLYLINE_FLAGS.closedRows),
      hasClosedColumns: isClosed,
    };
  }
  return hasFlag(flags, POLYLINE_FLAGS.spatial)
    ? { kind: 'lines', points: vertices, isClosed }
    : { kind: 'polyline', normal, elevation, vertices, isClosed };
}
