import { useIsShortWindow } from '../theme';
import { useKeyboardHeight } from './useKeyboardHeight';

/** True while the keyboard leaves a phone in landscape no height for a field above fixed buttons. */
export function useIsTypingInShortWindow(): boolean {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return useIsShortWindow() && isKeyboardOpen;
}
