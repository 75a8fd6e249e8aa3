import { createFakeServices } from '#test/fakes/createFakeServices';
import { loadSettings, saveSettings } from '../application';

describe('after the system language changes from English to Czech', () => {
  async function loadLanguageAfterSaving(changes) {
    const { keyValueStore, deviceInfo } = createFakeServices();
    const settings = await loadSettings(keyValueStore, deviceInfo);
    await saveSettings(keyValueStore, deviceInfo, { ...settings, ...changes });
    deviceInfo.getLanguageTags = () => ['cs-CZ'];
    return (await loadSettings(keyValueStore, deviceInfo)).language;
  }

  it('follows it if only another setting was saved', async () => {
    expect(await loadLanguageAfterSaving({ stylusOnly: true })).toBe('cs');
  });

  it('keeps a language that the user chose in the app', async () => {
    expect(await loadLanguageAfterSaving({ language: 'de' })).toBe('de');
  });
});
