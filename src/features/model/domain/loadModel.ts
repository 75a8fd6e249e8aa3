import { runInBatches, type Job } from '#shared/domain/job';
import type { DefinitionTable } from './definition';
import { RecordReader, type Document } from './document';
import { calculateElementExtent, ElementIndex } from './indexes/ElementIndex';
import { ReferenceIndex } from './indexes/ReferenceIndex';
import { Model } from './Model';
import { createModelError } from './modelErrors';
import { TABLE_NAMES, type Id } from './schema';

/** Indexes `document`. Throws a `RuleError` if a record refers to one that does not exist. */
export function* loadModel(document: Document, definitions: DefinitionTable): Job<Model> {
  const records = new RecordReader(document);
  const references = yield* indexReferences(records);
  const elements = new ElementIndex();
  yield* runInBatches(records.listRecords('elements'), element => {
    elements.replaceExtent(element.id, calculateElementExtent(element, definitions, records));
  });
  return new Model(document, definitions, { references, elements });
}

function* indexReferences(records: RecordReader): Job<ReferenceIndex> {
  const references = new ReferenceIndex();
  const referencedIds = new Set<Id>();
  for (const table of TABLE_NAMES) {
    yield* runInBatches(records.listRecords(table), record => {
      references
        .applyChange({ table, id: record.id, after: record })
        .forEach(id => referencedIds.add(id));
    });
  }
  yield* runInBatches(Array.from(referencedIds), id => {
    if (!records.locateRecord(id)) {
      throw createModelError('danglingReference', `referenced record "${id}" does not exist`);
    }
  });
  return references;
}
