import type { ElementGeometry } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { BoundedCache } from '#shared/domain/collections';
import {
  add3,
  expandBounds3,
  hasBoundsOverlap3,
  scale3,
  translateBounds3,
} from '#shared/domain/geometry';
import type { Bounds3, Point3, Vector3 } from '#shared/domain/geometry';
import { createCandidateSearch } from './createCandidateSearch';
import { EDGE_TOLERANCE_MM, findEdgeOverlaps, selectEdgesInBounds } from './findEdgeOverlaps';
import type { SolidOutline } from './findEdgeOverlaps';
import { listSharpEdges } from './listSharpEdges';
import { listPointsWithoutSeams } from './removeSeams';

const MAXIMUM_NEIGHBOURHOOD_COUNT = 64;

let prototypeCount = 0;

interface MaterialOutline extends SolidOutline {
  readonly materialId: Id;
}

export interface Neighbour {
  readonly edges: PrototypeEdges;
  /** Relative to the instance whose neighbour this is. */
  readonly offset: Vector3;
}

/** The sharp edges of a prototype. Instances with equal neighbours share their seams too. */
export class PrototypeEdges {
  readonly bounds: Bounds3;
  private readonly id = prototypeCount++;
  private readonly outlines: readonly MaterialOutline[];
  private readonly materialIds: readonly Id[];
  private readonly pointsByNeighbours = new BoundedCache<Point3[][]>(MAXIMUM_NEIGHBOURHOOD_COUNT);

  constructor({ solids, bounds }: ElementGeometry) {
    this.bounds = expandBounds3(bounds, EDGE_TOLERANCE_MM);
    this.materialIds = Array.from(new Set(solids.map(part => part.materialId)));
    this.outlines = solids.map(({ solid, materialId }) => ({
      materialId,
      bounds: expandBounds3(solid.bounds, EDGE_TOLERANCE_MM),
      edges: listSharpEdges(solid),
    }));
  }

  hasCommonMaterial(other: PrototypeEdges): boolean {
    return this.materialIds.some(id => other.materialIds.includes(id));
  }

  /** Returns the ends, in pairs, of each solid's edges without seams. */
  listDrawnPoints(neighbours: readonly Neighbour[]): Point3[][] {
    const key = neighbours
      .map(({ edges, offset }) => `${edges.id}/${offset.x}/${offset.y}/${offset.z}`)
      .sort()
      .join();
    return this.pointsByNeighbours.getValue(key, () => this.calculateDrawnPoints(neighbours));
  }

  private calculateDrawnPoints(neighbours: readonly Neighbour[]): Point3[][] {
    const nearOutlines = this.outlines.concat(
      neighbours.flatMap(neighbour => this.listTouchingOutlines(neighbour)),
    );
    const listCandidates = createCandidateSearch(nearOutlines, outline => outline.bounds);
    return this.outlines.map(outline => {
      const overlaps = listCandidates(outline)
        .filter(other => other !== outline && other.materialId === outline.materialId)
        .filter(other => hasBoundsOverlap3(other.bounds, outline.bounds))
        .flatMap(other => findEdgeOverlaps(outline, other));
      return listPointsWithoutSeams(outline.edges, overlaps);
    });
  }

  /** Returns the edges of a neighbour that are within this prototype's bounds, in its coordinates. */
  private listTouchingOutlines({ edges, offset }: Neighbour): MaterialOutline[] {
    const area = translateBounds3(this.bounds, scale3(offset, -1));
    return edges.outlines
      .filter(outline => hasBoundsOverlap3(outline.bounds, area))
      .map(outline => ({
        materialId: outline.materialId,
        bounds: translateBounds3(outline.bounds, offset),
        edges: selectEdgesInBounds(outline.edges, area).map(
          ({ start, end, leftFace, rightFace }) => ({
            start: add3(start, offset),
            end: add3(end, offset),
            leftFace,
            rightFace,
          }),
        ),
      }));
  }
}
