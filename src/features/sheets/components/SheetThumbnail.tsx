import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { Id } from '#features/model/domain';
import { useSheetThumbnailUri } from '../hooks/sheetThumbnails';

const IMAGE_SIZE = { width: 50, height: 35 };

/** Shows nothing until the sheet has been exported to PDF. */
export function SheetThumbnail({ sheetId }: { sheetId: Id }): React.JSX.Element | null {
  const { t } = useTranslation('sheets');
  const uri = useSheetThumbnailUri(sheetId);
  const [missingUri, setMissingUri] = useState<string>();
  return uri && uri !== missingUri ? (
    <View className="border border-border">
      <Image
        aria-label={t('thumbnail')}
        source={{ uri }}
        resizeMode="contain"
        resizeMethod="resize"
        style={IMAGE_SIZE}
        onError={() => setMissingUri(uri)}
      />
    </View>
  ) : null;
}
