import { checkVersion, OLDEST_DXF_VERSION } from '../cadVersions';
import { readGroups } from './readGroups';

const HEADER_LENGTH_BYTES = 64 * 1024;
const FIRST_UTF8_VERSION = 'AC1021';
const DEFAULT_ENCODING = 'windows-1252';

/** The numbers that follow ANSI_ or DOS in $DWGCODEPAGE. */
const CODE_PAGE_NUMBERS = [
  437, 850, 852, 855, 857, 860, 861, 863, 864, 865, 866, 869, 874, 932, 936, 949, 950, 1250, 1251,
  1252, 1253, 1254, 1255, 1256, 1257, 1258,
];

/** By the other values of $DWGCODEPAGE. */
const ENCODINGS: Record<string, string | undefined> = {
  BIG5: 'big5',
  GB2312: 'gbk',
  KSC5601: 'euc-kr',
  MACINTOSH: 'macintosh',
  'ISO8859-2': 'iso-8859-2',
  'ISO8859-5': 'iso-8859-5',
  'ISO8859-7': 'iso-8859-7',
  'ISO8859-9': 'iso-8859-9',
  'UTF-8': 'utf-8',
  UTF8: 'utf-8',
};

/** Returns the encoding that the header states. Refuses an unsupported version. */
export function readEncoding(bytes: Uint8Array): string {
  const variables = new Map<string, string>();
  let variableName: string | undefined;
  readGroups(bytes.subarray(0, HEADER_LENGTH_BYTES), DEFAULT_ENCODING, (code, value) => {
    if (variableName) {
      variables.set(variableName, value.trim().toUpperCase());
    }
    variableName = code === 9 ? value.trim() : undefined;
  });
  const version = /^AC[\d.]{4}/.exec(variables.get('$ACADVER') ?? '')?.[0] ?? OLDEST_DXF_VERSION;
  checkVersion('dxf', version);
  if (version >= FIRST_UTF8_VERSION) {
    return 'utf-8';
  }
  const codePage = variables.get('$DWGCODEPAGE')?.replace(/^(ANSI_?|DOS)/, '') ?? '';
  return CODE_PAGE_NUMBERS.includes(Number(codePage))
    ? `cp${codePage}`
    : (ENCODINGS[codePage] ?? DEFAULT_ENCODING);
}
