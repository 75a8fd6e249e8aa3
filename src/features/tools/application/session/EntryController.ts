import type { RuleError } from '#shared/domain/errors';
import { formatLength } from '#shared/domain/units';
import { translateError } from '#shared/i18n';
import { parseValue, type ValueEntry } from '../../domain';
import type { ToolRunner } from './ToolRunner';

const EXAMPLE_LENGTH_MM = 2500;

/** Holds the keypad's entry and sends its value to the tool. */
export class EntryController {
  entry: ValueEntry | null = null;

  constructor(private readonly runner: ToolRunner) {}

  /** Closes the entry if the tool shows no value with `valueKey`. */
  openEntry(valueKey: string | undefined): void {
    const label = this.runner.getPresentation().values?.find(value => value.key === valueKey);
    this.entry = label ? { label, text: '', value: undefined, error: null } : null;
  }

  closeEntry(): void {
    this.entry = null;
  }

  setText(text: string): void {
    if (this.entry) {
      const value = parseValue(this.entry.label.kind, text, this.runner.environment.format);
      this.entry = { ...this.entry, text, value, error: null };
    }
  }

  confirmEntry(): void {
    if (this.sendValue(true)) {
      this.openEntry(this.runner.getPresentation().missingValueKey);
    }
  }

  /** Opens the first value if no entry is open. */
  advanceEntry(): void {
    const currentKey = this.entry?.label.key;
    if (!this.entry?.text || this.sendValue(false)) {
      const keys = (this.runner.getPresentation().values ?? []).map(value => value.key);
      this.openEntry(keys[(keys.findIndex(key => key === currentKey) + 1) % keys.length]);
    }
  }

  showRefusal(refusal: RuleError): void {
    const { text, format } = this.runner.environment;
    this.showError(translateError(refusal, text.translate, format));
  }

  /** Returns false if the entry is invalid or the tool refused it. */
  private sendValue(isFinal: boolean): boolean {
    if (!this.entry) {
      return false;
    }
    const { label, text } = this.entry;
    const value = text === '' ? label.value : this.entry.value;
    this.showError(value === undefined ? this.getSyntaxMessage(label.kind === 'length') : null);
    if (value !== undefined) {
      this.runner.sendEvent({ type: 'value', key: label.key, value, isFinal });
    }
    return !this.entry?.error;
  }

  private getSyntaxMessage(isLength: boolean): string {
    const { text, format } = this.runner.environment;
    return isLength
      ? text.translate('common:errors.invalidLength', {
          example: formatLength(EXAMPLE_LENGTH_MM, format),
        })
      : text.translate('common:errors.invalidNumber');
  }

  private showError(error: string | null): void {
    this.entry = this.entry && { ...this.entry, error };
  }
}
