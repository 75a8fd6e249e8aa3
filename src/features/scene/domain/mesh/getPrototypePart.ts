import type { ElementGeometry, ElementSolid } from '#features/elements/domain';
import { hasSameItems } from '#shared/domain/collections';
import type { Solid } from '#shared/domain/geometry';
import type { MeshPart } from './MeshPart';

interface SharedPart {
  readonly solids: readonly Solid[];
  readonly part: MeshPart;
}

const partsByPrototype = new WeakMap<ElementGeometry, readonly SharedPart[]>();

/** Calls `buildPart` once for all instances of `prototype` that show `elementSolids` in one node. */
export function getPrototypePart(
  prototype: ElementGeometry,
  nodeName: string,
  elementSolids: readonly ElementSolid[],
  buildPart: () => MeshPart,
): MeshPart {
  const sharedParts = partsByPrototype.get(prototype) ?? [];
  const solids = elementSolids.map(({ solid }) => solid);
  const match = sharedParts.find(({ part }) => part.nodeName === nodeName);
  if (match && hasSameItems(match.solids, solids)) {
    return match.part;
  }
  const part = buildPart();
  const otherParts = sharedParts.filter(sharedPart => sharedPart !== match);
  partsByPrototype.set(prototype, otherParts.concat({ solids, part }));
  return part;
}
