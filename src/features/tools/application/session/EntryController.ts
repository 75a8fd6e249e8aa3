import { createModelError, MAXIMUM_LENGTH_MM } from '#features/model/domain';
import { createRuleErrorFactory, type RuleError } from '#shared/domain/errors';
import { formatLength } from '#shared/domain/units';
import { translateError } from '#shared/i18n';
import { parseValue, type ValueEntry } from '../../domain';
import type { ToolRunner } from './ToolRunner';

const EXAMPLE_LENGTH_MM = 2500;

const createSyntaxError = createRuleErrorFactory<'invalidLength' | 'invalidNumber'>('common');

/** Holds the keypad's entry and sends its value to the tool. */
export class EntryController {
  entry: ValueEntry | null = null;

  constructor(private readonly runner: ToolRunner) {}

  /** Closes the entry if the tool shows no value with `valueKey`. */
  openEntry(valueKey: string | undefined): void {
    const label = this.runner.getPresentation().values?.find(value => value.key === valueKey);
    this.entry = label ? { label, text: '', value: undefined, error: null } : null;
  }

  openRequestedEntry(): void {
    const { requestedValueKey } = this.runner.getPresentation();
    if (requestedValueKey) {
      this.openEntry(requestedValueKey);
    }
  }

  closeEntry(): void {
    this.entry = null;
  }

  setText(text: string): void {
    if (this.entry) {
      const { label } = this.entry;
      this.entry = {
        label,
        text,
        value: parseValue(label.kind, text, this.runner.environment.format),
        error: null,
      };
    }
  }

  confirmEntry(): void {
    if (this.sendValue(true)) {
      this.openEntry(this.runner.getPresentation().missingValueKey);
    }
  }

  /** Ends the entry without losing typed text. It stays open if the text is refused. */
  dismissEntry(): void {
    if (this.entry?.text) {
      this.confirmEntry();
    } else {
      this.closeEntry();
    }
  }

  /** Applies the typed text, if there is any, and opens `valueKey`. */
  switchEntry(valueKey: string | undefined): void {
    if (!this.entry?.text || this.sendValue(false)) {
      this.openEntry(valueKey);
    }
  }

  /** Opens the first value if no entry is open. */
  advanceEntry(): void {
    const values = this.runner.getPresentation().values ?? [];
    const index = values.findIndex(value => value.key === this.entry?.label.key);
    this.switchEntry((values[index + 1] ?? values[0])?.key);
  }

  showRefusal(refusal: RuleError): void {
    const { text, format } = this.runner.environment;
    this.entry = this.entry && {
      ...this.entry,
      refusal,
      error: translateError(refusal, text.translate, format),
    };
  }

  /** Returns false if the entry is invalid or the tool refused it. */
  private sendValue(isFinal: boolean): boolean {
    if (!this.entry) {
      return false;
    }
    const { label, text } = this.entry;
    const value = text === '' ? label.value : this.entry.value;
    this.setText(text);
    if (value === undefined) {
      const code = label.kind === 'length' ? 'invalidLength' : 'invalidNumber';
      const example = formatLength(EXAMPLE_LENGTH_MM, this.runner.environment.format);
      this.showRefusal(
        createSyntaxError(code, `text "${text}" is not a valid ${label.kind}`, { example }),
      );
    } else if (Math.abs(value) > MAXIMUM_LENGTH_MM) {
      this.showRefusal(
        createModelError('valueOutOfRange', `value ${value} exceeds ${MAXIMUM_LENGTH_MM}`),
      );
    } else {
      this.runner.sendEvent({ type: 'value', key: label.key, value, isFinal });
    }
    return !this.entry?.refusal;
  }
}
