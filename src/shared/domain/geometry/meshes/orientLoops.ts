import type { Point3 } from '../coordinates/point3';
import { createSolid, getSolidVolume } from '../solids/solid';
import { createFacet, linkFacets } from './Facet';
import { collectShell } from './orientFacets';

type Loop = readonly number[];

/** Turns the faces of one closed shell outwards. A loop that needs no change keeps its identity. */
export function orientLoops(loops: readonly Loop[], vertices: readonly Point3[]): Loop[] {
  const facets = loops.map((loop, index) => createFacet(index, loop, vertices));
  const shell = collectShell(
    facets[0],
    linkFacets(facets, vertices.length),
    facets.map(() => false),
  );
  const faces = shell.map(({ facet: { loop, normal }, sign }) => ({
    loops: [sign > 0 ? loop : loop.slice().reverse()],
    normal,
    isCurved: false,
  }));
  const volume = getSolidVolume(createSolid(vertices, faces));
  const inwardLoops = new Set(
    shell.filter(({ sign }) => sign * volume < 0).map(({ facet }) => facet.loop),
  );
  return loops.map(loop => (inwardLoops.has(loop) ? loop.slice().reverse() : loop));
}
