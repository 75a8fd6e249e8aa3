const PERCENT_CODES: Record<string, string> = { c: 'Ø', d: '°', p: '±', '%': '%' };

/**
 * Replaces `%%` codes, drops those that only underline or strike, and composes accents.
 * Code page 864 has the Arabic percent sign in place of `%`.
 */
export function replacePercentCodes(text: string): string {
  return text
    .replace(/[%٪]{2}(\d{3}|[cdpouk%])/gi, (_, code: string) =>
      code.length > 1
        ? String.fromCharCode(Number(code))
        : (PERCENT_CODES[code.toLowerCase()] ?? ''),
    )
    .normalize();
}
