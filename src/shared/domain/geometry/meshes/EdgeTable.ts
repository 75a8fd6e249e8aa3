import { forEachEdge } from './Facet';

const NO_OWNERS: readonly never[] = [];

/** Finds the owners of a directed edge. An edge where bodies touch has several. */
export class EdgeTable<Owner> {
  private readonly ownersByEdge = new Map<number, Owner[]>();

  constructor(private readonly vertexCount: number) {}

  addLoop(loop: readonly number[], owner: Owner): void {
    forEachEdge(loop, (start, end) => {
      const key = start * this.vertexCount + end;
      const owners = this.ownersByEdge.get(key);
      if (owners) {
        owners.push(owner);
      } else {
        this.ownersByEdge.set(key, [owner]);
      }
    });
  }

  listOwners(start: number, end: number): readonly Owner[] {
    return this.ownersByEdge.get(start * this.vertexCount + end) ?? NO_OWNERS;
  }

  /** Returns the edges that occur more often than their opposites. A closed mesh has none. */
  listUnpairedEdges(): [start: number, end: number][] {
    const edges: [number, number][] = [];
    this.ownersByEdge.forEach((owners, key) => {
      const start = Math.floor(key / this.vertexCount);
      const end = key % this.vertexCount;
      if (owners.length > this.listOwners(end, start).length) {
        edges.push([start, end]);
      }
    });
    return edges;
  }
}
