import { createCell, subtractPrism, type Cell } from '../cells';
import type { JoinBand } from './getEndJoin';
import type { LayerCut } from './layerCut';
import type { WallShape } from './wallShape';

/** The cells of each layer, in the order of the wall's layout. */
export type LayerCells = readonly (readonly Cell[])[];

/** The joins of the start and the end. An end without bands is left square. */
export type EndJoins = readonly (readonly JoinBand[])[];

/** Extends a layer as far as its joins reach, and then applies their cuts. */
export function buildJoinedLayer(
  { layout, path }: WallShape,
  joins: EndJoins,
  layerIndex: number,
): Cell[] {
  const spans = [{ minZ: layout.baseElevation, maxZ: layout.topElevation }];
  const stations = path.listStations(
    -getExtension(joins[0], layerIndex),
    layout.length + getExtension(joins[1], layerIndex),
  );
  return path.listFacets(layout.layers[layerIndex], stations).flatMap((facet, facetIndex) => {
    const cells = cutFacet([createCell(facet, spans)], joins[0], layerIndex, stations[facetIndex]);
    return cutFacet(cells, joins[1], layerIndex, layout.length - stations[facetIndex + 1]);
  });
}

function isCutOfLayer(cut: LayerCut, layerIndex: number): boolean {
  return cut.layerIndex === undefined || cut.layerIndex === layerIndex;
}

function getExtension(bands: readonly JoinBand[], layerIndex: number): number {
  let extension = 0;
  bands.forEach(({ cuts }) =>
    cuts.forEach(cut => {
      if (isCutOfLayer(cut, layerIndex)) {
        extension = Math.max(extension, -cut.minDepth);
      }
    }),
  );
  return extension;
}

/** An arc can curve back across the line of a cut, so a facet beyond its range is left whole. */
function cutFacet(
  facetCells: readonly Cell[],
  bands: readonly JoinBand[],
  layerIndex: number,
  facetDepth: number,
): readonly Cell[] {
  let cells = facetCells;
  bands.forEach(({ span, cuts }) =>
    cuts.forEach(cut => {
      if (isCutOfLayer(cut, layerIndex) && facetDepth <= cut.maxDepth) {
        cells = cells.flatMap(cell => subtractPrism(cell, cut.halfPlanes, span));
      }
    }),
  );
  return cells;
}
