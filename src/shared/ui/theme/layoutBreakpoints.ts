import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const WIDE_LAYOUT_MINIMUM_WIDTH = 900;
const WIDE_LAYOUT_MINIMUM_HEIGHT = 500;
const TABLET_MINIMUM_WIDTH = 600;
const TWO_COLUMN_MINIMUM_WIDTH = 330;

/** Returns the window's width divided by the font scale: large text selects a narrower layout. */
export function useLayoutWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True on portrait tablets, in Split View and on phones. */
export function useIsCompactLayout(): boolean {
  const isShort = useIsShortWindow();
  return useLayoutWidth() < WIDE_LAYOUT_MINIMUM_WIDTH || isShort;
}

export function useIsPhoneWidth(): boolean {
  return useLayoutWidth() < TABLET_MINIMUM_WIDTH;
}

/** True on phones with large text, where a label and its control do not fit side by side. */
export function useIsSingleColumn(): boolean {
  return useLayoutWidth() < TWO_COLUMN_MINIMUM_WIDTH;
}

/** True on phones in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < WIDE_LAYOUT_MINIMUM_HEIGHT;
}
