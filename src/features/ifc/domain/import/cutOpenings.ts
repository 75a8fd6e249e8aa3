import { subtractPrisms } from '#features/elements/domain';
import {
  convertFrameToMatrix,
  hasBoundsOverlap3,
  scale3,
  translateSolid,
  WORLD_FRAME,
  type Solid,
} from '#shared/domain/geometry';
import { buildPartSolid } from './native/sourceShape';
import type { SourcePart } from './SourceModel';

/** Undefined if a part is open, or if `subtractPrisms` declines one that an opening reaches. */
export function cutOpenings(
  parts: readonly SourcePart[],
  openingParts: readonly SourcePart[],
): SourcePart[] | undefined {
  if (parts.some(({ mesh }) => mesh.isOpen)) {
    return undefined;
  }
  const openings = openingParts.map(buildPartSolid);
  const cutParts: SourcePart[] = [];
  for (const part of parts) {
    const solid = buildPartSolid(part);
    const nearOpenings = openings.filter(({ bounds }) => hasBoundsOverlap3(bounds, solid.bounds));
    const remainders =
      nearOpenings.length === 0
        ? [part]
        : subtractPrisms(solid, nearOpenings)?.map(remainder => replaceSolid(part, remainder));
    if (!remainders) {
      return undefined;
    }
    cutParts.push(...remainders);
  }
  return cutParts;
}

/** The mesh starts at its own origin, so that equal results share their storage. */
function replaceSolid(part: SourcePart, solid: Solid): SourcePart {
  const { minX, minY, minZ } = solid.bounds;
  const origin = { x: minX, y: minY, z: minZ };
  return {
    ...part,
    mesh: { solid: translateSolid(solid, scale3(origin, -1)), isOpen: false },
    matrix: convertFrameToMatrix({ ...WORLD_FRAME, origin }),
  };
}
