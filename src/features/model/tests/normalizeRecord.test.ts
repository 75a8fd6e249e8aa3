import { z } from 'zod';
import {
  encodeRecord,
  normalizeRecord,
  parseProjectFile,
  TABLE_NAMES,
  TABLE_SCHEMAS,
} from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { readReleasedFile } from '#test/builders/releasedFiles';

const { document } = completeJob(parseProjectFile(readReleasedFile('version2.lintel')));

describe('encodeRecord', () => {
  it.each(TABLE_NAMES)('gives the text that z.encode gives for %s', table => {
    const records = Array.from(document[table].values());

    expect(JSON.stringify(records.map(record => encodeRecord(table, record)))).toBe(
      JSON.stringify(records.map(record => z.encode(TABLE_SCHEMAS[table], record))),
    );
  });
});

describe('normalizeRecord', () => {
  it.each([NaN, Infinity, 2e9, 1e30, '3000', null, undefined])(
    'refuses the length %p',
    elevation => {
      const level = { ...document.levels.first(), elevation };

      expect(() => normalizeRecord('levels', level)).toThrow(
        expect.objectContaining({ code: 'valueOutOfRange' }),
      );
    },
  );
});
