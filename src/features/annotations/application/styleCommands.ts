import type { AnnotationStyle, Command, Id } from '#features/model/domain';
import { createUniqueName } from '#shared/domain/naming';
import { listAnnotationStyles, type StyleGraphics } from '../domain';

export function updateStyle(
  styleId: Id,
  fields: Partial<StyleGraphics & Pick<AnnotationStyle, 'name'>>,
): Command {
  return ({ model, putRecord }) =>
    putRecord('annotationStyles', { ...model.getRecord('annotationStyles', styleId), ...fields });
}

export function duplicateStyle(styleId: Id): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const style = model.getRecord('annotationStyles', styleId);
    const styles = listAnnotationStyles(model, style.kind);
    const id = createId();
    const order = styles[styles.length - 1].order + 1;
    putRecord('annotationStyles', {
      ...style,
      id,
      order,
      name: createUniqueName(style.name, styles),
    });
    return id;
  };
}
