import { collectInBatches, runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import type { DefinitionTable } from './definition';
import { RecordReader, visitReferences, type Document } from './document';
import { calculateElementExtent, ElementIndex } from './indexes/ElementIndex';
import { ReferenceIndex } from './indexes/ReferenceIndex';
import { validateReference } from './indexes/validateReference';
import { Model } from './Model';
import { visitRecords } from './visitRecords';

/** Indexes `document`. Throws a `RuleError` if a record refers to one that does not exist. */
export function* loadModel(document: Document, definitions: DefinitionTable): Job<Model> {
  const references = yield* scaleProgress(indexReferences(document), 0, 0.4);
  const elements = yield* scaleProgress(indexElements(document, definitions), 0.4, 1);
  return new Model(document, definitions, { references, elements });
}

function* indexReferences(document: Document): Job<ReferenceIndex> {
  const records = new RecordReader(document);
  const references = new ReferenceIndex();
  yield* visitRecords(document, ({ table, record }) => {
    visitReferences(table, record, (id, fieldName) => {
      validateReference(records, fieldName, id);
      references.addReference(record.id, id);
    });
  });
  return references;
}

function* indexElements(document: Document, definitions: DefinitionTable): Job<ElementIndex> {
  const records = new RecordReader(document);
  const elements = new ElementIndex();
  yield* runInBatches(yield* collectInBatches(document.elements.values()), element => {
    elements.replaceExtent(element.id, calculateElementExtent(element, definitions, records));
  });
  return elements;
}
