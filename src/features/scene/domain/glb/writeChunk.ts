import type { SceneChunk } from '#shared/application/ports';
import { groupBy } from '#shared/domain/collections';
import type { MeshPart } from '../mesh/MeshPart';
import { UNLIT_MATERIAL, writeGlb } from './writeGlb';

/** Merges `allParts` into one node for each material. Returns undefined if they have no vertex. */
export function writeChunk(key: string, allParts: readonly MeshPart[]): SceneChunk | undefined {
  const groups = groupBy(
    allParts.filter(part => part.positions.length > 0),
    part => part.nodeName,
  );
  if (groups.size === 0) {
    return undefined;
  }
  // The palette replaces these materials, but Filament loads lines only with an unlit one.
  const nodes = Array.from(groups, ([name, parts]) => ({
    name,
    parts,
    material: parts[0].normals ? {} : UNLIT_MATERIAL,
  }));
  return { key, glb: writeGlb(nodes), nodeNames: Array.from(groups.keys()) };
}
