import { Text, type TextProps } from 'react-native';
import { MAXIMUM_FONT_SCALE } from '../theme/useFontScale';

const VARIANT_CLASSES = {
  title: 'font-bold text-2xl',
  heading: 'font-bold text-lg',
  strong: 'font-semibold text-[15px]',
  label: 'font-medium text-sm',
  body: 'font-sans text-sm',
  caption: 'font-sans text-xs',
  captionStrong: 'font-medium text-xs',
  overline: 'font-semibold text-[11px] uppercase tracking-[0.6px]',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  mutedForeground: 'text-muted-foreground',
  primaryForeground: 'text-primary-foreground',
  accentForeground: 'text-accent-foreground',
  destructiveForeground: 'text-destructive-foreground',
  link: 'text-link',
  error: 'text-error',
};

export type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  className = '',
  ...props
}: AppTextProps): React.JSX.Element {
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
