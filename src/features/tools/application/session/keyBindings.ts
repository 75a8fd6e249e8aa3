import type { ToolSession } from './ToolSession';

export interface KeyTarget extends Omit<ToolSession, 'handleKey'> {
  requestSave(): void;
}

/** A shortcut that is one key, with or without modifiers. */
export interface KeyBinding {
  /** A translation key with its namespace. */
  readonly labelKey: string;
  /** A `KeyInput.key`, with letters in upper case. */
  readonly key: string;
  readonly hasCommandModifier?: boolean;
  readonly hasShiftModifier?: boolean;
  run(session: KeyTarget): void;
}

export const KEY_BINDINGS: readonly KeyBinding[] = [
  { labelKey: 'tools:keys.cancel', key: 'Escape', run: session => session.cancelInput() },
  {
    labelKey: 'tools:keys.confirm',
    key: 'Enter',
    run: session =>
      session.store.getState().entry ? session.confirmEntry() : session.finishTool(),
  },
  { labelKey: 'tools:keys.nextValue', key: 'Tab', run: session => session.advanceEntry() },
  { labelKey: 'tools:names.delete', key: 'Delete', run: session => session.activateTool('delete') },
  {
    labelKey: 'tools:keys.undo',
    key: 'Z',
    hasCommandModifier: true,
    run: session => session.undo(),
  },
  {
    labelKey: 'tools:keys.redo',
    key: 'Z',
    hasCommandModifier: true,
    hasShiftModifier: true,
    run: session => session.redo(),
  },
  {
    labelKey: 'tools:names.copyToClipboard',
    key: 'C',
    hasCommandModifier: true,
    run: session => session.activateTool('copyToClipboard'),
  },
  {
    labelKey: 'tools:names.paste',
    key: 'V',
    hasCommandModifier: true,
    run: session => session.activateTool('paste'),
  },
  {
    labelKey: 'tools:names.selectAll',
    key: 'A',
    hasCommandModifier: true,
    run: session => session.activateTool('selectAll'),
  },
  {
    labelKey: 'common:actions.save',
    key: 'S',
    hasCommandModifier: true,
    run: session => session.requestSave(),
  },
];
