import { getPolygonNormal } from './getPolygonNormal';
import {
  cross2,
  getDirection2,
  interpolate2,
  isSamePoint2,
  type Point2,
} from '../coordinates/point2';
import type { Point3 } from '../coordinates/point3';
import { createSolid, type Face, type Solid } from './solid';
import { PARALLEL_TOLERANCE, roundLength } from '../tolerances';

/** A vertical rectangle. `left` and `right` are as seen towards the next section. */
interface LoftSection {
  readonly left: Point2;
  readonly right: Point2;
  readonly bottom: number;
  readonly top: number;
}

interface Polygon {
  readonly points: readonly Point3[];
  readonly isCurved: boolean;
}

/**
 * Returns the closed solid through `sections`. Two consecutive sections that differ only in `top`
 * form a step. Twisted faces are triangulated between `widthRatios`, from 0 (right) to 1 (left).
 */
export function loftSections(
  sections: readonly LoftSection[],
  widthRatios: readonly number[] = [0, 1],
): Solid {
  const [tops, bottoms] = (['top', 'bottom'] as const).map(edge =>
    sections.map(section =>
      widthRatios.map(ratio =>
        createVertex(interpolate2(section.right, section.left, ratio), section[edge]),
      ),
    ),
  );
  const lastIndex = sections.length - 1;
  const isStep = (index: number): boolean =>
    index >= 0 &&
    index < lastIndex &&
    isSamePoint2(sections[index].left, sections[index + 1].left) &&
    isSamePoint2(sections[index].right, sections[index + 1].right);

  // Beside a step, the higher side face has a vertex at the top of the lower one.
  const listStepVertices = (index: number, neighbour: number, column: number): Point3[] =>
    isStep(Math.min(index, neighbour)) && sections[neighbour].top < sections[index].top
      ? [tops[neighbour][column]]
      : [];
  const createSide = (index: number, column: number): Polygon => ({
    points: [
      bottoms[index][column],
      bottoms[index + 1][column],
      ...listStepVertices(index + 1, index + 2, column),
      tops[index + 1][column],
      tops[index][column],
      ...listStepVertices(index, index - 1, column),
    ],
    isCurved: true,
  });

  const polygons = [
    ...connectRows(bottoms[0], tops[0]),
    ...connectRows(tops[lastIndex], bottoms[lastIndex]),
  ];
  for (let index = 0; index < lastIndex; index++) {
    polygons.push(...connectRows(tops[index], tops[index + 1]));
    if (!isStep(index)) {
      const leftSide = createSide(index, widthRatios.length - 1);
      polygons.push(...connectRows(bottoms[index + 1], bottoms[index]), createSide(index, 0), {
        ...leftSide,
        points: leftSide.points.slice().reverse(),
      });
    }
  }
  return weldPolygons(polygons);
}

/** Rounding `z` welds a top and a bottom that meet in an edge. */
function createVertex({ x, y }: Point2, z: number): Point3 {
  return { x, y, z: roundLength(z) };
}

/** Returns the surface between two horizontal rows of points. */
function connectRows(from: readonly Point3[], to: readonly Point3[]): Polygon[] {
  const isLevel = from[0].z === to[0].z;
  if (isLevel && from.every((point, index) => isSamePoint2(point, to[index]))) {
    return [];
  }
  const twist = cross2(getDirection2(from[0], from[1]), getDirection2(to[0], to[1]));
  if (isLevel || Math.abs(twist) < PARALLEL_TOLERANCE) {
    return [{ points: to.concat(from.slice().reverse()), isCurved: false }];
  }
  return from.slice(1).flatMap((_point, index) => [
    { points: [from[index], to[index], to[index + 1]], isCurved: true },
    { points: [from[index], to[index + 1], from[index + 1]], isCurved: true },
  ]);
}

function weldPolygons(polygons: readonly Polygon[]): Solid {
  const vertices: Point3[] = [];
  const indicesByKey = new Map<string, number>();
  const getIndex = (point: Point3): number => {
    const key = `${point.x},${point.y},${point.z}`;
    const index = indicesByKey.get(key) ?? vertices.push(point) - 1;
    indicesByKey.set(key, index);
    return index;
  };
  const faces = polygons.map(({ points, isCurved }): Face => {
    const loop = points
      .map(getIndex)
      .filter((vertex, index, all) => vertex !== all[(index + 1) % all.length]);
    return { loops: [loop], normal: getPolygonNormal(points), isCurved };
  });
  return createSolid(vertices, faces);
}
