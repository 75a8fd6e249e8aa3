import { annotationStyleSchema, type AnnotationKind } from '#features/model/domain';
import { CUT_PATTERNS } from '#shared/domain/patterns';
import type { StyleGraphics } from './annotationStyleDefinition';

type StyleField = keyof StyleGraphics;

interface StyleChoice {
  readonly value: string | number | null;
  /** Absent for a size in paper mm. */
  readonly labelKey?: string;
}

const TEXT_FIELDS: readonly StyleField[] = ['textSize', 'colour', 'lineWidth'];

/** The fields that have an effect on each kind of annotation, in the order of the style editor. */
export const STYLE_FIELDS_BY_KIND: Record<AnnotationKind, readonly StyleField[]> = {
  dimension: [...TEXT_FIELDS, 'terminator', 'hasExtensionLines', 'isBold', 'isMasking'],
  tag: [...TEXT_FIELDS, 'terminator', 'isBold', 'isMasking'],
  text: [...TEXT_FIELDS, 'terminator', 'isBold', 'isMasking'],
  spotElevation: [...TEXT_FIELDS, 'isBold', 'isMasking'],
  detailLine: ['lineWidth', 'linePattern', 'colour'],
  filledRegion: ['fillPattern', 'colour', 'isMasking', 'hasOutline', 'lineWidth', 'linePattern'],
};

const COLOURS = {
  ink: null,
  grey: '#6B7280',
  red: '#C81E1E',
  yellow: '#CA8A04',
  green: '#15803D',
  blue: '#1D4ED8',
  brown: '#92400E',
};

function listNamedChoices(keyPrefix: string, names: readonly string[]): StyleChoice[] {
  return names.map(value => ({ value, labelKey: `${keyPrefix}.${value}` }));
}

/** Line widths follow ISO 128. The fields without choices are on or off. */
export const STYLE_CHOICES: Partial<Record<StyleField, readonly StyleChoice[]>> = {
  textSize: [1.8, 2, 2.5, 3.5, 5, 7, 10].map(value => ({ value })),
  lineWidth: [0.13, 0.18, 0.25, 0.35, 0.5, 0.7, 1].map(value => ({ value })),
  colour: Object.entries(COLOURS).map(([name, value]) => ({
    value,
    labelKey: `annotations:colours.${name}`,
  })),
  linePattern: listNamedChoices(
    'annotations:linePatterns',
    annotationStyleSchema.shape.linePattern.options,
  ),
  terminator: listNamedChoices(
    'annotations:terminators',
    annotationStyleSchema.shape.terminator.options,
  ),
  fillPattern: CUT_PATTERNS.map(value => ({
    value,
    labelKey:
      value === 'none' ? 'annotations:styleEditor.noPattern' : `materials:patterns.cut.${value}`,
  })),
};
