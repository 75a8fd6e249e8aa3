import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { clamp, roundToStep } from '#shared/domain/geometry';
import { AppText } from '../content';

const THUMB_SIZE = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  step: number;
  /** Called when a contact begins, before its first `onChange`. */
  onSlideStart?: () => void;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  step,
  onSlideStart,
  onChange,
}: SliderProps): React.JSX.Element {
  const [trackLength, setTrackLength] = useState(0);
  const trackPageX = useRef(0);
  const thumbOffset = trackLength * clamp((value - minimum) / (maximum - minimum), 0, 1);

  function changeValue(newValue: number): void {
    onChange(clamp(roundToStep(newValue, step), minimum, maximum));
  }

  function followPointer({ nativeEvent }: GestureResponderEvent): void {
    const ratio = (nativeEvent.pageX - trackPageX.current) / trackLength;
    changeValue(minimum + ratio * (maximum - minimum));
  }

  /** Returns true, which keeps a native scroll view from taking over the contact. */
  function startSlide(event: GestureResponderEvent): boolean {
    trackPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
    onSlideStart?.();
    followPointer(event);
    return true;
  }

  return (
    <View className="select-none">
      <View aria-hidden className="flex-row justify-between gap-3">
        <AppText tone="mutedForeground" className="shrink">
          {label}
        </AppText>
        <AppText variant="label">{valueText}</AppText>
      </View>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
        }
        pointerEvents="box-only"
        onLayout={({ nativeEvent }) => setTrackLength(nativeEvent.layout.width - THUMB_SIZE)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startSlide}
        onResponderMove={followPointer}
        className="h-11 justify-center"
      >
        <View className="h-1.5 overflow-hidden rounded-full bg-border">
          <View className="h-full bg-primary" style={{ width: thumbOffset + THUMB_SIZE / 2 }} />
        </View>
        <View
          className="absolute rounded-full border-2 border-primary bg-card"
          style={{ left: thumbOffset, width: THUMB_SIZE, height: THUMB_SIZE }}
        />
      </View>
    </View>
  );
}
