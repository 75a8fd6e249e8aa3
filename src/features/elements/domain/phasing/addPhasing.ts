import type { Element, RecordReader } from '#features/model/domain';
import type { ElementDefinition } from '../ElementDefinition';
import { PHASING_PARAMETERS } from './phasingParameters';
import { followHostPhasing, validatePhasing } from './phasingRules';

/** Extends `definition` with the parameters and rules of phases and design options. */
export function addPhasing(definition: ElementDefinition<Element>): ElementDefinition<Element> {
  function findHost(element: Element, records: RecordReader): Element | undefined {
    const hostId = definition.getHostId?.(element);
    return hostId ? records.findRecord('elements', hostId) : undefined;
  }

  return {
    ...definition,
    parameters: [...definition.parameters, ...PHASING_PARAMETERS],
    validate: (element, model) => {
      validatePhasing(model, element, findHost(element, model));
      definition.validate?.(element, model);
    },
    updateFromDependencies: (element, transaction) => {
      definition.updateFromDependencies?.(element, transaction);
      const updatedElement = transaction.model.findRecord('elements', element.id);
      const host = updatedElement && findHost(updatedElement, transaction.model);
      if (host) {
        followHostPhasing(transaction, updatedElement, host);
      }
    },
  };
}
