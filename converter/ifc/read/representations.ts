import { Handle } from 'web-ifc';
import type { StepEntity } from './StepFile';

/** web-ifc makes no faces for these. */
const FACELESS_IDENTIFIERS = ['Axis', 'FootPrint', 'Box'];

export function getIdentifier(representation: StepEntity): string {
  return representation.getText('RepresentationIdentifier');
}

export function isBodyRepresentation(representation: StepEntity): boolean {
  return ['Body', 'Facetation'].includes(getIdentifier(representation));
}

function hasFaces(representation: StepEntity): boolean {
  return !FACELESS_IDENTIFIERS.includes(getIdentifier(representation));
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
  // Alternatives need two representations with faces, so the last one is mostly not parsed.
  if (!shape || !listRepresentations(product).slice(0, -1).some(hasFaces)) {
    return;
  }
  const representations = listRepresentations(product).filter(hasFaces);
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
