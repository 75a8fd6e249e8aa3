import { fireEvent, screen } from '@testing-library/react-native';
import { SettingsScreen } from '#features/settings';
import { loadSettings } from '#features/settings/application';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { renderWithProviders } from '#test/ui/renderWithProviders';

describe('SettingsScreen', () => {
  it('starts in the first supported language of the device', async () => {
    const deviceInfo = { getLanguageTags: () => ['sk-SK', 'cs-CZ'], isMetricRegion: () => true };

    await renderWithProviders(<SettingsScreen />, createFakeServices({ deviceInfo }));

    expect(await screen.findByText('Nastavení')).toBeOnTheScreen();
  });

  it('stores a changed setting', async () => {
    const { keyValueStore, deviceInfo } = await renderWithProviders(<SettingsScreen />);

    fireEvent.press(await screen.findByRole('combobox', { name: 'Language' }));
    fireEvent.press(await screen.findByRole('menuitem', { name: 'Deutsch' }));

    await screen.findByText('Einstellungen');
    expect(await loadSettings(keyValueStore, deviceInfo)).toMatchObject({ language: 'de' });
  });
});
