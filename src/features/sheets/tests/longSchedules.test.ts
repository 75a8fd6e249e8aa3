import { hasBoundsOverlap2, isBoundsInside2 } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createEditorWithLongSchedule } from '#test/builders/schedules';
import { addSheet, createTestDrawer, drawTestSheet } from '#test/builders/sheets';
import { preparePlacement } from '../application';
import { flowSchedules, getFrameBounds, getTitleBlockBounds } from '../domain';

/** Its frame is from (20, 10) to (410, 287), and its title block from (230, 10) to (410, 58). */
const FORMAT = { size: 'A3', orientation: 'landscape', layout: 'corner' };
const SCHEDULE = { origin: { x: 30, y: 277 }, width: 120, rowCount: 300 };

function countRows(parts) {
  return parts.map(({ startIndex, endIndex }) => endIndex - startIndex);
}

describe('flowSchedules', () => {
  it('leaves a schedule that fits in one part', () => {
    const [parts] = flowSchedules([{ ...SCHEDULE, rowCount: 41 }], FORMAT, []);

    expect(countRows(parts)).toEqual([41]);
  });

  it('fills columns down to the frame and to the title block', () => {
    const [parts] = flowSchedules([{ ...SCHEDULE, rowCount: 100 }], FORMAT, []);

    // Rows are 6 high. The title, the headings and the gap below take 17 of 267 and of 219.
    expect(countRows(parts)).toEqual([41, 33, 26]);
  });

  it('does not leave the last row alone', () => {
    const [parts] = flowSchedules([{ ...SCHEDULE, rowCount: 42 }], FORMAT, []);

    expect(countRows(parts)).toEqual([40, 2]);
  });

  it('keeps the parts of two schedules in the frame and clear of everything else', () => {
    const view = { minX: 160, maxX: 250, minY: 70, maxY: 200 };
    const schedules = [SCHEDULE, { ...SCHEDULE, origin: { x: 30, y: 120 } }];

    const parts = flowSchedules(schedules, FORMAT, [view]).flat();

    const misplacedParts = parts.filter(({ bounds, pageIndex }) => {
      const others = parts.filter(part => part.pageIndex === pageIndex && part.bounds !== bounds);
      const obstacles = [
        getTitleBlockBounds(FORMAT),
        ...(pageIndex === 0 ? [view] : []),
        ...others.map(part => part.bounds),
      ];
      return (
        !isBoundsInside2(bounds, getFrameBounds(FORMAT)) ||
        obstacles.some(obstacle => hasBoundsOverlap2(obstacle, bounds))
      );
    });
    expect(misplacedParts).toEqual([]);
  });

  it('moves the rows of a schedule that lies beside the paper to a continuation page', () => {
    const [parts] = flowSchedules(
      [{ ...SCHEDULE, origin: { x: 500, y: 277 }, rowCount: 5 }],
      FORMAT,
      [],
    );

    expect(parts[1]).toMatchObject({ pageIndex: 1, startIndex: 0, endIndex: 5 });
  });

  it('gives a schedule that is wider than the frame one part on each page', () => {
    const [parts] = flowSchedules([{ ...SCHEDULE, width: 500, rowCount: 70 }], FORMAT, []);

    expect(parts.map(part => part.pageIndex)).toEqual([0, 1, 2]);
  });

  it('has every row of a schedule that reaches into a full-height title block', () => {
    const format = { ...FORMAT, layout: 'strip' };

    const [parts] = flowSchedules([{ ...SCHEDULE, width: 500, rowCount: 70 }], format, []);

    expect(countRows(parts)).toEqual([41, 29]);
  });
});

describe('a sheet with a long schedule', () => {
  const { editor, scheduleId, comments } = createEditorWithLongSchedule();
  const sheetId = addSheet(editor, {
    size: 'A4',
    placements: [{ viewId: scheduleId, origin: { x: 30, y: 190 } }],
  });
  const { displayList, continuationPages } = drawTestSheet(editor, sheetId);
  const textsByPage = [displayList, ...continuationPages].map(({ groups }) =>
    groups.flatMap(group => group.primitives.flatMap(({ text }) => text ?? [])),
  );

  it('shows every row once', () => {
    expect(
      textsByPage
        .flat()
        .filter(text => comments.includes(text))
        .sort(),
    ).toEqual(comments);
  });

  it('repeats the title, the headings and the title block on the continuation page', () => {
    expect(textsByPage[1]).toEqual(
      expect.arrayContaining(['Wall schedule (2/2)', 'Comments', 'A-101 (2/2)']),
    );
  });

  it('has the total on the last page only', () => {
    expect(textsByPage.map(texts => texts.includes('Total: 35'))).toEqual([false, true]);
  });

  it('starts a newly placed schedule at the top left', () => {
    const sheet = editor.model.getRecord(
      'sheets',
      addSheet(editor, { size: 'A4', number: 'A-102' }),
    );

    const { origin } = completeJob(
      preparePlacement(createTestDrawer(editor), { sheet, viewId: scheduleId }),
    );

    expect(origin).toEqual({ x: expect.closeTo(30, 0), y: expect.closeTo(190, 0) });
  });
});
