import type { CadColour } from '../../cad';
import { convertIndexedColour, convertTrueColour } from '../indexedColours';
import { replacePercentCodes } from './specialCharacters';

export interface MtextFormat {
  /** The cap height. */
  readonly height: number;
  readonly widthFactor: number;
  readonly colour?: CadColour;
  /** 0 for left, 0.5 for centred and 1 for right. Absent if the attachment point decides. */
  readonly alignmentRatio?: number;
}

export interface MtextSpan {
  readonly text: string;
  readonly format: MtextFormat;
}

/** A code with an argument, an escaped character, a brace or line break, or plain text. */
const TOKEN_PATTERN = /\\([ACcFfHpQSTW])((?:\\.|[^;\\])*);|\\(.)|([{}\n])|([^\\{}\n]+)/g;

/** The semicolon after a number is optional. */
const NUMERIC_CODE_PATTERN = /\\\\|(\\[ACcHQTW]-?[\d.]+(?:e[-+]\d+)?[xX]?);?/g;

const PARAGRAPH_BREAKS = 'PNX';
const DECORATION_SWITCHES = 'LlOoKk';
const ALIGNMENT_RATIOS: Record<string, number> = { l: 0, j: 0, d: 0, c: 0.5, r: 1 };
const NO_BREAK_SPACE = '\u00A0';
const TAB_SPACES = '    ';
const STACKED_HEIGHT_RATIO = 0.8;

/** Returns the spans of each paragraph. The first span of each is empty, and gives its height. */
export function parseMtext(text: string, initialFormat: MtextFormat): MtextSpan[][] {
  let format = initialFormat;
  const outerFormats: MtextFormat[] = [];
  const paragraphs: MtextSpan[][] = [[{ text: '', format }]];
  const source = replacePercentCodes(text)
    .replace(/\t/g, TAB_SPACES)
    .replace(NUMERIC_CODE_PATTERN, (match, code?: string) => (code ? `${code};` : match));

  for (const [, code, argument, escaped, delimiter, plainText] of source.matchAll(TOKEN_PATTERN)) {
    const spans = paragraphs[paragraphs.length - 1];
    if (code === 'S') {
      spans.push(createStackedSpan(argument, format, spans[spans.length - 1].text));
    } else if (code) {
      format = applyCode(format, code, argument);
    } else if (plainText) {
      spans.push({ text: plainText, format });
    } else if (delimiter === '{') {
      outerFormats.push(format);
    } else if (delimiter === '}') {
      format = outerFormats.pop() ?? format;
    } else if (delimiter === '\n' || PARAGRAPH_BREAKS.includes(escaped)) {
      paragraphs.push([{ text: '', format }]);
    } else if (!DECORATION_SWITCHES.includes(escaped)) {
      spans.push({ text: unescapeCharacter(escaped), format });
    }
  }
  return paragraphs;
}

function unescapeCharacter(character: string): string {
  if (character === '~') {
    return NO_BREAK_SPACE;
  }
  return '\\{}'.includes(character) ? character : `\\${character}`;
}

/** Writes a fraction or a tolerance on one line, apart from a whole number before it. */
function createStackedSpan(argument: string, format: MtextFormat, previousText: string): MtextSpan {
  const text = argument.replace('#', '/').replace(/\^ ?/, ' ').replace(/\\(.)/g, '$1').trim();
  const separator = /\d$/.test(previousText) && text.includes('/') ? NO_BREAK_SPACE : '';
  const height = format.height * (/[/ ]/.test(text) ? STACKED_HEIGHT_RATIO : 1);
  return { text: separator + text, format: { ...format, height } };
}

function applyCode(format: MtextFormat, code: string, argument: string): MtextFormat {
  const value = parseFloat(argument);
  const isRelative = /x$/i.test(argument);
  if (code === 'H' && value > 0) {
    return { ...format, height: isRelative ? format.height * value : value };
  }
  if (code === 'W' && value > 0) {
    return { ...format, widthFactor: isRelative ? format.widthFactor * value : value };
  }
  if (code === 'C' && Number.isInteger(value)) {
    const colour = convertIndexedColour(value);
    return { ...format, colour: colour === 'byLayer' || colour === 'byBlock' ? undefined : colour };
  }
  if (code === 'c' && Number.isInteger(value)) {
    const bgr = convertTrueColour(value);
    return { ...format, colour: `#${bgr.slice(5, 7)}${bgr.slice(3, 5)}${bgr.slice(1, 3)}` };
  }
  const alignment = code === 'p' ? /q(.)/.exec(argument) : null;
  return alignment ? { ...format, alignmentRatio: ALIGNMENT_RATIOS[alignment[1]] } : format;
}
