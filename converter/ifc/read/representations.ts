import { Handle } from 'web-ifc';
import type { StepEntity } from './StepFile';

const CURVE_IDENTIFIERS = ['axis', 'footprint'];

/** In lower case, because exporters differ. */
export function getIdentifier(representation: StepEntity): string {
  return representation.getText('RepresentationIdentifier').toLowerCase();
}

export function isBodyRepresentation(representation: StepEntity): boolean {
  return ['body', 'facetation'].includes(getIdentifier(representation));
}

/** web-ifc makes no faces for curves and bounding boxes, but does for a solid under 'Box'. */
function hasFaces(representation: StepEntity): boolean {
  const identifier = getIdentifier(representation);
  return identifier === 'box'
    ? representation.listEntities('Items').some(item => item.getClassName() !== 'IfcBoundingBox')
    : !CURVE_IDENTIFIERS.includes(identifier);
}

export function listRepresentations(product: StepEntity): StepEntity[] {
  return product.findEntity('Representation')?.listEntities('Representations') ?? [];
}

/**
 * web-ifc meshes all representations together, including clearances and alternative bodies.
 * This leaves only the 3D bodies in its copy of the product.
 */
export function discardAlternativeRepresentations(product: StepEntity): void {
  const shape = product.findEntity('Representation');
  const representations = listRepresentations(product).filter(hasFaces);
  if (!shape || representations.length < 2) {
    return;
  }
  const modelBodies = representations
    .filter(isBodyRepresentation)
    .filter(body => body.findEntity('ContextOfItems')?.getText('ContextType') !== 'Plan');
  const bodies = modelBodies.filter(body => getIdentifier(body) === getIdentifier(modelBodies[0]));
  if (bodies.length > 0 && bodies.length < representations.length) {
    const { api, modelId } = product.file;
    const line = api.GetLine(modelId, shape.id);
    line.Representations = bodies.map(body => new Handle(body.id));
    api.WriteLine(modelId, line);
  }
}
