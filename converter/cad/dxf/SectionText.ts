const GROUPS_PER_PIECE = 10_000;
const TEXT_CONTINUATION_CODE = 3;
const CHILD_TYPES = ['VERTEX', 'ATTRIB', 'SEQEND'];
const BLOCK_DELIMITERS = ['BLOCK', 'ENDBLK'];

/** Dimension style overrides are the only extended data that a handler reads. */
const OVERRIDE_CODES = [1040, 1070];

/** Collects one section as a DXF text in the strict form that dxf-parser needs. */
export class SectionText {
  readonly entityTypes = new Set<string>();
  entityCount = 0;
  private readonly pieces: string[] = [];
  private groupTexts: string[] = [];

  constructor(readonly name: string) {}

  addGroup(code: number, value: string): void {
    if (code === 0 && !BLOCK_DELIMITERS.includes(value.trim())) {
      this.entityTypes.add(value.trim());
      this.entityCount += CHILD_TYPES.includes(value.trim()) ? 0 : 1;
    }
    if (isUsedCode(code)) {
      this.groupTexts.push(`${code}\n${normalizeValue(code, value)}\n`);
    }
    // Millions of short strings would take several times the memory of their text.
    if (this.groupTexts.length === GROUPS_PER_PIECE) {
      this.pieces.push(this.groupTexts.join(''));
      this.groupTexts = [];
    }
  }

  getText(): string {
    const body = this.pieces.concat(this.groupTexts).join('');
    return `0\nSECTION\n2\n${this.name}\n${body}0\nENDSEC\n0\nEOF\n`;
  }
}

/** dxf-parser logs a warning for each code that the format does not define. */
function isUsedCode(code: number): boolean {
  return (
    (code >= 0 && code < 150 && code !== 100) ||
    (code >= 170 && code < 180) ||
    (code >= 210 && code < 240) ||
    (code >= 270 && code < 310) ||
    (code >= 340 && code < 430) ||
    OVERRIDE_CODES.includes(code)
  );
}

/** dxf-parser throws on a boolean other than 0 or 1, and trims the pieces of a long text. */
function normalizeValue(code: number, value: string): string {
  if (code >= 290 && code < 300) {
    return Number(value) ? '1' : '0';
  }
  if (code === TEXT_CONTINUATION_CODE) {
    return value.replace(/^ | $/g, '\\U+0020');
  }
  return code === 1 ? value.replace(/^ /, '\\U+0020') : value;
}
