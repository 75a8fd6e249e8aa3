import { createTestEditor } from '#test/builders/createTestEditor';
import { addDoor } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';
import { injectGeometryFailure } from '#test/fakes/injectGeometryFailure';
import { exportText, listLines } from './importFixture';

/** Exports two joined walls, the first with a door, while the solids of one element fail. */
function countEntities(category, entityNames) {
  const editor = createTestEditor();
  const ids = {
    door: addDoor(editor, addWall(editor, [0, 0], [5000, 0]), 2500),
    wall: addWall(editor, [5000, 0], [5000, 4000]),
  };
  injectGeometryFailure(category, ids[category]);
  const text = exportText(createTestEditor(editor.store.getState().document));
  return entityNames.map(name => listLines(text, name).length);
}

afterEach(() => jest.restoreAllMocks());

describe('exporting an element whose solids fail', () => {
  it('writes the other elements', () => {
    expect(countEntities('wall', ['IFCWALL', 'IFCDOOR'])).toEqual([1, 1]);
  });

  it('writes no connection to an omitted wall', () => {
    expect(countEntities('wall', ['IFCRELCONNECTSPATHELEMENTS'])).toEqual([0]);
  });

  it('leaves the opening of an omitted door unfilled', () => {
    expect(countEntities('door', ['IFCOPENINGELEMENT', 'IFCRELFILLSELEMENT'])).toEqual([1, 0]);
  });
});
