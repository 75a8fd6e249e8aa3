const HEX_DIGIT = '[0-9A-Fa-f]';
const HIGH_SURROGATE = `[Dd][89ABab]${HEX_DIGIT}{2}`;
const LOW_SURROGATE = `[Dd][C-Fc-f]${HEX_DIGIT}{2}`;
const UTF16_CHARACTER = `${HIGH_SURROGATE}${LOW_SURROGATE}|(?![Dd][89A-Fa-f])${HEX_DIGIT}{4}`;

/** Exporters disagree on whether the apostrophe in the escape for § is doubled. */
export const SHIFT_ESCAPE = String.raw`\\S\\(?:''(?!\s*[,)])|[ -~])`;

/** The escapes of ISO 10303-21, with hexadecimal digits in either case, or else a lone backslash. */
const ESCAPE_PATTERN = new RegExp(
  [
    String.raw`\\\\`,
    String.raw`\\P[A-I]\\`,
    SHIFT_ESCAPE,
    String.raw`\\X\\${HEX_DIGIT}{2}`,
    String.raw`\\X2\\(?:${UTF16_CHARACTER})*\\X0\\`,
    String.raw`\\X4\\(?:${HEX_DIGIT}{8})*\\X0\\`,
    String.raw`\\`,
  ].join('|'),
  'g',
);

/** web-ifc reads a whole string as empty if it has one non-standard escape, as `C:\Plans` does. */
export function correctEscapes(text: string): string {
  return text.replace(ESCAPE_PATTERN, escape => {
    if (escape === '\\') {
      return '\\\\';
    }
    if (escape.startsWith("\\S\\'")) {
      return '\\X\\A7';
    }
    if (!escape.startsWith('\\X')) {
      return escape;
    }
    const isEmptyRun = escape.includes('\\\\');
    return isEmptyRun ? '' : escape.toUpperCase();
  });
}
