import { getElementDefinition } from '#features/elements/domain';

/** Makes the solids of the element `id` fail, until `jest.restoreAllMocks`. */
export function injectGeometryFailure(category, id) {
  const definition = getElementDefinition(category);
  for (const methodName of ['buildSolids', 'findInstance'].filter(name => name in definition)) {
    const method = definition[methodName];
    jest.spyOn(definition, methodName).mockImplementation((element, context) => {
      if (element.id === id) {
        throw new TypeError('injected failure');
      }
      return method(element, context);
    });
  }
}
