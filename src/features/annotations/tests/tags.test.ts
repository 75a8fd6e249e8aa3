import { drawView } from '#features/drawing/domain';
import {
  deleteRecords,
  setElementType,
  setParameter,
  splitRecord,
} from '#features/editor/application';
import { calculateBounds2, hasBoundsOverlap2 } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import {
  addSection,
  listAnnotationRecords,
  listAnnotationRuns,
  listAnnotationTexts,
} from '#test/builders/annotations';
import { moveRecords } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addDoor, addRoom, addWindow } from '#test/builders/elements';
import { addWall, addWallLoop, addWallRectangle } from '#test/builders/walls';
import { tagElements } from '../application';
import { buildAnnotationGraphics, createAnnotationDraft } from '../domain';

let editor;
let wallIds;
let roomId;
let doorId;

beforeEach(() => {
  editor = createTestEditor();
  wallIds = addWallLoop(editor, [
    [0, 0],
    [4200, 0],
    [4200, 5200],
    [0, 5200],
  ]);
  roomId = addRoom(editor, [2000, 2000], { name: 'Study' });
  doorId = addDoor(editor, wallIds[0], 1000);
});

function addTag(elementId, fields = {}) {
  const draft = { ...createAnnotationDraft(editor.model, 'tag', 'plan-1'), ...fields };
  return commitCommand(editor, tagElements(draft, [elementId], createTestTextContext()))[0];
}

function getTextPosition(tagId) {
  return listAnnotationRuns(editor, tagId)[0].position;
}

it('shows the current name, area and number of a room', () => {
  addTag(roomId);

  commitCommand(editor, moveRecords([wallIds[1]], [1000, 0]));

  expect(listAnnotationTexts(editor)).toEqual([['Study', '25.00 m²', '1']]);
});

it("replaces the room's own label", () => {
  addTag(roomId);

  const { groups } = completeJob(
    drawView(editor.model, editor.model.getRecord('views', 'plan-1'), createTestTextContext()),
  );

  expect(
    groups.flatMap(group => group.primitives).filter(({ text }) => text === 'Study'),
  ).toHaveLength(1);
});

describe('the tag of a small room', () => {
  /** The clear size is `width` x `depth`, from (10000, 0). */
  function addSmallRoomTag(width, depth) {
    addWallRectangle(editor, [9900, -100], [10_100 + width, 100 + depth]);
    return addTag(
      addRoom(editor, [10_000 + width / 2, depth / 2], { name: 'Larder', number: '7' }),
    );
  }

  const listTexts = id => listAnnotationRuns(editor, id).map(run => run.text);

  it.each([
    [900, 1400, ['Larder', '7', '1.26 m²']],
    [600, 600, ['7']],
  ])('has what fits in %d x %d', (width, depth, expectedTexts) => {
    expect(listTexts(addSmallRoomTag(width, depth))).toEqual(expectedTexts);
  });

  it('starts each line inside the room', () => {
    const runs = listAnnotationRuns(editor, addSmallRoomTag(900, 1400));

    expect(Math.min(...runs.map(run => run.position.x))).toBeGreaterThan(10_000);
  });

  it('is complete again outside the room', () => {
    const tagId = addSmallRoomTag(600, 600);

    commitCommand(editor, moveRecords([tagId], [3000, 0]));

    expect(listTexts(tagId)).toEqual(['Larder', '0.36 m²', '7']);
  });
});

it('labels a room that a section cuts', () => {
  addTag(roomId, { viewId: addSection(editor, 2000) });

  expect(listAnnotationTexts(editor)).toEqual([['Study', '20.00 m²', '1']]);
});

it('shows the current mark and size of a door', () => {
  addTag(doorId, { hasSize: true });

  commitCommand(editor, setParameter([doorId], 'mark', 'D7'));

  expect(listAnnotationTexts(editor)).toEqual([['D7', '900 × 2100']]);
});

it('shows the current type of a wall', () => {
  addTag(wallIds[1]);

  commitCommand(editor, setElementType([wallIds[1]], 'wall-300'));

  expect(listAnnotationTexts(editor)).toEqual([
    [editor.model.getRecord('elementTypes', 'wall-300').name],
  ]);
});

it.each([false, true])('moves once with its door (selected too: %s)', isSelected => {
  const tagId = addTag(doorId);
  const { x } = getTextPosition(tagId);

  commitCommand(editor, moveRecords(isSelected ? [doorId, tagId] : [doorId], [700, 0]));

  expect(getTextPosition(tagId).x).toBeCloseTo(x + 700);
});

it('stays in position when its wall is split', () => {
  const id = addWall(editor, [0, 9000], [6000, 9000]);
  const tagId = addTag(id);
  const { x } = getTextPosition(tagId);

  commitCommand(editor, splitRecord({ id, point: { x: 1000, y: 9000 } }));

  expect(getTextPosition(tagId).x).toBeCloseTo(x);
});

it('is deleted with the wall that hosts its door', () => {
  addTag(doorId);

  commitCommand(editor, deleteRecords([wallIds[0]]));

  expect(listAnnotationRecords(editor)).toEqual([]);
});

it('does not tag an element twice', () => {
  addTag(doorId);

  expect(() => addTag(doorId)).toThrow(expect.objectContaining({ code: 'nothingToTag' }));
});

describe('the position of a new tag', () => {
  function getTagBounds(tagId) {
    const { model } = editor;
    const context = {
      model,
      view: model.getRecord('views', 'plan-1'),
      text: createTestTextContext(),
    };
    const graphics = buildAnnotationGraphics(model.getRecord('annotations', tagId), context);
    return calculateBounds2(graphics.flatMap(({ outline }) => outline.regions.flat(2)));
  }

  it('is clear of the tag of a door that swings into the same corner', () => {
    const doorIds = [
      addDoor(editor, wallIds[0], 3640, { isFacingFlipped: false }),
      addDoor(editor, wallIds[1], 560, { isFacingFlipped: false }),
    ];

    const [first, second] = doorIds.map(id => getTagBounds(addTag(id)));

    expect(hasBoundsOverlap2(first, second)).toBe(false);
  });

  it('is clear of a tag that the same command creates', () => {
    const doorIds = [
      addDoor(editor, wallIds[0], 3640, { isFacingFlipped: false }),
      addDoor(editor, wallIds[1], 560, { isFacingFlipped: false }),
    ];
    const draft = createAnnotationDraft(editor.model, 'tag', 'plan-1');

    const tagIds = commitCommand(editor, tagElements(draft, doorIds, createTestTextContext()));

    expect(hasBoundsOverlap2(getTagBounds(tagIds[0]), getTagBounds(tagIds[1]))).toBe(false);
  });

  it('is inside the walls of a room whose point is next to one', () => {
    commitCommand(editor, moveRecords([roomId], [1900, 0]));

    expect(getTagBounds(addTag(roomId)).maxX).toBeLessThan(4100);
  });

  it('is clear of a door swing that covers the point of the room', () => {
    addDoor(editor, wallIds[0], 2500, { isFacingFlipped: false });
    commitCommand(editor, moveRecords([roomId], [200, -1200]));

    expect(getTagBounds(addTag(roomId)).minY).toBeGreaterThan(100 + 900);
  });

  it("is outdoors for a window whose wall's exterior faces the room", () => {
    const windowId = addWindow(editor, wallIds[0], 3000);

    expect(getTagBounds(addTag(windowId)).maxY).toBeLessThan(-100);
  });
});
