import { completeJob } from '#shared/domain/job';
import { createTestDocument } from '#test/builders/createTestDocument';
import { createDocument, parseProjectFile, serializeProjectSegments } from '../domain';

/** Its file has more than 2 million characters. */
function createLargeDocument() {
  const document = createTestDocument();
  const entries = Array.from({ length: 8000 }, (_value, index) => ({
    table: 'materials',
    record: {
      ...document.materials.first(),
      id: `copy-${index}`,
      name: `${index}`.padEnd(100, 'x'),
    },
  }));
  return createDocument(entries, document);
}

describe('the segments of a large project file', () => {
  const document = createLargeDocument();
  const segments = completeJob(serializeProjectSegments({ document, revisionId: 'a' }));

  it('have little more than a million characters each', () => {
    expect(Math.max(...segments.map(segment => segment.length))).toBeLessThan(1_010_000);
  });

  it('together hold every record', () => {
    const { materials } = completeJob(parseProjectFile(segments.join(''))).document;

    expect(materials.size).toBe(document.materials.size);
  });
});
