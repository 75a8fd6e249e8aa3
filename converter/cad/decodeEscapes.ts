import { decode } from 'iconv-lite/web';

/** By the first digit of a `\M+` escape. iconv-lite lacks 4, which is Johab. */
const MULTIBYTE_ENCODINGS: Record<string, string> = {
  1: 'shift_jis',
  2: 'big5',
  3: 'euc-kr',
  5: 'gbk',
};

/** Replaces the `\U+` and `\M+` escapes of characters that a file's code page lacks. */
export function decodeEscapes(text: string): string {
  return text.replace(
    /\\\\|\\U\+([\dA-F]{4})|\\M\+([1235])([\dA-F]{2})([\dA-F]{2})/gi,
    (match, codeUnit?: string, encodingDigit?: string, ...hexBytes: string[]) => {
      if (encodingDigit) {
        const bytes = Uint8Array.from(hexBytes.slice(0, 2), hex => parseInt(hex, 16));
        return decode(bytes, MULTIBYTE_ENCODINGS[encodingDigit]);
      }
      return codeUnit ? String.fromCharCode(parseInt(codeUnit, 16)) : match;
    },
  );
}
