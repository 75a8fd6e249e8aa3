import type { SourcePart } from '#features/ifc/domain';
import { isBodyRepresentation, listRepresentations } from './representations';
import type { StepEntity } from './StepFile';

/** An item of these classes has faces, so it is missing unless web-ifc makes a mesh for it. */
const MESHED_CLASS_PATTERN = /Solid|Brep|FaceSet|Surface|Boolean|Spine|BoundedPlane/;

/** web-ifc does not trim these to the edges of a face. */
const UNTRIMMED_SURFACE_CLASSES = ['IfcSphericalSurface', 'IfcToroidalSurface'];

/** web-ifc omits or misplaces some faces on these, which leaves the mesh open. */
const SWEPT_SURFACE_CLASSES = ['IfcSurfaceOfRevolution', 'IfcSurfaceOfLinearExtrusion'];

/** Tests whether `parts` lack an item of the body of `product`, or have a wrong face. */
export function isShapeIncomplete(product: StepEntity, parts: readonly SourcePart[]): boolean {
  if (parts.length === 0) {
    return false;
  }
  const bodies = listRepresentations(product).filter(isBodyRepresentation).map(listMeshedItems);
  if (bodies.length === 0) {
    return false;
  }
  const misreadClasses = parts.some(({ mesh }) => mesh.isOpen)
    ? UNTRIMMED_SURFACE_CLASSES.concat(SWEPT_SURFACE_CLASSES)
    : UNTRIMMED_SURFACE_CLASSES;
  return bodies.every(
    items =>
      parts.length < items.length ||
      items
        .flatMap(listFaceSurfaces)
        .some(surface => misreadClasses.includes(surface.getClassName())),
  );
}

function listMeshedItems(representation: StepEntity | undefined): StepEntity[] {
  return (representation?.listEntities('Items') ?? []).flatMap(item => {
    const className = item.getClassName();
    if (className === 'IfcMappedItem') {
      return listMeshedItems(item.findEntity('MappingSource')?.findEntity('MappedRepresentation'));
    }
    return MESHED_CLASS_PATTERN.test(className) ? [item] : [];
  });
}

function listFaceSurfaces(item: StepEntity): StepEntity[] {
  const shell = item.getClassName().startsWith('IfcAdvancedBrep')
    ? item.findEntity('Outer')
    : undefined;
  return shell?.listEntities('CfsFaces').flatMap(face => face.listEntities('FaceSurface')) ?? [];
}
