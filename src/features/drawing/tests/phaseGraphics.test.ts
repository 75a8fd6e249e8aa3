import { setEditedOption, updateView } from '#features/views/application';
import { completeJob } from '#shared/domain/job';
import { commitCommand } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addDoor } from '#test/builders/elements';
import { addOptionSet, createRenovation, demolishElement } from '#test/builders/renovations';
import { addWall } from '#test/builders/walls';
import { createViewDrawing } from '../application';
import { drawView } from '../domain';

const text = createTestTextContext();
const WALL_POINT = { x: 1000, y: 0 };

function createPlanOfExistingWall() {
  const { editor, existing } = createRenovation();
  const wallId = addWall(existing, [0, 0], [5000, 0]);
  const drawing = createViewDrawing({ model: editor.model, viewId: 'plan-1', text });
  completeJob(drawing.updateDisplayList());
  return { editor, wallId, drawing };
}

function listStrokes(job) {
  return completeJob(job).groups.flatMap(group =>
    group.primitives.flatMap(({ stroke }) => stroke ?? []),
  );
}

describe('a plan of a renovation', () => {
  it('draws an existing wall in grey', () => {
    const strokes = listStrokes(createPlanOfExistingWall().drawing.updateDisplayList());
    expect(new Set(strokes.map(stroke => stroke.colour))).toEqual(new Set(['muted']));
  });

  it('dashes a wall once it is demolished, and still picks it', () => {
    const { editor, wallId, drawing } = createPlanOfExistingWall();
    demolishElement(editor, wallId);
    expect(listStrokes(drawing.updateDisplayList())[0].dashes).toBeDefined();
    expect(drawing.context.pickRecords(WALL_POINT, 10)).toEqual([wallId]);
  });

  it('dashes the cut for a new door that it does not show', () => {
    const { editor, wallId, drawing } = createPlanOfExistingWall();
    commitCommand(editor, updateView('plan-1', { phaseFilter: 'previousAndDemolished' }));
    completeJob(drawing.updateDisplayList());
    addDoor(editor, wallId, 2500);
    expect(listStrokes(drawing.updateDisplayList()).some(stroke => stroke.dashes)).toBe(true);
  });

  it('neither picks nor snaps to what its phase filter hides', () => {
    const { editor, drawing } = createPlanOfExistingWall();
    commitCommand(editor, updateView('plan-1', { phaseFilter: 'new' }));
    expect(drawing.context.pickRecords(WALL_POINT, 10)).toEqual([]);
    expect(
      drawing.context.getSnapCandidates({ minX: 0, minY: -200, maxX: 200, maxY: 200 }),
    ).toEqual([]);
  });

  it('does not pick the main model while an option is edited', () => {
    const { editor, drawing } = createPlanOfExistingWall();
    commitCommand(editor, setEditedOption(addOptionSet(editor)[1].id));
    expect(drawing.context.pickRecords(WALL_POINT, 10)).toEqual([]);
  });

  it('is exported undimmed while an option is edited', () => {
    const { editor } = createPlanOfExistingWall();
    const drawPlan = () =>
      listStrokes(drawView(editor.model, editor.model.getRecord('views', 'plan-1'), text));
    const expectedStrokes = drawPlan();
    commitCommand(editor, setEditedOption(addOptionSet(editor)[1].id));
    expect(drawPlan()).toEqual(expectedStrokes);
  });
});
