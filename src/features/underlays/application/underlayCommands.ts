import type { Command, Id, Underlay } from '#features/model/domain';

export function setLayerVisibility(
  underlayId: Id,
  layerIndices: readonly number[],
  isVisible: boolean,
): Command {
  return ({ model, updateRecord }) =>
    updateRecord('imports', model.getRecord('imports', underlayId), draft => {
      for (const index of layerIndices) {
        draft.layers[index].visible = isVisible;
      }
    });
}

export function setUnderlayAppearance(
  underlayId: Id,
  appearance: Partial<Pick<Underlay, 'isHalftone' | 'opacity'>>,
): Command {
  return ({ model, putRecord }) =>
    putRecord('imports', { ...model.getRecord('imports', underlayId), ...appearance });
}

export function setUnderlayVisibility(underlayId: Id, viewId: Id, isVisible: boolean): Command {
  return ({ model, putRecord }) => {
    const view = model.getRecord('views', viewId);
    const otherIds = view.hiddenElementIds.filter(id => id !== underlayId);
    const hiddenElementIds = isVisible ? otherIds : [...otherIds, underlayId];
    putRecord('views', { ...view, hiddenElementIds });
  };
}
