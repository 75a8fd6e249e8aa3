import { createEnglishText } from '../../../../dev/cli/englishText';
import { describeImportReport } from '../application';

function describeRows(...rows) {
  const { text, format } = createEnglishText('mm');
  const report = {
    levelCount: 1,
    originShift: null,
    rows: rows.map(row => ({ outcome: 'mesh', reason: null, ...row })),
  };
  return describeImportReport(report, text.translate, format).sections[0].groups[0].lines;
}

describe('describeImportReport', () => {
  it('adds up the classes of one category', () => {
    const lines = describeRows(
      { ifcClass: 'IfcWallStandardCase', category: 'wall', count: 3 },
      { ifcClass: 'IfcWall', category: 'wall', count: 2 },
    );

    expect(lines).toEqual([
      { label: 'Walls', classNames: 'IfcWallStandardCase (3), IfcWall (2)', count: 5 },
    ]);
  });

  it('does not call an unread annotation a component', () => {
    const row = { ifcClass: 'IfcAnnotation', category: 'component', outcome: 'unread', count: 2 };

    expect(describeRows(row)).toMatchObject([{ label: 'IfcAnnotation' }]);
  });

  it('names the class in a saved report that has no categories', () => {
    expect(describeRows({ ifcClass: 'IfcWall', count: 2 })).toMatchObject([{ label: 'IfcWall' }]);
  });

  it('names the encoding as the cause of unreadable text', () => {
    const { text, format } = createEnglishText('mm');
    const report = { levelCount: 0, originShift: null, rows: [], hasUnreadableText: true };

    const { notes } = describeImportReport(report, text.translate, format);

    expect(notes).toContainEqual(expect.stringContaining('encoding'));
  });
});
