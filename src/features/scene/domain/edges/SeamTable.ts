import type { Id } from '#features/model/domain';
import { BoundsIndex, hasBoundsOverlap3, mergeBounds3, type Point3 } from '#shared/domain/geometry';
import { createCandidateSearch } from './createCandidateSearch';
import { InstanceSeams } from './InstanceSeams';
import type { SeamInput } from './SeamInput';
import { SolidEdges } from './SolidEdges';

interface SeamEntry extends SeamInput {
  readonly solids: readonly SolidEdges[];
}

/** Finds the seams between elements. A change compares only its new solids with their neighbours. */
export class SeamTable {
  private readonly entries = new Map<Id, SeamEntry>();
  private readonly indexesByGroup = new Map<string, BoundsIndex<Id>>();
  private readonly instances = new InstanceSeams();

  /** Removes the element if `input` is undefined. Returns the elements whose contacts changed. */
  replaceElement(id: Id, input: SeamInput | undefined): Id[] {
    return this.instances
      .replaceElement(id, input)
      .concat(this.replaceSolids(id, input?.offset ? undefined : input));
  }

  /** Returns the ends, in pairs, of each solid's edges, in the coordinates of the element's input. */
  listDrawnPoints(id: Id): readonly (readonly Point3[])[] {
    const points = this.entries.get(id)?.solids.map(solid => solid.listDrawnPoints());
    return points ?? this.instances.findDrawnPoints(id) ?? [];
  }

  private replaceSolids(id: Id, input: SeamInput | undefined): Id[] {
    const previous = this.entries.get(id);
    const isSameGroup = previous?.groupKey === input?.groupKey;
    if (isSameGroup && previous?.geometry === input?.geometry) {
      return [];
    }
    const removedByPart = new Map(previous?.solids.map(solid => [solid.part, solid]));
    const addedSolids: SolidEdges[] = [];
    const solids = (input?.geometry.solids ?? []).map(part => {
      const keptSolid = isSameGroup ? removedByPart.get(part) : undefined;
      if (keptSolid) {
        removedByPart.delete(part);
        return keptSolid;
      }
      const solid = new SolidEdges(id, part);
      addedSolids.push(solid);
      return solid;
    });
    const entry = input && solids.length > 0 ? { ...input, solids } : undefined;
    this.replaceEntry(id, entry);
    return Array.from(removedByPart.values())
      .flatMap(solid => solid.unlinkSolids())
      .concat(entry ? this.linkSolids(entry.groupKey, addedSolids) : [])
      .map(solid => solid.elementId);
  }

  private replaceEntry(id: Id, entry: SeamEntry | undefined): void {
    const previous = this.entries.get(id);
    if (previous) {
      this.getIndex(previous.groupKey).delete(id);
      this.entries.delete(id);
    }
    if (entry) {
      const bounds = entry.solids.map(solid => solid.bounds).reduce(mergeBounds3);
      this.getIndex(entry.groupKey).set(id, bounds);
      this.entries.set(id, entry);
    }
  }

  /** Returns the solids that gained a contact with one of `addedSolids`. */
  private linkSolids(groupKey: string, addedSolids: readonly SolidEdges[]): SolidEdges[] {
    if (addedSolids.length === 0) {
      return [];
    }
    const area = addedSolids.map(solid => solid.bounds).reduce(mergeBounds3);
    const materialIds = new Set(addedSolids.map(({ part }) => part.materialId));
    const nearSolids = this.getIndex(groupKey)
      .search(area)
      .flatMap(id => this.entries.get(id)?.solids ?? [])
      .filter(
        ({ part, bounds }) => materialIds.has(part.materialId) && hasBoundsOverlap3(bounds, area),
      );
    const listCandidates = createCandidateSearch(nearSolids, solid => solid.bounds);
    const comparedSolids = new Set<SolidEdges>();
    return addedSolids.flatMap(solid => {
      const { part, bounds } = solid;
      comparedSolids.add(solid);
      const linkedSolids: SolidEdges[] = [];
      for (const other of listCandidates(solid)) {
        const canHaveSeam =
          other.part.materialId === part.materialId && hasBoundsOverlap3(bounds, other.bounds);
        if (canHaveSeam && !comparedSolids.has(other) && solid.linkSolid(other)) {
          linkedSolids.push(other);
        }
      }
      return linkedSolids;
    });
  }

  private getIndex(groupKey: string): BoundsIndex<Id> {
    const index = this.indexesByGroup.get(groupKey) ?? new BoundsIndex();
    this.indexesByGroup.set(groupKey, index);
    return index;
  }
}
