import { setCurtainPanel } from '#features/elements/application';
import {
  ELEMENT_DEFINITIONS,
  getElementDefinition,
  getElementGeometry,
} from '#features/elements/domain';
import { loadProjectFile } from '#features/model/domain';
import {
  createReflection,
  createRotation,
  createTranslation,
  isSamePoint2,
  transformPoint,
} from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { addHostedRailing, addRamp, addStair, L_PATH } from '#test/builders/circulation';
import { findRefusalCode, moveRecords, transformInPlan } from '#test/builders/commands';
import { addComponent } from '#test/builders/components';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import {
  addDoor,
  addOpening,
  addPropertyLine,
  addRoom,
  addRoomSeparator,
  addSlab,
  addWindow,
  createRectangleLoop,
} from '#test/builders/elements';
import { addMeshElement } from '#test/builders/meshes';
import { serializeDocument } from '#test/builders/projects';
import { addRoof, addRoofElement } from '#test/builders/roofs';
import { addBeam, addColumn, addCurtainWall, addFooting, addRebar } from '#test/builders/structure';
import { addWall } from '#test/builders/walls';
import { copyRecords, deleteRecords, setPinned } from '../../application';

const OUTLINE = createRectangleLoop([0, 0], [10_000, 8000]);

const addHostWall = editor => addWall(editor, [0, 0], [5000, 1000], { typeId: 'wall-cavity' });
const addHostRoof = editor => addRoof(editor, [OUTLINE], { form: 'gable', slope: 45 });

/** Each adds one asymmetric element, and returns its id. */
const ELEMENT_FACTORIES = {
  wall: addHostWall,
  door: editor => addDoor(editor, addHostWall(editor), 1500),
  window: editor => addWindow(editor, addHostWall(editor), 1500),
  opening: editor => addOpening(editor, addHostWall(editor), 1500),
  floor: editor => addSlab(editor, [OUTLINE]),
  ceiling: editor => addSlab(editor, [OUTLINE], { category: 'ceiling' }),
  roof: addHostRoof,
  // The window of a dormer has no hand, so only a fixed one has an exact mirror image.
  dormer: editor =>
    addRoofElement(editor, 'dormer', addHostRoof(editor), [3000, 600], {
      windowTypeId: 'window-fixed',
    }),
  roofWindow: editor => addRoofElement(editor, 'roofWindow', addHostRoof(editor), [3000, 1500]),
  stair: editor => addStair(editor, L_PATH),
  ramp: editor =>
    addRamp(editor, [
      [0, 0],
      [6000, 1000],
    ]),
  railing: editor => addHostedRailing(editor, addStair(editor, L_PATH), 'left'),
  curtainWall: editor => {
    const wallId = addCurtainWall(editor, [0, 0], [5000, 1000], { bulge: 0.3 });
    commitCommand(editor, setCurtainPanel({ wallId, position: { u: 0, v: 0 }, kind: 'doorPanel' }));
    return wallId;
  },
  column: editor => addColumn(editor, [500, 700], { typeId: 'column-i', rotation: 20 }),
  beam: editor => addBeam(editor, [0, 0], [5000, 1000], { endOffset: 400 }),
  footing: editor =>
    addFooting(editor, addColumn(editor, [500, 700]), { eccentricity: { x: 100, y: 200 } }),
  rebar: editor => addRebar(editor, addHostWall(editor), { faces: 'top', count: 3 }),
  component: editor => addComponent(editor, 'desk', [500, 700], { rotation: 20 }),
  mesh: editor => addMeshElement(editor),
  room: editor => addRoom(editor, [500, 700]),
  roomSeparator: editor => addRoomSeparator(editor, [0, 0], [5000, 1000]),
  propertyLine: editor => addPropertyLine(editor, [0, 0], [5000, 1000]),
};

const TRANSFORMS = {
  move: createTranslation({ x: 30_000, y: -2000 }),
  rotation: createRotation({ x: -1000, y: 500 }, 0.7),
  reflection: createReflection({ x: -1000, y: 0 }, { x: -2000, y: 3000 }),
};

/** The vertices of the solids, or the defining points of an element that has none. */
function listPoints(model, id) {
  const element = model.getRecord('elements', id);
  const vertices = getElementGeometry(model, id).solids.flatMap(({ solid }) => solid.vertices);
  return vertices.length > 0
    ? vertices
    : getElementDefinition(element.category).getPinnedPoints(element, model);
}

/** Returns the points of `originals` whose image under `plan` is not among `points`. */
function listUnmatchedPoints(originals, plan, points) {
  return originals.filter(original => {
    const expected = transformPoint(plan, original);
    return !points.some(
      point =>
        isSamePoint2(point, expected, 0.1) && Math.abs((point.z ?? 0) - (original.z ?? 0)) < 0.1,
    );
  });
}

describe.each(Object.keys(ELEMENT_DEFINITIONS))('an element of category %s', category => {
  let editor;
  let id;
  let selectedIds;
  let originalPoints;

  beforeEach(() => {
    editor = createTestEditor();
    id = ELEMENT_FACTORIES[category](editor);
    const element = editor.model.getRecord('elements', id);
    selectedIds = [getElementDefinition(category).getHostId?.(element) ?? id];
    originalPoints = listPoints(editor.model, id);
  });

  it.each(Object.entries(TRANSFORMS))('follows a %s', (_name, plan) => {
    commitCommand(editor, transformInPlan(selectedIds, plan));

    expect(listUnmatchedPoints(originalPoints, plan, listPoints(editor.model, id))).toEqual([]);
  });

  it('is copied without being changed', () => {
    const copyIds = commitCommand(
      editor,
      copyRecords(selectedIds, { plan: TRANSFORMS.move, offsetZ: 0 }),
    );

    const copyId = copyIds.find(
      candidate => editor.model.findRecord('elements', candidate)?.category === category,
    );
    expect(
      listUnmatchedPoints(originalPoints, TRANSFORMS.move, listPoints(editor.model, copyId)),
    ).toEqual([]);
    expect(listPoints(editor.model, id)).toEqual(originalPoints);
  });

  it('is restored by undo', () => {
    commitCommand(editor, transformInPlan(selectedIds, TRANSFORMS.reflection));
    commitCommand(editor, deleteRecords(selectedIds));

    editor.undo();
    editor.undo();

    expect(listPoints(editor.model, id)).toEqual(originalPoints);
  });

  it('refuses a move while it is pinned', () => {
    commitCommand(editor, setPinned([id], true));

    expect(findRefusalCode(editor, moveRecords(selectedIds, [1000, 0]))).toBe('recordPinned');
  });

  it('is the same after a save and an open', () => {
    const text = serializeDocument(editor.store.getState().document);

    const { model } = completeJob(loadProjectFile(text, editor.definitions));

    expect(model.getRecord('elements', id)).toEqual(editor.model.getRecord('elements', id));
    expect(listPoints(model, id)).toEqual(originalPoints);
  });
});
