import type { PathVertex, Point2, Point3, Ring, Vector2, Vector3 } from '#shared/domain/geometry';
import type { CadSkipReason } from '../cad';
import type { Transform3 } from './transforms';

/** The geometry of an entity, with angles in radians. */
export type SourceShape =
  { readonly kind: 'skipped'; readonly reason: CadSkipReason } | InsertShape | DrawableShape;

export type DrawableShape =
  | { readonly kind: 'transformed'; readonly shape: DrawableShape; readonly transform: Transform3 }
  | { readonly kind: 'lines'; readonly points: readonly Point3[]; readonly isClosed?: boolean }
  | { readonly kind: 'point'; readonly position: Point3 }
  | PolylineShape
  | ArcShape
  | EllipseShape
  | SplineShape
  | SolidShape
  | FacesShape
  | GridShape
  | MultilineShape
  | LeaderShape
  | TextShape
  | MtextShape
  | HatchShape
  | LinearDimensionShape;

/** A shape whose points are in the object coordinate system of `normal`. */
interface PlanarShape {
  readonly normal: Vector3;
}

export interface PolylineVertex extends PathVertex {
  readonly startWidth: number;
  readonly endWidth: number;
}

export interface PolylineShape extends PlanarShape {
  readonly kind: 'polyline';
  readonly elevation: number;
  readonly vertices: readonly PolylineVertex[];
  readonly isClosed: boolean;
}

/** Angles a full turn apart give a circle. */
export interface ArcShape extends PlanarShape {
  readonly kind: 'arc';
  readonly centre: Point3;
  readonly radius: number;
  readonly startAngle: number;
  readonly endAngle: number;
}

export interface EllipseShape {
  readonly kind: 'ellipse';
  readonly centre: Point3;
  readonly majorAxis: Vector3;
  readonly normal: Vector3;
  readonly axisRatio: number;
  readonly startParameter: number;
  readonly endParameter: number;
}

/** The fit points and tangents apply only without control points. A zero tangent is not stated. */
export interface SplineShape {
  readonly kind: 'spline';
  readonly degree: number;
  readonly controlPoints: readonly Point3[];
  readonly knots: readonly number[];
  readonly weights: readonly number[];
  readonly fitPoints: readonly Point3[];
  readonly startTangent?: Vector3;
  readonly endTangent?: Vector3;
  /** The parameter grows by each chord's length to this power. The default is 1. */
  readonly chordExponent?: number;
  readonly isClosed?: boolean;
}

export interface SolidShape extends PlanarShape {
  readonly kind: 'solid';
  /** Four corners in the file's zigzag order. */
  readonly corners: readonly Point3[];
}

export interface FacesShape {
  readonly kind: 'faces';
  readonly vertices: readonly Point3[];
  /** Vertex numbers from 1. The edge that starts at a negative number is invisible; 0 is unused. */
  readonly faces: readonly (readonly number[])[];
}

/** A polygon mesh, row by row. */
export interface GridShape {
  readonly kind: 'grid';
  readonly vertices: readonly Point3[];
  readonly columnCount: number;
  readonly hasClosedRows: boolean;
  readonly hasClosedColumns: boolean;
}

export interface MultilineShape {
  readonly kind: 'multiline';
  /** `offsets` has the distance of each parallel line along `mitre`. */
  readonly vertices: readonly { position: Point3; mitre: Vector3; offsets: readonly number[] }[];
  readonly isClosed: boolean;
}

export interface LeaderShape {
  readonly kind: 'leader';
  /** The arrowhead is at the first point. */
  readonly points: readonly Point3[];
  readonly isSpline: boolean;
  readonly arrowSize: number;
}

/** The alignments have the values of DXF groups 72 and 73. */
export interface TextShape extends PlanarShape {
  readonly kind: 'text';
  readonly text: string;
  readonly position: Point3;
  readonly alignmentPoint: Point3;
  readonly height: number;
  readonly widthFactor: number;
  readonly rotation: number;
  readonly horizontalAlignment: number;
  readonly verticalAlignment: number;
  readonly isBackward: boolean;
  readonly isUpsideDown: boolean;
}

export interface MtextShape {
  readonly kind: 'mtext';
  readonly text: string;
  readonly position: Point3;
  readonly direction: Vector3;
  readonly normal: Vector3;
  readonly height: number;
  readonly widthFactor: number;
  /** 0 if lines do not wrap. */
  readonly wrapWidth: number;
  /** From 1 at the top left to 9 at the bottom right. */
  readonly attachment: number;
  readonly lineSpacing: number;
}

export type HatchEdge =
  { readonly kind: 'path'; readonly vertices: readonly PathVertex[] } | HatchArcEdge | SplineShape;

/** A circular or elliptical arc. The parameters of a clockwise one increase clockwise. */
export interface HatchArcEdge {
  readonly kind: 'arc';
  readonly centre: Point2;
  readonly majorAxis: Vector2;
  readonly axisRatio: number;
  readonly startParameter: number;
  readonly endParameter: number;
  readonly isClockwise: boolean;
}

/** One row of a pattern definition, already scaled and rotated. */
export interface PatternLine {
  readonly angle: number;
  readonly origin: Point2;
  /** From the origin of one line to that of the next. */
  readonly offset: Vector2;
  /** Positive for a dash, negative for a gap and 0 for a dot. */
  readonly lengths: readonly number[];
}

export interface HatchShape extends PlanarShape {
  readonly kind: 'hatch';
  readonly elevation: number;
  readonly loops: readonly (readonly HatchEdge[])[];
  /** 0 alternates at each island, 1 fills the outermost area only, and 2 ignores islands. */
  readonly islandStyle: number;
  readonly isSolid: boolean;
  readonly patternLines: readonly PatternLine[];
}

export interface InsertShape extends PlanarShape {
  readonly kind: 'insert';
  readonly blockName: string;
  readonly position: Point3;
  readonly scale: Vector3;
  readonly rotation: number;
  readonly array?: { columnCount: number; rowCount: number; spacing: Vector2 };
  /** In block coordinates. */
  readonly clipBoundary?: Ring;
}

/** A linear or aligned dimension whose file has no block with its graphics. */
export interface LinearDimensionShape {
  readonly kind: 'linearDimension';
  readonly start: Point2;
  readonly end: Point2;
  readonly linePoint: Point2;
  readonly angle: number;
  /** `<>` or an empty text stands for the measurement. */
  readonly text: string;
  readonly textHeight: number;
  readonly arrowSize: number;
}
