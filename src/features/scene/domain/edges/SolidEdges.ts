import isEqual from 'fast-deep-equal';
import type { ElementSolid } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { expandBounds3, type Bounds3, type Point3 } from '#shared/domain/geometry';
import { EDGE_TOLERANCE_MM, findEdgeOverlaps } from './findEdgeOverlaps';
import type { EdgeOverlap, SolidOutline } from './findEdgeOverlaps';
import { listSharpEdges, type SolidEdge } from './listSharpEdges';
import { listPointsWithoutSeams } from './removeSeams';

interface Contact {
  readonly other: SolidEdges;
  readonly overlaps: readonly EdgeOverlap[];
}

/** The sharp edges of one solid, and the solids that turn parts of them into seams. */
export class SolidEdges implements SolidOutline {
  readonly bounds: Bounds3;
  /** Kept only while `contacts` refer to them, because they take as much memory as the solid. */
  private cachedEdges?: readonly SolidEdge[];
  private contacts: readonly Contact[] = [];
  private drawnPoints: readonly Point3[] = [];
  private isStale = true;

  constructor(
    readonly elementId: Id,
    readonly part: ElementSolid,
  ) {
    this.bounds = expandBounds3(part.solid.bounds, EDGE_TOLERANCE_MM);
  }

  get edges(): readonly SolidEdge[] {
    this.cachedEdges ??= listSharpEdges(this.part.solid);
    return this.cachedEdges;
  }

  /** Adds a contact to both solids. Returns false if none of their edges coincide. */
  linkSolid(other: SolidEdges): boolean {
    const overlaps = findEdgeOverlaps(this, other);
    const otherOverlaps = findEdgeOverlaps(other, this);
    if (overlaps.length === 0 && otherOverlaps.length === 0) {
      return false;
    }
    this.setContacts(this.contacts.concat({ other, overlaps }));
    other.setContacts(other.contacts.concat({ other: this, overlaps: otherOverlaps }));
    return true;
  }

  /** Removes every contact with this solid, and returns the solids that had one. */
  unlinkSolids(): SolidEdges[] {
    const others = this.contacts.map(({ other }) => other);
    others.forEach(other =>
      other.setContacts(other.contacts.filter(contact => contact.other !== this)),
    );
    this.setContacts([]);
    return others;
  }

  /** Returns the ends, in pairs, of the edges without seams. Equal results keep their identity. */
  listDrawnPoints(): readonly Point3[] {
    if (this.isStale) {
      const overlaps = this.contacts.flatMap(contact => contact.overlaps);
      const points = listPointsWithoutSeams(this.edges, overlaps);
      this.drawnPoints = isEqual(points, this.drawnPoints) ? this.drawnPoints : points;
      this.isStale = false;
    }
    if (this.contacts.length === 0) {
      this.cachedEdges = undefined;
    }
    return this.drawnPoints;
  }

  private setContacts(contacts: readonly Contact[]): void {
    this.contacts = contacts;
    this.isStale = true;
  }
}
