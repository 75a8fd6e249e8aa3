import { produce } from 'immer';
import { applyElementType, getElementDefinition } from '#features/elements/domain';
import { applyParameterValue } from '#features/model/domain';
import type { Element, Id, ModelReader, ParameterValue } from '#features/model/domain';
import type { ToolId } from '../../domain';

export type DraftEdit =
  | { readonly kind: 'type'; readonly typeId: Id }
  | { readonly kind: 'parameter'; readonly key: string; readonly value: ParameterValue };

/**
 * Remembers the options of each tool as edits of its default draft, so that they carry over to
 * another level and survive the deletion of a type or level that they name.
 */
export class ToolDrafts {
  private readonly editsByTool = new Map<ToolId, readonly DraftEdit[]>();

  constructor(private readonly model: ModelReader) {}

  addEdit(toolId: ToolId, edit: DraftEdit): void {
    this.editsByTool.set(toolId, [...(this.editsByTool.get(toolId) ?? []), edit]);
  }

  copyOptions(toolId: ToolId, template: Element): void {
    const { typeId, category } = template;
    this.editsByTool.set(toolId, typeId ? [{ kind: 'type', typeId }] : []);
    for (const parameter of getElementDefinition(category).parameters) {
      const value = parameter.isToolOption ? parameter.getValue(template, this.model) : null;
      if (value !== null && (parameter.isAvailable?.(template, this.model) ?? true)) {
        this.addEdit(toolId, { kind: 'parameter', key: parameter.key, value });
      }
    }
  }

  /** A base or top level that was chosen in the plan of one level is wrong in another. */
  removeLevelEdits(): void {
    this.editsByTool.forEach((edits, toolId) => {
      const otherEdits = edits.filter(
        edit => edit.kind === 'type' || !this.model.findRecord('levels', String(edit.value)),
      );
      this.editsByTool.set(toolId, otherEdits);
    });
  }

  applyEdits(toolId: ToolId, defaultDraft: Element): Element {
    const edits = this.editsByTool.get(toolId) ?? [];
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
    return parameter && !isMissingChoice
      ? produce(element, draft => applyParameterValue(parameter, draft, edit.value, model))
      : element;
  }
}
