import type { Bounds2, Point2 } from '../geometry';
import type { Colour, Fill, Stroke } from './paint';

/** The base name of a file in `assets/fonts`. */
export type FontName = 'Inter-Regular' | 'Inter-SemiBold' | 'NotoSansSC-Regular';

interface LayerMember {
  /** Present only in a drawing that was made for a CAD format. */
  readonly layer?: string;
}

/** Polylines with one paint. Closed contours are filled by the even-odd rule. */
export interface PathPrimitive extends LayerMember {
  readonly kind: 'path';
  readonly contours: readonly (readonly Point2[])[];
  readonly isClosed: boolean;
  readonly stroke?: Stroke;
  readonly fill?: Fill;
}

/** One line of text in one font, so that no output format has to lay text out. */
export interface TextPrimitive extends LayerMember {
  readonly kind: 'text';
  readonly text: string;
  readonly font: FontName;
  /** The left end of the baseline. */
  readonly position: Point2;
  /** The font size in paper mm. */
  readonly size: number;
  /** Counterclockwise about `position`, in radians. */
  readonly rotation: number;
  readonly colour: Colour;
  readonly opacity?: number;
}

export type Primitive = PathPrimitive | TextPrimitive;

/** Groups are painted in ascending order of these values. */
export const PAINT_ORDER = {
  background: -10,
  groundShadow: 5,
  surfaceFill: 10,
  surfacePattern: 20,
  shadow: 22,
  glass: 24,
  // Above floors, which would hide what is being traced, and beneath every line of the model.
  underlayPhoto: 26,
  underlayFill: 27,
  underlayLine: 28,
  visibleLine: 30,
  symbolBelowCut: 35,
  cutFill: 40,
  cutPattern: 50,
  cutLine: 60,
  symbol: 70,
  filledRegion: 75,
  datum: 80,
  cameraMarker: 81,
  annotation: 90,
  titleBlock: 100,
  annotationLabel: 95,
} as const;

/** The unit of reuse: an unchanged group keeps its identity, so outputs can cache by reference. */
export interface DisplayGroup {
  readonly paintOrder: number;
  /** Covers the geometry and text of `primitives`, without stroke widths. */
  readonly bounds: Bounds2;
  readonly primitives: readonly Primitive[];
}

/** A drawing in view coordinates: model mm, x to the right and y up. */
export interface DisplayList {
  /** View mm per paper mm: 100 for 1:100. */
  readonly scale: number;
  readonly bounds: Bounds2;
  /** Sorted by `paintOrder`. */
  readonly groups: readonly DisplayGroup[];
  /** True if the canvas shows it in print colours on a white page, whatever the theme. */
  readonly isOnPaper?: boolean;
  /** True if `bounds` are the edges of the paper, so that no output adds a margin. */
  readonly isWholePage?: boolean;
}
