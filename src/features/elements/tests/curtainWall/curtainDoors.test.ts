import { copyToLevels, splitRecord } from '#features/editor/application';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addCurtainWall } from '#test/builders/structure';
import { addWall } from '#test/builders/walls';
import { addCurtainGridLine, insertHostedElement, setCurtainPanel } from '../../application';
import { getCurtainGrid, listCurtainDoors } from '../../domain';

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

function addFacade(height = 3000) {
  return addCurtainWall(editor, [0, 0], [6000, 0], { height, topConstraint: { kind: 'height' } });
}

function addDoorPanel(wallId) {
  commitCommand(
    editor,
    setCurtainPanel({ wallId, position: { u: 5000, v: 1200 }, kind: 'doorPanel' }),
  );
}

function addWallDoor(y = 4000) {
  const hostWallId = addWall(editor, [0, y], [6000, y]);
  return commitCommand(
    editor,
    insertHostedElement({ category: 'door', hostWallId, offsetAlong: 2000 }),
  );
}

function getElement(id) {
  return editor.model.getRecord('elements', id);
}

function listMarks(wallId) {
  const wall = getElement(wallId);
  return listCurtainDoors(wall, editor.model).map(parameters =>
    parameters.find(({ key }) => key === 'mark').getValue(wall, editor.model),
  );
}

describe('the transom above a new door panel', () => {
  it.each([3300, 3600])('rises to 2200 where equal rows halve a height of %d', height => {
    const wallId = addFacade(height);

    addDoorPanel(wallId);

    expect(getCurtainGrid(getElement(wallId), editor.model).v).toEqual([0, 2200, height]);
  });

  it('stays where the user has put it', () => {
    const wallId = addFacade();
    commitCommand(editor, addCurtainGridLine({ wallId, axis: 'v', offset: 2000 }));

    addDoorPanel(wallId);

    expect(getCurtainGrid(getElement(wallId), editor.model).v).toEqual([0, 2000, 3000]);
  });
});

describe('the mark of a door panel', () => {
  it('shares its sequence with the doors in walls', () => {
    const wallId = addFacade();
    addWallDoor();

    addDoorPanel(wallId);

    expect(listMarks(wallId)).toEqual(['2']);
    expect(getElement(addWallDoor(8000)).mark).toBe('3');
  });

  it('is new in a copy', () => {
    const wallId = addFacade();
    addDoorPanel(wallId);

    const [copyId] = commitCommand(editor, copyToLevels([wallId], ['level-2']));

    expect(listMarks(copyId)).toEqual(['2']);
  });

  it('stays when its wall is split', () => {
    const wallId = addFacade();
    addDoorPanel(wallId);

    const secondId = commitCommand(editor, splitRecord({ id: wallId, point: { x: 3000, y: 0 } }));

    expect(listMarks(secondId)).toEqual(['1']);
  });
});
