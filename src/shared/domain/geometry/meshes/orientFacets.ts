import { dot3, scale3, subtract3, type Point3 } from '../coordinates/point3';
import type { EdgeTable } from './EdgeTable';
import { forEachEdge, type Facet } from './Facet';

/**
 * Gives the facets of each shell one winding. Tessellators often reverse the sides of an extrusion
 * whose profile runs clockwise. A consistent shell is left alone, since it can be a cavity.
 */
export function orientFacets(
  facets: readonly Facet[],
  edges: EdgeTable<Facet>,
  vertices: readonly Point3[],
): Facet[] {
  const visited = new Set<Facet>();
  return facets.flatMap(seed => {
    if (visited.has(seed)) {
      return [];
    }
    const shell = collectShell(seed, edges, visited);
    const origin = vertices[seed.loop[0]];
    const tripleVolume = shell.reduce(
      (sum, { facet: { loop, normal, area }, sign }) =>
        sum + sign * area * dot3(normal, subtract3(vertices[loop[0]], origin)),
      0,
    );
    const outwardSign = tripleVolume < 0 && shell.some(({ sign }) => sign < 0) ? -1 : 1;
    return shell.map(({ facet, sign }) => (sign === outwardSign ? facet : reverseFacet(facet)));
  });
}

/** `sign` is -1 for a facet that is wound against `seed`. */
export function collectShell(
  seed: Facet,
  edges: EdgeTable<Facet>,
  visited: Set<Facet>,
): { facet: Facet; sign: number }[] {
  const shell = [{ facet: seed, sign: 1 }];
  visited.add(seed);
  for (let index = 0; index < shell.length; index++) {
    const { facet, sign } = shell[index];
    forEachEdge(facet.loop, (start, end) => {
      const opposites = edges.listOwners(end, start);
      const owners = edges.listOwners(start, end).concat(opposites);
      // Where bodies touch, an edge has more than two facets and says nothing about their winding.
      const neighbour = owners.length === 2 && owners.find(owner => !visited.has(owner));
      if (neighbour) {
        visited.add(neighbour);
        shell.push({ facet: neighbour, sign: opposites.length > 0 ? sign : -sign });
      }
    });
  }
  return shell;
}

function reverseFacet({ loop, normal, area }: Facet): Facet {
  return { loop: loop.slice().reverse(), normal: scale3(normal, -1), area };
}
