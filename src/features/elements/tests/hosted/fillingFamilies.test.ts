import { setTypeParameter } from '#features/families/application';
import { calculateBounds2, getSolidVolume } from '#shared/domain/geometry';
import { findRefusalCode } from '#test/builders/commands';
import { addLibraryFamily } from '#test/builders/components';
import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor, addWindow } from '#test/builders/elements';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { createEditorWithWall, getVolumeM3 } from '#test/builders/walls';
import { getElementGeometry } from '../../domain';
import { buildPlanSymbol } from '../buildPlanSymbol';

function createFilling(builderName, fields = {}) {
  const { editor, wallId } = createEditorWithWall({
    length: 22_000,
    topConstraint: { kind: 'height' },
    height: 22_000,
  });
  const typeId = addLibraryFamily(editor, builderName);
  const addFilling = builderName.endsWith('Door') ? addDoor : addWindow;
  return { editor, typeId, id: addFilling(editor, wallId, 11_000, { typeId, ...fields }) };
}

describe.each(['slidingDoor', 'garageDoor', 'slidingWindow', 'barredWindow'])(
  'a %s',
  builderName => {
    it.each([
      [200, 200],
      [200, 20_000],
      [20_000, 200],
      [2000, 2000],
    ])('of %d × %d has closed solids that fill its opening', (width, height) => {
      const { editor, id } = createFilling(builderName, { width, height, sillHeight: 0 });

      const { solids, bounds } = getElementGeometry(editor.model, id);

      expect(solids.every(({ solid }) => isClosedSolid(solid) && getSolidVolume(solid) > 0)).toBe(
        true,
      );
      expect(bounds).toMatchObject({
        minX: 11_000 - width / 2,
        maxX: 11_000 + width / 2,
        minZ: 0,
        maxZ: height,
      });
    });
  },
);

it('dashes the raised position of a garage door in plan', () => {
  const { editor, id } = createFilling('garageDoor', { height: 2000, isFacingFlipped: false });

  const { contours } = buildPlanSymbol(editor, id).find(({ stroke }) => stroke.dashes);

  expect(calculateBounds2(contours[0])).toMatchObject({ minY: 100, maxY: 2100 });
});

it('draws no swing for a sliding door', () => {
  const { editor, id } = createFilling('slidingDoor', { isFacingFlipped: false });

  const points = buildPlanSymbol(editor, id).flatMap(({ contours }) => contours.flat());

  expect(calculateBounds2(points).maxY).toBeLessThanOrEqual(300);
});

describe('glazing bars', () => {
  it('span each pane', () => {
    const { editor, id, typeId } = createFilling('slidingWindow');
    const volumeBefore = getVolumeM3(editor.model, [id]);
    const paneHeight = 1.2 - 0.025 - 4 * 0.05;

    commitCommand(editor, setTypeParameter({ typeId, name: 'verticalBarCount', value: 2 }));

    expect(getVolumeM3(editor.model, [id]) - volumeBefore).toBeCloseTo(
      4 * paneHeight * 0.024 * 0.028,
      8,
    );
  });

  it.each([-1, 1.5, 9])('refuse a count of %d', value => {
    const { editor, typeId } = createFilling('barredWindow');

    const command = setTypeParameter({ typeId, name: 'horizontalBarCount', value });

    expect(findRefusalCode(editor, command)).toBe('countOutOfRange');
  });
});
