import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { resolvePrintColour } from '#shared/domain/display-list';
import { useIsShortWindow } from '#shared/ui';

const IMAGE_STYLE = { width: '100%', height: '100%' } as const;

/** On white paper in both themes, like an export. */
export function ImportPreview({ uri }: { uri: string }): React.JSX.Element {
  const { t } = useTranslation('underlays');
  const heightClass = useIsShortWindow() ? 'h-36' : 'h-48 sm:h-80';
  return (
    <View
      className={`overflow-hidden rounded-control border border-border p-2 ${heightClass}`}
      style={{ backgroundColor: resolvePrintColour('paper') }}
    >
      <Image
        accessible
        role="img"
        aria-label={t('import.preview')}
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={IMAGE_STYLE}
      />
    </View>
  );
}
