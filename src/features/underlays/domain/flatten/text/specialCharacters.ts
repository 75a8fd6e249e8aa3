const PERCENT_CODES: Record<string, string> = { c: 'Ø', d: '°', p: '±', '%': '%' };

/** Replaces `%%` codes, drops those that only underline or strike, and composes accents. */
export function replacePercentCodes(text: string): string {
  return text
    .replace(/%%(\d{3}|[cdpouk%])/gi, (_, code: string) =>
      code.length > 1
        ? String.fromCharCode(Number(code))
        : (PERCENT_CODES[code.toLowerCase()] ?? ''),
    )
    .normalize();
}
