import { add3, getLength3, scale3, subtract3 } from '#shared/domain/geometry';
import { fitCamera, getCameraRay, orbitCamera, panCamera, zoomCamera } from '../domain';

const SIZE = { width: 1000, height: 1000 };

/** Looks north from 10 m. The 90° field spans 20 m at the target, which is 20 mm per point. */
const CAMERA = {
  eye: { x: 0, y: -10000, z: 0 },
  target: { x: 0, y: 0, z: 0 },
  fov: 90,
  projection: 'perspective',
};

const matchPoint = (x, y, z) => ({
  x: expect.closeTo(x),
  y: expect.closeTo(y),
  z: expect.closeTo(z),
});

/** Returns where the ray through `position` meets the plane y = 0. */
function castRay(camera, position) {
  const { origin, direction } = getCameraRay(camera, SIZE, position);
  return add3(origin, scale3(direction, -origin.y / direction.y));
}

describe('orbitCamera', () => {
  it('keeps the distance to the target', () => {
    const { eye } = orbitCamera(CAMERA, { x: 120, y: 45 });

    expect(getLength3(eye)).toBeCloseTo(10000);
  });

  it('stops before the eye passes over the target', () => {
    const { eye } = orbitCamera(CAMERA, { x: 0, y: 300 });

    expect(eye.y).toBeLessThan(0);
  });
});

describe.each(['perspective', 'axonometric'])('a camera in %s projection', projection => {
  const camera = { ...CAMERA, projection };

  it('pans so that the model follows the fingers', () => {
    const pannedCamera = panCamera(camera, SIZE, { x: 100, y: 50 });

    expect(castRay(pannedCamera, { x: 600, y: 550 })).toEqual(matchPoint(0, 0, 0));
  });

  it('zooms about the focus', () => {
    const focus = { x: 750, y: 400 };

    const zoomedCamera = zoomCamera(camera, SIZE, { focus, scale: 2 });

    expect(castRay(zoomedCamera, focus)).toEqual(matchPoint(250 * 20, 0, 100 * 20));
  });

  it('does not zoom onto its target', () => {
    const { eye, target } = zoomCamera(camera, SIZE, { focus: { x: 0, y: 0 }, scale: Infinity });

    expect(getLength3(subtract3(eye, target))).toBeGreaterThan(100);
  });

  it('fits the nearest face of the bounds with a margin of a quarter', () => {
    const bounds = { minX: 0, maxX: 40000, minY: 0, maxY: 8000, minZ: 0, maxZ: 3000 };

    const rightEdge = castRay(fitCamera(camera, SIZE, [bounds]), { x: SIZE.width, y: 500 });

    expect(rightEdge.x).toBeCloseTo(20000 + 1.25 * 20000);
  });
});
