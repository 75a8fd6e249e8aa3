import { dot3, scale3, subtract3, type Point3 } from '../coordinates/point3';
import type { EdgesByFacetId, Facet } from './Facet';

/**
 * Gives the facets of each shell one winding. Tessellators often reverse the sides of an extrusion
 * whose profile runs clockwise. A consistent shell is left alone, since it can be a cavity.
 */
export function orientFacets(
  facets: readonly Facet[],
  edges: EdgesByFacetId,
  vertices: readonly Point3[],
): Facet[] {
  const isVisitedById = facets.map(() => false);
  const orientedFacets = facets.slice();
  for (const seed of facets) {
    if (isVisitedById[seed.id]) {
      continue;
    }
    const shell = collectShell(seed, edges, isVisitedById);
    if (shell.every(({ sign }) => sign > 0)) {
      continue;
    }
    const origin = vertices[seed.loop[0]];
    const tripleVolume = shell.reduce(
      (sum, { facet: { loop, normal, area }, sign }) =>
        sum + sign * area * dot3(normal, subtract3(vertices[loop[0]], origin)),
      0,
    );
    const outwardSign = tripleVolume < 0 ? -1 : 1;
    for (const { facet, sign } of shell) {
      orientedFacets[facet.id] = sign === outwardSign ? facet : reverseFacet(facet);
    }
  }
  return orientedFacets;
}

/** `sign` is -1 for a facet that is wound against `seed`. */
export function collectShell(
  seed: Facet,
  edges: EdgesByFacetId,
  isVisitedById: boolean[],
): { facet: Facet; sign: number }[] {
  const shell = [{ facet: seed, sign: 1 }];
  isVisitedById[seed.id] = true;
  for (let index = 0; index < shell.length; index++) {
    const { facet, sign } = shell[index];
    edges[facet.id].forEach(({ owners, opposite: { owners: opposites } }) => {
      const neighbour = opposites.length > 0 ? opposites[0] : owners.find(owner => owner !== facet);
      // Where bodies touch, an edge has more than two facets and says nothing about their winding.
      if (neighbour && owners.length + opposites.length === 2 && !isVisitedById[neighbour.id]) {
        isVisitedById[neighbour.id] = true;
        shell.push({ facet: neighbour, sign: opposites.length > 0 ? sign : -sign });
      }
    });
  }
  return shell;
}

function reverseFacet({ id, loop, normal, area }: Facet): Facet {
  return { id, loop: loop.slice().reverse(), normal: scale3(normal, -1), area };
}
