import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TypePicker } from '#features/families';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { renderWithProviders } from '#test/ui/renderWithProviders';

async function renderPicker(typeId, category = 'wall', editor = createTestEditor()) {
  const onChange = jest.fn();
  await renderWithProviders(
    <TypePicker editor={editor} category={category} typeId={typeId} onChange={onChange} />,
  );
  await screen.findByRole('combobox', { name: 'Type' });
  return { onChange, findType: (id = typeId) => editor.model.findRecord('elementTypes', id) };
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

describe('TypePicker', () => {
  it('reports the chosen type', async () => {
    const { onChange } = await renderPicker('wall-200');

    pressControl('combobox', 'Type');
    pressControl('menuitem', 'wall-cavity');

    await waitFor(() => expect(onChange).toHaveBeenCalledWith('wall-cavity'));
  });

  it('lists sizes in numeric order', async () => {
    const editor = createTestEditor();
    const type = editor.model.getRecord('elementTypes', 'door-900');
    commitCommand(editor, ({ putRecord }) =>
      ['Door 1000', 'Door 760'].forEach(name =>
        putRecord('elementTypes', { ...type, id: name, name }),
      ),
    );
    await renderPicker('door-900', 'door', editor);

    pressControl('combobox', 'Type');

    expect(screen.getAllByRole('menuitem', { name: /^Door \d/ })[0]).toHaveAccessibleName(
      'Door 760',
    );
  });

  it('cannot edit a mixed selection', async () => {
    await renderPicker(null);

    expect(screen.getByRole('button', { name: 'Edit type' })).toBeDisabled();
  });
});

describe('the type editor', () => {
  it('adds a layer of the chosen material', async () => {
    const { findType } = await renderPicker('wall-200');
    pressControl('button', 'Edit type');

    pressControl('button', 'Add layer');
    pressControl('menuitem', 'plaster');

    await waitFor(() => expect(findType().layers[1]?.materialId).toBe('plaster'));
  });

  it('applies a value that is still being typed when it closes', async () => {
    const { findType } = await renderPicker('door-900', 'door');
    pressControl('button', 'Edit type');

    fireEvent.changeText(screen.getByLabelText('Width'), '1010');
    pressControl('button', 'Done');

    expect(findType().params.width).toBe(1010);
  });

  it('reports a refused value that is still being typed when it closes', async () => {
    await renderPicker('wall-200');
    pressControl('button', 'Edit type');

    fireEvent.changeText(screen.getByLabelText('Layer 1: Thickness'), '0');
    pressControl('button', 'Done');

    expect(await screen.findByText(/Thickness must be more than 0/)).toBeOnTheScreen();
  });

  it('selects a duplicate', async () => {
    const { onChange, findType } = await renderPicker('wall-200');
    pressControl('button', 'Edit type');

    pressControl('button', 'Duplicate');

    expect(findType(onChange.mock.lastCall[0]).name).toBe('wall-200 (2)');
  });

  it('deletes a type while one of its fields has an edit', async () => {
    const { findType } = await renderPicker('wall-200');
    pressControl('button', 'Edit type');
    fireEvent.changeText(screen.getByLabelText('Layer 1: Thickness'), '210');

    pressControl('button', 'Delete');

    expect(findType()).toBeUndefined();
  });
});
