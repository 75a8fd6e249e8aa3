import { createRecordChoice, listElementTypes } from '#features/model/domain';
import type {
  Category,
  ChoiceParameter,
  Element,
  ParameterDescriptor,
} from '#features/model/domain';
import { applyElementType } from './applyElementType';
import { getElementDefinition } from './elementDefinitions';

/** Describes an element's type. Definitions omit it, as the properties panel has a type picker. */
export function createTypeParameter(category: Category): ChoiceParameter<Element> {
  return {
    key: 'type',
    labelKey: 'elements:parameters.type',
    group: 'identity',
    kind: 'choice',
    typeCategory: category,
    listChoices: (_element, model) => listElementTypes(model, category).map(createRecordChoice),
    getValue: element => element.typeId,
    setValue: applyElementType,
  };
}

export function listParametersWithType(category: Category): ParameterDescriptor<Element>[] {
  return [createTypeParameter(category), ...getElementDefinition(category).parameters];
}
