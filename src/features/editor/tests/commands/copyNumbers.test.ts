import { copyToLevels } from '#features/editor/application';
import { insertHostedElement } from '#features/elements/application';
import { commitCommand } from '#test/builders/createTestEditor';
import { createEditorWithWall } from '#test/builders/walls';

describe('the marks of copies', () => {
  it('follow the order of the originals, not of the selection', () => {
    const { editor, wallId } = createEditorWithWall();
    const [firstId, secondId] = [1000, 3000].map(offsetAlong =>
      commitCommand(
        editor,
        insertHostedElement({ category: 'door', hostWallId: wallId, offsetAlong }),
      ),
    );

    const copyIds = commitCommand(editor, copyToLevels([secondId, firstId, wallId], ['level-2']));

    const copies = copyIds.map(id => editor.model.getRecord('elements', id));
    expect(copies.find(copy => copy.offsetAlong === 1000).mark).toBe('3');
  });
});
