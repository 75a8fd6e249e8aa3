import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '../content';
import { useThemeColours, useThemeName } from '../theme';
import { MAXIMUM_FONT_SCALE } from '../theme/useFontScale';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessibility label. The caller shows it beside or above the field. */
  label: string;
  suffix?: string;
  errorMessage?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  suffix = '',
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const colours = useThemeColours();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-1">
      <View
        className={`flex-row items-center rounded-control border bg-card ${errorMessage ? 'border-error' : focusClass}`}
      >
        <TextInput
          aria-label={label}
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          placeholderTextColor={colours.mutedForeground}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3 font-medium text-[14px] text-foreground ${inputProps.multiline ? 'min-h-24 py-2' : 'min-h-11 py-0'}`}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
        {suffix !== '' && (
          <AppText variant="caption" tone="mutedForeground" className="pr-3">
            {suffix}
          </AppText>
        )}
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" tone="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
