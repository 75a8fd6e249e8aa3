import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BufferedTextField, Button } from '#shared/ui';
import { renderWithProviders } from '#test/ui/renderWithProviders';

function TitleForm({ onExport }) {
  const [title, setTitle] = useState('Untitled');
  return (
    <>
      <BufferedTextField label="Title" value={title} onCommit={setTitle} />
      <Button label="Export" onPress={() => onExport(title)} />
    </>
  );
}

it('gives a button the text of a field that still has the focus', async () => {
  const onExport = jest.fn();
  await renderWithProviders(<TitleForm onExport={onExport} />);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Ground floor');

  await userEvent.press(screen.getByRole('button', { name: 'Export' }));

  expect(onExport).toHaveBeenCalledWith('Ground floor');
});
