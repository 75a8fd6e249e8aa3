/** A line may break after a space or a Chinese character. */
const WORD_PATTERN = /[\u2E80-\u9FFF]\s*|[^\s\u2E80-\u9FFF]+\s*/g;

/** A word that is too wide gets a line of its own. */
export function wrapText(text: string, isWithinWidth: (line: string) => boolean): string[] {
  const lines: string[] = [];
  for (const word of text.match(WORD_PATTERN) ?? []) {
    if (lines.length > 0 && isWithinWidth(lines[lines.length - 1] + word)) {
      lines[lines.length - 1] += word;
    } else {
      lines.push(word);
    }
  }
  return lines.map(line => line.trim());
}
