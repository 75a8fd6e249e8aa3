import { PINNED_PARAMETER } from '#features/elements/domain';
import {
  createRecordChoice,
  type Annotation,
  type ChoiceParameter,
  type TextParameter,
} from '#features/model/domain';
import { listAnnotationStyles } from './annotationQueries';

export const ANNOTATION_STYLE_PARAMETER: ChoiceParameter<Annotation> = {
  key: 'annotationStyle',
  labelKey: 'annotations:parameters.style',
  group: 'graphics',
  kind: 'choice',
  isToolOption: true,
  listChoices: ({ kind }, model) => listAnnotationStyles(model, kind).map(createRecordChoice),
  getValue: annotation => annotation.styleId,
  // A selection can include annotations of other kinds than the style's.
  setValue: (draft, styleId, model) => {
    if (model.findRecord('annotationStyles', styleId)?.kind === draft.kind) {
      draft.styleId = styleId;
    }
  },
};

export const COMMON_PARAMETERS = [ANNOTATION_STYLE_PARAMETER, PINNED_PARAMETER];

/** The text that follows a measured value. */
export const SUFFIX_PARAMETER: TextParameter<Annotation> = {
  key: 'suffix',
  labelKey: 'annotations:parameters.suffix',
  group: 'general',
  kind: 'text',
  getValue: annotation => annotation.text,
  setValue: (draft, text) => {
    draft.text = text.trim();
  },
};
