import { calculateBounds2, hasBoundsOverlap2, isPointInRegion } from '#shared/domain/geometry';
import { getElementGeometry } from '../../domain';

export function listSolids(model, wallIds, materialId?) {
  return wallIds
    .flatMap(id => getElementGeometry(model, id).solids)
    .filter(part => materialId === undefined || part.materialId === materialId)
    .map(part => part.solid);
}

/** Returns the directed edges that do not have as many opposite edges. */
export function listOpenEdges({ faces }) {
  const balances = new Map();
  for (const loop of faces.flatMap(face => face.loops)) {
    loop.forEach((start, position) => {
      const end = loop[(position + 1) % loop.length];
      const key = [Math.min(start, end), Math.max(start, end)].join();
      balances.set(key, (balances.get(key) ?? 0) + Math.sign(end - start));
    });
  }
  return [...balances].filter(([, balance]) => balance !== 0);
}

function listHorizontalFaces({ vertices, faces }) {
  return faces
    .filter(face => face.normal.z !== 0)
    .map(({ loops, normal }) => ({
      region: loops.map(loop => loop.map(index => vertices[index])),
      elevation: vertices[loops[0][0]].z,
      normalZ: normal.z,
    }));
}

/** Counts the faces that a ray from `point` crosses on its way up. */
export function countSolidsAt(solids, point) {
  const pointBounds = calculateBounds2([point]);
  return solids
    .filter(solid => hasBoundsOverlap2(solid.bounds, pointBounds))
    .flatMap(listHorizontalFaces)
    .filter(({ region, elevation }) => elevation > point.z && isPointInRegion(point, region))
    .reduce((count, face) => count + face.normalZ, 0);
}

/** Returns the material of each solid that contains the point. */
export function listMaterialsAt(model, wallIds, [x, y, z = 1200]) {
  return wallIds
    .flatMap(id => getElementGeometry(model, id).solids)
    .filter(({ solid }) => countSolidsAt([solid], { x, y, z }) > 0)
    .map(part => part.materialId);
}

export function listTopRegions(solids) {
  return solids
    .flatMap(listHorizontalFaces)
    .filter(face => face.normalZ > 0)
    .map(face => face.region);
}

/** Returns the distinct corners in plan as `[x, y]`, rounded to 0.1 mm. */
export function listPlanCorners(solids) {
  const corners = solids
    .flatMap(solid => solid.vertices)
    .map(({ x, y }) => [x, y].map(value => Math.round(value * 10) / 10 + 0));
  return [...new Map(corners.map(corner => [corner.join(), corner])).values()];
}
