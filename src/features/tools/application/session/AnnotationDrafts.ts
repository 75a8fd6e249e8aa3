import { produce } from 'immer';
import { ANNOTATION_DEFINITIONS, createAnnotationDraft } from '#features/annotations/domain';
import { applyParameterValue } from '#features/model/domain';
import type {
  Annotation,
  AnnotationKind,
  AnnotationOf,
  Id,
  ModelReader,
  ParameterDescriptor,
  ParameterValue,
} from '#features/model/domain';

/** Remembers the options of each kind of annotation, so that they carry over to other views. */
export class AnnotationDrafts {
  private readonly values = new Map<`${AnnotationKind}:${string}`, ParameterValue | null>();

  constructor(private readonly model: ModelReader) {}

  setValue(kind: AnnotationKind, key: string, value: ParameterValue | null): void {
    this.values.set(`${kind}:${key}`, value);
  }

  copyOptions(template: Annotation): void {
    listOptions(template.kind).forEach(option =>
      this.setValue(template.kind, option.key, option.getValue(template, this.model)),
    );
  }

  createDraft<Kind extends AnnotationKind>(kind: Kind, viewId: Id): AnnotationOf<Kind> {
    const defaultDraft: Annotation = createAnnotationDraft(this.model, kind, viewId);
    return produce(defaultDraft, draft => {
      for (const option of listOptions(kind)) {
        const value = this.values.get(`${kind}:${option.key}`) ?? null;
        if (value !== null) {
          applyParameterValue(option, draft, value, this.model);
        }
      }
    }) as AnnotationOf<Kind>;
  }
}

function listOptions(kind: AnnotationKind): ParameterDescriptor<Annotation>[] {
  const parameters: readonly ParameterDescriptor<Annotation>[] =
    ANNOTATION_DEFINITIONS[kind].parameters;
  return parameters.filter(parameter => parameter.isToolOption);
}
