import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DisplayListPicture } from '#features/canvas';
import { AppText, RadioItem, useIsSingleColumn } from '#shared/ui';
import {
  convertPaperGroup,
  createSheetDisplayList,
  drawTitleBlock,
  type SheetFormat,
} from '../domain';

interface TitleBlockCardProps {
  layout: SheetFormat['layout'];
  isSelected: boolean;
  onPress: () => void;
}

export function TitleBlockCard({
  layout,
  isSelected,
  onPress,
}: TitleBlockCardProps): React.JSX.Element {
  const { t } = useTranslation('sheets');
  const widthClass = useIsSingleColumn() ? 'w-[48%]' : 'flex-1';
  const label = t(`layouts.${layout}`);
  const displayList = useMemo(() => {
    // The smallest paper shows the block largest.
    const format = { size: 'A4', orientation: 'landscape', layout } as const;
    return createSheetDisplayList(format, [convertPaperGroup(drawTitleBlock(format, {}, t))]);
  }, [layout, t]);
  return (
    <RadioItem
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      className={`gap-1 ${widthClass}`}
    >
      <View
        className={`aspect-[7/5] overflow-hidden rounded-md border-2 ${isSelected ? 'border-primary' : 'border-border'}`}
      >
        <DisplayListPicture isPrint displayList={displayList} />
      </View>
      <AppText
        variant="captionStrong"
        tone={isSelected ? 'link' : 'mutedForeground'}
        className="text-center"
      >
        {label}
      </AppText>
    </RadioItem>
  );
}
