import { insertHostedElement } from '#features/elements/application';
import { listPhases } from '#features/model/domain';
import type { Category, Command, Element, Id } from '#features/model/domain';
import { toggleDemolition } from '#features/views/application';
import { calculateBounds2, extrudeBounds } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { HOUSE_WIDTH, type SampleHouse } from '../SampleHouse';
import { createPoint, type Coordinates } from '../StoreyBuilder';
import { buildExtension, EXTENSIONS } from './buildExtension';
import { addRenovationPlans } from './addRenovationPlans';

const KITCHEN_WINDOW_Y = 5950;
/** The heights between which the demolished elements are found. */
const SEARCH_RANGE = [500, 1500] as const;

/** The cloakroom takes over the toilet, the study loses a window, and the kitchen opens westwards. */
const DEMOLITIONS: readonly (readonly [Category, Coordinates])[] = [
  ['wall', [9600, 4700]],
  ['room', [11_100, 4200]],
  ['component', [10_150, 4900]],
  ['component', [11_200, 3500]],
  ['window', [HOUSE_WIDTH, 1700]],
  ['window', [0, KITCHEN_WINDOW_Y]],
];

/** Makes everything built so far the existing house, and alters and extends it in the next phase. */
export function* buildRenovation(house: SampleHouse): Job<void> {
  const { editor, groundFloor: storey } = house;
  const [existingPhase, newPhase] = listPhases(editor.model);
  storey.runCommand(moveProjectToPhase(existingPhase.id));
  yield;
  for (const [category, point] of DEMOLITIONS) {
    const elementId = getElementAt(house, category, point).id;
    storey.runCommand(toggleDemolition({ elementId, phaseId: newPhase.id }));
  }
  storey.runCommand(
    insertHostedElement({
      category: 'opening',
      hostWallId: getElementAt(house, 'wall', [0, KITCHEN_WINDOW_Y]).id,
      offsetAlong: KITCHEN_WINDOW_Y,
      width: 2800,
      height: 2400,
    }),
  );
  const optionIds: Id[] = [];
  for (const extension of EXTENSIONS) {
    yield;
    optionIds.push(buildExtension(house, extension));
  }
  addRenovationPlans(house, optionIds);
}

function moveProjectToPhase(phaseId: Id): Command {
  return ({ model, putRecord }) => {
    model
      .listRecords('elements')
      .forEach(element => putRecord('elements', { ...element, phaseCreatedId: phaseId }));
    model.listRecords('views').forEach(view => putRecord('views', { ...view, phaseId }));
    model
      .listRecords('schedules')
      .forEach(schedule => putRecord('schedules', { ...schedule, phaseId }));
  };
}

function getElementAt({ editor }: SampleHouse, category: Category, point: Coordinates): Element {
  const bounds = extrudeBounds(calculateBounds2([createPoint(point)]), ...SEARCH_RANGE);
  return editor.model.searchElements(bounds, [category])[0];
}
