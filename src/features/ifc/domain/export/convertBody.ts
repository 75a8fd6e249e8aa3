import type { ElementSolid, Prism } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { convertToLocalPoint, roundLength, WORLD_FRAME } from '#shared/domain/geometry';
import type { Frame3 } from '#shared/domain/geometry';
import { findExtrusion, roundPoint } from './findExtrusion';
import type { ExportedItem, ExportedProduct } from './IfcExportData';
import { listSimplePolygons } from './listSimplePolygons';

export interface Quantity {
  readonly name: string;
  readonly kind: 'Length' | 'Area' | 'Volume';
  /** In mm, mm² or mm³. */
  readonly value: number;
}

/** The part of a product that depends on its geometry. */
export interface ProductShape extends Pick<
  ExportedProduct,
  'placement' | 'axis' | 'layerUsage' | 'isMapped'
> {
  readonly body: readonly ExportedItem[];
  readonly quantities: readonly Quantity[];
}

/** `placement` must be upright. */
export function convertPrisms(
  prisms: readonly Prism[],
  placement: Frame3,
  materialId?: Id,
): ExportedItem[] {
  return prisms.map(({ region, minZ, maxZ }) => ({
    kind: 'extrusion',
    frame: { ...WORLD_FRAME, origin: { x: 0, y: 0, z: roundLength(minZ - placement.origin.z) } },
    profile: region.map(ring =>
      ring.map(point => {
        const { x, y } = roundPoint(
          convertToLocalPoint(placement, { x: point.x, y: point.y, z: 0 }),
        );
        return { x, y };
      }),
    ),
    vector: { x: 0, y: 0, z: roundLength(maxZ - minZ) },
    materialId,
  }));
}

/** A representation has items of one kind: extrusions if every solid is one, otherwise face sets. */
export function convertSolids(
  solids: readonly (Pick<ElementSolid, 'solid'> & Partial<ElementSolid>)[],
  placement: Frame3,
  preferredAxis = WORLD_FRAME.zAxis,
): ExportedItem[] {
  const rotation = { ...placement, origin: WORLD_FRAME.origin };
  const localSolids = solids.map(({ solid, materialId, isOpen }) => ({
    vertices: solid.vertices.map(vertex => roundPoint(convertToLocalPoint(placement, vertex))),
    faces: solid.faces.map(({ loops, normal, isCurved }) => ({
      loops,
      normal: convertToLocalPoint(rotation, normal),
      isCurved,
    })),
    materialId,
    isOpen,
  }));
  const extrusions = localSolids.flatMap(solid => {
    const extrusion = solid.isOpen ? undefined : findExtrusion(solid, preferredAxis);
    return extrusion ? { ...extrusion, materialId: solid.materialId } : [];
  });
  if (extrusions.length === solids.length) {
    return extrusions;
  }
  return localSolids.map(({ vertices, faces, materialId, isOpen }) => ({
    kind: 'faceSet',
    points: vertices.map(({ x, y, z }) => [x, y, z]),
    faces: faces.flatMap(face => listSimplePolygons(face, vertices)),
    isClosed: !isOpen,
    materialId,
  }));
}
