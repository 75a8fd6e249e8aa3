import { setParameter } from '#features/editor/application';
import { listLevels } from '#features/model/domain';
import { commitCommand } from '#test/builders/createTestEditor';
import { createMetricEditor } from '../../../../dev/samples/createMetricEditor';
import { selectStartingPlan } from '../domain';

test.each([
  [0, 3000, 'Level 1'],
  [-1250, 0, 'Level 2'],
])('a project with levels at %i and %i starts in the plan "%s"', (lower, upper, expectedName) => {
  const editor = createMetricEditor('House');
  const [lowerLevel, upperLevel] = listLevels(editor.model);
  commitCommand(editor, setParameter([lowerLevel.id], 'elevation', lower));
  commitCommand(editor, setParameter([upperLevel.id], 'elevation', upper));

  expect(selectStartingPlan(editor.model).name).toBe(expectedName);
});
