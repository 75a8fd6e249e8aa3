import { getElementGeometry } from '#features/elements/domain';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createRectangleLoop } from '#test/builders/elements';
import { addRoof, addRoofElement } from '#test/builders/roofs';
import { getVolumeM3 } from '#test/builders/walls';
import { listTopSteps } from './listTopSteps';

/** Faces of 30° end 3000 from the short edges, so the ridge of the underside is `ridgeLength` long. */
function createHipRoof(ridgeLength) {
  const editor = createTestEditor();
  const boundary = [createRectangleLoop([0, 0], [6000 + ridgeLength, 2000])];
  const roofId = addRoof(editor, boundary, { heightOffset: 0, slopes: [[60, 30, 60, 30]] });
  return { editor, model: editor.model, roofId };
}

describe.each([
  ['one apex', 0],
  ['a ridge that is too short to reach its top', 100],
])('a roof of 30° and 60° whose underside has %s', (_name, ridgeLength) => {
  it('has a top without steps', () => {
    const { model, roofId } = createHipRoof(ridgeLength);

    expect(listTopSteps(model, roofId)).toEqual([]);
  });

  it('loses the volume of a roof window', () => {
    const { editor, model, roofId } = createHipRoof(ridgeLength);
    const wholeVolume = getVolumeM3(model, [roofId]);

    addRoofElement(editor, 'roofWindow', roofId, [3000, 300], { width: 600, height: 700 });

    expect(wholeVolume - getVolumeM3(model, [roofId])).toBeCloseTo(0.6 * 0.7 * 0.2, 4);
  });

  it('is highest where the tops of its shallow faces meet', () => {
    const { model, roofId } = createHipRoof(ridgeLength);
    const slope = Math.PI / 6;

    expect(getElementGeometry(model, roofId).bounds.maxZ).toBeCloseTo(
      (3000 + ridgeLength / 2) * Math.tan(slope) + 200 / Math.cos(slope),
      1,
    );
  });
});
