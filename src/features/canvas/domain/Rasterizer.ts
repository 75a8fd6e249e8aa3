import type { Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { Size } from './Viewport';

/** Returns the image file of the part of a drawing inside `bounds`, dark on white. */
export type Rasterizer = (bounds: Bounds2, pixelSize: Size) => Job<Uint8Array>;
