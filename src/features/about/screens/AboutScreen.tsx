import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BUNDLED_TEXTURES } from '#features/elements/domain';
import { SettingsSection } from '#features/settings';
import { groupBy } from '#shared/domain/collections';
import { useServices } from '#shared/services';
import { AppText, LintelMark, Screen } from '#shared/ui';
import { CreditRow } from '../components/CreditRow';
import { LibrariesButton } from '../components/LibrariesButton';
import { LicenceButton } from '../components/LicenceButton';

const FONT_LICENCE = 'OFL-1.1';
const FONT_CREDITS = [
  { name: 'Inter', author: '2020 The Inter Project Authors', assetPath: 'licenses/Inter.txt' },
  { name: 'Noto Sans SC', author: '2014-2021 Adobe', assetPath: 'licenses/NotoSansSC.txt' },
];

const TEXTURES_BY_CREDIT = groupBy(BUNDLED_TEXTURES, ({ author, licence }) => author + licence);

export function AboutScreen(): React.JSX.Element {
  const { t } = useTranslation('about');
  const navigation = useNavigation();
  const { deviceInfo } = useServices();

  function describeTexture({ name, changes }: (typeof BUNDLED_TEXTURES)[number]): string {
    const title = t(`textures:names.${name}`);
    const changeNames = changes.map(change => t(`changes.${change}`));
    return changes.length > 0 ? `${title} (${changeNames.join(', ')})` : title;
  }

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <ScrollView contentContainerClassName="w-full max-w-3xl gap-7 self-center px-4 pb-10">
        <View className="items-center gap-1 py-2">
          <LintelMark />
          <AppText variant="heading" className="pt-1">
            Lintel
          </AppText>
          <AppText tone="mutedForeground">
            {t('version', { version: deviceInfo.getAppVersion() })}
          </AppText>
        </View>
        <SettingsSection title={t('software')}>
          <LibrariesButton />
        </SettingsSection>
        <SettingsSection title={t('fonts')}>
          {FONT_CREDITS.map(({ name, author }) => (
            <CreditRow key={name} title={name} detail={`© ${author}`} licence={FONT_LICENCE} />
          ))}
          {FONT_CREDITS.map(({ name, assetPath }) => (
            <LicenceButton key={name} label={t('fontLicence', { name })} assetPath={assetPath} />
          ))}
        </SettingsSection>
        <SettingsSection title={t('textures')}>
          <AppText tone="mutedForeground" className="py-1">
            {t('textureNote')}
          </AppText>
          {Array.from(TEXTURES_BY_CREDIT, ([key, textures]) => (
            <CreditRow
              key={key}
              title={textures[0].author}
              detail={textures.map(describeTexture).join(' · ')}
              licence={textures[0].licence}
            />
          ))}
          <LicenceButton label={t('licenceTerms')} assetPath="licenses/Textures.txt" />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}
