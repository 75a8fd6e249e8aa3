import { createPlanView } from '#features/views/domain';
import { getSignedArea } from '#shared/domain/geometry';
import { createEditorWithWall } from '#test/builders/walls';
import { findFootprintOutline } from '../domain';

const PLAN = createPlanView({
  id: 'plan',
  name: 'Plan',
  kind: 'plan',
  levelId: 'level-1',
  phaseId: 'phase-new',
});

describe('findFootprintOutline', () => {
  it('covers the length and thickness of a wall', () => {
    const { editor, wallId } = createEditorWithWall({ length: 5000 });

    const { regions } = findFootprintOutline(editor.model, PLAN, wallId);

    expect(regions.flat().map(getSignedArea)).toEqual([5000 * 200]);
  });

  it('has no outline for a wall that the plan hides', () => {
    const { editor, wallId } = createEditorWithWall();
    const plan = { ...PLAN, hiddenElementIds: [wallId] };

    expect(findFootprintOutline(editor.model, plan, wallId)).toBeUndefined();
  });
});
