import { forEachEdge } from './Facet';

const NO_OWNERS: readonly never[] = [];

export interface Edge {
  readonly start: number;
  readonly end: number;
}

interface EdgeNode<Owner> extends Edge {
  readonly owners: Owner[];
  /** Another edge with the same `start`. */
  readonly next: EdgeNode<Owner> | undefined;
}

/** Finds the owners of a directed edge. An edge where bodies touch has several. */
export class EdgeTable<Owner> {
  private readonly nodes: EdgeNode<Owner>[] = [];
  /** A vertex has few edges, so a linked list for each is faster than one hash table. */
  private readonly nodesByStart: (EdgeNode<Owner> | undefined)[];

  constructor(vertexCount: number) {
    this.nodesByStart = new Array(vertexCount).fill(undefined);
  }

  addLoop(loop: readonly number[], owner: Owner): void {
    forEachEdge(loop, (start, end) => {
      const node = this.findNode(start, end);
      if (node) {
        node.owners.push(owner);
      } else {
        const newNode = { start, end, owners: [owner], next: this.nodesByStart[start] };
        this.nodesByStart[start] = newNode;
        this.nodes.push(newNode);
      }
    });
  }

  listOwners(start: number, end: number): readonly Owner[] {
    return this.findNode(start, end)?.owners ?? NO_OWNERS;
  }

  /** Returns the edges that occur more often than their opposites. A closed mesh has none. */
  listUnpairedEdges(): Edge[] {
    return this.nodes.filter(
      ({ start, end, owners }) => owners.length > this.listOwners(end, start).length,
    );
  }

  private findNode(start: number, end: number): EdgeNode<Owner> | undefined {
    let node = this.nodesByStart[start];
    while (node && node.end !== end) {
      node = node.next;
    }
    return node;
  }
}
