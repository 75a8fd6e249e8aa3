import { decode } from 'iconv-lite/web';
import { createCadFileError } from '#features/underlays/domain/cad';
import { isBinaryDxf, readBinaryGroups, type GroupVisitor } from './readBinaryGroups';

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const COMMENT_CODE = 999;

/** Visits each group of a text or binary DXF but its comments, until EOF or the end of `bytes`. */
export function readGroups(bytes: Uint8Array, encoding: string, visitGroup: GroupVisitor): void {
  if (isBinaryDxf(bytes)) {
    readBinaryGroups(bytes, encoding, visitGroup);
  } else {
    const hasMark = BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte);
    readTextGroups(
      decode(bytes.subarray(hasMark ? BYTE_ORDER_MARK.length : 0), encoding),
      visitGroup,
    );
  }
}

function readTextGroups(text: string, visitGroup: GroupVisitor): void {
  if (!/^\s*(999[ \t]*(\r*\n|\r)[^\r\n]*[\r\n]\s*)*0+\s+SECTION/.test(text)) {
    throw createCadFileError(
      text.trim() ? 'notCad' : 'empty',
      'the text does not start with a section',
    );
  }
  const groupPattern = /\s*(-?\d+)[ \t]*(?:\r*\n|\r)([^\r\n]*)/y;
  let offset = 0;
  for (let match = groupPattern.exec(text); match; match = groupPattern.exec(text)) {
    const code = Number(match[1]);
    if (code !== COMMENT_CODE) {
      visitGroup(code, match[2]);
    }
    if (code === 0 && match[2].trim() === 'EOF') {
      return;
    }
    offset = groupPattern.lastIndex;
  }
  if (/[\r\n]/.test(text.slice(offset).trim())) {
    throw createCadFileError('damaged', `expected a group code at character ${offset}`);
  }
}
