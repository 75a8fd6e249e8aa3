import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { resolvePrintColour } from '#shared/domain/display-list';

const IMAGE_STYLE = { width: '100%', height: '100%' } as const;

/** On white paper in both themes, like an export. */
export function ImportPreview({ uri }: { uri: string }): React.JSX.Element {
  const { t } = useTranslation('underlays');
  return (
    <View
      className="h-48 overflow-hidden rounded-control border border-border p-2 sm:h-80"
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
