import { groupBy } from '#shared/domain/collections';
import { hasBoundsOverlap3 } from '#shared/domain/geometry';
import { findEdgeOverlaps, type EdgeOverlap, type SolidOutline } from './findEdgeOverlaps';

/** Two solids of one material whose bounds touch. */
export interface SolidContact {
  readonly outline: SolidOutline;
  readonly other: SolidOutline;
  readonly overlaps: readonly EdgeOverlap[];
}

/** Compares the edges of only those pairs of solids that `previousContacts` does not have. */
export function findSolidContacts(
  outlines: readonly SolidOutline[],
  otherOutlines: readonly SolidOutline[],
  previousContacts: readonly SolidContact[],
): SolidContact[] {
  const previousByOutline = groupBy(previousContacts, contact => contact.outline);
  const othersByMaterial = groupBy(otherOutlines, other => other.part.materialId);
  return outlines.flatMap(
    outline =>
      othersByMaterial
        .get(outline.part.materialId)
        ?.filter(other => other !== outline && hasBoundsOverlap3(outline.bounds, other.bounds))
        .map(
          other =>
            previousByOutline.get(outline)?.find(contact => contact.other === other) ?? {
              outline,
              other,
              overlaps: findEdgeOverlaps(outline, other),
            },
        ) ?? [],
  );
}
