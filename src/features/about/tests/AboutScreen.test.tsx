import { screen } from '@testing-library/react-native';
import { AboutScreen } from '#features/about';
import { BUNDLED_TEXTURES } from '#features/elements/domain';
import { pressByRole } from '#test/ui/pressByRole';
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

  it('opens the licence of a library', async () => {
    await pressByRole('button', 'Open-source libraries');

    await pressByRole('button', '@babel/runtime, MIT');

    expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });

  it('opens the licence of a font', async () => {
    await pressByRole('button', 'Licence of Inter');

    expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
