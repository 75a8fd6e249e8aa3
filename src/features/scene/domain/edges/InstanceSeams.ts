import isEqual from 'fast-deep-equal';
import type { ElementGeometry } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { BoundsIndex, roundLength, subtract3, translateBounds3 } from '#shared/domain/geometry';
import type { Point3, Vector3 } from '#shared/domain/geometry';
import { PrototypeEdges } from './PrototypeEdges';
import type { SeamInput } from './SeamInput';

interface InstanceEntry {
  readonly id: Id;
  readonly groupKey: string;
  readonly edges: PrototypeEdges;
  readonly offset: Vector3;
}

/** The part of `SeamTable` for instances. It keeps their positions, and no edges of their own. */
export class InstanceSeams {
  private readonly entries = new Map<Id, InstanceEntry>();
  private readonly index = new BoundsIndex<InstanceEntry>();
  private readonly edgesByPrototype = new WeakMap<ElementGeometry, PrototypeEdges>();

  /** Removes the element unless `input` is an instance. Returns its old and new neighbours. */
  replaceElement(id: Id, input: SeamInput | undefined): Id[] {
    const previous = this.entries.get(id);
    const entry = input?.offset && {
      id,
      groupKey: input.groupKey,
      edges: this.getEdges(input.geometry),
      offset: input.offset,
    };
    if (previous && entry && isSameInstance(previous, entry)) {
      return [];
    }
    const neighbours: InstanceEntry[] = [];
    if (previous) {
      this.entries.delete(id);
      this.index.delete(previous);
      neighbours.push(...this.listNeighbours(previous));
    }
    if (entry) {
      this.entries.set(id, entry);
      this.index.set(entry, translateBounds3(entry.edges.bounds, entry.offset));
      neighbours.push(...this.listNeighbours(entry));
    }
    return neighbours.map(neighbour => neighbour.id);
  }

  /** In the coordinates of the prototype. Undefined if the element is no instance. */
  findDrawnPoints(id: Id): Point3[][] | undefined {
    const entry = this.entries.get(id);
    return entry?.edges.listDrawnPoints(
      this.listNeighbours(entry).map(({ edges, offset }) => {
        const { x, y, z } = subtract3(offset, entry.offset);
        return { edges, offset: { x: roundLength(x), y: roundLength(y), z: roundLength(z) } };
      }),
    );
  }

  private listNeighbours({ id, groupKey, edges, offset }: InstanceEntry): InstanceEntry[] {
    return this.index
      .search(translateBounds3(edges.bounds, offset))
      .filter(
        other =>
          other.id !== id && other.groupKey === groupKey && other.edges.hasCommonMaterial(edges),
      );
  }

  private getEdges(prototype: ElementGeometry): PrototypeEdges {
    const edges = this.edgesByPrototype.get(prototype) ?? new PrototypeEdges(prototype);
    this.edgesByPrototype.set(prototype, edges);
    return edges;
  }
}

function isSameInstance(a: InstanceEntry, b: InstanceEntry): boolean {
  return a.groupKey === b.groupKey && a.edges === b.edges && isEqual(a.offset, b.offset);
}
