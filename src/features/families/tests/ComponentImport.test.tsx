import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { convertComponent } from '#features/elements/domain';
import { createIfcFileError } from '#features/ifc/application';
import { listElementTypes } from '#features/model/domain';
import {
  commitCommand,
  createSequentialId,
  createTestEditor,
} from '#test/builders/createTestEditor';
import { IDENTITY_MATRIX, WEDGE_MESH } from '#test/builders/meshes';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { pressByRole } from '#test/ui/pressByRole';
import { renderWithProviders } from '#test/ui/renderWithProviders';
import { addImportedFamilies } from '../application';
import { ComponentImportButton } from '../components/import/ComponentImportButton';
import { TypePicture } from '../components/pictures/TypePicture';

const PARTS = [{ mesh: WEDGE_MESH, matrix: IDENTITY_MATRIX, colour: '#AA5500', opacity: 1 }];

function readTwoFamilies() {
  return readFamilies(['Bench', 'Plinth']);
}

async function readFamilies(names) {
  const families = names.map(name =>
    convertComponent({ name, className: 'IfcFurniture', parts: PARTS }, createSequentialId),
  );
  return { families, omittedCount: 0 };
}

/** Returns a function that lists the names of the project's component types. */
async function chooseFile(runConversion) {
  const editor = createTestEditor();
  const services = createFakeServices({ fileConverter: { runConversion } });
  const { fileStore, documentPicker } = services;
  documentPicker.pickFile.mockResolvedValue(
    await fileStore.createFile(fileStore.documentsDirectory, 'Furniture.ifc', 'ISO-10303-21;'),
  );
  await renderWithProviders(
    <ComponentImportButton editor={editor} onImport={jest.fn()} />,
    services,
  );
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Import IFC component' }));
  return () => listElementTypes(editor.model, 'component').map(({ name }) => name);
}

describe('importing IFC components', () => {
  it('previews the types without changing the project', async () => {
    const listTypeNames = await chooseFile(readTwoFamilies);

    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
    expect(listTypeNames()).toEqual([]);
  });

  it('adds only the checked types', async () => {
    const listTypeNames = await chooseFile(readTwoFamilies);

    await pressByRole('checkbox', 'Bench');
    await pressByRole('button', 'Add to project (1)');

    expect(listTypeNames()).toEqual(['Plinth']);
  });

  it('selects only the types of a library that match the search', async () => {
    const benchNames = Array.from({ length: 12 }, (_, index) => `Bench ${index}`);
    const listTypeNames = await chooseFile(() =>
      readFamilies([...benchNames, 'Oak desk', 'Steel desk']),
    );

    await fireEventAsync.changeText(await screen.findByLabelText('Search'), 'DESK');
    await pressByRole('button', 'Select all');
    await pressByRole('button', 'Add to project (2)');

    expect(listTypeNames()).toEqual(['Oak desk', 'Steel desk']);
  });

  it('gives an imported type a thumbnail of its outline', async () => {
    const editor = createTestEditor();
    const [type] = commitCommand(editor, addImportedFamilies((await readTwoFamilies()).families));
    await renderWithProviders(
      <TypePicture editor={editor} type={type} variant="thumbnail" className="h-11" />,
    );

    const [frame] = (await waitFor(() => screen.UNSAFE_getByType(TypePicture))).children;
    await fireEventAsync(frame, 'layout', { nativeEvent: { layout: { width: 56, height: 44 } } });

    const { displayList } = frame.findAll(node => node.props.displayList)[0].props;
    expect(displayList.groups[0].primitives).toHaveLength(1);
  });

  it('names the cause if the file is refused', async () => {
    await chooseFile(() => Promise.reject(createIfcFileError('truncated', 'no trailer')));

    expect(await screen.findByText(/its end is missing/)).toBeOnTheScreen();
  });
});
