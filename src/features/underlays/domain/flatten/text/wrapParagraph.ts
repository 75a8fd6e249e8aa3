import { sumBy } from '#shared/domain/collections';
import type { MtextSpan } from './parseMtext';
import { calculateFontSize, measureRun, type TextRun } from './placeTextRuns';

/** Inter is wider than the usual CAD fonts. A line that fitted in those must not wrap here. */
const WRAP_WIDTH_ALLOWANCE = 1.15;

/** An ideograph with its punctuation, or other characters with the spaces after them. */
const FRAGMENT_PATTERN = /[\u2E80-\u9FFF][、。，：；）]*|[^ \u2E80-\u9FFF]+ *| +/g;
const WORD_END_PATTERN = /[ \u2E80-\u9FFF，：；）]$/;

export function convertSpanToRun({ text, format }: MtextSpan): TextRun {
  return {
    text,
    size: calculateFontSize(format.height, format.widthFactor),
    colour: format.colour,
  };
}

export function measureSpans(spans: readonly MtextSpan[]): number {
  return sumBy(spans, span => measureRun(convertSpanToRun(span)));
}

/** Returns at least one line. As in CAD programs, a word longer than `wrapWidth` is not broken. */
export function wrapParagraph(spans: readonly MtextSpan[], wrapWidth: number): MtextSpan[][] {
  const words = splitIntoWords(spans);
  if (words.length === 0) {
    return [[...spans]];
  }
  const maximumWidth = wrapWidth > 0 ? wrapWidth * WRAP_WIDTH_ALLOWANCE : Infinity;
  const lines: MtextSpan[][] = [[]];
  let lineWidth = 0;
  for (const word of words) {
    if (lineWidth > 0 && lineWidth + measureSpans(trimLineEnd(word)) > maximumWidth) {
      lines.push([]);
      lineWidth = 0;
    }
    word.forEach(span => appendSpan(lines[lines.length - 1], span));
    lineWidth += measureSpans(word);
  }
  return lines.map(trimLineEnd);
}

/** A word has several spans if its format changes. */
function splitIntoWords(spans: readonly MtextSpan[]): MtextSpan[][] {
  const words: MtextSpan[][] = [[]];
  for (const { text, format } of spans) {
    for (const fragment of text.match(FRAGMENT_PATTERN) ?? []) {
      words[words.length - 1].push({ text: fragment, format });
      if (WORD_END_PATTERN.test(fragment)) {
        words.push([]);
      }
    }
  }
  return words.filter(word => word.length > 0);
}

function appendSpan(line: MtextSpan[], { text, format }: MtextSpan): void {
  const lastSpan: MtextSpan | undefined = line[line.length - 1];
  if (lastSpan?.format === format) {
    line[line.length - 1] = { text: lastSpan.text + text, format };
  } else {
    line.push({ text, format });
  }
}

function trimLineEnd(spans: readonly MtextSpan[]): MtextSpan[] {
  const { text, format } = spans[spans.length - 1];
  return [...spans.slice(0, -1), { text: text.trimEnd(), format }];
}
