import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setParameter } from '#features/editor/application';
import type { View as ModelView } from '#features/model/domain';
import {
  getDayIndex,
  getLastDayIndex,
  isDrawingView,
  replaceDayIndex,
} from '#features/views/domain';
import { Button, IconButton, Select, Slider, SwitchRow, useFontScale } from '#shared/ui';
import { useSunPanel } from '../../hooks/useSunPanel';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { ViewPanelCard } from './ViewPanelCard';

const SLIDER_WIDTH = 150;
const OPTIONS_WIDTH = 270;
const TIME_STEP_MINUTES = 5;
const MINUTES_PER_DAY = 1440;

export function SunPanel({ view }: { view: ModelView }): React.JSX.Element {
  const { t } = useTranslation('presentation');
  const { editor, store } = useWorkspace();
  const fontScale = useFontScale();
  const panel = useSunPanel(view);
  const { date, minuteOfDay, hasShadows } = view.sun;
  return (
    <ViewPanelCard
      title={t('tools:names.sun')}
      isWide={!isDrawingView(view)}
      caption={panel.positionText}
      action={
        <IconButton
          label={t('sun.site')}
          icon={MapPin}
          onPress={() => store.setState({ dialog: { type: 'projectSettings' } })}
        />
      }
    >
      {isDrawingView(view) && view.style !== 'realistic' && (
        <View className="pb-2">
          <Button
            label={t('sun.useRealistic')}
            onPress={() => editor.runTransaction(setParameter([view.id], 'style', 'realistic'))}
          />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-x-5">
        <View className="grow" style={{ flexBasis: SLIDER_WIDTH * fontScale }}>
          <Slider
            label={t('sun.date')}
            value={getDayIndex(date)}
            valueText={panel.dateText}
            minimum={0}
            maximum={getLastDayIndex(date)}
            step={1}
            onSlideStart={panel.startSlide}
            onChange={dayIndex => panel.slideSun({ date: replaceDayIndex(date, dayIndex) })}
          />
        </View>
        <View className="grow" style={{ flexBasis: SLIDER_WIDTH * fontScale }}>
          <Slider
            label={t('sun.time')}
            value={minuteOfDay}
            valueText={panel.timeText}
            minimum={0}
            maximum={MINUTES_PER_DAY - TIME_STEP_MINUTES}
            step={TIME_STEP_MINUTES}
            onSlideStart={panel.startSlide}
            onChange={minutes => panel.slideSun({ minuteOfDay: minutes })}
          />
        </View>
        <View
          className="shrink grow flex-row items-center gap-4"
          style={{ flexBasis: OPTIONS_WIDTH * fontScale }}
        >
          <View className="flex-1">
            <Select
              label={t('sun.utcOffset')}
              choices={panel.utcOffsetChoices}
              value={panel.utcOffsetMinutes}
              onChange={utcOffsetMinutes => panel.commitSun({ utcOffsetMinutes })}
            />
          </View>
          <View className="flex-1">
            <SwitchRow
              label={t('sun.shadows')}
              isOn={hasShadows}
              onChange={isOn => panel.commitSun({ hasShadows: isOn })}
            />
          </View>
        </View>
      </View>
    </ViewPanelCard>
  );
}
