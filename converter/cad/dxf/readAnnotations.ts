import { UNIT_SCALE } from '#features/underlays/domain/flatten';
import type { InsertShape, SourceShape } from '#features/underlays/domain/flatten';
import { getVectorAngle, scale3, subtract2 } from '#shared/domain/geometry';
import { convertMultileader, type LeaderBranch } from '../convertMultileader';
import { createGraphicsInsert } from '../sharedShapes';
import type { DxfRecord } from './DxfRecord';
import type { DxfTables } from './DxfTables';
import type { EntityContext } from './EntityContext';
import { decodeCarets, DEFAULT_TEXT_HEIGHT } from './readText';

const DIMENSION_TYPES = { rotated: 0, aligned: 1 };
const FIRST_DIMENSION_FLAG = 16;
const STYLE_CODES = { scale: 40, arrowSize: 41, textHeight: 140 };

export function readDimension(record: DxfRecord, { tables }: EntityContext): SourceShape {
  const type = record.getNumber(70) % FIRST_DIMENSION_FLAG;
  const blockName = record.getText(2);
  if (blockName !== '' || type > DIMENSION_TYPES.aligned) {
    return createGraphicsInsert(blockName, record.getPoint(12));
  }
  const [start, end] = [record.getPoint(13), record.getPoint(14)];
  return {
    kind: 'linearDimension',
    start,
    end,
    linePoint: record.getPoint(10),
    angle:
      type === DIMENSION_TYPES.rotated
        ? record.getAngle(50)
        : getVectorAngle(subtract2(end, start)),
    text: record.getText(1),
    textHeight: getDimensionSize(record, tables, STYLE_CODES.textHeight),
    arrowSize: getDimensionSize(record, tables, STYLE_CODES.arrowSize),
  };
}

export function readLeader(record: DxfRecord, { tables }: EntityContext): SourceShape {
  const hasArrow = record.getNumber(71, 1) === 1;
  return {
    kind: 'leader',
    points: record.listPoints(10),
    isSpline: record.getNumber(72) === 1,
    arrowSize: hasArrow ? getDimensionSize(record, tables, STYLE_CODES.arrowSize) : 0,
  };
}

export function readMultileader(record: DxfRecord, { tables }: EntityContext): SourceShape[] {
  // Groups 300 and 301 enclose the content and then the branches, which each start with 302.
  const [contextData, settings] = record.splitAt(300)[1].splitAt(301);
  const [content] = contextData.splitAt(302);
  return convertMultileader({
    branches: contextData.listParts(302).map(readBranch),
    pathType: settings.getNumber(170, 1),
    hasLanding: settings.getNumber(291, 1) === 1,
    arrowSize: content.getNumber(140),
    label: {
      kind: 'mtext',
      text: decodeCarets(content.getText(304)),
      normal: content.getNormal(11),
      position: content.getPoint(12),
      direction: content.getPoint(13),
      height: content.getNumber(41, DEFAULT_TEXT_HEIGHT),
      widthFactor: 1,
      wrapWidth: content.getNumber(43),
      attachment: content.getNumber(171, 1),
      lineSpacing: content.getNumber(45, 1),
    },
    block: content.getNumber(296) === 1 ? readContentBlock(content, tables) : undefined,
    blockAttributeValues: settings.listParts(302).map(part => part.getText(302)),
  });
}

function readBranch(record: DxfRecord): LeaderBranch {
  const [branch] = record.splitAt(304);
  return {
    lines: record.listParts(304).map(line => line.listPoints(10)),
    landingStart: branch.getPoint(10),
    landing: scale3(branch.getPoint(11), branch.getNumber(40)),
  };
}

function readContentBlock(content: DxfRecord, tables: DxfTables): InsertShape {
  return {
    kind: 'insert',
    blockName: tables.getBlockName(content.getText(341)),
    normal: content.getNormal(14),
    position: content.getPoint(15),
    scale: content.getPoint(16, UNIT_SCALE),
    rotation: content.getNumber(46),
  };
}

/** Extended data overrides the dimension style with pairs of a 1070 code and a 1040 value. */
function getDimensionSize(record: DxfRecord, tables: DxfTables, sizeCode: number): number {
  const style = tables.getStyle('DIMSTYLE', record.getText(3, 'Standard'));
  const overrides = record.listParts(1070).filter(part => part.hasGroup(1040));
  const getValue = (code: number, defaultValue: number): number =>
    overrides.find(part => part.getNumber(1070) === code)?.getNumber(1040) ??
    style.getNumber(code, defaultValue);
  return getValue(sizeCode, DEFAULT_TEXT_HEIGHT) * (getValue(STYLE_CODES.scale, 1) || 1);
}
