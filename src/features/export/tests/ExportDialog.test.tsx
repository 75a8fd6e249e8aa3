import { act, fireEvent, screen } from '@testing-library/react-native';
import { ExportDialog } from '#features/export';
import { createFileError } from '#shared/application/ports';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createEditorWithWall } from '#test/builders/walls';
import { renderWithProviders } from '#test/ui/renderWithProviders';

const WAIT_OPTIONS = { timeout: 20_000 };

async function renderDialog({ length = 5000 } = {}) {
  const { editor } = createEditorWithWall({ length });
  const onClose = jest.fn();
  const { shareSheet } = await renderWithProviders(
    <ExportDialog editor={editor} viewId="plan-1" onClose={onClose} />,
  );
  await screen.findByLabelText('Preview of Level 1', {}, WAIT_OPTIONS);
  return { shareSheet, onClose };
}

function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
}

describe('ExportDialog', () => {
  it('shares an SVG file that is named after the project and the view', async () => {
    const { shareSheet } = await renderDialog();

    pressControl('SVG');
    pressControl('Share');
    await screen.findByText(/^Exported /, {}, WAIT_OPTIONS);

    expect(shareSheet.shareFile).toHaveBeenCalledWith({
      fileName: 'Test project - Level 1.svg',
      mimeType: 'image/svg+xml',
      content: expect.stringContaining('width="70mm"'),
    });
  });

  it('saves a PNG file', async () => {
    const { shareSheet } = await renderDialog();

    pressControl('PNG');
    pressControl('Save');
    await screen.findByText(/^Exported /, {}, WAIT_OPTIONS);

    const [[{ content }]] = shareSheet.saveFile.mock.calls;
    expect(Buffer.from(content).toString('ascii', 1, 4)).toBe('PNG');
  });

  it('shows the pixel size of a 70 × 22 mm page at 150 dpi', async () => {
    await renderDialog();

    pressControl('PNG');
    pressControl('150 dpi');

    expect(screen.getByText('413 × 130 pixels')).toBeOnTheScreen();
  });

  it('starts at 150 dpi for a 1520 × 22 mm page, which is too wide at 300', async () => {
    await renderDialog({ length: 150_000 });

    pressControl('PNG');

    expect(screen.getByText('8976 × 130 pixels')).toBeOnTheScreen();
  });

  it('refuses a resolution that exceeds the size limit', async () => {
    await renderDialog({ length: 80_000 });

    pressControl('PNG');
    pressControl('600 dpi');

    expect(screen.getByText(/This image is too large/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Share')).toBeDisabled();
  });

  it('shares nothing after Cancel', async () => {
    const { shareSheet } = await renderDialog();

    pressControl('Share');
    pressControl('Cancel');
    await act(() => new Promise(resolve => setTimeout(resolve, 100)));

    expect(shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('stays open for another attempt when saving fails', async () => {
    const { shareSheet, onClose } = await renderDialog();
    shareSheet.saveFile.mockRejectedValue(createFileError('diskFull', 'ENOSPC'));

    pressControl('Save');

    expect(await screen.findByLabelText('Save', {}, WAIT_OPTIONS)).toBeEnabled();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('says that an empty view has nothing to export', async () => {
    await renderWithProviders(
      <ExportDialog editor={createTestEditor()} viewId="plan-1" onClose={jest.fn()} />,
    );

    expect(await screen.findByText(/nothing to export/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
  });
});
