import { setSun } from '#features/views/application';
import { PAINT_ORDER } from '#shared/domain/display-list';
import { completeJob } from '#shared/domain/job';
import { createTwoStoreyHouse } from './createTwoStoreyHouse';
import { openView } from './drawTestScene';

describe('an open realistic plan', () => {
  it('redraws only its shadows when the sun moves', () => {
    const { editor } = createTwoStoreyHouse();
    editor.runTransaction(({ model, putRecord }) =>
      putRecord('views', { ...model.getRecord('views', 'plan-1'), style: 'realistic' }),
    );
    const drawing = openView(editor.model);
    const { groups: previousGroups } = completeJob(drawing.updateDisplayList());

    editor.runTransaction(setSun('plan-1', { minuteOfDay: 10 * 60 }));

    const changedOrders = completeJob(drawing.updateDisplayList())
      .groups.filter(
        group => group.paintOrder < PAINT_ORDER.datum && !previousGroups.includes(group),
      )
      .map(group => group.paintOrder);
    expect(new Set(changedOrders)).toEqual(new Set([PAINT_ORDER.groundShadow, PAINT_ORDER.shadow]));
  });
});
