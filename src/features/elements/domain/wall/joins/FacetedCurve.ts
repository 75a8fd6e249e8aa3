import {
  cross2,
  findArc,
  getCurveLength,
  getCurvePoint,
  getCurveTangent,
  getDirection2,
  interpolate2,
  offsetCurve,
  POINT_TOLERANCE_MM,
  projectOntoCurve,
  subtract2,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Curve, CurveCoordinates, Point2, Ring, Vector2 } from '#shared/domain/geometry';
import { createHalfPlane, type HalfPlane } from '../cells';

/** Meshing time is quadratic in it. A semicircle reaches it at a radius of 60 m. */
const MAXIMUM_FACET_COUNT = 192;

/** The band between two offsets from a curve. */
export interface Strip {
  readonly leftOffset: number;
  readonly rightOffset: number;
}

/**
 * A base line, continued beyond its ends. An arc is divided at stations into equal facets, which
 * its layers and the walls that join it all share, so they meet without slivers.
 */
export class FacetedCurve {
  readonly isArc: boolean;
  private readonly chordDirection: Vector2;
  private readonly facetLength: number;

  constructor(
    private readonly curve: Curve,
    body: Strip,
  ) {
    const arc = findArc(curve);
    this.isArc = arc !== undefined;
    this.chordDirection = getDirection2(curve.start, curve.end);
    this.facetLength = Infinity;
    if (arc) {
      const outerFace = offsetCurve(curve, arc.sweepAngle > 0 ? body.rightOffset : body.leftOffset);
      const facetCount = Math.min(MAXIMUM_FACET_COUNT, tessellateCurve(outerFace).length - 1);
      this.facetLength = getCurveLength(curve) / facetCount;
    }
  }

  getPoint(distanceAlong: number, leftOffset: number): Point2 {
    if (this.isArc) {
      return getCurvePoint(this.curve, distanceAlong, leftOffset);
    }
    const { start } = this.curve;
    const { x, y } = this.chordDirection;
    return {
      x: start.x + x * distanceAlong - y * leftOffset,
      y: start.y + y * distanceAlong + x * leftOffset,
    };
  }

  getTangent(distanceAlong: number): Vector2 {
    return this.isArc ? getCurveTangent(this.curve, distanceAlong) : this.chordDirection;
  }

  projectPoint(point: Point2): CurveCoordinates {
    if (this.isArc) {
      return projectOntoCurve(this.curve, point);
    }
    const { x, y } = this.chordDirection;
    const deltaX = point.x - this.curve.start.x;
    const deltaY = point.y - this.curve.start.y;
    return { distanceAlong: x * deltaX + y * deltaY, leftOffset: x * deltaY - y * deltaX };
  }

  /** Returns the half-plane of the points that are further along than `distanceAlong`. */
  getCrossLine(distanceAlong: number): HalfPlane {
    const { x, y } = this.getTangent(distanceAlong);
    return { origin: this.getPoint(distanceAlong, 0), direction: { x: y, y: -x } };
  }

  /** Returns the half-plane left of the offset of the facet that contains `distanceAlong`. */
  getFacetLine(distanceAlong: number, leftOffset: number): HalfPlane {
    if (!this.isArc) {
      return { origin: this.getPoint(distanceAlong, leftOffset), direction: this.chordDirection };
    }
    const station = Math.floor(distanceAlong / this.facetLength) * this.facetLength;
    return createHalfPlane(
      this.getPoint(station, leftOffset),
      this.getPoint(station + this.facetLength, leftOffset),
    );
  }

  /** Returns the ends of the facets that cover the range. On an arc they can exceed it. */
  listStations(minDistance: number, maxDistance: number): number[] {
    if (!this.isArc) {
      return [minDistance, maxDistance];
    }
    const firstIndex = Math.floor((minDistance + POINT_TOLERANCE_MM) / this.facetLength);
    const lastIndex = Math.ceil((maxDistance - POINT_TOLERANCE_MM) / this.facetLength);
    return Array.from(
      { length: Math.max(2, lastIndex - firstIndex + 1) },
      (_value, index) => (firstIndex + index) * this.facetLength,
    );
  }

  /** Returns one counterclockwise quadrilateral of `strip` between each pair of `stations`. */
  listFacets({ leftOffset, rightOffset }: Strip, stations: readonly number[]): Ring[] {
    const facets: Ring[] = [];
    for (let index = 1; index < stations.length; index++) {
      facets.push([
        this.getPoint(stations[index - 1], rightOffset),
        this.getPoint(stations[index], rightOffset),
        this.getPoint(stations[index], leftOffset),
        this.getPoint(stations[index - 1], leftOffset),
      ]);
    }
    return facets;
  }

  /** Tells whether the edge from `start` to `end` runs along a facet of an arc. */
  isCurvedEdge(start: Point2, end: Point2): boolean {
    if (!this.isArc) {
      return false;
    }
    const { distanceAlong } = this.projectPoint(interpolate2(start, end, 0.5));
    const { direction } = this.getFacetLine(distanceAlong, 0);
    return Math.abs(cross2(direction, subtract2(end, start))) <= POINT_TOLERANCE_MM;
  }
}
