import fc from 'fast-check';
import { findRoomEnclosure, getBaseLineCurve } from '#features/elements/domain';
import { getCurvePoint } from '#shared/domain/geometry';
import { createTestDriver } from '#test/builders/createTestDriver';
import { createLayeredType, createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import { getVolumeM3 } from '#test/builders/walls';

/** `maximumError` is in screen points, along each axis. */
const DEVICES = [
  { pointerKind: 'stylus', mmPerPoint: 20, maximumError: 5 },
  { pointerKind: 'finger', mmPerPoint: 40, maximumError: 7 },
];

/** Draws the ground floor with a pointer that neither hovers nor hits a point exactly. */
function drawFzkHaus({ seed, pointerKind, mmPerPoint, maximumError }) {
  const elementTypes = [createLayeredType('wall-240', 'wall', [['concrete', 240]])];
  const driver = createTestDriver({
    editor: createTestEditor(createTestDocument({ elementTypes })),
    mmPerPoint,
    pointerKind,
  });
  const errors = fc.sample(
    fc.noBias(fc.integer({ min: -maximumError * mmPerPoint, max: maximumError * mmPerPoint })),
    { seed, numRuns: 100 },
  );
  const user = {
    session: driver.session,
    touchPoints: (...points) =>
      driver.dragThrough(points.map(point => point.map(value => value + errors.pop()))),
    enterValue: (key, value) => driver.enterValue(`last.${key}`, value),
    enterNearerCorner: value =>
      driver.enterValue(
        driver.getState().values.find(({ key }) => key.includes('corner')).key,
        value,
      ),
    setOptions: options =>
      Object.entries(options).forEach(([key, value]) =>
        driver.session.setDraftParameter(key, value),
      ),
  };
  drawWalls(user);
  drawOpenings(user, (maximumError - 2) * mmPerPoint);
  driver.session.activateTool('room');
  [
    [9500, 7000],
    [5700, 8000],
    [2000, 8000],
  ].forEach(point => user.touchPoints(point));
  return driver;
}

/** Distances from a corner are clear dimensions: the inner faces are 300 inside the outline. */
function drawWalls({ session, touchPoints, enterValue, enterNearerCorner, setOptions }) {
  session.activateTool('wall');
  session.setMode('rectangle');
  session.setDraftType('wall-300');
  setOptions({ locationLine: 'finishExt', height: 2700 });
  touchPoints([0, 0], [12_000, 10_000]);
  enterValue('width', 12_000);
  enterValue('depth', 10_000);

  session.setMode('line');
  session.setDraftType('wall-240');
  setOptions({ locationLine: 'center', height: 2500 });
  touchPoints([7530, 9700], [7530, 4130]);
  enterNearerCorner(11_700 - 7530);
  enterValue('length', 9700 - 4130);
  touchPoints([11_700, 4130]);
  touchPoints([300, 5870], [7410, 5870]);
  enterNearerCorner(9700 - 5870);
  touchPoints([3920, 5990], [3920, 9700]);
  enterValue('cornerBefore', 3920 - 300);
  touchPoints([300, 4130], [3800, 4130]);
  enterNearerCorner(5750 - 4130);
  enterValue('length', 3800 - 300);
}

/** Exterior openings are touched from outside, so they are measured from the outer corners. */
function drawOpenings({ session, touchPoints, enterNearerCorner, setOptions }, margin) {
  const [south, west, north, east] = [-margin, -margin, 10_000 + margin, 12_000 + margin];
  const placeOpening = (point, distance) => {
    touchPoints(point);
    enterNearerCorner(distance);
  };
  session.activateTool('window');
  setOptions({ width: 2000, sillHeight: 950 });
  placeOpening([2790, south], 2790);
  placeOpening([west, 2205], 2205);
  setOptions({ sillHeight: 800 });
  placeOpening([9210, south], 12_000 - 9210);
  placeOpening([2050, north], 2050);
  placeOpening([5660, north], 5660);
  placeOpening([9795, north], 12_000 - 9795);
  placeOpening([west, 7495], 10_000 - 7495);
  placeOpening([east, 2205], 2205);
  placeOpening([east, 7502], 10_000 - 7502);

  session.activateTool('door');
  setOptions({ width: 2010, height: 2375 });
  touchPoints([6000, south]);
  setOptions({ width: 1010, height: 2010 });
  touchPoints([west, 5000]);
  setOptions({ width: 885 });
  placeOpening([7650 + margin, 5000], 5000 - 4250);
  placeOpening([2050, 5990 + margin], 2050 - 300);
  placeOpening([5660, 5750 - margin], 7410 - 5660);
}

function listCentres(driver, category) {
  return driver.listElements(category).map(({ hostWallId, offsetAlong }) => {
    const { x, y } = getCurvePoint(
      getBaseLineCurve(driver.editor.model.getRecord('elements', hostWallId)),
      offsetAlong,
    );
    return `${x},${y}`;
  });
}

describe.each(DEVICES.flatMap(device => [1, 2, 3].map(seed => ({ ...device, seed }))))(
  'the FZK-Haus drawn with a $pointerKind (seed $seed)',
  input => {
    let driver;

    beforeAll(() => {
      driver = drawFzkHaus(input);
    });

    it('has the room areas of the Archicad model', () => {
      const areasM2 = driver
        .listElements('room')
        .map(room => findRoomEnclosure(driver.editor.model, room.id).area / 1e6);

      expect(areasM2).toEqual([22.0725, 12.5027, 12.985].map(area => expect.closeTo(area, 4)));
    });

    it('has the net wall volume of the Archicad model', () => {
      const wallIds = driver.listElements('wall').map(wall => wall.id);

      expect(getVolumeM3(driver.editor.model, wallIds)).toBeCloseTo(39.302, 3);
    });

    it('has its doors at their measured centres', () => {
      expect(listCentres(driver, 'door').join(' ')).toBe(
        '6000,0 0,5000 7530,5000 2050,5870 5660,5870',
      );
    });

    it('has its windows at their measured centres', () => {
      expect(listCentres(driver, 'window').join(' ')).toBe(
        '2790,0 0,2205 9210,0 2050,10000 5660,10000 9795,10000 0,7495 12000,2205 12000,7502',
      );
    });
  },
);
