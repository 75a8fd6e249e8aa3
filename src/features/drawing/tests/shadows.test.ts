import fc from 'fast-check';
import { RecordReader } from '#features/model/domain';
import { calculateSunDirection, calculateSunPosition } from '#features/views/domain';
import { createDisplayList, PAINT_ORDER } from '#shared/domain/display-list';
import { convertToRadians, expandBounds3, isPointInRing } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createTestDocument } from '#test/builders/createTestDocument';
import { projectElement } from '../domain/projection/projectElement';
import { getShadowCaster } from '../domain/realistic/sunlight/getShadowCaster';
import { TiledDrawing } from '../domain/tiles/TiledDrawing';
import { createViewSetup } from '../domain/ViewSetup';
import { createBox, createFrontView, createThreeDView, PLAN, TEXT } from './drawTestScene';

const AFTERNOON = {
  date: '2026-03-20',
  minuteOfDay: 14 * 60,
  utcOffsetMinutes: 0,
  hasShadows: true,
};
const SITE = { location: { lat: 51.5, lon: 0 }, northAngle: 0 };
const AZIMUTH = convertToRadians(calculateSunPosition(AFTERNOON, SITE).azimuth);
const ALTITUDE = convertToRadians(calculateSunPosition(AFTERNOON, SITE).altitude);

/** Its north-east edge is at the origin. */
const POST = createBox([-100, -100, 0], [0, 0, 1000]);
const POST_SHADOW_LENGTH = 1000 / Math.tan(ALTITUDE);
const SHADOW_EAST = -POST_SHADOW_LENGTH * Math.sin(AZIMUTH);
const SHADOW_NORTH = -POST_SHADOW_LENGTH * Math.cos(AZIMUTH);
const FLOOR = createBox([-5000, -5000, -200], [5000, 5000, 0]);
const WALL = createBox([-5000, 0, 0], [5000, 200, 4000]);
const CANOPY = createBox([-9000, -1000, 3000], [9000, 0, 3100]);

function createScene(parts, view) {
  const baseSetup = createViewSetup(
    new RecordReader(createTestDocument()),
    { ...view, style: 'realistic' },
    TEXT,
  );
  const glass = { ...baseSetup.materials.get('concrete'), id: 'glass', opacity: 0.3 };
  const setup = { ...baseSetup, materials: new Map(baseSetup.materials).set('glass', glass) };
  const drawing = new TiledDrawing(setup, { capacity: Infinity, minimumSize: Infinity });

  function setPart(part, index) {
    const elementId = `solid-${index}`;
    const geometry = { solids: [part], bounds: part.solid.bounds };
    drawing.setElement(elementId, {
      body: projectElement(setup.projection, { elementId, geometry }),
      shadowCaster: getShadowCaster(undefined, setup, undefined, geometry),
    });
  }

  function drawGroups(sun = AFTERNOON, site = SITE) {
    const groups = completeJob(drawing.drawGroups('complete'));
    const { bounds } = createDisplayList(groups, view.scale);
    const allGroups = groups.concat(completeJob(drawing.drawSunlight(bounds, sun, site)));
    const findGroup = paintOrder => allGroups.find(group => group.paintOrder === paintOrder);
    return Object.fromEntries(
      Object.entries(PAINT_ORDER).map(([name, paintOrder]) => [name, findGroup(paintOrder)]),
    );
  }

  parts.forEach(setPart);
  return { setPart, drawGroups };
}

/** Returns the fraction of light that the translucent fills of `group` let through at a point. */
function measureBrightness(group, x, y) {
  return group.primitives
    .filter(path => path.contours.filter(ring => isPointInRing({ x, y }, ring)).length % 2 === 1)
    .reduce((brightness, path) => brightness * (1 - path.fill.opacity), 1);
}

/** Every sunlit face in these scenes is brighter than the threshold, and every shadow darker. */
function isInShadow({ shadow }, x, y) {
  return measureBrightness(shadow, x, y) < 0.87;
}

function isRayInBounds(start, direction, bounds) {
  const ranges = ['x', 'y', 'z'].map(axis =>
    ['min', 'max'].map(side => (bounds[side + axis.toUpperCase()] - start[axis]) / direction[axis]),
  );
  const entry = Math.max(0, ...ranges.map(range => Math.min(...range)));
  return ranges.every(range => entry < Math.max(...range));
}

describe('the shadow of a 1 m post', () => {
  it('ends on the ground at height / tan(altitude), away from the sun', () => {
    const { bounds } = createScene([POST], PLAN).drawGroups().groundShadow;

    expect(bounds.maxX).toBeCloseTo(SHADOW_EAST, 0);
    expect(bounds.maxY).toBeCloseTo(SHADOW_NORTH, 0);
  });

  it('turns with the north angle', () => {
    const scene = createScene([POST], PLAN);

    const { bounds } = scene.drawGroups(AFTERNOON, { ...SITE, northAngle: 90 }).groundShadow;

    expect(bounds.minX).toBeCloseTo(-100 - SHADOW_NORTH, 0);
    expect(bounds.maxY).toBeCloseTo(SHADOW_EAST, 0);
  });

  it('has the same end on a floor', () => {
    const groups = createScene([POST, FLOOR], PLAN).drawGroups();

    expect(isInShadow(groups, SHADOW_EAST - 2, SHADOW_NORTH - 2)).toBe(true);
    expect(isInShadow(groups, SHADOW_EAST + 2, SHADOW_NORTH + 2)).toBe(false);
  });

  it('has the same end in a perspective whose picture plane is the floor', () => {
    const view = createThreeDView({
      eye: { x: 0, y: 0, z: 8000 },
      target: { x: 0, y: 0, z: 0 },
      projection: 'perspective',
    });

    const groups = createScene([POST, FLOOR], { ...view, isFramingAutomatic: false }).drawGroups();

    expect(isInShadow(groups, SHADOW_EAST - 2, SHADOW_NORTH - 2)).toBe(true);
    expect(isInShadow(groups, SHADOW_EAST + 2, SHADOW_NORTH + 2)).toBe(false);
  });

  it.each([
    ['with shadows off', { ...AFTERNOON, hasShadows: false }],
    ['at night', { ...AFTERNOON, minuteOfDay: 0 }],
  ])('is absent %s', (_condition, sun) => {
    expect(createScene([POST], PLAN).drawGroups(sun).groundShadow.primitives).toEqual([]);
  });
});

describe('cast shadows', () => {
  const canopyShadowBottom = 3000 + (1000 * Math.tan(ALTITUDE)) / Math.cos(AZIMUTH);

  it('fall below a canopy by its depth × tan(altitude) / cos(relative azimuth)', () => {
    const groups = createScene([WALL, CANOPY], createFrontView()).drawGroups();

    expect(isInShadow(groups, 0, canopyShadowBottom + 2)).toBe(true);
    expect(isInShadow(groups, 0, canopyShadowBottom - 2)).toBe(false);
  });

  it('come only from the part below the cut of a plan', () => {
    const column = createBox([-100, -100, 0], [0, 0, 3000]);

    const { bounds } = createScene([column], PLAN).drawGroups().groundShadow;

    expect(bounds.maxY).toBeCloseTo((SHADOW_NORTH * PLAN.viewRange.cut) / 1000, 0);
  });

  it('are not cast by clear glass', () => {
    const groups = createScene(
      [WALL, { ...CANOPY, materialId: 'glass' }],
      createFrontView(),
    ).drawGroups();

    expect(isInShadow(groups, 0, 2900)).toBe(false);
  });

  it('appear when a caster is added outside the crop box', () => {
    const cropBox = { minX: -1000, minY: 0, maxX: 1000, maxY: 2900 };
    const scene = createScene([WALL], { ...createFrontView(), cropBox });
    scene.drawGroups();

    scene.setPart(CANOPY, 1);

    expect(isInShadow(scene.drawGroups(), 0, 2800)).toBe(true);
  });

  it('cover the points of a floor whose ray to the sun meets a box', () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 });
    const size = fc.integer({ min: 200, max: 2000 });
    const box = fc
      .tuple(coordinate, coordinate, fc.integer({ min: 0, max: 800 }), size, size)
      .map(([x, y, z, width, depth]) => createBox([x, y, z], [x + width, y + depth, z + 300]));
    const samples = Array.from({ length: 400 }, (_value, index) => ({
      x: -2000.5 + 331 * (index % 20),
      y: -2000.5 + 337 * Math.floor(index / 20),
      z: 0,
    }));
    const sunDirection = calculateSunDirection(AFTERNOON, SITE);

    fc.assert(
      fc.property(fc.array(box, { minLength: 1, maxLength: 6 }), boxes => {
        const isBlocked = (point, direction, margin) =>
          boxes.some(({ solid }) =>
            isRayInBounds(point, direction, expandBounds3(solid.bounds, margin)),
          );
        const clearCases = samples
          .filter(point => !isBlocked(point, { x: 0, y: 0, z: 1 }, 1))
          .filter(
            point => isBlocked(point, sunDirection, 1) === isBlocked(point, sunDirection, -1),
          );

        const groups = createScene([FLOOR, ...boxes], PLAN).drawGroups();

        expect(clearCases.map(({ x, y }) => isInShadow(groups, x, y))).toEqual(
          clearCases.map(point => isBlocked(point, sunDirection, 0)),
        );
      }),
      { numRuns: 25 },
    );
  });

  it('are reused while the sun and the casters stay', () => {
    const scene = createScene([WALL, CANOPY], createFrontView());

    expect(scene.drawGroups().shadow).toBe(scene.drawGroups().shadow);
  });
});

describe('glass', () => {
  const pane = createBox([-6000, -500, -100], [6000, -490, 5000], 'glass');

  it('shows the wall behind it in a section', () => {
    const { surfaceFill } = createScene([WALL, pane], createFrontView()).drawGroups();

    expect(surfaceFill.bounds.maxX).toBeCloseTo(5000);
  });

  it('is opaque in an elevation', () => {
    const view = createFrontView(-10_000, { kind: 'elevation' });

    const { surfaceFill } = createScene([WALL, pane], view).drawGroups();

    expect(surfaceFill.bounds.maxX).toBeCloseTo(6000);
  });
});
