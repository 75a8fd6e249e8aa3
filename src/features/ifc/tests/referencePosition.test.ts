import { getElementGeometry } from '#features/elements/domain';
import { commitCommand } from '#test/builders/createTestEditor';
import { addMeshElement, addReferenceImport, IDENTITY_MATRIX } from '#test/builders/meshes';
import { createEditorWithWall } from '#test/builders/walls';
import { findReferenceShift, shiftReference } from '../application';

/** A wall from (0, 0) to (5000, 0), and a pinned reference of 4000 × 1000 whose corner is at `origin`. */
function createProject(origin: number[]) {
  const { editor } = createEditorWithWall({ length: 5000 });
  const importId = addReferenceImport(editor);
  const matrix = [...IDENTITY_MATRIX.slice(0, 9), ...origin];
  return { editor, importId, partId: addMeshElement(editor, { importId, matrix }) };
}

describe('findReferenceShift', () => {
  it.each([
    ['next to the building', [10_000, 0, 0], undefined],
    ['100 m to the east', [100_000, 0, -500], { x: -99_500, y: -500, z: 0 }],
    ['400 m above', [1000, 0, 400_000], { x: 0, y: 0, z: -400_000 }],
  ])('for a reference %s', (_position, origin, expected) => {
    const { editor, importId } = createProject(origin);

    expect(findReferenceShift(editor.model, importId)).toEqual(expected);
  });
});

test('shiftReference moves the parts of a pinned reference', () => {
  const { editor, importId, partId } = createProject([100_000, 0, 400_000]);

  commitCommand(editor, shiftReference(importId, { x: -99_500, y: -500, z: -400_000 }));

  const { bounds } = getElementGeometry(editor.model, partId);
  expect(bounds).toMatchObject({ minX: 500, minY: -500, minZ: 0 });
});
