import type {
  Annotation,
  Category,
  Element,
  ElementOf,
  Id,
  ModelReader,
  ParameterValue,
  View,
} from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import { getWorkLevelId } from '../getWorkLevelId';
import type { ToolBehaviour } from '../Tool';
import { AnnotationDrafts } from './AnnotationDrafts';
import { ToolDrafts } from './ToolDrafts';

/** The element or annotation that the active tool creates next, with the options that the user chose. */
export class ActiveDraft {
  element: Element | null = null;
  annotation: Annotation | null = null;
  readonly elementDrafts: ToolDrafts;
  readonly annotationDrafts: AnnotationDrafts;

  constructor(private readonly model: ModelReader) {
    this.elementDrafts = new ToolDrafts(model);
    this.annotationDrafts = new AnnotationDrafts(model);
  }

  getElement<C extends Category>(category: C): ElementOf<C> {
    if (this.element?.category !== category) {
      throw new TypeError(`the active tool has no draft of category "${category}"`);
    }
    return this.element as ElementOf<C>;
  }

  copyOptions(templateId: Id): void {
    const template = this.model.locateRecord(templateId);
    if (template?.table === 'elements') {
      this.elementDrafts.copyOptions(template.record);
    } else if (template?.table === 'annotations') {
      this.annotationDrafts.copyOptions(template.record);
    }
  }

  setType(typeId: Id): void {
    const { category } = this.model.getRecord('elementTypes', typeId);
    this.elementDrafts.addEdit(category, { kind: 'type', typeId });
  }

  setParameter(key: string, value: ParameterValue): void {
    if (this.element) {
      this.elementDrafts.addEdit(this.element.category, { kind: 'parameter', key, value });
    } else if (this.annotation) {
      this.annotationDrafts.setValue(this.annotation.kind, key, value);
    }
  }

  /** Throws a `RuleError` if the project has no type of the tool's category. */
  rebuildDraft(tool: ToolBehaviour, view: View | undefined, translate: Translate): void {
    const model = this.model.selectScope(view ?? {});
    const { getLevelId = getWorkLevelId } = tool;
    const levelId = view && getLevelId(view, model);
    const defaultDraft = levelId && tool.createDraft?.(model, levelId, translate);
    this.element = defaultDraft ? this.elementDrafts.applyEdits(defaultDraft) : null;
    this.annotation =
      view && tool.annotationKind
        ? this.annotationDrafts.createDraft(tool.annotationKind, view.id)
        : null;
  }
}
