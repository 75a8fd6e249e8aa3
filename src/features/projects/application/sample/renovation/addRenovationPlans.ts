import { listPhases, type Id, type PlanView } from '#features/model/domain';
import { applyViewTemplate, createPlanView } from '#features/views/domain';
import type { SampleHouse } from '../SampleHouse';

const CROP_BOX = { minX: -4800, minY: -800, maxX: 12_900, maxY: 9000 };

/** Adds the existing and demolition plans of the ground floor, and a proposed plan for each option. */
export function addRenovationPlans(
  { editor: { model }, groundFloor: storey, translate }: SampleHouse,
  optionIds: readonly Id[],
): void {
  const [existingPhase, newPhase] = listPhases(model);

  function addPlan(name: string, fields: Partial<PlanView>): void {
    const template = model
      .listRecords('viewTemplates')
      .find(({ phaseFilter }) => phaseFilter === fields.phaseFilter);
    storey.runCommand(({ createId, putRecord }) => {
      const view = createPlanView({
        id: createId(),
        name,
        kind: 'plan',
        levelId: storey.levelId,
        phaseId: newPhase.id,
        cropBox: CROP_BOX,
        ...fields,
      });
      putRecord('views', applyViewTemplate(view, template));
    });
  }

  addPlan(translate('sample:renovation.existing'), {
    phaseId: existingPhase.id,
    phaseFilter: 'previousAndNew',
  });
  addPlan(translate('sample:renovation.demolition'), { phaseFilter: 'previousAndDemolished' });
  for (const id of optionIds) {
    const option = model.getRecord('designOptions', id).name;
    addPlan(translate('sample:renovation.proposed', { option }), {
      phaseFilter: 'previousAndNew',
      designOptionIds: [id],
    });
  }
}
