import { addStair, getWalkwayLayoutById, L_PATH, STRAIGHT_PATH } from '#test/builders/circulation';
import { createTestDriver } from '#test/builders/createTestDriver';

function listPaths(driver, category) {
  return driver.listElements(category).map(({ path }) => path.map(({ x, y }) => [x, y]));
}

function getCaption(driver) {
  return driver.getState().overlay.find(primitive => primitive.kind === 'text')?.text;
}

describe('stair tool', () => {
  it('states how many risers remain', () => {
    const driver = createTestDriver({ shortcut: 'TS' });

    driver.tapPoints([0, 0], [2100, 0]);

    expect(getCaption(driver)).toBe('Risers remaining: 8 of 17');
  });

  it('commits once the path holds every riser', () => {
    const driver = createTestDriver({ shortcut: 'TS' });
    const path = [
      [0, 0],
      [2600, 0],
      [2600, 1200],
      [0, 1200],
    ];

    driver.tapPoints(...path);

    expect(listPaths(driver, 'stair')).toEqual([path]);
  });

  it('joins two parallel strokes into a U', () => {
    const driver = createTestDriver({ shortcut: 'TS' });
    const path = [
      [0, 0],
      [2600, 0],
      [2600, 1200],
      [0, 1200],
    ];

    driver.dragThrough(path.slice(0, 2));
    driver.dragThrough(path.slice(2));

    expect(listPaths(driver, 'stair')).toEqual([path]);
  });

  it('continues an arc into a spiral on Done', () => {
    const driver = createTestDriver({ shortcut: 'TS' });
    driver.session.setMode('arc');
    driver.tapPoints([0, 0], [1400, 0], [700, -700]);

    driver.session.finishTool();

    expect(driver.listElements('stair')[0].path[0].bulge).toBeCloseTo(1, 6);
  });

  it('completes a short path on Done', () => {
    const driver = createTestDriver({ shortcut: 'TS' });
    driver.tapPoints([0, 0], [1000, 0]);

    driver.session.finishTool();

    expect(
      getWalkwayLayoutById(driver.editor, driver.listElements('stair')[0].id).flights[0].riserCount,
    ).toBe(17);
  });

  it('continues from a leg whose length was typed', () => {
    const driver = createTestDriver({ shortcut: 'TS' });
    driver.tapPoints([0, 0], [2000, 0]);

    driver.enterValue('last.length', '2580');
    driver.tapPoints([2580, 3000]);

    expect(listPaths(driver, 'stair')).toEqual([
      [
        [0, 0],
        [2580, 0],
        [2580, 3000],
      ],
    ]);
  });

  it('takes back the last leg on undo', () => {
    const driver = createTestDriver({ shortcut: 'TS' });
    driver.tapPoints([0, 0], [2600, 0], [2600, 1000]);

    driver.session.undo();
    driver.tapPoints([2600, -3000]);

    expect(listPaths(driver, 'stair')).toEqual([
      [
        [0, 0],
        [2600, 0],
        [2600, -3000],
      ],
    ]);
  });

  it.each([
    ['both', ['left', 'right']],
    ['right', ['right']],
    ['none', []],
  ])('creates the railings of the option %s', (choice, expectedSides) => {
    const driver = createTestDriver({ shortcut: 'TS' });
    driver.session.setDraftParameter('railings', choice);

    driver.tapPoints([0, 0], [5000, 0]);

    expect(driver.listElements('railing').map(railing => railing.side)).toEqual(expectedSides);
  });

  it('says by how much a U is too narrow', () => {
    const driver = createTestDriver({ shortcut: 'TS' });

    driver.tapPoints([0, 0], [2600, 0], [2600, 800], [0, 800]);

    expect(getCaption(driver)).toBe('Part of the path is 200 mm too short');
  });
});

describe('ramp tool', () => {
  it('commits on a tap at the end of the path', () => {
    const driver = createTestDriver({ shortcut: 'AM' });

    driver.tapPoints([0, 0], [6000, 0], [6000, 0]);

    expect(listPaths(driver, 'ramp')).toEqual([
      [
        [0, 0],
        [6000, 0],
      ],
    ]);
  });
});

describe('railing tool', () => {
  it('makes one railing of a chain', () => {
    const driver = createTestDriver({ shortcut: 'RI' });
    const path = [
      [0, 0],
      [3000, 0],
      [3000, 2000],
    ];

    driver.tapPoints(...path);

    expect(listPaths(driver, 'railing')).toEqual([path]);
  });

  it('hosts a railing on the tapped side of a stair', () => {
    const driver = createTestDriver({ shortcut: 'RI' });
    const hostId = addStair(driver.editor, STRAIGHT_PATH);
    driver.session.setMode('onWalkway');

    driver.tapPoints([3250, -250]);

    expect(driver.listElements('railing')).toMatchObject([{ hostId, side: 'right' }]);
  });
});

describe('selected stair', () => {
  it('moves the later legs when the length of a leg is typed', () => {
    const driver = createTestDriver();
    driver.editor.setSelection([addStair(driver.editor, L_PATH)]);

    driver.enterValue('leg:0', '2840');

    expect(listPaths(driver, 'stair')).toEqual([
      [
        [0, 0],
        [2840, 0],
        [2840, 2320],
      ],
    ]);
  });
});
