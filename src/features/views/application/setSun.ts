import type { Command, Id, SunSettings } from '#features/model/domain';

export function setSun(viewId: Id, fields: Partial<SunSettings>): Command {
  return ({ model, putRecord }) => {
    const view = model.getRecord('views', viewId);
    putRecord('views', { ...view, sun: { ...view.sun, ...fields } });
  };
}
