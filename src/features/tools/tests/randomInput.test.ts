import fc from 'fast-check';
import { TOOL_TABLE } from '#features/tools/application';
import { RuleError } from '#shared/domain/errors';
import { createTestDriver } from '#test/builders/createTestDriver';
import { addWallRectangle } from '#test/builders/walls';

const DRAWING_TOOL_IDS = TOOL_TABLE.filter(
  entry => 'tool' in entry && entry.group !== 'modify',
).map(entry => entry.id);

/** A coarse grid, so that points often coincide with each other and with the walls. */
const coordinate = fc.integer({ min: -1, max: 4 }).map(value => value * 1000);
const point = fc.tuple(coordinate, coordinate);

const input = fc.oneof(
  { weight: 4, arbitrary: fc.record({ tap: point }) },
  fc.record({ hover: point }),
  fc.record({ drag: fc.array(point, { minLength: 2, maxLength: 4 }) }),
  {
    weight: 2,
    arbitrary: fc.record({
      keySequence: fc.constantFrom('0', '5', '90', '-700', '2500', '99999999999'),
    }),
  },
  { weight: 3, arbitrary: fc.record({ key: fc.constantFrom('Enter', 'Tab') }) },
  fc.record({ method: fc.constantFrom('undo', 'redo', 'finishTool') }),
  fc.record({
    method: fc.constant('setMode'),
    argument: fc.constantFrom('line', 'rectangle', 'arc', 'freehand'),
  }),
);

function sendInput(driver, step) {
  try {
    if (step.method) {
      driver.session[step.method](step.argument);
    } else {
      driver.runStep(step);
    }
  } catch (error) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
}

function hasFiniteGraphics({ overlay, values }) {
  return [...overlay, ...values]
    .flatMap(item => item.contours?.flat() ?? item.position ?? [])
    .every(({ x, y }) => Number.isFinite(x + y));
}

it('answers any input with finite graphics or a refusal', () => {
  const property = fc.property(
    fc.constantFrom(...DRAWING_TOOL_IDS),
    fc.array(input, { minLength: 25, maxLength: 25 }),
    (toolId, steps) => {
      const driver = createTestDriver({ mmPerPoint: 20 });
      addWallRectangle(driver.editor, [0, 0], [3000, 3000]);
      driver.session.activateTool(toolId);

      return steps.every(step => {
        sendInput(driver, step);
        return hasFiniteGraphics(driver.getState());
      });
    },
  );

  fc.assert(property, { numRuns: 60 });
});
