import fc from 'fast-check';
import { calculateBounds2, getSolidVolume } from '#shared/domain/geometry';
import { addComponent } from '#test/builders/components';
import { createTestEditor } from '#test/builders/createTestEditor';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { getVolumeM3 } from '#test/builders/walls';
import {
  buildComponentRings,
  COMPONENT_BUILDERS,
  COMPONENT_SIZE_RANGE_MM,
  getElementGeometry,
} from '../../domain';

const { minimum, maximum } = COMPONENT_SIZE_RANGE_MM;

function buildComponent(builderName, [width, depth, height]) {
  const editor = createTestEditor();
  const id = addComponent(editor, builderName, [0, 0], { width, depth, height, heightOffset: 0 });
  const rings = buildComponentRings(editor.model.getRecord('elements', id), editor.model);
  return { ...getElementGeometry(editor.model, id), rings };
}

function hasOnlyClosedSolids({ solids }) {
  return solids.every(({ solid }) => isClosedSolid(solid) && getSolidVolume(solid) > 0);
}

function getPlanExcess({ minX, minY, maxX, maxY }, [width, depth]) {
  return Math.max(Math.max(-minX, maxX) - width / 2, Math.max(-minY, maxY) - depth / 2);
}

describe.each(Object.entries(COMPONENT_BUILDERS))('the %s family', (builderName, { types }) => {
  const [defaultSize] = Object.values(types);
  const [widths, depths, heights] = defaultSize.map(length => [minimum, length, maximum]);
  const sizes = widths.flatMap(width =>
    depths.flatMap(depth => heights.map(height => [width, depth, height])),
  );
  let results;

  beforeAll(() => {
    results = sizes.map(size => ({ size, ...buildComponent(builderName, size) }));
  });

  const listFailingSizes = isValid =>
    results.filter(result => !isValid(result)).map(({ size }) => size);

  it('has closed solids from its smallest to its largest size', () => {
    expect(listFailingSizes(hasOnlyClosedSolids)).toEqual([]);
  });

  it('keeps its solids within its size', () => {
    const isWithinSize = ({ bounds, size }) =>
      Math.max(getPlanExcess(bounds, size), -bounds.minZ, bounds.maxZ - size[2]) < 0.01;

    expect(listFailingSizes(isWithinSize)).toEqual([]);
  });

  it('has a plan symbol that reaches its size', () => {
    const isAtSize = ({ rings, size }) =>
      Math.abs(getPlanExcess(calculateBounds2(rings.flat()), size)) < 0.01;

    expect(listFailingSizes(isAtSize)).toEqual([]);
  });
});

it('builds closed solids for any family at any measured size', () => {
  const length = fc.integer({ min: 100, max: 3000 });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(COMPONENT_BUILDERS)),
      fc.tuple(length, length, length),
      (builderName, size) => hasOnlyClosedSolids(buildComponent(builderName, size)),
    ),
    { numRuns: 300 },
  );
});

describe('the volume of a component', () => {
  const getPolygonArea = diameter => 10 * (diameter / 2) ** 2 * Math.sin(Math.PI / 10);
  const [bottomArea, topArea] = [0.3, 0.368].map(getPolygonArea);

  it.each([
    ['table', 1.6 * 0.9 * 0.03 + 1.52 * 0.82 * 0.06 + 4 * 0.055 ** 2 * 0.66],
    ['bookcase', 1.2 * 0.32 * 1.9 - (1.2 - 3 * 0.024) * (0.32 - 0.024) * (1.9 - 6 * 0.024)],
    ['wallTelevision', 1.23 * 0.056 * 0.71 + 1.2 * 0.004 * 0.68],
    [
      'ceilingLight',
      getPolygonArea(0.4) * 0.03 +
        (0.07 / 3) * (bottomArea + topArea + Math.sqrt(bottomArea * topArea)),
    ],
  ])('of family %s is the sum of its parts', (builderName, expectedVolume) => {
    const editor = createTestEditor();

    const id = addComponent(editor, builderName, [500, 700], { rotation: 30 });

    expect(getVolumeM3(editor.model, [id])).toBeCloseTo(expectedVolume, 8);
  });
});
