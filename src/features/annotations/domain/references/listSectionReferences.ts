import { getElementDefinition, getGeometryOrEmpty } from '#features/elements/domain';
import type { Element, ModelReader, Reference, SectionView } from '#features/model/domain';
import { getSectionFrame } from '#features/views/domain';
import {
  calculateBounds2,
  calculateBounds3,
  dot2,
  intersectCurves,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { Bounds3, Curve, Point3 } from '#shared/domain/geometry';
import { listSlopeReferences } from './listSlopeReferences';

/** Gives a direction to a ridge that the view sees as a point. */
const EXTREME_OVERHANG_MM = 1;

/** Returns the vertical lines of `planReferences`, and the element's top, bottom and slopes. */
export function listSectionReferences(
  model: ModelReader,
  view: SectionView,
  element: Element,
  planReferences: readonly Reference[],
): Reference[] {
  const { solids } = getGeometryOrEmpty(model, element.id);
  const vertices =
    'hostWallId' in element
      ? listRoughOpeningCorners(model, element, planReferences)
      : solids.flatMap(({ solid }) => solid.vertices);
  if (vertices.length === 0) {
    return projectPlanReferences(
      planReferences,
      view,
      getElementDefinition(element.category).getBounds(element, model),
    );
  }
  const coreVertices = solids.flatMap(({ solid, layer }) =>
    layer?.function === 'structure' ? solid.vertices : [],
  );
  const core = coreVertices.length > 0 ? coreVertices : vertices;
  return [
    ...projectPlanReferences(planReferences, view, calculateBounds3(vertices)),
    { feature: 'top', kind: 'face', curve: getExtremeLine(vertices, 'maxZ', view) },
    { feature: 'bottom', kind: 'face', curve: getExtremeLine(vertices, 'minZ', view) },
    { feature: 'structureTop', kind: 'face', curve: getExtremeLine(core, 'maxZ', view) },
    { feature: 'structureBottom', kind: 'face', curve: getExtremeLine(core, 'minZ', view) },
    ...listSlopeReferences(solids, view),
  ];
}

/** Keeps the lines that the view sees edge-on or cuts. */
export function projectPlanReferences(
  references: readonly Reference[],
  view: SectionView,
  { minZ, maxZ }: Pick<Bounds3, 'minZ' | 'maxZ'>,
): Reference[] {
  return references.flatMap(reference => {
    const x = findViewX(reference.curve, view);
    return x === undefined
      ? []
      : { ...reference, curve: { start: { x, y: minZ }, end: { x, y: maxZ } } };
  });
}

function findViewX(curve: Curve, view: SectionView): number | undefined {
  const { xAxis } = getSectionFrame(view);
  const startX = dot2(xAxis, curve.start);
  if (!curve.bulge && Math.abs(dot2(xAxis, curve.end) - startX) <= JOIN_TOLERANCE_MM) {
    return startX;
  }
  const [start, end] = view.sectionLine;
  const [cutPoint] = intersectCurves({ start, end }, curve);
  return cutPoint && dot2(xAxis, cutPoint);
}

function listRoughOpeningCorners(
  model: ModelReader,
  element: Element,
  jambs: readonly Reference[],
): Point3[] {
  const { minZ, maxZ } = getElementDefinition(element.category).getBounds(element, model);
  return jambs
    .flatMap(({ curve }) => [curve.start, curve.end])
    .flatMap(point => [minZ, maxZ].map(z => ({ ...point, z })));
}

function getExtremeLine(
  vertices: readonly Point3[],
  side: 'minZ' | 'maxZ',
  view: SectionView,
): Curve {
  const { xAxis } = getSectionFrame(view);
  const y = calculateBounds3(vertices)[side];
  const { minX, maxX } = calculateBounds2(
    vertices
      .filter(({ z }) => Math.abs(z - y) <= JOIN_TOLERANCE_MM)
      .map(vertex => ({ x: dot2(xAxis, vertex), y })),
  );
  return { start: { x: minX - EXTREME_OVERHANG_MM, y }, end: { x: maxX + EXTREME_OVERHANG_MM, y } };
}
