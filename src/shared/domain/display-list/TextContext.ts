import type { UnitFormat } from '../units';
import type { FontName } from './displayList';

/** `key` includes its namespace, as in `rooms:notEnclosed`. */
export type Translate = (key: string, parameters?: Record<string, string | number>) => string;

/** Supplies the language and the project's units to code that produces text. */
export interface TextContext {
  readonly translate: Translate;
  readonly format: UnitFormat;
  /** Formats mm in the project's units, without a metric unit symbol. */
  formatLength(lengthMm: number): string;
  /** Formats mm² with its unit symbol. */
  formatArea(areaMm2: number): string;
  formatPercentage(percent: number): string;
  formatAngle(degrees: number): string;
  /** Returns the advance width of `text` at a font size of 1. */
  measureText(text: string, font: FontName): number;
}
