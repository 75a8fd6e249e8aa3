import { transformRecords } from '#features/editor/application';
import { runCommandInSteps } from '#features/model/domain';
import { buildScheduleTable, createDefaultSchedule } from '#features/schedules/domain';
import { createTranslation, INFINITE_BOUNDS } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { commitCommand } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addDoor, addRoom } from '#test/builders/elements';
import {
  addOptionSet,
  createRenovation,
  findPlanAppearance,
  getRoomAreaM2,
} from '#test/builders/renovations';
import { addWall, addWallRectangle, getVolumeM3 } from '#test/builders/walls';
import {
  acceptPrimaryOption,
  copyToOption,
  setEditedOption,
  setPrimaryOption,
} from '../application';

function createOptions() {
  const { editor } = createRenovation();
  const [primary, rival] = addOptionSet(editor);
  return { editor, primary, rival };
}

describe('design options', () => {
  it('joins a wall of an option to the main model', () => {
    const { editor, rival } = createOptions();
    addWall(editor, [5000, -2000], [5000, 2000]);
    const wallId = addWall(rival.editor, [0, 0], [5000, 0]);
    expect(getVolumeM3(rival.editor.model, [wallId])).toBeCloseTo(4.9 * 0.2 * 3);
  });

  it('never joins the walls of rival options', () => {
    const { editor, primary, rival } = createOptions();
    addWall(primary.editor, [5000, -2000], [5000, 2000]);
    const wallId = addWall(rival.editor, [0, 0], [5000, 0]);
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(5 * 0.2 * 3);
  });

  it('bounds a room by the partition of the chosen option only', () => {
    const { editor, primary, rival } = createOptions();
    addWallRectangle(editor, [0, 0], [6000, 4000]);
    addWall(primary.editor, [2000, 0], [2000, 4000]);
    addWall(rival.editor, [4000, 0], [4000, 4000]);
    const roomId = addRoom(editor, [1000, 2000]);
    expect(getRoomAreaM2(editor, roomId)).toBeCloseTo(1.8 * 3.8);
    expect(getRoomAreaM2(rival.editor, roomId)).toBeCloseTo(3.8 * 3.8);
  });

  it('cuts a main wall by the door of the option that becomes primary', () => {
    const { editor, primary, rival } = createOptions();
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    addDoor(primary.editor, wallId, 2500);
    addDoor(rival.editor, wallId, 2500, { width: 2000 });
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - 0.9 * 2.1 * 0.2);
    commitCommand(editor, setPrimaryOption(rival.id));
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo(3 - 2 * 2.1 * 0.2);
  });

  it('drags the walls of every option along with a main wall', () => {
    const { editor, primary, rival } = createOptions();
    const mainId = addWall(editor, [5000, -2000], [5000, 2000]);
    const wallIds = [primary, rival].map(option => addWall(option.editor, [0, 0], [5000, 0]));
    commitCommand(
      editor,
      transformRecords([mainId], { plan: createTranslation({ x: 1000, y: 0 }), offsetZ: 0 }),
    );
    expect(wallIds.map(id => editor.model.getRecord('elements', id).baseLine[1].x)).toEqual([
      6000, 6000,
    ]);
  });

  it('dims the main model and hides the rival of the edited option', () => {
    const { editor, primary, rival } = createOptions();
    const mainId = addWall(editor, [0, 0], [5000, 0]);
    const primaryId = addWall(primary.editor, [0, 1000], [5000, 1000]);
    commitCommand(editor, setEditedOption(rival.id));
    expect(findPlanAppearance(editor, mainId).override.style).toBe('dimmed');
    expect(findPlanAppearance(editor, primaryId)).toBeUndefined();
  });

  it('gives each option its own copy of a main wall and its door', () => {
    const { editor, primary, rival } = createOptions();
    const wallId = addWall(editor, [0, 0], [5000, 0]);
    addDoor(editor, wallId, 2500);
    commitCommand(editor, copyToOption([wallId], rival.id));
    for (const option of [primary, rival]) {
      const elements = option.editor.model.searchElements(INFINITE_BOUNDS);
      expect(elements.map(element => element.designOptionId)).toEqual([option.id, option.id]);
    }
  });

  it('pauses a copy of 501 walls before it writes the first', () => {
    const { editor, rival } = createOptions();
    const wall = editor.model.getRecord('elements', addWall(editor, [0, 0], [5000, 0]));
    const wallIds = Array.from({ length: 501 }, (_, index) => `wall-${index}-copy`);
    commitCommand(editor, ({ putRecord }) =>
      wallIds.forEach((id, index) => {
        const baseLine = wall.baseLine.map(({ x }) => ({ x, y: 1000 * (index + 1) }));
        putRecord('elements', { ...wall, id, baseLine });
      }),
    );

    const elementCount = commitCommand(editor, transaction => {
      runCommandInSteps(copyToOption(wallIds, rival.id), transaction).next();
      return transaction.model.countRecords('elements');
    });

    expect(elementCount).toBe(502);
  });

  it('keeps only the primary elements, in the main model, when the primary is accepted', () => {
    const { editor, primary, rival } = createOptions();
    const wallId = addWall(primary.editor, [0, 0], [5000, 0]);
    addDoor(rival.editor, addWall(rival.editor, [0, 0], [4000, 0]), 2000);
    commitCommand(editor, setEditedOption(rival.id));
    commitCommand(editor, acceptPrimaryOption('Set'));
    expect(editor.model.listRecords('elements')).toMatchObject([
      { id: wallId, designOptionId: null },
    ]);
    expect(editor.model.listRecords('designOptions')).toEqual([]);
  });

  it('schedules the primary unless the schedule chooses another', () => {
    const { editor, primary, rival } = createOptions();
    const wallIds = [primary, rival].map(option => addWall(option.editor, [0, 0], [5000, 0]));
    const text = createTestTextContext();
    const schedule = createDefaultSchedule('schedule', 'wall', text.translate);
    const rows = [schedule, { ...schedule, designOptionIds: [rival.id] }].flatMap(
      variant => completeJob(buildScheduleTable(editor.model, variant, text)).rows,
    );
    expect(rows.map(row => row.elementId)).toEqual(wallIds);
  });
});
