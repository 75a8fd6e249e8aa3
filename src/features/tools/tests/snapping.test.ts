import { SNAP_KINDS } from '#features/settings/domain';
import { createGrid } from '#features/datums/application';
import { getLengthStep } from '#features/tools/domain';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { addWallChain } from '#test/builders/walls';

/** An L of walls from (1010, 1010) over (7010, 1010) to (7010, 5010), and two grids that cross. */
function createScene(options = {}) {
  const driver = createTestDriver({ shortcut: 'RP', mmPerPoint: 20, ...options });
  addWallChain(driver.editor, [
    [1010, 1010],
    [7010, 1010],
    [7010, 5010],
  ]);
  commitCommand(
    driver.editor,
    createGrid({ start: { x: 20_030, y: 9000 }, end: { x: 20_030, y: 40_000 } }),
  );
  commitCommand(
    driver.editor,
    createGrid({ start: { x: 15_000, y: 12_030 }, end: { x: 40_000, y: 12_030 } }),
  );
  return driver;
}

/** Returns the end of the reference plane that is drawn from `anchor` to `point`. */
function snapFrom(driver, anchor, point) {
  driver.tapPoints(anchor, point);
  const [{ end }] = driver.editor.model.listRecords('referencePlanes');
  return [end.x, end.y];
}

const FAR_ANCHOR = [-30_000, -17_000];

const CASES = {
  endpoint: { point: [7150, 860], expected: [7110, 910], label: 'Endpoint' },
  midpoint: { point: [3900, 1200], expected: [3960, 1110], label: 'Midpoint' },
  intersection: { point: [20_130, 12_100], expected: [20_030, 12_030], label: 'Intersection' },
  perpendicular: {
    anchor: [2500, 4000],
    point: [2580, 1200],
    expected: [2500, 1110],
    label: 'Perpendicular',
  },
  nearest: { point: [2520, 1200], expected: [2500, 1110], label: 'Nearest' },
  extension: { point: [7200, 6480], expected: [7110, 6500], label: 'Extension' },
  alignment: {
    anchor: [-4000, -3000],
    point: [-3950, 5100],
    expected: [-4000, 5010],
    label: 'Aligned',
  },
  datum: { point: [20_130, 16_020], expected: [20_030, 16_000], label: 'Datum' },
  angleStep: {
    anchor: [-4000, -3000],
    point: [-9020, -3150],
    expected: [-9000, -3000],
    label: 'Square',
  },
  lengthStep: {
    anchor: [-4000, -3000],
    point: [-7012, -7016],
    expected: [-7000, -7000],
    label: 'Length step',
  },
};

function getSnapLabel(driver, anchor, point) {
  driver.tapPoints(anchor);
  driver.sendPointer('hover', point);
  return driver
    .getState()
    .overlay.map(primitive => primitive.text ?? '')
    .join('');
}

describe.each(SNAP_KINDS)('the %s snap', kind => {
  const { anchor = FAR_ANCHOR, point, expected, label } = CASES[kind];

  it('moves the point', () => {
    expect(snapFrom(createScene(), anchor, point)).toEqual(expected);
  });

  it('shows its label', () => {
    expect(getSnapLabel(createScene(), anchor, point)).toContain(label);
  });

  it('can be switched off', () => {
    const driver = createScene();

    driver.session.setEnvironment({ settings: { snapping: true, disabledSnapKinds: [kind] } });

    expect(getSnapLabel(driver, anchor, point)).not.toContain(label);
  });
});

describe('snapping', () => {
  it('leaves the point alone when it is switched off', () => {
    const driver = createScene();

    driver.session.setEnvironment({ settings: { snapping: false, disabledSnapKinds: [] } });

    expect(snapFrom(driver, FAR_ANCHOR, [7150, 860])).toEqual([7150, 860]);
  });

  it('reaches farther for a finger than for a stylus', () => {
    const labels = ['stylus', 'finger'].map(pointerKind =>
      getSnapLabel(createScene({ pointerKind }), FAR_ANCHOR, [7330, 690]),
    );

    expect(labels.map(label => label === 'Endpoint')).toEqual([false, true]);
  });

  it('finds an outer corner at a close zoom', () => {
    expect(snapFrom(createScene({ mmPerPoint: 1 }), FAR_ANCHOR, [7113, 906])).toEqual([7110, 910]);
  });

  it('stops an angle step at the face that it meets', () => {
    expect(snapFrom(createScene(), [2500, 4000], [5330, 1220])).toEqual([5390, 1110]);
  });

  it('gives a wall the end of the base line in place of the corner beside it', () => {
    const driver = createScene({ shortcut: 'WA' });

    driver.tapPoints([7200, 5080], [3020, 5050]);

    expect(driver.listBaseLines()[2]).toEqual([7010, 5010, 3010, 5010]);
  });

  it('squares a chain that is rotated against the view', () => {
    const driver = createTestDriver({ shortcut: 'WA', mmPerPoint: 20 });

    driver.tapPoints([0, 0], [8000, 6000], [5070, 10_040], [-2930, 3910]);

    expect(driver.listBaseLines()[2]).toEqual([5000, 10_000, -3000, 4000]);
  });
});

describe('getLengthStep', () => {
  it.each([
    [1, 'mm', 0],
    [2, 'mm', 10],
    [20, 'm', 100],
    [100, 'mm', 500],
    [20, 'ft-in', 152.4],
  ])('at %d mm per point in %s is %d mm', (mmPerPoint, units, expectedStep) => {
    expect(getLengthStep(mmPerPoint, units)).toBeCloseTo(expectedStep);
  });
});
