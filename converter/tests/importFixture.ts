import type { IfcAPI } from 'web-ifc';
import { getElementGeometry, sumSolidVolumes } from '#features/elements/domain';
import { buildIfcExportData, importIfcModel } from '#features/ifc/domain';
import type { Category } from '#features/model/domain';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { completeJob } from '#shared/domain/job';
import { createSequentialId, createTestEditor } from '#test/builders/createTestEditor';
import { createMetricEditor } from '../../dev/samples/createMetricEditor';
import { readIfcModel } from '../ifc/read/readIfcModel';
import { writeIfc } from '../ifc/writeIfc';
import { loadIfcApi } from '../loadIfcApi';
import { IfcFixture } from './IfcFixture';

const template = createMetricEditor('Import').model.getDocument();
let api: IfcAPI;

beforeAll(async () => {
  api = await loadIfcApi();
});

export function readSource(file: IfcFixture | string | Buffer) {
  return readIfcModel(api, file instanceof IfcFixture ? file.getBytes() : Buffer.from(file));
}

export function importFixture(file: IfcFixture | string | Buffer) {
  const options = { template, definitions: RECORD_DEFINITIONS, createId: createSequentialId };
  const { document, report } = importIfcModel(readSource(file), options);
  const editor = createTestEditor(document);
  const { model } = editor;
  const listElements = (category: Category) =>
    model.listRecords('elements').filter(element => element.category === category);
  const getCubicMetres = (category: Category) =>
    sumSolidVolumes(
      listElements(category).flatMap(({ id }) => getElementGeometry(model, id).solids),
    ) / 1e9;
  return { editor, model, report, listElements, getCubicMetres };
}

export function exportText({ model }, scope = {}, onProgress?: (progress: number) => void) {
  const job = buildIfcExportData(model, { phaseId: null, designOptionIds: [], ...scope });
  return writeIfc(api, JSON.parse(JSON.stringify(completeJob(job))), onProgress);
}

export function listLines(text: string, entityName: string): string[] {
  return text.split('\n').filter(line => line.includes(`=${entityName}(`));
}
