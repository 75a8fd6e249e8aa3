import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, RadioItem } from '#shared/ui';
import type { TemplateChoice } from '../domain';
import { BuildingPicture } from './BuildingPicture';
// Written by dev/samples/generateTemplatePictures.ts.
import templatePictures from './templatePictures.json';

interface TemplateCardProps {
  templateId: TemplateChoice;
  isSelected: boolean;
  onPress: () => void;
}

export function TemplateCard({
  templateId,
  isSelected,
  onPress,
}: TemplateCardProps): React.JSX.Element {
  const { t } = useTranslation('projects', { keyPrefix: `templates.${templateId}` });
  return (
    <RadioItem
      label={t('name')}
      isSelected={isSelected}
      hint={t('description')}
      onPress={onPress}
      className="flex-row overflow-hidden rounded-card bg-card sm:flex-1 sm:flex-col"
    >
      <View className="w-32 sm:aspect-[3/2] sm:w-full">
        <BuildingPicture svg={templatePictures[templateId]} />
      </View>
      <View className="shrink grow gap-1 p-3 sm:p-4">
        <View className="flex-row items-center gap-2">
          <AppText variant="strong" className="flex-1">
            {t('name')}
          </AppText>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            tone={isSelected ? 'link' : 'mutedForeground'}
          />
        </View>
        <AppText variant="caption" tone="mutedForeground">
          {t('description')}
        </AppText>
      </View>
      <View
        pointerEvents="none"
        className={`absolute inset-0 rounded-card ${isSelected ? 'border-2 border-primary' : 'border border-border'}`}
      />
    </RadioItem>
  );
}
