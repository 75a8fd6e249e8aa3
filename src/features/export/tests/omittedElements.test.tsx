import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ExportDialog } from '#features/export';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createEditorWithWall } from '#test/builders/walls';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { injectGeometryFailure } from '#test/fakes/injectGeometryFailure';
import { renderWithProviders } from '#test/ui/renderWithProviders';

const WAIT_OPTIONS = { timeout: 20_000 };

async function exportFailingWall() {
  const { editor: source, wallId } = createEditorWithWall();
  injectGeometryFailure('wall', wallId);
  const editor = createTestEditor(source.store.getState().document);
  await renderWithProviders(
    <ExportDialog editor={editor} viewId="plan-1" onClose={jest.fn()} />,
    createFakeServices({ fileConverter: { runConversion: async () => 'ISO-10303-21;' } }),
  );
  fireEvent.press(screen.getByLabelText('IFC'));
  await waitFor(() => expect(screen.getByLabelText('Share')).toBeEnabled(), WAIT_OPTIONS);
  fireEvent.press(screen.getByLabelText('Share'));
  return { editor, wallId, notice: await screen.findByText(/^Exported /, {}, WAIT_OPTIONS) };
}

afterEach(() => jest.restoreAllMocks());

describe('an IFC export that omits an element', () => {
  it('names the element', async () => {
    const { notice } = await exportFailingWall();

    expect(notice).toHaveTextContent(/without 1 element .*: Wall \(.+, Level 1\)/);
  });

  it('selects the element', async () => {
    const { editor, wallId } = await exportFailingWall();

    expect(editor.store.getState().selectedIds).toEqual([wallId]);
  });
});
