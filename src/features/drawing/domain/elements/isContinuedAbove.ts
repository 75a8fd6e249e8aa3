import { getElementDefinition, getElementGeometry } from '#features/elements/domain';
import type { Element, ModelReader, SectionView } from '#features/model/domain';
import {
  calculateBounds3,
  extrudeBounds,
  getClosestCurvePoint,
  intersectCurves,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';

/** Tells whether structure stands on a wall, column or footing where a section cuts it. */
export function isContinuedAbove(model: ModelReader, element: Element, view: SectionView): boolean {
  const { solids, bounds } = getElementGeometry(model, element.id);
  const centreLine = solids.find(({ layer }) => layer?.function === 'structure')?.layer?.centreLine;
  if (solids.every(({ layer }) => !layer)) {
    const z = bounds.maxZ + JOIN_TOLERANCE_MM;
    const hostId = getElementDefinition(element.category).getHostId?.(element);
    return model
      .searchElements(extrudeBounds(bounds, z, z), [element.category])
      .map(({ id }) => id)
      .concat(hostId ?? [])
      .some(
        id =>
          Math.abs(getElementGeometry(model, id).bounds.minZ - bounds.maxZ) <= JOIN_TOLERANCE_MM,
      );
  }
  const sectionCurve = { start: view.sectionLine[0], end: view.sectionLine[1] };
  const point = centreLine && intersectCurves(centreLine, sectionCurve)[0];
  if (!point) {
    return false;
  }
  const pointAbove = { x: point.x, y: point.y, z: bounds.maxZ + JOIN_TOLERANCE_MM };
  return model
    .searchElements(calculateBounds3([pointAbove]), [element.category])
    .flatMap(({ id }) => getElementGeometry(model, id).solids)
    .some(
      ({ layer }) =>
        layer?.centreLine &&
        isSamePoint2(getClosestCurvePoint(layer.centreLine, point), point, layer.thickness / 2),
    );
}
