import { fireEvent, screen } from '@testing-library/react-native';
import { LengthField } from '#shared/ui';
import { renderWithProviders } from '#test/ui/renderWithProviders';

async function renderField() {
  const onCommit = jest.fn();
  await renderWithProviders(<LengthField label="Width" value={1234.567} onCommit={onCommit} />);
  const field = await screen.findByLabelText('Width');
  fireEvent(field, 'focus');
  return { field, onCommit };
}

describe('LengthField', () => {
  it('commits nothing after focus and blur without an edit', async () => {
    const { field, onCommit } = await renderField();

    fireEvent(field, 'blur');

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('commits the typed length in mm on blur', async () => {
    const { field, onCommit } = await renderField();

    fireEvent.changeText(field, '275 cm');
    fireEvent(field, 'blur');

    expect(onCommit.mock.calls).toEqual([[2750]]);
  });

  it('commits a pending edit when it is removed', async () => {
    const { field, onCommit } = await renderField();

    fireEvent.changeText(field, '900');
    await screen.unmountAsync();

    expect(onCommit.mock.calls).toEqual([[900]]);
  });

  it('keeps invalid text and shows an example', async () => {
    const { field } = await renderField();

    fireEvent.changeText(field, 'wide');
    fireEvent(field, 'blur');

    expect(field).toHaveDisplayValue('wide');
    expect(screen.getByText('Enter a length, such as 2540')).toBeOnTheScreen();
  });
});
