import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { MaterialBrowserDialog } from '#features/materials';
import { readBlob } from '#features/model/domain';
import { parseHexColour } from '#shared/domain/display-list';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createStripeImage, decodeTestImage } from '#test/builders/images';
import { renderWithProviders } from '#test/ui/renderWithProviders';

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function renderBrowser() {
  const editor = createTestEditor();
  const services = await renderWithProviders(
    <MaterialBrowserDialog editor={editor} onClose={jest.fn()} />,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'concrete' }));
  return { model: editor.model, services };
}

async function chooseFile(bytes) {
  const { model, services } = await renderBrowser();
  services.imagePicker.pickImage.mockResolvedValue(bytes);
  pressControl('radio', 'Appearance');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Choose an image' }));
  return model;
}

describe('MaterialBrowserDialog', () => {
  it('names the types that keep a material from being deleted', async () => {
    await renderBrowser();

    pressControl('button', 'Delete');

    expect(
      await screen.findByText(/cannot be deleted while it is used by: \w+-\w+, /),
    ).toBeOnTheScreen();
  });

  it('says so if a search finds nothing', async () => {
    await renderBrowser();

    fireEvent.changeText(screen.getByLabelText('Search'), 'unobtainium');

    expect(screen.getByText('No materials found')).toBeOnTheScreen();
  });

  it('scales a 2048 × 512 image down to 1024 × 256', async () => {
    const model = await chooseFile(createStripeImage(2048, 512));
    await screen.findByText('Your image');

    const image = decodeTestImage(readBlob(model, model.listRecords('textures')[0].image));

    expect([image.width(), image.height()]).toEqual([1024, 256]);
  });

  it('records mid grey as the average of a black and white image', async () => {
    const model = await chooseFile(createStripeImage());
    await screen.findByText('Your image');

    const [red] = parseHexColour(model.listRecords('textures')[0].averageColour);

    expect(red).toBeCloseTo(127.5, -1);
  });

  it('explains that a text file is not an image', async () => {
    await chooseFile(new Uint8Array(Buffer.from('Door schedule')));

    expect(await screen.findByText(/not an image that Lintel can read/)).toBeOnTheScreen();
  });
});
