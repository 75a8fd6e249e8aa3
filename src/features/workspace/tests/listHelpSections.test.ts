import { listHelpSections } from '#features/workspace/application';
import { createI18n } from '#shared/i18n';

describe('listHelpSections', () => {
  it('finds a shortcut by its name without accents or case', () => {
    const rows = listHelpSections('DVERE', createI18n('cs').t).flatMap(section => section.rows);

    expect(rows).toEqual([{ label: 'Dveře', input: 'DR' }]);
  });

  it.each([
    ['Löschen', 'Entf'],
    ['Rückgängig', 'Strg/⌘ Z'],
  ])('names the keys for %s as a German keyboard does', (label, input) => {
    const rows = listHelpSections(label, createI18n('de').t).flatMap(section => section.rows);

    expect(rows).toContainEqual({ label, input });
  });
});
