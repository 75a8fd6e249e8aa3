import { createProjectFileName } from '#features/projects/domain';

describe('createProjectFileName', () => {
  it.each([
    ['Orchard House', 'Orchard House.lintel'],
    ['Flat 4/B: "survey"?', 'Flat 4 B survey.lintel'],
    ['../../settings', 'settings.lintel'],
    ['住宅 Č.1', '住宅 Č.1.lintel'],
    ['...', 'Lintel.lintel'],
    ['con', 'con_.lintel'],
  ])('converts %s to %s', (projectName, expectedFileName) => {
    expect(createProjectFileName(projectName, [])).toBe(expectedFileName);
  });

  it('numbers a name that exists in another case or Unicode form', () => {
    const existingFileNames = ['CAFÉ.lintel', 'Café 2.lintel'.normalize('NFD')];

    expect(createProjectFileName('Café', existingFileNames)).toBe('Café 3.lintel');
  });

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(createProjectFileName('🏠'.repeat(120), []))).toBeLessThan(255);
  });
});
