import { getObjectFrame } from '#features/underlays/domain/flatten';
import type { MtextShape, SourceShape, TextShape } from '#features/underlays/domain/flatten';
import {
  convertToWorldVector,
  createUnitVector,
  WORLD_FRAME,
  type Vector3,
} from '#shared/domain/geometry';
import { decodeEscapes } from '../decodeEscapes';
import { ATTRIBUTE_FLAGS, TEXT_FLAGS } from '../sharedShapes';
import type { DxfRecord } from './DxfRecord';
import type { EntityContext } from './EntityContext';

export const DEFAULT_TEXT_HEIGHT = 2.5;

const EMBEDDED_OBJECT_CODE = 101;
const ATTRIBUTE_VERTICAL_ALIGNMENT_CODE = 74;
const CARET_CHARACTERS: Record<string, string> = { I: '\t', J: '\n', M: '', ' ': '^' };

/** Replaces the caret notation that DXF has for control characters. */
export function decodeCarets(text: string): string {
  return text.replace(/\^([IJM ])/g, (_, letter: string) => CARET_CHARACTERS[letter]);
}

export function readText(record: DxfRecord, verticalAlignmentCode = 73): TextShape {
  const position = record.getPoint(10);
  return {
    kind: 'text',
    text: decodeCarets(record.getText(1)),
    normal: record.getNormal(),
    position,
    alignmentPoint: record.getPoint(11, position),
    height: record.getNumber(40) || DEFAULT_TEXT_HEIGHT,
    widthFactor: record.getNumber(41, 1),
    rotation: record.getAngle(50),
    horizontalAlignment: record.getNumber(72),
    verticalAlignment: record.getNumber(verticalAlignmentCode),
    isBackward: record.hasFlag(71, TEXT_FLAGS.backward),
    isUpsideDown: record.hasFlag(71, TEXT_FLAGS.upsideDown),
  };
}

export function readMtext(record: DxfRecord, context: EntityContext): MtextShape {
  // The embedded object describes columns, and reuses the codes of the entity.
  return readMtextGroups(record.splitAt(EMBEDDED_OBJECT_CODE)[0], context);
}

export function readAttribute(record: DxfRecord, context: EntityContext): SourceShape[] {
  const [attribute, embeddedMtext] = record.splitAt(EMBEDDED_OBJECT_CODE);
  if (attribute.hasFlag(70, ATTRIBUTE_FLAGS.invisible)) {
    return [];
  }
  return embeddedMtext.hasGroup(1)
    ? [readMtextGroups(embeddedMtext, context)]
    : [readText(attribute, ATTRIBUTE_VERTICAL_ALIGNMENT_CODE)];
}

/** A definition shows its tag outside a block, and in a block only a constant value. */
export function readAttributeDefinition(record: DxfRecord, context: EntityContext): SourceShape[] {
  if (context.isInBlock) {
    return record.hasFlag(70, ATTRIBUTE_FLAGS.constant) ? readAttribute(record, context) : [];
  }
  const [definition] = record.splitAt(EMBEDDED_OBJECT_CODE);
  return [{ ...readText(definition, ATTRIBUTE_VERTICAL_ALIGNMENT_CODE), text: record.getText(2) }];
}

function readMtextGroups(record: DxfRecord, { tables }: EntityContext): MtextShape {
  return {
    kind: 'mtext',
    // An escape can span two of the pieces.
    text: decodeCarets(decodeEscapes([...record.listValues(3), ...record.listValues(1)].join(''))),
    normal: record.getNormal(),
    position: record.getPoint(10),
    direction: readMtextDirection(record),
    height: record.getNumber(40) || DEFAULT_TEXT_HEIGHT,
    widthFactor: tables.getStyle('STYLE', record.getText(7, 'Standard')).getNumber(41, 1),
    wrapWidth: record.getNumber(41),
    attachment: record.getNumber(71, 1),
    lineSpacing: record.getNumber(44, 1),
  };
}

function readMtextDirection(record: DxfRecord): Vector3 {
  if (record.hasGroup(11) || !record.hasGroup(50)) {
    return record.getPoint(11, WORLD_FRAME.xAxis);
  }
  const direction = { ...createUnitVector(record.getAngle(50)), z: 0 };
  return convertToWorldVector(getObjectFrame(record.getNormal()), direction);
}
