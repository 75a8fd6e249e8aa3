import { DEFAULT_STYLE_GRAPHICS, type StyleGraphics } from '#features/annotations/domain';
import type { AnnotationKind, AnnotationStyle } from '#features/model/domain';
import type { TemplateContext } from './TemplateContext';

type StyleRow = readonly [kind: AnnotationKind, nameKey: string, graphics?: Partial<StyleGraphics>];

/** The first style of each kind is its default. */
const STYLE_ROWS: readonly StyleRow[] = [
  ['dimension', 'ticks'],
  ['dimension', 'extensionLines', { hasExtensionLines: true }],
  ['dimension', 'arrows', { hasExtensionLines: true, terminator: 'arrow' }],
  ['dimension', 'small', { textSize: 2 }],
  ['tag', 'standard', { terminator: 'dot' }],
  ['tag', 'small', { terminator: 'dot', textSize: 2 }],
  ['text', 'note', { terminator: 'arrow' }],
  ['text', 'small', { terminator: 'arrow', textSize: 2 }],
  ['text', 'heading', { terminator: 'arrow', textSize: 3.5, isBold: true }],
  ['text', 'title', { terminator: 'arrow', textSize: 5, isBold: true }],
  ['spotElevation', 'standard'],
  ['spotElevation', 'small', { textSize: 2 }],
  ['detailLine', 'medium', { lineWidth: 0.25 }],
  ['detailLine', 'thin'],
  ['detailLine', 'wide', { lineWidth: 0.5 }],
  ['detailLine', 'hidden', { lineWidth: 0.18, linePattern: 'dashed' }],
  ['detailLine', 'centreLine', { linePattern: 'centreLine' }],
  ['filledRegion', 'hatch', { fillPattern: 'brick', isMasking: false }],
  ['filledRegion', 'tint', { fillPattern: 'solid', isMasking: false, hasOutline: false }],
  ['filledRegion', 'concrete', { fillPattern: 'concrete', lineWidth: 0.35 }],
  ['filledRegion', 'earth', { fillPattern: 'earth', hasOutline: false, isMasking: false }],
  ['filledRegion', 'mask', { hasOutline: false }],
];

export function createAnnotationStyles({
  createId,
  translate,
}: TemplateContext): AnnotationStyle[] {
  return STYLE_ROWS.map(([kind, nameKey, graphics], order) => ({
    ...DEFAULT_STYLE_GRAPHICS,
    ...graphics,
    id: createId(),
    name: translate(`annotations:styleNames.${nameKey}`),
    kind,
    order,
  }));
}
