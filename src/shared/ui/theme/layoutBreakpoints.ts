import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MINIMUM_WIDTH = 900;
const WIDE_LAYOUT_MINIMUM_HEIGHT = 500;
const TABLET_MINIMUM_WIDTH = 600;

/** True on portrait tablets, in Split View and on phones. */
export function useIsCompactLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width < WIDE_LAYOUT_MINIMUM_WIDTH || height < WIDE_LAYOUT_MINIMUM_HEIGHT;
}

export function useIsPhoneWidth(): boolean {
  return useWindowDimensions().width < TABLET_MINIMUM_WIDTH;
}

/** True on phones in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < WIDE_LAYOUT_MINIMUM_HEIGHT;
}
