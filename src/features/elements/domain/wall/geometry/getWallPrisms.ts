import isEqual from 'fast-deep-equal';
import type { Id, ModelReader } from '#features/model/domain';
import type { Region } from '#shared/domain/geometry';
import {
  hasSpanOverlap,
  listElevations,
  subtractCell,
  uniteCells,
  type Cell,
  type Prism,
} from '../cells';
import { getWallShape } from '../joins';
import { buildEmbeddedVoid } from './listEmbeddedCells';
import { listPartInputs } from './getWallSolids';

interface WallPrisms {
  /** All layers, joined and cut by columns and beams, but not by openings or an attached top. */
  readonly body: Prism[];
  /** What each curtain wall that stands in the wall removes from `body`. */
  readonly voids: { readonly curtainWallId: Id; readonly prisms: Prism[] }[];
}

export function getWallPrisms(model: ModelReader, wallId: Id): WallPrisms {
  const shape = getWallShape(model, wallId);
  const cells = listPartInputs(model, shape).flatMap(part => part.cells);
  const memberCells = model
    .searchElements(shape.bounds, ['column', 'beam'])
    .flatMap(member => buildEmbeddedVoid(model, shape, member));
  return {
    body: stackCells(memberCells.reduce<readonly Cell[]>(subtractCell, cells)),
    voids: model
      .searchElements(shape.bounds, ['curtainWall'])
      .map(curtainWall => ({
        curtainWallId: curtainWall.id,
        prisms: stackCells(buildEmbeddedVoid(model, shape, curtainWall)),
      }))
      .filter(({ prisms }) => prisms.length > 0),
  };
}

/** Starts a new prism at each elevation where the area that `cells` cover changes. */
function stackCells(cells: readonly Cell[]): Prism[] {
  const elevations = listElevations(cells.flatMap(cell => cell.spans));
  const prisms: { region: Region; minZ: number; maxZ: number }[] = [];
  elevations.slice(1).forEach((maxZ, index) => {
    const band = { minZ: elevations[index], maxZ };
    const bandCells = cells.filter(cell => cell.spans.some(span => hasSpanOverlap(span, band)));
    for (const region of uniteCells(bandCells)) {
      const below = prisms.find(prism => prism.maxZ === band.minZ && isEqual(prism.region, region));
      if (below) {
        below.maxZ = maxZ;
      } else {
        prisms.push({ region, ...band });
      }
    }
  });
  return prisms;
}
