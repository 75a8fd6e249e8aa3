import type { KeyInput } from '#shared/application/ports';
import { TOOL_TABLE } from '../toolTable';
import { KEY_BINDINGS, type KeyBinding, type KeyTarget } from './keyBindings';

const VALUE_START_PATTERN = /^[\d.,-]$/;

/** Dispatches keys to the bindings, the keypad entry and the two-letter shortcuts, in that order. */
export function createKeyHandler(session: KeyTarget): (input: KeyInput) => void {
  let firstCharacter = '';

  function runShortcut(characters: string): boolean {
    const entry = TOOL_TABLE.find(({ shortcut }) => shortcut === characters.toUpperCase());
    if (entry) {
      session.activateTool(entry.id);
    }
    return entry !== undefined;
  }

  /** Returns the character that the next key can complete to a shortcut. */
  function handleCharacter(character: string): string {
    const { entry, values } = session.store.getState();
    if (entry) {
      // `3D` starts like a value. No other shortcut can equal the whole text of a valid entry.
      const text = entry.text + character;
      if (!VALUE_START_PATTERN.test(entry.text) || !runShortcut(text)) {
        session.setEntryText(text);
      }
      return '';
    }
    if (VALUE_START_PATTERN.test(character) && values.length > 0) {
      session.openEntry(values[0].key);
      session.setEntryText(character);
      return '';
    }
    return runShortcut(firstCharacter + character) ? '' : character;
  }

  return input => {
    if (input.phase !== 'down' || input.key === 'Shift') {
      return;
    }
    if (input.key.length === 1 && !input.hasCommandModifier) {
      firstCharacter = handleCharacter(input.key);
      return;
    }
    firstCharacter = '';
    const { entry } = session.store.getState();
    const isDeleteKey = input.key === 'Backspace' || input.key === 'Delete';
    if (entry && isDeleteKey) {
      session.setEntryText(entry.text.slice(0, -1));
    } else {
      // The key that Apple keyboards label "delete" is Backspace.
      findBinding(isDeleteKey ? { ...input, key: 'Delete' } : input)?.run(session);
    }
  };
}

function findBinding(input: KeyInput): KeyBinding | undefined {
  return KEY_BINDINGS.find(
    ({ key, hasCommandModifier = false, hasShiftModifier = false }) =>
      key.toUpperCase() === input.key.toUpperCase() &&
      hasCommandModifier === input.hasCommandModifier &&
      hasShiftModifier === input.hasShiftModifier,
  );
}
