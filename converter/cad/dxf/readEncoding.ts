import { checkVersion, OLDEST_DXF_VERSION } from '../cadVersions';
import { readGroups } from './readGroups';

const HEADER_LENGTH_BYTES = 64 * 1024;
const FIRST_UTF8_VERSION = 'AC1021';
const DEFAULT_ENCODING = 'windows-1252';

/** By $DWGCODEPAGE without its ANSI_ or DOS. The pages 1250 to 1258 need no entry. */
const ENCODINGS: Record<string, string | undefined> = {
  866: 'ibm866',
  874: 'windows-874',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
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

/** Returns the TextDecoder label that the header states. Refuses an unsupported version. */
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
  return /^125[0-8]$/.test(codePage)
    ? `windows-${codePage}`
    : (ENCODINGS[codePage] ?? DEFAULT_ENCODING);
}
