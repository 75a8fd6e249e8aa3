import { fireEvent, screen } from '@testing-library/react-native';
import { AboutScreen } from '#features/about';
import { BUNDLED_TEXTURES } from '#features/elements/domain';
import { renderWithProviders } from '#test/ui/renderWithProviders';

describe('AboutScreen', () => {
  beforeEach(async () => {
    await renderWithProviders(<AboutScreen />);
    await screen.findByText('About Lintel');
  });

  it("shows the device's app version", () => {
    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it('credits the author of every texture', () => {
    const uncredited = BUNDLED_TEXTURES.filter(
      ({ author }) => screen.queryAllByText(author).length === 0,
    );

    expect(uncredited).toEqual([]);
  });

  it('has a translated name for every texture', () => {
    expect(screen.queryAllByText(/names\./)).toEqual([]);
  });

  it('opens the licence of the fonts', async () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Licence terms' })[0]);

    expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
