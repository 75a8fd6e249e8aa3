import { TEMPLATE_IDS } from '#features/projects/domain';
import { completeJob } from '#shared/domain/job';
import { createI18n } from '#shared/i18n';
import { createProjectTaskContext } from '#test/builders/projects';
import { createStartingDocument } from '../application/createStartingDocument';

function createTranslatedDocument(templateId, language) {
  const fields = { templateId, name: '1', units: 'mm', translate: createI18n(language).t };
  const context = {
    ...createProjectTaskContext(),
    getCurrentTime: () => '2027-03-25T12:00:00.000Z',
  };
  return completeJob(createStartingDocument(fields, context));
}

function listUserTexts(document) {
  return Object.values(document)
    .flatMap(table => [...table.values()])
    .flatMap(record => [
      record.name,
      record.class,
      record.text,
      ...Object.values(record.titleFields ?? {}),
    ])
    .filter(text => typeof text === 'string');
}

describe('a new project', () => {
  it.each([...TEMPLATE_IDS, 'sampleHouse'])('from %s has no Latin word in Chinese', templateId => {
    const texts = listUserTexts(createTranslatedDocument(templateId, 'zh'));

    expect(texts).toContain('混凝土');
    expect(texts.filter(text => /[a-z]{3}/.test(text))).toEqual([]);
  });

  it('dates the sample sheets with the day first in German', () => {
    const { sheets } = createTranslatedDocument('sampleHouse', 'de');

    expect(sheets.first().titleFields.date).toBe('25.03.2027');
  });
});
