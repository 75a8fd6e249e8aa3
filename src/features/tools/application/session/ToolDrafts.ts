import { produce } from 'immer';
import { applyElementType, getElementDefinition } from '#features/elements/domain';
import { applyParameterValue } from '#features/model/domain';
import type { Category, Element, Id, ModelReader, ParameterValue } from '#features/model/domain';

type DraftEdit =
  | { readonly kind: 'type'; readonly typeId: Id }
  | { readonly kind: 'parameter'; readonly key: string; readonly value: ParameterValue };

/**
 * Remembers the options of each tool as edits of its default draft, so that they carry over to
 * another level and survive the deletion of a type or level that they name.
 */
export class ToolDrafts {
  private readonly editsByCategory = new Map<Category, readonly DraftEdit[]>();

  constructor(private readonly model: ModelReader) {}

  addEdit(category: Category, edit: DraftEdit): void {
    this.editsByCategory.set(category, [...(this.editsByCategory.get(category) ?? []), edit]);
  }

  copyOptions(template: Element): void {
    const { typeId, category } = template;
    this.editsByCategory.set(category, typeId ? [{ kind: 'type', typeId }] : []);
    for (const parameter of getElementDefinition(category).parameters) {
      const value = parameter.isToolOption ? parameter.getValue(template, this.model) : null;
      if (value !== null && (parameter.isAvailable?.(template, this.model) ?? true)) {
        this.addEdit(category, { kind: 'parameter', key: parameter.key, value });
      }
    }
  }

  /** A base or top level that was chosen in the plan of one level is wrong in another. */
  removeLevelEdits(): void {
    this.editsByCategory.forEach((edits, category) => {
      const otherEdits = edits.filter(
        edit => edit.kind === 'type' || !this.model.findRecord('levels', String(edit.value)),
      );
      this.editsByCategory.set(category, otherEdits);
    });
  }

  applyEdits(defaultDraft: Element): Element {
    const edits = this.editsByCategory.get(defaultDraft.category) ?? [];
    return edits.reduce((element, edit) => this.applyEdit(element, edit), defaultDraft);
  }

  private applyEdit(element: Element, edit: DraftEdit): Element {
    const { model } = this;
    if (edit.kind === 'type') {
      return model.findRecord('elementTypes', edit.typeId)
        ? produce(element, draft => applyElementType(draft, edit.typeId, model))
        : element;
    }
    const parameter = getElementDefinition(element.category).parameters.find(
      candidate => candidate.key === edit.key && (candidate.isAvailable?.(element, model) ?? true),
    );
    const isMissingChoice =
      parameter?.kind === 'choice' &&
      !parameter.listChoices(element, model).some(choice => choice.value === edit.value);
    // Setting a value can change others, as a height disconnects a wall's top from its level.
    return parameter && !isMissingChoice && parameter.getValue(element, model) !== edit.value
      ? produce(element, draft => applyParameterValue(parameter, draft, edit.value, model))
      : element;
  }
}
