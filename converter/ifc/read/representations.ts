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

export function listRepresentations(product: StepEntity): StepEntity[] {
  return product.findEntity('Representation')?.listEntities('Representations') ?? [];
}

/**
 * web-ifc meshes all representations together, including clearances and alternative bodies.
 * This leaves only the first body in its copy of the product.
 */
export function discardAlternativeRepresentations(product: StepEntity): void {
  const shape = product.findEntity('Representation');
  const representations = listRepresentations(product).filter(
    representation => !FACELESS_IDENTIFIERS.includes(getIdentifier(representation)),
  );
  const body = representations.find(isBodyRepresentation);
  if (shape && body && representations.length > 1) {
    const { api, modelId } = product.file;
    const line = api.GetLine(modelId, shape.id);
    line.Representations = [new Handle(body.id)];
    api.WriteLine(modelId, line);
  }
}
