import type { Region } from '#shared/domain/geometry';

/** A range of elevations. They are rounded to the length precision, so they compare exactly. */
export interface Span {
  readonly minZ: number;
  readonly maxZ: number;
}

export interface Prism extends Span {
  readonly region: Region;
}

/** Spans that only touch do not overlap. */
export function hasSpanOverlap(a: Span, b: Span): boolean {
  return a.minZ < b.maxZ && b.minZ < a.maxZ;
}

export function subtractSpan(spans: readonly Span[], removedSpan: Span): readonly Span[] {
  const remainingSpans: Span[] = [];
  spans.forEach(({ minZ, maxZ }) => {
    if (minZ < removedSpan.minZ) {
      remainingSpans.push({ minZ, maxZ: Math.min(maxZ, removedSpan.minZ) });
    }
    if (maxZ > removedSpan.maxZ) {
      remainingSpans.push({ minZ: Math.max(minZ, removedSpan.maxZ), maxZ });
    }
  });
  return remainingSpans;
}

/** Returns the distinct ends of `spans` in ascending order. */
export function listElevations(spans: readonly Span[]): number[] {
  const elevations = new Set<number>();
  spans.forEach(({ minZ, maxZ }) => elevations.add(minZ).add(maxZ));
  return Array.from(elevations).sort((a, b) => a - b);
}
