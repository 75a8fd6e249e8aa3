import type { AnnotationStyle, RecordDefinition } from '#features/model/domain';
import { NAME_PARAMETER, validateUniqueName } from '#features/views/domain';
import { TEXT_SIZES } from '#shared/domain/display-list';
import { createAnnotationError } from '../annotationErrors';
import { listAnnotationStyles } from '../annotationQueries';

export type StyleGraphics = Omit<AnnotationStyle, 'id' | 'name' | 'kind' | 'order'>;

export const DEFAULT_STYLE_GRAPHICS: StyleGraphics = {
  colour: null,
  textSize: TEXT_SIZES.normal,
  isBold: false,
  lineWidth: 0.13,
  linePattern: 'solid',
  terminator: 'tick',
  hasExtensionLines: false,
  hasOutline: true,
  fillPattern: 'none',
  isMasking: true,
};

export const annotationStyleDefinition: RecordDefinition<AnnotationStyle> = {
  labelKey: 'annotations:style',
  parameters: [NAME_PARAMETER],
  validate: (style, model) => validateUniqueName(style, listAnnotationStyles(model, style.kind)),
  validateDeletion: ({ id, kind }, model) => {
    if (listAnnotationStyles(model, kind).length === 0) {
      throw createAnnotationError('styleRequired', `style "${id}" is the last of kind "${kind}"`);
    }
  },
};
