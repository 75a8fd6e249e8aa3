import type { Bounds2, Point2 } from '../geometry';

/** A JPEG or PNG file: a bundled asset, or its own content. Equal keys mean equal content. */
export type ImageSource =
  | { readonly key: string; readonly assetPath: string }
  | { readonly key: string; readonly base64Chunks: readonly string[] };

/** A row-major 3 × 3 matrix for homogeneous 2D points. An affine one ends in 0, 0, 1. */
export type Matrix3 = readonly number[];

/** An image that repeats in both directions. */
export interface TexturePaint {
  readonly image: ImageSource;
  /** Maps the image to view coordinates. Its top left is (0, 0) and its bottom right (1, 1). */
  readonly matrix: Matrix3;
  /** `#RRGGBB`, which multiplies the image's colours. */
  readonly tint?: string;
  /** True for a picture of dark lines on paper, which a dark canvas shows as light on dark. */
  readonly isLineArt?: boolean;
}

/** Omits a white tint, which changes nothing and would cost outputs a filter. */
export function createTexturePaint(
  image: ImageSource,
  matrix: Matrix3,
  tint: string,
): TexturePaint {
  return tint.toUpperCase() === '#FFFFFF' ? { image, matrix } : { image, matrix, tint };
}

export function hasPerspective(matrix: Matrix3): boolean {
  return matrix[6] !== 0 || matrix[7] !== 0 || matrix[8] !== 1;
}

export function applyMatrix(matrix: Matrix3, { x, y }: Point2): Point2 {
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}

/** Returns the matrix with which one upright image covers `bounds`. */
export function createImageMatrix({ minX, minY, maxX, maxY }: Bounds2): Matrix3 {
  return [maxX - minX, 0, minX, 0, minY - maxY, maxY, 0, 0, 1];
}

const PNG_SIGNATURE_BASE64 = 'iVBORw';

export function isPngBase64(base64: string): boolean {
  return base64.startsWith(PNG_SIGNATURE_BASE64);
}

export function formatImageUri(base64: string): string {
  return `data:image/${isPngBase64(base64) ? 'png' : 'jpeg'};base64,${base64}`;
}
