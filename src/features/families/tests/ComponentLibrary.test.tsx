import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { listElementTypes } from '#features/model/domain';
import { createLibraryEditor } from '#test/builders/components';
import { createTestEditor } from '#test/builders/createTestEditor';
import { pressByRole } from '#test/ui/pressByRole';
import { renderWithProviders } from '#test/ui/renderWithProviders';
import { setWindow } from '#test/ui/setWindow';
import { ComponentLibrary } from '..';

function ClosableLibrary(props) {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <ComponentLibrary {...props} onClose={() => setIsOpen(false)} />;
}

async function searchLibrary(query) {
  const editor = createTestEditor();
  const onPlace = jest.fn();
  await renderWithProviders(
    <ClosableLibrary editor={editor} libraryEditor={createLibraryEditor()} onPlace={onPlace} />,
  );
  fireEvent.changeText(await screen.findByLabelText('Search'), query);
  return { onPlace, listTypes: () => listElementTypes(editor.model, 'component') };
}

describe('ComponentLibrary on a phone in landscape', () => {
  it('shows only the search and its results above the keyboard', async () => {
    setWindow({ width: 844, height: 390 });
    await searchLibrary('desk');

    act(() =>
      DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { width: 844, height: 210 } }),
    );

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.queryByLabelText('Category')).toBeNull();
    expect(screen.getByRole('button', { name: 'Desk' })).toBeOnTheScreen();
  });
});

describe('ComponentLibrary', () => {
  it('adds nothing to the project while the user browses', async () => {
    const { listTypes } = await searchLibrary('desk');

    await pressByRole('button', 'Desk');

    expect(listTypes()).toEqual([]);
  });

  it('adds a family when one of its values is edited', async () => {
    const { listTypes } = await searchLibrary('desk');

    fireEvent.changeText(screen.getByLabelText('Width'), '1800');
    fireEvent(screen.getByLabelText('Width'), 'blur');

    expect(listTypes()).toMatchObject([{ name: 'Desk', params: { width: 1800 } }]);
  });

  it('places a type with the value that is still being typed', async () => {
    const { onPlace, listTypes } = await searchLibrary('desk');
    fireEvent.changeText(screen.getByLabelText('Width'), '1800');

    await pressByRole('button', 'Place');

    await waitFor(() => expect(onPlace).toHaveBeenCalledWith('component', listTypes()[0].id));
    expect(listTypes()[0].params.width).toBe(1800);
  });

  it('selects a new type for naming', async () => {
    await searchLibrary('desk');

    await pressByRole('button', 'New type');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk (2)');
  });

  it('offers to show everything when a search finds nothing', async () => {
    await searchLibrary('piano');

    await pressByRole('button', 'Show all');

    expect(screen.getByLabelText('Sofa')).toBeOnTheScreen();
  });
});
