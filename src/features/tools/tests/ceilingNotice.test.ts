import { createTestDriver } from '#test/builders/createTestDriver';
import { addWallRectangle } from '#test/builders/walls';

describe('a slab that is placed in a floor plan', () => {
  it.each([
    ['ceiling', [{ type: 'reportCeilingPlaced' }]],
    ['floor', []],
  ])('is reported only if the plan does not show it: %s', (toolId, expectedRequests) => {
    const driver = createTestDriver({ mmPerPoint: 10 });
    addWallRectangle(driver.editor, [0, 0], [6000, 4000]);
    driver.session.activateTool(toolId);

    driver.tapPoints([2000, 2000]);

    expect(driver.requests).toEqual(expectedRequests);
  });
});
