import { decodeChunks } from '../decodeChunks';
import { correctEscapes, SHIFT_ESCAPE } from './correctEscapes';
import { replaceUnknownClasses } from './replaceUnknownClasses';

/** The decoder's substitute for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const LOWER_CASE_CLASS_PATTERN = /[Ii]fc/;
const UNDOUBLED_APOSTROPHE_PATTERN = /[^(,'\s]'\s*[^,)'\s]/;
const ENTITY_BOUNDARY_PATTERN = /\);\s*#\d+\s*=/;

/** An apostrophe ends a string only before the end of an attribute, or before a comment. */
const STRING_CHARACTER = String.raw`''|\\\\|${SHIFT_ESCAPE}|\\|'(?!\s*(?:[,)]|/\*))`;

/** An unterminated comment or string ends with the text, so that no match has to backtrack. */
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`/\*[^]*?(?:\*/|$)`,
    String.raw`'([^'\\]*(?:(?:${STRING_CHARACTER})[^'\\]*)*)(?:'|$)`,
    '[a-z]+',
  ].join('|'),
  'g',
);

interface CorrectedSource {
  readonly bytes: Uint8Array;
  /** True if bytes that are not UTF-8 were replaced. A STEP file does not state their code page. */
  readonly hasUnreadableText: boolean;
}

/** Rewrites the spellings that would make web-ifc drop a string or an entity without an error. */
export function correctSourceText(bytes: Uint8Array): CorrectedSource {
  if (!hasNonStandardText(bytes)) {
    return { bytes, hasUnreadableText: false };
  }
  const text = Array.from(decodeChunks(bytes), correctChunk).join('');
  return {
    bytes: new TextEncoder().encode(text),
    hasUnreadableText: text.includes(REPLACEMENT_CHARACTER),
  };
}

function hasNonStandardText(bytes: Uint8Array): boolean {
  for (const text of decodeChunks(bytes)) {
    if (text.includes(REPLACEMENT_CHARACTER) || correctChunk(text) !== text) {
      return true;
    }
  }
  return false;
}

function correctChunk(text: string): string {
  // These tests do not tell strings from other tokens, so they are faster than `TOKEN_PATTERN`.
  const isSuspect =
    LOWER_CASE_CLASS_PATTERN.test(text) ||
    UNDOUBLED_APOSTROPHE_PATTERN.test(text) ||
    correctEscapes(text) !== text;
  return replaceUnknownClasses(isSuspect ? text.replace(TOKEN_PATTERN, correctToken) : text);
}

function correctToken(token: string, stringContent: string | undefined): string {
  if (stringContent === undefined) {
    return token.startsWith('/*') ? token : token.toUpperCase();
  }
  // A string that runs into the next entity has lost its end, and web-ifc must see that damage.
  return ENTITY_BOUNDARY_PATTERN.test(stringContent)
    ? token
    : `'${correctEscapes(stringContent).replace(/''?/g, "''")}'`;
}
