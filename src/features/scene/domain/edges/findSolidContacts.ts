import { groupBy } from '#shared/domain/collections';
import { hasBoundsOverlap3 } from '#shared/domain/geometry';
import { createCandidateSearch } from './createCandidateSearch';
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
  const listCandidates = createCandidateSearch(otherOutlines, other => other.bounds);
  const contacts: SolidContact[] = [];
  for (const outline of outlines) {
    const { bounds, part } = outline;
    for (const other of listCandidates(outline)) {
      if (
        other.part.materialId === part.materialId &&
        other !== outline &&
        hasBoundsOverlap3(bounds, other.bounds)
      ) {
        const previous = previousByOutline.get(outline)?.find(contact => contact.other === other);
        contacts.push(previous ?? { outline, other, overlaps: findEdgeOverlaps(outline, other) });
      }
    }
  }
  return contacts;
}
