import type { Job } from '#shared/domain/job';

const CHARACTERS_PER_STEP = 100_000;

/** Returns the lines that are not blank. Trimming also removes a byte order mark and CR. */
export function* splitLines(text: string): Job<string[]> {
  const lines: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const lineFeedIndex = text.indexOf('\n', startIndex + CHARACTERS_PER_STEP);
    const endIndex = lineFeedIndex === -1 ? text.length : lineFeedIndex;
    collectLines(text.slice(startIndex, endIndex), lines);
    startIndex = endIndex;
    yield;
  }
  return lines;
}

function collectLines(text: string, lines: string[]): void {
  for (const line of text.split('\n')) {
    const trimmedLine = line.trim();
    if (trimmedLine !== '') {
      lines.push(trimmedLine);
    }
  }
}

/** Returns undefined if `line` is not JSON. */
export function parseJsonLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}
