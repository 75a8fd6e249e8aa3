import { findRoomEnclosure, listWallConnections } from '#features/elements/domain';
import { listLevels, RecordReader } from '#features/model/domain';
import { createLibraryDocument, createTemplateDocument } from '#features/projects/domain';
import {
  commitCommand,
  createSequentialId,
  createTestEditor,
} from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { placeScan } from '../application';
import {
  createDefaultScanOptions,
  createScanPlan,
  IDENTITY_POSE,
  parseRoomPlanJson,
} from '../domain';

export const text = createTestTextContext();

const templateContext = { createId: createSequentialId, translate: text.translate };
const project = {
  templateId: 'metric',
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Scan',
  units: 'mm',
  createdAt: '2027-01-01T00:00:00.000Z',
};
const document = createTemplateDocument(project, templateContext);
const library = new RecordReader(createLibraryDocument(project, templateContext));

export function createScanEditor() {
  return createTestEditor(document);
}

export function readPlan(room) {
  return createScanPlan(parseRoomPlanJson(JSON.stringify(room)));
}

export function createPendingScan({ model }, room, options = {}) {
  const defaults = createDefaultScanOptions(model, listLevels(model)[0].id);
  return { plan: readPlan(room), options: { ...defaults, ...options }, library };
}

/** Places the lower left corner of `room` at `origin`. Walls are 100 thick by default. */
export function placeTestScan(
  room,
  { editor = createScanEditor(), origin = [0, 0], ...options } = {},
) {
  const pose = { ...IDENTITY_POSE, origin: { x: origin[0], y: origin[1] } };
  const scan = createPendingScan(editor, room, options);
  const [report] = commitCommand(editor, placeScan(scan, pose, text));
  return { editor, model: editor.model, report };
}

/** In the order of their creation. */
export function listElements(model, category) {
  return model
    .listRecords('elements')
    .filter(element => element.category === category)
    .sort((a, b) => a.id.localeCompare(b.id));
}

/** In m², rounded to 3 decimals, from the smallest. */
export function listRoomAreas(model) {
  return listElements(model, 'room')
    .map(room => Math.round(findRoomEnclosure(model, room.id)?.area / 1000) / 1000)
    .sort((a, b) => a - b);
}

export function listUnjoinedEnds(model) {
  return listElements(model, 'wall').flatMap(({ id, baseLine }) => {
    const joinedIndices = listWallConnections(model, id).map(({ endIndex }) => endIndex);
    return baseLine.filter((_end, index) => !joinedIndices.includes(index));
  });
}
