import { getLatestPhaseId } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addDoor, addRoom } from '#test/builders/elements';
import { addWallRectangle } from '#test/builders/walls';
import { ProductCollector } from '../domain/export/ProductCollector';

function collectContent(model, addedElements) {
  const collector = new ProductCollector(getLatestPhaseId(model));
  addedElements.forEach(element => collector.addElement(model, element));
  return completeJob(collector.assembleContent(model.listRecords('elements')));
}

describe('ProductCollector', () => {
  it('assembles the same content whatever the order in which elements are added', () => {
    const editor = createTestEditor();
    addDoor(editor, addWallRectangle(editor, [0, 0], [5000, 4000])[0], 2000);
    addRoom(editor, [2000, 2000]);
    const elements = editor.model.listRecords('elements');

    const content = collectContent(editor.model, [...elements].reverse());

    expect(content).toEqual(collectContent(editor.model, elements));
  });
});
