import fc from 'fast-check';
import { GestureDriver } from './GestureDriver';

describe('one pointer', () => {
  it.each(['stylus', 'finger', 'mouse'])('draws with a %s', kind => {
    const driver = new GestureDriver();

    const pointer = driver.pressPointer(kind);
    pointer.moveTo(50, 0);
    pointer.release();

    expect(driver.listContacts()).toEqual([`${kind} down`, `${kind} move`, `${kind} up`]);
  });

  it('pans by the whole distance from the press of a finger that cannot draw', () => {
    const driver = new GestureDriver({ isStylusOnly: true });

    const finger = driver.pressPointer('finger');
    finger.moveTo(6, 0);
    finger.moveTo(30, 0);

    expect(driver.listEffects('navigate', 'contact')).toMatchObject([
      { step: { source: 'drag', translation: { x: 30, y: 0 }, scale: 1 } },
    ]);
  });

  it('reports a tap of a finger that cannot draw', () => {
    const driver = new GestureDriver({ isStylusOnly: true });

    driver.pressPointer('finger', 5, 7).release();

    expect(driver.listEffects('tap')).toMatchObject([{ tap: { position: { x: 5, y: 7 } } }]);
  });

  it.each([
    { restMs: 0, expectedSpeed: 1000 },
    { restMs: 200, expectedSpeed: 0 },
  ])('ends a pan of 1 point per ms at speed $expectedSpeed after $restMs ms', testCase => {
    const driver = new GestureDriver({ isStylusOnly: true });
    const finger = driver.pressPointer('finger');

    while (driver.timeMs < 300) {
      driver.timeMs += 20;
      finger.moveTo(driver.timeMs, 0);
    }
    driver.timeMs += testCase.restMs;
    finger.release();

    expect(driver.listEffects('navigationEnd')[0].velocity.x).toBe(testCase.expectedSpeed);
  });
});

describe('several fingers', () => {
  it('zooms about the midpoint by the ratio of the distances', () => {
    const driver = new GestureDriver();

    driver.pressPointer('finger', 100, 50);
    driver.pressPointer('finger', 200, 50).moveTo(300, 50);

    expect(driver.listEffects('navigate')).toMatchObject([
      { step: { source: 'pan', focus: { x: 200, y: 50 }, translation: { x: 50, y: 0 }, scale: 2 } },
    ]);
  });

  it('leaves no mark, even when one finger of a pinch continues alone', () => {
    const driver = new GestureDriver();
    const first = driver.pressPointer('finger');

    driver.pressPointer('finger', 100).release();
    first.moveTo(80, 80);
    first.release();

    expect(driver.listContacts()).toEqual(['finger down', 'finger interrupt']);
  });

  it.each([
    { fingerCount: 2, durationMs: 100, distance: 0, expected: [{ type: 'undo' }] },
    { fingerCount: 3, durationMs: 100, distance: 0, expected: [{ type: 'redo' }] },
    { fingerCount: 4, durationMs: 100, distance: 0, expected: [] },
    { fingerCount: 2, durationMs: 900, distance: 0, expected: [] },
    { fingerCount: 2, durationMs: 100, distance: 30, expected: [] },
  ])(
    '$fingerCount fingers that move $distance points in $durationMs ms give $expected',
    ({ fingerCount, durationMs, distance, expected }) => {
      const driver = new GestureDriver();
      const fingers = Array.from({ length: fingerCount }, (_, index) =>
        driver.pressPointer('finger', index * 60),
      );

      fingers[0].moveTo(0, distance);
      driver.timeMs += durationMs;
      fingers.forEach(finger => finger.release());

      expect(driver.listEffects('undo', 'redo')).toEqual(expected);
    },
  );
});

describe('palm rejection', () => {
  it('ignores fingers while the stylus is down', () => {
    const driver = new GestureDriver();
    driver.pressPointer('stylus');
    driver.effects = [];

    driver.pressPointer('finger', 100).moveTo(50, 0);
    driver.pressPointer('finger', 200).release();

    expect(driver.effects).toEqual([]);
  });

  it('interrupts a finger when the stylus lands', () => {
    const driver = new GestureDriver();

    driver.pressPointer('finger');
    driver.pressPointer('stylus');

    expect(driver.listContacts()).toEqual(['finger down', 'finger interrupt', 'stylus down']);
  });

  it('keeps ignoring a palm after the stylus lifts', () => {
    const driver = new GestureDriver();
    const palm = driver.pressPointer('finger');
    driver.pressPointer('stylus').release();
    driver.effects = [];

    palm.moveTo(90, 0);
    palm.release();

    expect(driver.effects).toEqual([]);
  });

  it('pinches with the other hand while a rejected palm rests', () => {
    const driver = new GestureDriver();
    driver.pressPointer('finger', 900, 900);
    driver.pressPointer('stylus').release();

    driver.pressPointer('finger');
    driver.pressPointer('finger', 100).moveTo(300, 0);

    expect(driver.listEffects('navigate')).toMatchObject([{ step: { scale: 3 } }]);
  });
});

it('ends every contact exactly once, in any sequence of events', () => {
  const kinds = ['finger', 'finger', 'finger', 'stylus', 'mouse'];
  const event = fc.record({ index: fc.nat(4), x: fc.nat(40), isRelease: fc.boolean() });

  fc.assert(
    fc.property(fc.array(event, { minLength: 30 }), events => {
      const driver = new GestureDriver();
      const pointers = new Map();
      for (const { index, x, isRelease } of events) {
        if (!pointers.has(index)) {
          pointers.set(index, driver.pressPointer(kinds[index], x));
        } else if (isRelease) {
          pointers.get(index).release();
          pointers.delete(index);
        } else {
          pointers.get(index).moveTo(x, 0);
        }
      }
      pointers.forEach(pointer => pointer.release());

      expect(driver.listContacts().join('')).toMatch(
        /^((finger|stylus|mouse) down(\2 move)*\2 (up|interrupt))*$/,
      );
    }),
  );
});
