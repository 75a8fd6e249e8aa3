import { listHelpSections } from '#features/workspace/application';
import { createI18n } from '#shared/i18n';

describe('listHelpSections', () => {
  it('finds a shortcut by its name without accents or case', () => {
    const rows = listHelpSections('DVERE', createI18n('cs').t).flatMap(section => section.rows);

    expect(rows).toEqual([{ label: 'Dveře', input: 'DR' }]);
  });
});
