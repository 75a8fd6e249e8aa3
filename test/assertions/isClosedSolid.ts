import { sumBy } from '#shared/domain/collections';
import { cancelOppositeEdges, cross3, dot3, subtract3 } from '#shared/domain/geometry';

const PLANARITY_TOLERANCE_MM = 0.05;

/** Tells whether every edge has an opposite edge, and every face is planar and wound about its normal. */
export function isClosedSolid({ vertices, faces }) {
  const listEdges = face =>
    face.loops.flatMap(loop =>
      loop.map((start, index) => ({ start, end: loop[(index + 1) % loop.length] })),
    );
  const isValidFace = face => {
    const getVector = index => subtract3(vertices[index], vertices[face.loops[0][0]]);
    const doubleArea = sumBy(listEdges(face), ({ start, end }) =>
      dot3(face.normal, cross3(getVector(start), getVector(end))),
    );
    const distances = face.loops.flat().map(index => Math.abs(dot3(face.normal, getVector(index))));
    return doubleArea > -1 && Math.max(...distances) < PLANARITY_TOLERANCE_MM;
  };
  return cancelOppositeEdges(faces.flatMap(listEdges)).length === 0 && faces.every(isValidFace);
}
