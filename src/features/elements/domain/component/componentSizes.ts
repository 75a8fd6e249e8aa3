import type { Draft } from 'immer';
import type { Component, ModelReader, RecordReader, Transaction } from '#features/model/domain';
import { getComponentPoint } from './componentGeometry';
import { getComponentBuilder, readComponentType, SIZE_NAMES } from './readComponentType';

/** Keeps the back where it is, and the top of a component that hangs from a ceiling. */
export function resizeComponent(
  draft: Draft<Component>,
  sizeName: (typeof SIZE_NAMES)[number],
  value: number,
  records: RecordReader,
): void {
  const growth = value - draft[sizeName];
  if (sizeName === 'depth' && !isCentred(draft, records)) {
    draft.point = getComponentPoint(draft, 0, -growth / 2);
  }
  if (sizeName === 'height' && isCeilingMounted(draft, records)) {
    draft.heightOffset -= growth;
  }
  draft[sizeName] = value;
}

/** True for a light or a tree, which has no back. */
export function isCentred({ typeId }: Component, records: RecordReader): boolean {
  const { group } = getComponentBuilder(records, typeId);
  return group === 'lighting' || group === 'planting';
}

export function isCeilingMounted(
  { typeId }: Pick<Component, 'typeId'>,
  records: RecordReader,
): boolean {
  return getComponentBuilder(records, typeId).isCeilingMounted === true;
}

/** A light that replaces a placed light stays on its ceiling. */
export function applyComponentType(draft: Draft<Component>, model: ModelReader): void {
  const values = readComponentType(model, draft.typeId);
  const placed = model.findRecord('elements', draft.id);
  SIZE_NAMES.forEach(name => resizeComponent(draft, name, values[name], model));
  if (
    placed?.category !== 'component' ||
    isCeilingMounted(placed, model) !== isCeilingMounted(draft, model)
  ) {
    draft.heightOffset = values.heightOffset;
  } else if (!isCeilingMounted(draft, model)) {
    draft.heightOffset +=
      values.heightOffset - readComponentType(model, placed.typeId).heightOffset;
  }
}

/** A value follows an edit of the type unless the component overrides it. */
export function followTypeValues(component: Component, transaction: Transaction): void {
  const { model, previous } = transaction;
  const previousType = previous.findRecord('elementTypes', component.typeId);
  const type = model.findRecord('elementTypes', component.typeId);
  if (!previousType || !type || previousType === type) {
    return;
  }
  const previousValues = readComponentType(previous, type.id);
  const values = readComponentType(model, type.id);
  transaction.updateRecord('elements', component, draft => {
    SIZE_NAMES.filter(name => draft[name] === previousValues[name]).forEach(name =>
      resizeComponent(draft, name, values[name], model),
    );
    if (draft.heightOffset === previousValues.heightOffset) {
      draft.heightOffset = values.heightOffset;
    }
  });
}
