/** A directed edge. */
export interface Edge<Owner> {
  readonly start: number;
  readonly end: number;
  /** An edge where bodies touch has several, and the opposite of a border has none. */
  owners: readonly Owner[];
  /** The edge from `end` to `start`. */
  readonly opposite: Edge<Owner>;
}

const NO_OWNERS: readonly never[] = [];

class EdgeNode<Owner> implements Edge<Owner> {
  owners: readonly Owner[] = NO_OWNERS;
  readonly opposite: EdgeNode<Owner>;
  /** Another edge with the same `start`. */
  next: EdgeNode<Owner> | undefined = undefined;

  constructor(
    readonly start: number,
    readonly end: number,
    opposite?: EdgeNode<Owner>,
  ) {
    this.opposite = opposite ?? new EdgeNode(end, start, this);
  }
}

/** Links the loops of a mesh through their common edges. */
export class EdgeTable<Owner> {
  /** A vertex has few edges, so a linked list for each is faster than one hash table. */
  private readonly nodesByStart: (EdgeNode<Owner> | undefined)[];

  constructor(vertexCount: number) {
    this.nodesByStart = new Array(vertexCount).fill(undefined);
  }

  /** Returns the edges of `loop`. */
  addLoop(loop: readonly number[], owner: Owner): Edge<Owner>[] {
    const owners = [owner];
    return loop.map((start, index) => {
      const edge = this.getNode(start, loop[(index + 1) % loop.length]);
      edge.owners = edge.owners.length === 0 ? owners : edge.owners.concat(owners);
      return edge;
    });
  }

  private getNode(start: number, end: number): EdgeNode<Owner> {
    const { nodesByStart } = this;
    let node = nodesByStart[start];
    while (node && node.end !== end) {
      node = node.next;
    }
    if (!node) {
      node = new EdgeNode(start, end);
      node.next = nodesByStart[start];
      nodesByStart[start] = node;
      node.opposite.next = nodesByStart[end];
      nodesByStart[end] = node.opposite;
    }
    return node;
  }
}
