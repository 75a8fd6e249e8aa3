import type { RuleError } from '#shared/domain/errors';
import {
  formatAngle,
  formatLength,
  formatNumber,
  parseLength,
  parseNumber,
  type UnitFormat,
} from '#shared/domain/units';
import type { ValueKind, ValueLabel } from './ValueLabel';

const MAXIMUM_DECIMAL_COUNT = 3;

/** The state of the keypad. */
export interface ValueEntry {
  /** The value that is being replaced. */
  readonly label: ValueLabel;
  /** Starts empty. Confirming an empty text keeps `label.value`. */
  readonly text: string;
  /** What `text` means; undefined while it is empty or invalid. */
  readonly value: number | undefined;
  /** Present after a confirmation that failed. */
  readonly refusal?: RuleError;
  /** The user's message for `refusal`. */
  readonly error: string | null;
}

export function parseValue(kind: ValueKind, text: string, format: UnitFormat): number | undefined {
  return kind === 'length' ? parseLength(text, format) : parseNumber(text);
}

export function formatValue(kind: ValueKind, value: number, format: UnitFormat): string {
  switch (kind) {
    case 'length':
      return formatLength(value, format);
    case 'angle':
      return formatAngle(value, format);
    case 'number':
      return formatNumber(value, MAXIMUM_DECIMAL_COUNT, format);
  }
}
