import { completeJob } from '#shared/domain/job';
import { NUMBER_SEPARATORS } from '#shared/i18n';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createTestSchedule } from '#test/builders/schedules';
import { createEditorWithWall } from '#test/builders/walls';
import { writeScheduleCsv } from '../domain';

/** Returns the lines for one wall of 5000 by 3000. */
function writeLines(columns, { language = 'en', units = 'mm', ...wallFields } = {}) {
  const { editor } = createEditorWithWall(wallFields);
  const text = { ...createTestTextContext(), format: { units, ...NUMBER_SEPARATORS[language] } };
  return completeJob(
    writeScheduleCsv(editor.model, createTestSchedule('wall', { columns }), text),
  ).split('\r\n');
}

describe('writeScheduleCsv', () => {
  it('writes a byte order mark, headings with units, and plain numbers', () => {
    expect(writeLines(['length', 'area'])).toEqual(['\uFEFFLength (mm),Area (m²)', '5000,15', '']);
  });

  it('writes a negative number with a decimal comma between semicolons in German', () => {
    const lines = writeLines(['baseOffset', 'length'], {
      language: 'de',
      units: 'm',
      baseOffset: -250,
    });

    expect(lines[1]).toBe('-0,25;5');
  });

  it('writes feet and inches as decimal feet', () => {
    expect(writeLines(['length'], { units: 'ft-in', length: 10.5 * 304.8 })[1]).toBe('10.5');
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['-A1', "'-A1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['1.10', '"=""1.10"""'],
    ['007', '"=""007"""'],
    ['12', '12'],
    ['3" oak, oiled', '"3"" oak, oiled"'],
  ])('writes the text %s as %s', (comments, expected) => {
    expect(writeLines(['comments'], { params: { comments } })[1]).toBe(expected);
  });
});
